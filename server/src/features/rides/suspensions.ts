import type { Change } from '../../change';
import { endAsCancelled } from './cancelling';
import { dropReservation } from './reservations';

/**
 * Cancels the rides of suspended riders that no driver has set off for, and reopens those reserved
 * by someone who may no longer drive. A trip under way is left to finish.
 */
export async function enforceSuspensions(tx: Change): Promise<void> {
  const rides = await tx.db
    .selectFrom('rides')
    .leftJoin('users as rider', 'rider.id', 'rides.rider_id')
    .leftJoin('users as reserver', 'reserver.id', 'rides.reserved_by')
    .leftJoin('drivers', 'drivers.user_id', 'rides.reserved_by')
    .selectAll('rides')
    .select('rider.suspended_at as rider_suspended_at')
    .where('ended_at', 'is', null)
    .where('rides.status', 'in', ['scheduled', 'requested'])
    .where((eb) =>
      eb('rider.suspended_at', 'is not', null)
        .or('reserver.suspended_at', 'is not', null)
        .or('drivers.status', '<>', 'approved'),
    )
    .forNoKeyUpdate('rides')
    .skipLocked()
    .execute();
  for (const ride of rides) {
    if (ride.rider_suspended_at) await endAsCancelled(tx, ride, 'operator', null);
    else await dropReservation(tx, ride);
  }
}
