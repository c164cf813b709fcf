import { isRefusal } from '@island-ride/core/api';
import type { Quote, QuoteRequest } from '@island-ride/core/fares';
import type { Place } from '@island-ride/core/places';
import { Refusal } from '@island-ride/core/protocol';
import type { UseQueryResult } from '@tanstack/react-query';
import { type Client, useRead } from '../../../api';

const plain = ({ lat, lon, address }: Place): Place => ({ lat, lon, address });

/** Only what a price depends on, so that typing a note asks for no new one. */
export function pricedParts({ pickup, dropoff, passengers, pickupAt }: QuoteRequest): QuoteRequest {
  return { pickup: plain(pickup), dropoff: plain(dropoff), passengers, pickupAt };
}

export interface QuoteRead {
  /** Keeps the last price on screen while the next one loads. */
  read: UseQueryResult<Quote>;
  /** The quote for exactly this trip, which alone may be booked. */
  current: Quote | undefined;
}

export function useQuote(trip: QuoteRequest, { enabled }: { enabled: boolean }): QuoteRead {
  const read = useRead('fares.quote', pricedParts(trip), {
    enabled,
    smooth: true,
    alsoOn: ['closures'],
  });
  return { read, current: enabled && !read.isPlaceholderData ? read.data : undefined };
}

/** Where the server refuses a booking for its price, the new one is on screen before the refusal. */
export async function atQuotedPrice<Answer>(
  { cache }: Client,
  booking: Promise<Answer>,
): Promise<Answer> {
  try {
    return await booking;
  } catch (error) {
    if (isRefusal(error, 'PRICE_CHANGED')) await cache.refresh('fares');
    throw error;
  }
}

/** What one of the server's rules would say, known without asking it. */
export function refusalBy(rule: () => unknown): Refusal | null {
  try {
    rule();
    return null;
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
