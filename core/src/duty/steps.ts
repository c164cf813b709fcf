import type { Fix } from '../drivers';
import { finalFare } from '../fares';
import { canMoveRide, type DriverStep, type Ride, RIDE_MOVES, trackedKm } from '../rides';

export type StepKind = DriverStep | 'payCash' | 'paid' | 'failed';

/** A tap of the driver's that the server has not heard of yet. */
export interface QueuedStep {
  kind: StepKind;
  rideId: string;
  at: string;
  /** With `complete`: the trip's fixes, by whether the server is known to have them. */
  track?: Track;
}

export interface Track {
  stored: Fix[];
  unsent: Fix[];
}

function charged(ride: Ride, { at: endedAt, track }: QueuedStep): Partial<Ride> {
  const { pickup, dropoff, startedAt } = ride;
  const km =
    track && pickup && dropoff && startedAt
      ? trackedKm({ pickup, dropoff, startedAt, endedAt }, [...track.stored, ...track.unsent])
      : null;
  return { ...finalFare(ride, km), trackedKm: km, endedAt, endedBy: 'driver' };
}

function afterStep(ride: Ride, step: QueuedStep): Ride {
  const { kind, at } = step;
  if (kind === 'payCash' || kind === 'paid' || kind === 'failed') {
    if (ride.status !== 'completed' || ride.paymentState === 'paid') return ride;
    return kind === 'payCash'
      ? { ...ride, paymentMethod: 'cash', paymentState: 'pending' }
      : { ...ride, paymentState: kind };
  }
  if (!canMoveRide(ride.status, kind, 'driver')) return ride;
  const moved = { ...ride, status: RIDE_MOVES[kind].to };
  if (kind === 'complete') return { ...moved, ...charged(ride, step) };
  return kind === 'arrive' ? { ...moved, arrivedAt: at } : { ...moved, startedAt: at };
}

/** The ride as it will stand once the server has these steps, leaving out any it would refuse. */
export function afterSteps(ride: Ride, steps: readonly QueuedStep[]): Ride {
  return steps.filter((step) => step.rideId === ride.id).reduce(afterStep, ride);
}
