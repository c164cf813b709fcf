import type { Money } from '@island-ride/core/money';
import { metresBetween, type Place } from '@island-ride/core/places';
import { CANCEL_REASONS, canMoveRide } from '@island-ride/core/rides';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import type { Router } from '../../ports';
import { bookRide, endAsCancelled, type OpenRideRow, rescheduleRide, type RideRow } from '../rides';

interface NewPlan {
  pickupAt?: string;
  dropoff?: Place;
  fareEstimate: Money;
}

/** A ride that takes another's place also takes over its tour or its boat. */
export async function followReplacement(tx: Change, oldId: string, newId: string): Promise<void> {
  await tx.db
    .updateTable('tour_rides')
    .set('ride_id', newId)
    .where('ride_id', '=', oldId)
    .execute();
  for (const taxi of ['to_pier_id', 'from_pier_id'] as const) {
    await tx.db.updateTable('passages').set(taxi, newId).where(taxi, '=', oldId).execute();
  }
}

/**
 * Moves a locked ride to a new plan. One that cannot be moved, since it has a driver, was for now
 * or goes somewhere else, is cancelled and booked again. One that has ended is only booked again.
 */
export async function retimeRide(
  tx: Change,
  router: Router,
  rider: Caller,
  locked: RideRow,
  plan: NewPlan,
): Promise<void> {
  const ride = locked as OpenRideRow;
  const { pickupAt, fareEstimate, dropoff = ride.dropoff } = plan;
  const canMove =
    canMoveRide(ride.status, 'reschedule', 'rider') && metresBetween(ride.dropoff, dropoff) === 0;
  if (canMove && ride.pickup_at && pickupAt) {
    return rescheduleRide(tx, router, rider, {
      id: ride.id,
      pickupAt,
      fareEstimate,
      shortNotice: true,
    });
  }

  if (!ride.ended_at) await endAsCancelled(tx, ride, 'rider', CANCEL_REASONS.rider[0]);
  const replacement = await bookRide(tx, router, {
    riderId: rider.id,
    pickup: ride.pickup,
    dropoff,
    pickupAt,
    fareEstimate,
    passengers: ride.passengers,
    passenger: ride.passenger ?? undefined,
    paymentMethod: ride.payment_method,
    note: ride.note,
    shortNotice: true,
  });
  await followReplacement(tx, ride.id, replacement.id);
}
