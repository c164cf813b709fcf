import type { Fetch } from '@island-ride/core/api';
import type { Alarm, DutyLocation } from './duty';
import type { Files } from './files';
import type { MapKit } from './map';
import type { Clock, Location, Network, Push, Storage, TokenStore } from './phone';
import type { Geocoder } from './places';

export type * from './duty';
export type * from './files';
export type * from './map';
export type * from './phone';
export type * from './places';

/** Everything outside the app that it talks to. An entry point hands these in. */
export interface Ports {
  serverUrl: string;
  fetch: Fetch;
  WebSocket: new (url: string) => WebSocket;
  clock: Clock;
  storage: Storage;
  tokenStore: TokenStore;
  network: Network;
  location: Location;
  dutyLocation: DutyLocation;
  /** Browsers have none. */
  push?: Push;
  alarm: Alarm;
  files: Files;
  geocoder: Geocoder;
  map: MapKit;
}
