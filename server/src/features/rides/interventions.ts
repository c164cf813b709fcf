import { matchRides, rideRefusals } from '@island-ride/core/rides';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import { lockUser } from '../accounts';
import { notify } from '../notifications';
import { isBarred, readFreeDrivers, toWaitingRide } from './dispatch/candidates';
import { driversFor } from './dispatch/choices';
import { closeAssignments, makeOffers, readWork } from './dispatch/offers';
import { takeDispatchTurn } from './dispatch/step';
import { lockRide } from './members';
import { scheduleNotices } from './notices/schedule';
import { tripNotices } from './notices/trip';
import { logDeed } from './operatorLog';
import { reserveRide } from './reservations';
import { dispatchDue } from './signals';
import { chargeRide } from './steps';
import type { OpenRideRow } from './tables';
import { updateRide } from './writing';

// What the office does to a ride. Each is logged, and leaves the check of role to its route.

type Operator = Pick<Caller, 'id'>;

/** The driver must be free and suit the ride, but may have declined it before the office rang. */
export async function offerRideTo(
  tx: Change,
  operator: Operator,
  { id, driverId }: { id: string; driverId: string },
): Promise<void> {
  await takeDispatchTurn(tx);
  const ride = await lockRide(tx, id);
  if (ride.status !== 'requested' || ride.match_until <= tx.now) {
    throw rideRefusals.WRONG_RIDE_STATUS({ status: ride.status });
  }
  if ((await readWork(tx, driverId)).offer?.rideId === id) return;
  if (await isBarred(tx, id, driverId)) throw rideRefusals.DRIVER_UNAVAILABLE();

  await closeAssignments(tx, [id], 'withdrawn');
  const chosen = (await readFreeDrivers(tx)).filter((driver) => driver.id === driverId);
  const matches = matchRides([toWaitingRide(ride as OpenRideRow)], chosen, tx.now);
  if ((await makeOffers(tx, matches)) === 0) throw rideRefusals.DRIVER_UNAVAILABLE();
  await logDeed(tx, operator, ride, 'offered');
  tx.signal(dispatchDue, null);
}

/** For a driver who has agreed by phone. The rules are those of reserving it themselves. */
export async function reserveRideFor(
  tx: Change,
  operator: Operator,
  { id, driverId }: { id: string; driverId: string },
): Promise<void> {
  const driver = await lockUser(tx, driverId);
  const ride = await lockRide(tx, id);
  if (ride.reserved_by === driverId) return;
  if (ride.status !== 'scheduled') throw rideRefusals.WRONG_RIDE_STATUS({ status: ride.status });
  if (!(await driversFor(tx, id)).has(driverId)) throw rideRefusals.DRIVER_UNAVAILABLE();

  await reserveRide(tx, driver, id);
  await notify(tx, scheduleNotices.reservedForYou(ride, driverId));
  await logDeed(tx, operator, ride, 'offered');
}

/** Completes a stuck or disputed ride at its estimate. */
export async function settleRide(
  tx: Change,
  operator: Operator,
  { id, reason }: { id: string; reason: string },
): Promise<void> {
  const ride = await lockRide(tx, id);
  if (ride.status === 'completed' && ride.ended_by === 'operator') return;
  if (ride.ended_at && !ride.disputed)
    throw rideRefusals.WRONG_RIDE_STATUS({ status: ride.status });
  if (!reason) throw rideRefusals.REASON_REQUIRED();
  await chargeRide(tx, ride, {
    by: 'operator',
    endedAt: ride.ended_at ?? tx.now,
    km: null,
    reason,
  });
  await notify(tx, tripNotices.settled(ride));
  await logDeed(tx, operator, ride, 'settled');
}

/** The rider's cancellation stands. */
export async function dismissDispute(
  tx: Change,
  operator: Operator,
  { id }: { id: string },
): Promise<void> {
  const ride = await lockRide(tx, id);
  if (!ride.disputed) return;
  await updateRide(tx, ride, { disputed: false });
  await logDeed(tx, operator, ride, 'dismissed');
}
