import type { PushChannel, Target } from '@island-ride/core/notifications';
import type { Point } from '@island-ride/core/places';

export type Stop = () => void;

export interface Clock {
  /** The phone's own time, which may be wrong. Rules use `serverClock`. */
  now: () => number;
  after: (delay: number, task: () => void) => Stop;
}

export interface Storage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  clear: () => Promise<void>;
}

export interface TokenStore {
  /** Rejects while the phone's keychain is locked. */
  read: () => Promise<string | null>;
  write: (token: string) => Promise<void>;
  clear: () => Promise<void>;
}

export interface Network {
  /** Only a hint that something changed. Whether our server answers decides what is online. */
  onChange: (listener: () => void) => Stop;
}

export type Permission = 'granted' | 'denied' | 'undetermined';

export interface Permitted {
  permission: () => Promise<Permission>;
  requestPermission: () => Promise<Permission>;
  /** Opens the place where a refusal can be undone. A web page cannot. */
  openSettings?: () => Promise<void>;
}

export interface Location extends Permitted {
  current: () => Promise<Point>;
}

export interface Push extends Permitted {
  /** Names the Android channels, which must exist before permission is asked for. */
  prepare: (channelNames: Record<PushChannel, string>) => Promise<void>;
  token: () => Promise<string>;
  /** Also reports, once, the push whose tap started the app. */
  onTap: (listener: (target: Target) => void) => Stop;
  /** Removes this app's pushes from the notification tray, or only those about one booking. */
  dismissAll: (about?: Pick<Target, 'targetId'>) => Promise<void>;
}
