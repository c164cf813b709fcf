import type { Db } from './db';
import type { Announcer } from './realtime';
import type { Services } from './services';

/** One transaction at one instant. What it announces goes out only after it commits. */
export interface Change extends Announcer {
  db: Db;
  now: Date;
}

/**
 * Rows are locked with `forNoKeyUpdate`, in this order: user, booking, then the driver, slot or
 * products that it takes. Inside `work`, use only `tx.db`: a second connection can exhaust the pool.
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
