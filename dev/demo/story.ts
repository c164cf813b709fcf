import type { Island } from '@island-ride/core/places';
import type { Moment } from '@island-ride/core/time';
import type { Person } from '../server/people';

export const HISTORY_DAYS = 14;

export interface Cast {
  rider: Person;
  driver: Person;
  operator: Person;
  customers: Person[];
  simulatedDrivers: Record<Island, Person[]>;
}

/** Demo data is made through the API, on a server whose clock starts before the history does. */
export interface Stage extends Cast {
  /** The real time, at which the history ends. */
  present: Date;
  /** An island time on a day counted from today: `day(-3, '09:00')`. */
  day: (fromToday: number, time: string) => Date;
  /** Plans a scene. Those of all stories are played in the order of their times, up to the present. */
  at: (moment: Moment, scene: () => Promise<unknown>) => void;
  /** The time on the server's clock. */
  now: () => Date;
  /** Lets the server finish what it has begun, such as matching, and then moves its clock on. */
  pass: (duration: number) => Promise<void>;
}

/** One feature's demo data. It sets up what it needs, and plans its scenes with `stage.at`. */
export type Story = (stage: Stage) => Promise<void> | void;

/** Goes round a list, so that the history is varied and yet the same every time. */
export function pick<Item>(items: readonly Item[], turn: number): Item {
  return items[turn % items.length] as Item;
}
