import type { Offer, Work } from '@island-ride/core/drivers';
import { fromCents } from '@island-ride/core/money';
import { type Match, OFFER_TIME } from '@island-ride/core/rides';
import { iso, millis } from '@island-ride/core/time';
import { type NotNull, sql } from 'kysely';
import type { Change } from '../../../change';
import { changed } from '../../../realtime';
import { notify, withdrawExpiring } from '../../notifications';
import { tripNotices } from '../notices/trip';
import type { OpenRideRow } from '../tables';

interface OfferTerms {
  pickup_distance_km: number;
  expires_at: Date;
}

function toOffer(ride: OpenRideRow, terms: OfferTerms): Offer {
  return {
    rideId: ride.id,
    pickup: ride.pickup,
    dropoff: ride.dropoff,
    pickupAt: iso(ride.pickup_at),
    pickupDistanceKm: terms.pickup_distance_km,
    distanceKm: ride.distance_km,
    passengers: ride.passengers,
    paymentMethod: ride.payment_method,
    fare: fromCents(ride.fare_estimate_cents),
    expiresAt: iso(terms.expires_at),
  };
}

export async function readWork(
  { db, now }: Pick<Change, 'db' | 'now'>,
  driverId: string,
): Promise<Work> {
  const held = await db
    .selectFrom('assignments')
    .innerJoin('rides', 'rides.id', 'assignments.ride_id')
    .selectAll('rides')
    .select(['state', 'pickup_distance_km', 'expires_at'])
    .where('assignments.driver_id', '=', driverId)
    .where((eb) => eb.ref('open'))
    .$narrowType<{ pickup: NotNull; dropoff: NotNull }>()
    .executeTakeFirst();
  return {
    offer: held?.state === 'offered' && held.expires_at > now ? toOffer(held, held) : null,
    rideId: held?.state === 'accepted' ? held.id : null,
  };
}

/** Offers each locked ride to its match, and returns how many offers were made. */
export async function makeOffers(tx: Change, matches: Match<OpenRideRow>[]): Promise<number> {
  if (matches.length === 0) return 0;
  const rides = new Map(matches.map(({ ride }) => [ride.id, ride]));
  const made = await tx.db
    .insertInto('assignments')
    .values(
      matches.map(({ ride, driver, metres }) => ({
        ride_id: ride.id,
        driver_id: driver.id,
        pickup_distance_km: metres / 1000,
        expires_at: new Date(Math.min(millis(tx.now) + OFFER_TIME, millis(ride.match_until))),
      })),
    )
    // A driver who has just taken other work is passed over, and the next step finds another.
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .execute();

  const notices = made.flatMap((assignment) => {
    const ride = rides.get(assignment.ride_id);
    if (!ride) return [];
    const offer = toOffer(ride, assignment);
    tx.publish(`driver:${assignment.driver_id}`, { type: 'offer', ...offer });
    return tripNotices.offered(ride, assignment.driver_id, offer);
  });
  await notify(tx, ...notices);
  return made.length;
}

/** Frees whichever drivers hold these locked rides. An offer ends as `outcome`, a trip as finished. */
export async function closeAssignments(
  tx: Change,
  rideIds: string[],
  outcome: 'declined' | 'timed_out' | 'withdrawn',
): Promise<void> {
  if (rideIds.length === 0) return;
  const closed = await tx.db
    .updateTable('assignments')
    .set({ state: sql`case state when 'offered' then ${outcome} else 'finished' end` })
    .where('ride_id', 'in', rideIds)
    .where((eb) => eb.ref('open'))
    .returning(['ride_id', 'driver_id', 'state'])
    .execute();

  for (const { ride_id, driver_id, state } of closed) {
    if (state === 'finished') tx.publish(`user:${driver_id}`, changed('drivers'));
    else tx.publish(`driver:${driver_id}`, { type: 'offer_withdrawn', rideId: ride_id });
  }
  if (closed.some(({ state }) => state === outcome)) await withdrawExpiring(tx, rideIds);
}
