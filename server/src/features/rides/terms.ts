import type { QuoteRequest } from '@island-ride/core/fares';
import { type Money, toCents } from '@island-ride/core/money';
import { refusals } from '@island-ride/core/protocol';
import { checkPickupTime, matchingEnds, SET_OFF_LEAD } from '@island-ride/core/rides';
import { earlier } from '@island-ride/core/time';
import type { InsertObject } from 'kysely';
import type { Change } from '../../change';
import { json, type Tables } from '../../db';
import type { Router } from '../../ports';
import { quoteTrip } from '../fares';

export interface Wish extends QuoteRequest {
  fareEstimate: Money;
  /** Waives the 30 minutes' notice, for a time that a boat or a tour sets. */
  shortNotice?: boolean;
}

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
export async function agreeTerms(tx: Change, router: Router, request: Wish): Promise<Terms> {
  const { pickupAt, shortNotice } = request;
  if (pickupAt) checkPickupTime(pickupAt, tx.now, shortNotice ? 0 : undefined);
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
