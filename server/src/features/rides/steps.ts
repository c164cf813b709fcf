import type { Fix } from '@island-ride/core/drivers';
import { finalFare } from '@island-ride/core/fares';
import { fromCents, toCents } from '@island-ride/core/money';
import { trackedKm } from '@island-ride/core/rides';
import { millis } from '@island-ride/core/time';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import { json } from '../../db';
import { notify } from '../notifications';
import { lockRideAs } from './members';
import { tripNotices } from './notices/trip';
import type { OpenRideRow, RideRow } from './tables';
import { readTrack, storeTracks } from './tracking/fixes';
import { checkMove, moveRide, updateRide } from './writing';

interface Step {
  id: string;
  at?: string;
}

/** A phone's time is held between the step before and now. */
function stepTime(tx: Change, ride: RideRow, at: string | undefined): Date {
  const previous = ride.started_at ?? ride.arrived_at ?? ride.accepted_at ?? ride.requested_at;
  return new Date(Math.max(millis(previous), Math.min(millis(at ?? tx.now), millis(tx.now))));
}

export async function arrive(tx: Change, driver: Caller, { id, at }: Step): Promise<void> {
  const { ride } = await lockRideAs(tx, driver, id, ['driver']);
  if (ride.arrived_at && ride.status !== 'cancelled') return;
  await moveRide(
    tx,
    ride,
    { move: 'arrive', by: 'driver' },
    { arrived_at: stepTime(tx, ride, at) },
  );
  await notify(tx, tripNotices.arrived(ride));
}

export async function startTrip(tx: Change, driver: Caller, { id, at }: Step): Promise<void> {
  const { ride } = await lockRideAs(tx, driver, id, ['driver']);
  if (ride.started_at && ride.status !== 'cancelled') return;
  await moveRide(tx, ride, { move: 'start', by: 'driver' }, { started_at: stepTime(tx, ride, at) });
  await notify(tx, tripNotices.started(ride));
}

/**
 * A Start that waited for signal can show that the rider cancelled from inside the car. The step
 * is still refused, but the operator is shown the ride and can complete it.
 */
export async function flagIfStartedBeforeCancel(
  tx: Change,
  driver: Caller,
  { id, at }: Step,
): Promise<void> {
  const { ride } = await lockRideAs(tx, driver, id, ['driver']);
  const startedAt = stepTime(tx, ride, at);
  if (ride.ended_by === 'rider' && ride.ended_at && startedAt < ride.ended_at && !ride.started_at) {
    await updateRide(tx, ride, { disputed: true, started_at: startedAt });
  }
}

interface Ending {
  by: 'driver' | 'operator';
  endedAt: Date;
  /** With no tracked distance, the estimate stands. */
  km: number | null;
  reason?: string;
}

export async function chargeRide(
  tx: Change,
  ride: RideRow,
  { by, endedAt, km, reason }: Ending,
): Promise<void> {
  const quoted = {
    fareEstimate: fromCents(ride.fare_estimate_cents),
    fareLines: ride.fare_lines,
    meter: ride.meter,
  };
  const { fareFinal, fareBasis, fareLines } = finalFare(quoted, km);
  await moveRide(
    tx,
    ride,
    { move: by === 'driver' ? 'complete' : 'settle', by },
    {
      ended_at: endedAt,
      ended_by: by,
      cancel_reason: reason,
      tracked_km: km,
      fare_final_cents: toCents(fareFinal),
      fare_basis: fareBasis,
      fare_lines: json(fareLines),
      disputed: false,
    },
  );
  await notify(tx, tripNotices.completed(ride, fareFinal));
}

export async function completeTrip(
  tx: Change,
  driver: Caller,
  { id, at, fixes = [] }: Step & { fixes?: Fix[] },
): Promise<void> {
  const { ride } = await lockRideAs(tx, driver, id, ['driver']);
  if (ride.status === 'completed') return;
  checkMove(ride, { move: 'complete', by: 'driver' });

  await storeTracks(
    tx,
    fixes.map((fix) => ({ ...fix, driverId: driver.id })),
  );
  const { pickup, dropoff, started_at } = ride as OpenRideRow;
  const endedAt = stepTime(tx, ride, at);
  const trip = { pickup, dropoff, startedAt: started_at ?? endedAt, endedAt };
  const km = trackedKm(trip, await readTrack(tx.db, id));
  await chargeRide(tx, ride, { by: 'driver', endedAt, km });
}
