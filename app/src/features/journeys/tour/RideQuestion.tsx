import { dueAtTour, type TourRide } from '@island-ride/core/journeys';
import type { Place } from '@island-ride/core/places';
import { CANCEL_REASONS, canMoveRide } from '@island-ride/core/rides';
import { meetingPoint } from '@island-ride/core/tours';
import type { ReactNode } from 'react';
import { useClient } from '../../../api';
import { useDates, useText } from '../../../i18n';
import { ActionButton, Banner, Inline, Text, toast, useErrorText, usePriceText } from '../../../ui';
import { onceShown, useArrivalQuote } from '../reading';
import { tourRideText } from './text';

interface Props {
  tourRide: TourRide;
}

function MoveOffer({
  tourRide: { id, booking, ride },
  pickup,
}: Props & { pickup: Place }): ReactNode {
  const client = useClient();
  const text = useText(tourRideText);
  const { dayAndTime } = useDates();
  const priceText = usePriceText();
  const wordError = useErrorText();
  const { startsAt, tour } = booking;
  const { read, terms } = useArrivalQuote({
    pickup,
    dropoff: meetingPoint(tour),
    passengers: ride.passengers,
    arriveBy: dueAtTour(startsAt),
  });

  async function move(): Promise<void> {
    if (!terms) return;
    await onceShown(client, client.api.journeys.tourRides.move({ id, startsAt, ...terms }));
    toast.success(text.rideMoved);
  }

  return (
    <>
      {terms && (
        <Text size="small" bold>
          {text.newTerms(
            terms.pickupAt ? dayAndTime(terms.pickupAt) : text.now,
            priceText(terms.fareEstimate),
          )}
        </Text>
      )}
      <ActionButton
        size="compact"
        label={text.move}
        blockedBy={read.error ? wordError(read.error) : !terms}
        action={move}
      />
    </>
  );
}

/** Asks what becomes of a ride whose tour has moved or been cancelled. Each answer is one tap. */
export function RideQuestion({ tourRide }: Props): ReactNode {
  const client = useClient();
  const text = useText(tourRideText);
  const { dayAndTime } = useDates();
  const { id, booking, ride, inQuestion } = tourRide;
  if (!inQuestion || !canMoveRide(ride.status, 'cancel', 'rider')) return null;

  const { title, meetAddress } = booking.tour;
  const isCancelled = booking.status === 'cancelled';
  const news = isCancelled
    ? text.cancelled(title)
    : text.moved(title, dayAndTime(booking.startsAt), meetAddress);

  async function cancel(): Promise<void> {
    await onceShown(
      client,
      client.api.rides.cancel({ id: ride.id, reason: CANCEL_REASONS.rider[0] }),
    );
    toast.success(text.rideCancelled);
  }

  return (
    <Banner
      tone="warning"
      message={`${news} ${text.stillBooked(dayAndTime(ride.pickupAt ?? ride.requestedAt))}`}
    >
      {!isCancelled && ride.pickup && <MoveOffer tourRide={tourRide} pickup={ride.pickup} />}
      <Inline wrap>
        <ActionButton
          grow
          kind="plain"
          size="compact"
          label={text.keep}
          action={() => onceShown(client, client.api.journeys.tourRides.keep({ id }))}
        />
        <ActionButton
          grow
          kind={isCancelled ? 'primary' : 'plain'}
          size="compact"
          label={text.cancel}
          action={cancel}
        />
      </Inline>
    </Banner>
  );
}
