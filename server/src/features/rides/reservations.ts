import { driverRefusals } from '@island-ride/core/drivers';
import { refusals } from '@island-ride/core/protocol';
import { clash, rideRefusals } from '@island-ride/core/rides';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import { lockDriver } from '../drivers';
import { notify } from '../notifications';
import { isBarred, readCommitments, toCommitment } from './dispatch/candidates';
import { lockRide } from './members';
import { scheduleNotices } from './notices/schedule';
import type { OpenRideRow, RideRow } from './tables';
import { updateRide } from './writing';

export async function reserveRide(
  tx: Change,
  caller: Pick<Caller, 'id' | 'fullName' | 'suspended'>,
  rideId: string,
): Promise<void> {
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
