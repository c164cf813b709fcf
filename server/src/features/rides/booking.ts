import type { QuoteRequest } from '@island-ride/core/fares';
import { type Money, toCents } from '@island-ride/core/money';
import { Refusal, refusals } from '@island-ride/core/protocol';
import {
  checkPickupTime,
  earliestReturn,
  matchingEnds,
  MAX_LIVE_RIDES,
  MAX_SCHEDULED_RIDES,
  type NewRide,
  rideRefusals,
  SET_OFF_LEAD,
} from '@island-ride/core/rides';
import { earlier, millis } from '@island-ride/core/time';
import type { InsertObject } from 'kysely';
import type { Change } from '../../change';
import { json, notFound, type Tables } from '../../db';
import type { Router } from '../../ports';
import { lockUser } from '../accounts';
import { quoteTrip } from '../fares';
import { notify } from '../notifications';
import { scheduleNotices } from './notices/schedule';
import { dispatchDue } from './signals';
import type { RideRow } from './tables';
import { announceRide } from './writing';

type Priced =
  | 'island'
  | 'distance_km'
  | 'duration_min'
  | 'approximate'
  | 'meter'
  | 'fare_lines'
  | 'fare_estimate_cents';
type Terms = Pick<
  InsertObject<Tables, 'rides'>,
  Priced | 'pickup_at' | 'remind_at' | 'match_until'
>;

/** A ride's price and deadlines. Refuses a price that differs from the one its rider saw. */
export async function agreeTerms(
  tx: Change,
  router: Router,
  request: QuoteRequest & { fareEstimate: Money },
): Promise<Terms> {
  const { pickupAt } = request;
  if (pickupAt) checkPickupTime(pickupAt, tx.now);
  const quote = await quoteTrip(tx, router, request);
  if (quote.fareEstimate !== request.fareEstimate)
    throw refusals.PRICE_CHANGED({ price: quote.fareEstimate });

  const remindAt = pickupAt ? earlier(pickupAt, SET_OFF_LEAD) : null;
  return {
    island: quote.island,
    distance_km: quote.distanceKm,
    duration_min: quote.durationMin,
    approximate: quote.approximate,
    meter: quote.meter,
    fare_lines: json(quote.fareLines),
    fare_estimate_cents: toCents(quote.fareEstimate),
    pickup_at: pickupAt ? new Date(pickupAt) : null,
    remind_at: remindAt && remindAt > tx.now ? remindAt : null,
    match_until: matchingEnds(pickupAt, tx.now),
  };
}

async function checkRoomForRide(tx: Change, riderId: string, isScheduled: boolean): Promise<void> {
  await lockUser(tx, riderId);
  const alike = await tx.db
    .selectFrom('rides')
    .select('id')
    .where('rider_id', '=', riderId)
    .where('ended_at', 'is', null)
    .where('status', isScheduled ? '=' : '<>', 'scheduled')
    .execute();
  if (isScheduled && alike.length >= MAX_SCHEDULED_RIDES) {
    throw rideRefusals.TOO_MANY_SCHEDULED_RIDES({ max: MAX_SCHEDULED_RIDES });
  }
  if (!isScheduled && alike.length >= MAX_LIVE_RIDES)
    throw rideRefusals.TOO_MANY_LIVE_RIDES({ max: MAX_LIVE_RIDES });
}

async function driversToSkip(
  tx: Change,
  riderId: string | null,
  replaces: string,
): Promise<string[]> {
  const { driver_id, skipped_drivers } = await tx.db
    .selectFrom('rides')
    .select(['driver_id', 'skipped_drivers'])
    .where('id', '=', replaces)
    .where('rider_id', 'is not distinct from', riderId)
    .executeTakeFirstOrThrow(notFound);
  return driver_id ? [...skipped_drivers, driver_id] : skipped_drivers;
}

interface Booking extends NewRide {
  id?: string;
  /** Null for a caller who has no account. */
  riderId: string | null;
}

async function bookOneWay(tx: Change, router: Router, booking: Booking): Promise<RideRow> {
  const { riderId, replaces } = booking;
  const isScheduled = booking.pickupAt !== undefined;
  if (riderId) await checkRoomForRide(tx, riderId, isScheduled);

  const ride = await tx.db
    .insertInto('rides')
    .values({
      ...(await agreeTerms(tx, router, booking)),
      id: booking.id,
      status: isScheduled ? 'scheduled' : 'requested',
      rider_id: riderId,
      passenger: booking.passenger,
      skipped_drivers: replaces ? await driversToSkip(tx, riderId, replaces) : [],
      pickup: booking.pickup,
      dropoff: booking.dropoff,
      flight_number: booking.flightNumber,
      passengers: booking.passengers,
      note: booking.note,
      payment_method: booking.paymentMethod,
      requested_at: tx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();

  announceRide(tx, ride);
  if (isScheduled) await notify(tx, scheduleNotices.booked(ride));
  else tx.signal(dispatchDue, null);
  return ride;
}

/** Lets a form show the refusal beside the trip that it concerns. */
function blameReturnTrip(error: unknown): never {
  if (!(error instanceof Refusal)) throw error;
  throw new Refusal(error.status, error.code, error.message, { ...error.data, returnTrip: true });
}

/** Books the return trip too where there is one, and returns the outward ride. */
export async function bookRide(tx: Change, router: Router, booking: Booking): Promise<RideRow> {
  const ride = await bookOneWay(tx, router, booking);
  const { returnTrip, riderId, passenger, passengers, paymentMethod, pickup, dropoff } = booking;
  if (!returnTrip) return ride;

  const outward = { pickupAt: ride.pickup_at, durationMin: ride.duration_min };
  if (millis(returnTrip.pickupAt) < millis(earliestReturn(outward, tx.now))) {
    blameReturnTrip(rideRefusals.RETURN_TOO_SOON());
  }
  // The note stays behind, since it describes the first pickup.
  const party = { riderId, passenger, passengers, paymentMethod };
  const wayBack = { ...returnTrip, ...party, pickup: dropoff, dropoff: pickup };
  await bookOneWay(tx, router, wayBack).catch(blameReturnTrip);
  return ride;
}
