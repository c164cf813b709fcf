import type { Change } from '../../change';
import { notify } from '../notifications';
import { scheduleNotices } from './notices/schedule';

/** A reminder is struck off in the transaction that stores it, so it is sent exactly once. */
export async function sendReminders(tx: Change): Promise<void> {
  const due = await tx.db
    .updateTable('rides')
    .set({ remind_at: null })
    .where('id', 'in', (eb) =>
      eb
        .selectFrom('rides')
        .select('id')
        .where('remind_at', '<=', tx.now)
        .forNoKeyUpdate()
        .skipLocked(),
    )
    .returningAll()
    .execute();
  const stillAhead = due.filter((ride) => ride.match_until > tx.now);
  await notify(tx, ...stillAhead.flatMap(scheduleNotices.reminders));
}
