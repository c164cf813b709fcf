import { journeyRefusals, type NewPassage, type PassageQuote } from '@island-ride/core/journeys';
import type { Ride } from '@island-ride/core/rides';
import type { Attempt, Client } from '../../../api';
import { onceShown } from '../reading';

/** Books a trip by the boat and at the total on screen, and returns its first taxi. */
export async function bookPassage(
  client: Client,
  trip: Omit<NewPassage, 'crossingId' | 'departsAt' | 'total'>,
  { sailing: { crossingId, departsAt }, total }: PassageQuote,
  attempt: Attempt,
): Promise<Ride> {
  const booking = client.api.journeys.passages.book(
    { ...trip, crossingId, departsAt, total },
    attempt,
  );
  const { toPier, fromPier } = await onceShown(client, booking);
  const first = toPier ?? fromPier;
  if (!first) throw journeyRefusals.NO_TAXI_NEEDED();
  return first;
}
