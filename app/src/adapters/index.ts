import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Ports } from '../ports';
import { alarm } from './alarm';
import { clock } from './clock';
import { dutyLocation } from './dutyLocation';
import { files } from './files';
import { createGeocoder } from './geocoder';
import { location } from './location';
import { createMap } from './map';
import { createNetwork } from './network';
import { push } from './push';
import { tokenStore } from './tokenStore';

/** The real phone, or the real browser. */
export function devicePorts(serverUrl: string): Ports {
  return {
    serverUrl,
    fetch: (url, init) => fetch(url, init),
    WebSocket,
    clock,
    storage: AsyncStorage,
    tokenStore,
    network: createNetwork(serverUrl),
    location,
    dutyLocation,
    push,
    alarm,
    files,
    geocoder: createGeocoder(),
    map: createMap(serverUrl),
  };
}
