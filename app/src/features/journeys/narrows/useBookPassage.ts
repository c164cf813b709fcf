import { journeyRefusals, type NewPassage, type PassageQuote } from '@island-ride/core/journeys';
import type { Ride } from '@island-ride/core/rides';
import { type Attempt, useClient, useShown } from '../../../api';

type BookPassage = (
  trip: Omit<NewPassage, 'crossingId' | 'departsAt' | 'total'>,
  quote: PassageQuote,
  attempt: Attempt,
) => Promise<Ride>;

/** Books a trip by the boat and at the total on screen, and returns its first taxi. */
export function useBookPassage(): BookPassage {
  const { passages } = useClient().api.journeys;
  const shown = useShown('rides', 'journeys');
  return async (trip, { sailing: { crossingId, departsAt }, total }, attempt) => {
    const booking = passages.book({ ...trip, crossingId, departsAt, total }, attempt);
    const { toPier, fromPier } = await shown(booking);
    const first = toPier ?? fromPier;
    if (!first) throw journeyRefusals.NO_TAXI_NEEDED();
    return first;
  };
}
