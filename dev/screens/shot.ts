import type { ApiClient } from '@island-ride/core/api';
import type { Device } from './device';
import type { DemoIsland } from './island';

export interface Scene extends Device {
  island: DemoIsland;
  /** The API, as the person whose screen this is. */
  api: ApiClient;
  /** Undoes something once the pictures are taken, so that any shot can be taken alone. */
  afterwards: (undo: () => Promise<unknown>) => void;
}

/** Brings a screen up. */
export type Shot = (scene: Scene) => Promise<void>;

/** Each is named after its screen, with any state or dialog after a dot: `Ride.matching`. */
export type Shots = Record<string, Shot>;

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
