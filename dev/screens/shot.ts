import type { ApiClient } from '@island-ride/core/api';
import type { Point } from '@island-ride/core/places';
import type { Person, Running } from '../server/people';
import type { Device } from './device';
import type { DemoIsland } from './island';
import type { State } from './network';

export interface Scene extends Device {
  island: DemoIsland;
  /** The API, as the person whose screen this is. */
  api: ApiClient;
  state?: State;
  /** Undoes something once the pictures are taken, so that any shot can be taken alone. */
  afterwards: (undo: () => Promise<unknown>) => void;
}

/** Brings a screen up. */
export type Shot = (scene: Scene) => Promise<void>;

/** Each is named after its screen, with any state or dialog after a dot: `Ride.matching`. */
export type Shots = Record<string, Shot>;

/** The shots that are taken on one person's device. */
export interface Album {
  shots: Shots;
  /** Where the device is, if not at Port Zante. */
  place?: Point;
  signIn?: (server: Running) => Promise<Person>;
  /** The state that the device is in from its start. */
  state?: State;
}

/** A screen at a path under `/app`, and the controls to tap on it. */
export function at(
  path: string | ((api: ApiClient) => Promise<string>),
  ...taps: (string | RegExp)[]
): Shot {
  return async ({ api, go, tap }) => {
    await go(typeof path === 'string' ? path : await path(api));
    await tap(...taps);
  };
}

export async function firstOf<Item>(
  list: Promise<{ items: Item[] }>,
  suits: (item: Item) => boolean = () => true,
): Promise<Item> {
  const item = (await list).items.find(suits);
  if (!item) throw new Error('The demo data has nothing to show here');
  return item;
}

/** The path of a list's first record, with its id in place of `:id`. */
export function ofFirst(
  path: string,
  list: (api: ApiClient) => Promise<{ items: ({ id: string } | { userId: string })[] }>,
): (api: ApiClient) => Promise<string> {
  return async (api) => {
    const record = await firstOf(list(api));
    return path.replace(':id', 'id' in record ? record.id : record.userId);
  };
}
