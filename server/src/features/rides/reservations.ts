import { driverRefusals } from '@island-ride/core/drivers';
import type { Money } from '@island-ride/core/money';
import { refusals } from '@island-ride/core/protocol';
import { clash, rideRefusals } from '@island-ride/core/rides';
import { iso } from '@island-ride/core/time';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import type { Router } from '../../ports';
import { lockDriver } from '../drivers';
import { notify } from '../notifications';
import { agreeTerms } from './booking';
import { isBarred, readCommitments, toCommitment } from './dispatch/candidates';
import { lockRide, lockRideAs } from './members';
import { scheduleNotices } from './notices/schedule';
import type { OpenRideRow, RideRow } from './tables';
import { updateRide } from './writing';

function checkScheduled(ride: RideRow): asserts ride is OpenRideRow {
  if (ride.status !== 'scheduled') throw rideRefusals.WRONG_RIDE_STATUS({ status: ride.status });
}

export async function reserveRide(tx: Change, caller: Caller, rideId: string): Promise<void> {
  const ride = await lockRide(tx, rideId);
  if (ride.reserved_by === caller.id) return;
  const driver = await lockDriver(tx, caller.id);
  if (!driver.approved || caller.suspended) throw driverRefusals.DRIVER_NOT_APPROVED();
  if (ride.status !== 'scheduled' || (await isBarred(tx, rideId, caller.id))) {
    throw refusals.NOT_FOUND();
  }
  if (ride.reserved_by) throw rideRefusals.ALREADY_RESERVED();
  if (driver.seats < ride.passengers || driver.island !== ride.island)
    throw rideRefusals.DRIVER_UNAVAILABLE();

  const wanted = toCommitment(ride as OpenRideRow, tx.now);
  const commitments = await readCommitments(tx, [caller.id]);
  if (commitments.some((held) => clash(held, wanted))) throw rideRefusals.RESERVATION_CLASH();

  await updateRide(tx, ride, { reserved_by: caller.id });
  await notify(tx, scheduleNotices.reserved(ride, { ...caller, ...driver }));
}

export async function dropReservation(tx: Change, ride: RideRow): Promise<void> {
  await updateRide(tx, ride, { reserved_by: null });
  await notify(tx, scheduleNotices.givenBack(ride));
}

export async function giveBackRide(tx: Change, caller: Caller, rideId: string): Promise<void> {
  const ride = await lockRide(tx, rideId);
  if (ride.status === 'scheduled' && !ride.reserved_by) return;
  if (ride.reserved_by !== caller.id) throw refusals.NOT_FOUND();
  await dropReservation(tx, ride);
}

/** The reserving driver agreed to the old time and not the new, so the ride is open again. */
export async function rescheduleRide(
  tx: Change,
  router: Router,
  caller: Caller,
  { id, ...wanted }: { id: string; pickupAt: string; fareEstimate: Money },
): Promise<void> {
  const { ride } = await lockRideAs(tx, caller, id, ['rider', 'operator']);
  if (iso(ride.pickup_at) === wanted.pickupAt) return;
  checkScheduled(ride);
  const terms = await agreeTerms(tx, router, { ...ride, ...wanted });
  const moved = await updateRide(tx, ride, { ...terms, reserved_by: null });
  await notify(tx, scheduleNotices.moved(moved), scheduleNotices.reservationLost(ride));
}

/** Sends the reminders that are due, and reopens rides whose driver may no longer drive. */
export async function tendScheduledRides(tx: Change): Promise<void> {
  const scheduled = tx.db
    .selectFrom('rides')
    .selectAll('rides')
    .where('rides.status', '=', 'scheduled')
    .where('ended_at', 'is', null)
    .forNoKeyUpdate('rides')
    .skipLocked();

  const abandoned = await scheduled
    .innerJoin('drivers', 'drivers.user_id', 'rides.reserved_by')
    .innerJoin('users', 'users.id', 'rides.reserved_by')
    .where((eb) => eb('drivers.status', '<>', 'approved').or('users.suspended_at', 'is not', null))
    .execute();
  for (const ride of abandoned) await dropReservation(tx, ride);

  const due = await scheduled.where('remind_at', '<=', tx.now).execute();
  if (due.length === 0) return;
  await tx.db
    .updateTable('rides')
    .set({ remind_at: null })
    .where(
      'id',
      'in',
      due.map((ride) => ride.id),
    )
    .execute();
  await notify(tx, ...due.flatMap(scheduleNotices.reminders));
}
