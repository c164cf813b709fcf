import { driverRefusals } from '@island-ride/core/drivers';
import { rideRefusals, SET_OFF_LEAD } from '@island-ride/core/rides';
import { later } from '@island-ride/core/time';
import type { Caller } from '../../../caller';
import type { Change } from '../../../change';
import { notFound } from '../../../db';
import { changed } from '../../../realtime';
import { goOnline, lockDriver } from '../../drivers';
import { notify, withdrawExpiring } from '../../notifications';
import { lockRide } from '../members';
import { tripNotices } from '../notices/trip';
import { dispatchDue, tripBegan } from '../signals';
import type { RideRow } from '../tables';
import { lastPosition } from '../tracking/fixes';
import { moveRide } from '../writing';
import { closeAssignments } from './offers';

/** To a driver who was never offered it, the ride does not exist. */
async function holdsOffer(tx: Change, ride: RideRow, driverId: string): Promise<boolean> {
  const latest = await tx.db
    .selectFrom('assignments')
    .select(['state', 'expires_at'])
    .where('ride_id', '=', ride.id)
    .where('driver_id', '=', driverId)
    .orderBy('open', 'desc')
    .executeTakeFirstOrThrow(notFound);
  return latest.state === 'offered' && latest.expires_at > tx.now;
}

async function takeOffer(tx: Change, ride: RideRow, driverId: string): Promise<void> {
  if (!(await holdsOffer(tx, ride, driverId))) throw rideRefusals.OFFER_GONE();
  await tx.db
    .updateTable('assignments')
    .set({ state: 'accepted' })
    .where('ride_id', '=', ride.id)
    .where((eb) => eb.ref('open'))
    .execute();
  await withdrawExpiring(tx, [ride.id]);
}

async function takeReservation(tx: Change, ride: RideRow, driverId: string): Promise<void> {
  if (ride.pickup_at && ride.pickup_at > later(tx.now, SET_OFF_LEAD))
    throw rideRefusals.TOO_EARLY_TO_SET_OFF();
  await tx.db
    .insertInto('assignments')
    .values({
      ride_id: ride.id,
      driver_id: driverId,
      state: 'accepted',
      pickup_distance_km: 0,
      expires_at: tx.now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('seq')
    .executeTakeFirstOrThrow(() => driverRefusals.DRIVER_ON_TRIP());
}

export async function acceptRide(
  tx: Change,
  caller: Caller,
  { id }: { id: string },
): Promise<void> {
  const ride = await lockRide(tx, id);
  if (ride.driver_id === caller.id && ride.status !== 'cancelled') return;

  const driver = await lockDriver(tx, caller.id);
  await (ride.reserved_by === caller.id ? takeReservation : takeOffer)(tx, ride, caller.id);
  if (!driver.approved || caller.suspended) throw driverRefusals.DRIVER_NOT_APPROVED();
  // Setting off for a reserved ride starts the day, or the rider would have no car to follow.
  if (!driver.online) await goOnline(tx, caller.id);

  await moveRide(
    tx,
    ride,
    { move: 'accept', by: 'driver' },
    { driver_id: caller.id, accepted_at: tx.now },
  );
  await notify(tx, tripNotices.accepted(ride, { ...caller, ...driver }));
  tx.signal(tripBegan, {
    rideId: id,
    driverId: caller.id,
    island: ride.island,
    marker: lastPosition(driver),
  });
  tx.publish(`user:${caller.id}`, changed('drivers'));
}

export async function declineOffer(tx: Change, caller: Caller, rideId: string): Promise<void> {
  const ride = await lockRide(tx, rideId);
  if (!(await holdsOffer(tx, ride, caller.id))) return;
  await closeAssignments(tx, [rideId], 'declined');
  tx.signal(dispatchDue, null);
}
