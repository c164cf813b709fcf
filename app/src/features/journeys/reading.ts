import type {
  ArrivalRequest,
  OpenJourneys,
  PassageQuote,
  PassageRequest,
  TimedQuote,
} from '@island-ride/core/journeys';
import type { Page } from '@island-ride/core/protocol';
import { SECOND } from '@island-ride/core/time';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRead, useUser } from '../../api';
import { pricedParts } from '../rides';

export function useJourneys(): UseQueryResult<OpenJourneys> {
  return useRead('journeys.open', undefined, {
    enabled: useUser() !== null,
    keep: true,
    alsoOn: ['rides'],
  });
}

/** These quotes depend on the time as well: a boat leaves, or it gets too late to book ahead. */
const LIVE_QUOTE = {
  smooth: true,
  alsoOn: ['fares' as const, 'closures' as const],
  refetchInterval: 30 * SECOND,
};

interface ArrivalRead {
  read: UseQueryResult<TimedQuote>;
  /** The time and price for exactly this trip, which alone may be booked. */
  terms: { pickupAt: string | undefined; fareEstimate: string } | undefined;
}

export function useArrivalQuote(trip: ArrivalRequest): ArrivalRead {
  const { pickup, dropoff, passengers } = pricedParts(trip);
  const read = useRead(
    'journeys.quoteArrival',
    { pickup, dropoff, passengers, arriveBy: trip.arriveBy },
    LIVE_QUOTE,
  );
  const quote = read.isPlaceholderData ? undefined : read.data;
  return {
    read,
    terms: quote && { pickupAt: quote.pickupAt ?? undefined, fareEstimate: quote.fareEstimate },
  };
}

export function usePassageQuotes(trip: PassageRequest): UseQueryResult<Page<PassageQuote>> {
  return useRead(
    'journeys.passages.quote',
    { ...pricedParts(trip), arriveBy: trip.arriveBy },
    LIVE_QUOTE,
  );
}
