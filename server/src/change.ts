import type { Db } from './db';
import type { Announcer } from './realtime';
import type { Services } from './services';

/** One transaction at one instant. What it announces goes out only after it commits. */
export interface Change extends Announcer {
  db: Db;
  now: Date;
}

/**
 * Locks are taken in one order: the user first, then ride and driver; tour, slot and booking; or
 * order and products. Inside `work`, use only `tx.db`: a second connection can exhaust the pool.
 */
export async function change<Result>(
  { db, bus, clock }: Pick<Services, 'db' | 'bus' | 'clock'>,
  work: (tx: Change) => Promise<Result>,
): Promise<Result> {
  const announcements: (() => void)[] = [];
  const result = await db.transaction().execute((transaction) =>
    work({
      db: transaction,
      now: clock.now(),
      publish: (room, event) => announcements.push(() => bus.publish(room, event)),
      signal: (signal, payload) => announcements.push(() => bus.signal(signal, payload)),
    }),
  );
  for (const announce of announcements) announce();
  return result;
}
