import type { QuoteRequest } from '@island-ride/core/fares';
import type { ReactNode } from 'react';
import { type Attempt, useClient } from '../../../../api';
import { useText } from '../../../../i18n';
import { useNavigator } from '../../../../navigation';
import { Banner, Skeleton, SubmitButton, useErrorText, usePriceText } from '../../../../ui';
import { atQuotedPrice, FareHeadline, pricedParts, putRide, useQuote } from '../../../rides';
import { bookingText } from './text';
import type { Call, CallForm } from './useCallForm';

/** What to read out to the caller. */
export function TripPrice({ trip }: { trip: QuoteRequest }): ReactNode {
  const { data, error } = useQuote(trip, { enabled: true }).read;
  if (error) return null;
  return data ? <FareHeadline quote={data} pickupAt={trip.pickupAt} /> : <Skeleton rows={1} />;
}

export function BookButton({ form, trip }: { form: CallForm; trip: QuoteRequest }): ReactNode {
  const client = useClient();
  const navigator = useNavigator();
  const text = useText(bookingText);
  const priceText = usePriceText();
  const wordError = useErrorText();
  const { read, current } = useQuote(trip, { enabled: true });
  const fareEstimate = read.error ? undefined : current?.fareEstimate;

  async function book(call: Call, attempt: Attempt): Promise<void> {
    if (!fareEstimate) return;
    const booking = { ...call, ...pricedParts(trip), fareEstimate };
    const ride = await atQuotedPrice(client, client.api.desk.rides.book(booking, attempt));
    putRide(client, ride);
    navigator.replace('Ride', { id: ride.id });
  }

  return (
    <>
      {read.error && <Banner tone="danger" message={wordError(read.error)} />}
      <SubmitButton
        form={form}
        label={fareEstimate ? text.bookAt(priceText(fareEstimate)) : text.book}
        blockedBy={!fareEstimate}
        action={book}
      />
    </>
  );
}
