import type { Drive } from '@island-ride/core/fares';
import type { PushChannel, Target } from '@island-ride/core/notifications';
import type { Point } from '@island-ride/core/places';
import type { Logger } from 'pino';

export interface Clock {
  now: () => Date;
  /** Runs a task at an interval until the returned function is called. */
  every: (interval: number, task: () => Promise<void>) => () => void;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface MailSender {
  send: (mail: Mail) => Promise<void>;
}

export interface Push extends Target {
  token: string;
  title: string;
  body: string;
  channel: PushChannel;
  /** Set on a push that is worthless once this many seconds have passed. */
  ttlSeconds?: number;
}

export type PushOutcome =
  /** The service has it. Ask `receipts` later how it ended. */
  | { status: 'accepted'; ticket: string }
  | { status: 'delivered' }
  | { status: 'unregistered' }
  | { status: 'failed'; reason: string };

export interface PushSender {
  /** One outcome for each push, in order. */
  send: (pushes: Push[]) => Promise<PushOutcome[]>;
  /** One outcome for each ticket, in order. */
  receipts: (tickets: string[]) => Promise<PushOutcome[]>;
}

export interface Router {
  route: (from: Point, to: Point) => Drive;
}

/** A named place or street of a map extract. */
export interface MapPlace extends Point {
  name: string;
  /** Other names that it goes by. */
  aliases: string[];
  /** The OpenStreetMap tag that says what it is: `tourism` and `hotel`, or `highway` for a street. */
  key: string;
  value: string;
}

export interface StreetMap {
  /** Maps enlarge the tiles of this zoom to go closer. */
  maxZoom: number;
  /**
   * A Mapbox vector tile, or null where there is nothing to draw. Its layers are `roads` and
   * `waterways` (lines), and `landuse` and `water` (polygons). A feature has a `class`, and may
   * have a `name`.
   */
  tile: (z: number, x: number, y: number) => Uint8Array | null;
  places: MapPlace[];
}

/** Everything outside the database that the server talks to. An entry point hands these in. */
export interface Ports {
  clock: Clock;
  log: Logger;
  mail: MailSender;
  push: PushSender;
  router: Router;
  /** Only with a map extract. */
  streetMap?: StreetMap;
}
