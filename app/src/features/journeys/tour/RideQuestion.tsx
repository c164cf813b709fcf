import { dueAtTour, type TourRide } from '@island-ride/core/journeys';
import type { Place } from '@island-ride/core/places';
import { CANCEL_REASONS, canMoveRide } from '@island-ride/core/rides';
import { meetingPoint } from '@island-ride/core/tours';
import type { ReactNode } from 'react';
import { useClient, useShown } from '../../../api';
import { useDates, useText } from '../../../i18n';
import { useNavigator } from '../../../navigation';
import { ActionButton, Banner, Inline, Text, toast, useErrorText, usePriceText } from '../../../ui';
import { useArrivalQuote } from '../reading';
import { tourRideText } from './text';
import { waysToTour, type WayToTour } from './useTourRides';

interface Props {
  tourRide: TourRide;
  pickup: Place;
}

function MoveOffer({ tourRide: { id, booking, ride }, pickup }: Props): ReactNode {
  const { api } = useClient();
  const shown = useShown('rides', 'journeys');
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
    await shown(api.journeys.tourRides.move({ id, startsAt, ...terms }));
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

function RideQuestion({ taxis }: { taxis: WayToTour }): ReactNode {
  const { api } = useClient();
  const shown = useShown('rides', 'journeys');
  const navigator = useNavigator();
  const text = useText(tourRideText);
  const { dayAndTime } = useDates();
  const [first] = taxis;
  const { booking, ride, passageId } = first;
  const { rides, journeys } = api;

  const { title, meetAddress } = booking.tour;
  const isCancelled = booking.status === 'cancelled';
  const news = isCancelled
    ? text.cancelled(title)
    : text.moved(title, dayAndTime(booking.startsAt), meetAddress);
  const stillBooked = taxis.length > 1 ? text.bothStillBooked : text.stillBooked;

  const forEveryTaxi = (write: (taxi: TourRide) => Promise<unknown>): Promise<unknown> =>
    shown(Promise.all(taxis.map(write)));

  async function cancel(): Promise<void> {
    await forEveryTaxi((taxi) =>
      rides.cancel({ id: taxi.ride.id, reason: CANCEL_REASONS.rider[0] }),
    );
    toast.success(text.rideCancelled);
  }

  /** Another boat is the rider's to choose, with its own times and price. */
  async function planAgain(): Promise<void> {
    await cancel();
    navigator.navigate('TourRide', { id: booking.id });
  }

  const offer = passageId ? (
    <ActionButton size="compact" label={text.planAgain} action={planAgain} />
  ) : (
    ride.pickup && <MoveOffer tourRide={first} pickup={ride.pickup} />
  );
  return (
    <Banner
      tone="warning"
      message={`${news} ${stillBooked(dayAndTime(ride.pickupAt ?? ride.requestedAt))}`}
    >
      {!isCancelled && offer}
      <Inline wrap>
        <ActionButton
          grow
          kind="plain"
          size="compact"
          label={text.keep}
          action={() => forEveryTaxi(({ id }) => journeys.tourRides.keep({ id }))}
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

/** Asks what becomes of each ride whose tour has moved or been cancelled. An answer is one tap. */
export function RideQuestions({ tourRides }: { tourRides: TourRide[] | undefined }): ReactNode {
  const inQuestion = tourRides?.filter(
    (taxi) => taxi.inQuestion && canMoveRide(taxi.ride.status, 'cancel', 'rider'),
  );
  return waysToTour(inQuestion).map((taxis) => <RideQuestion key={taxis[0].id} taxis={taxis} />);
}
