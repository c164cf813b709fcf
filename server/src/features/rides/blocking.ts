import { sql } from 'kysely';
import type { Change } from '../../change';
import { notify } from '../notifications';
import { closeAssignments, readWork } from './dispatch/offers';
import { takeDispatchTurn } from './dispatch/step';
import { scheduleNotices } from './notices/schedule';
import { dropReservation } from './reservations';
import { dispatchDue } from './signals';

/**
 * The two are never matched again, whichever of them drives. An offer or a reservation between
 * them ends now, and a trip under way is left to finish.
 */
export async function blockPair(tx: Change, userId: string, blockedId: string): Promise<void> {
  await takeDispatchTurn(tx);
  // Selected and not given, since one of them may have been deleted while this waited its turn.
  await sql`
    insert into blocks (user_id, blocked_id)
    select one.id, other.id from users one, users other
    where one.id = ${userId} and other.id = ${blockedId}
    on conflict do nothing`.execute(tx.db);

  const unmatched = await tx.db
    .selectFrom('rides')
    .selectAll()
    .where('rider_id', 'in', [userId, blockedId])
    .where('ended_at', 'is', null)
    .where('driver_id', 'is', null)
    .orderBy('seq')
    .forNoKeyUpdate()
    .execute();
  for (const ride of unmatched) {
    const other = ride.rider_id === userId ? blockedId : userId;
    if (ride.reserved_by === other) {
      await dropReservation(tx, ride);
      await notify(tx, scheduleNotices.reservationLost(ride));
    } else if ((await readWork(tx, other)).offer?.rideId === ride.id) {
      await closeAssignments(tx, [ride.id], 'withdrawn');
      tx.signal(dispatchDue, null);
    }
  }
}
