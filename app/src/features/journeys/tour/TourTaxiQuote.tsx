import { MAX_PASSENGERS } from '@island-ride/core/fares';
import { dueAtTour, type TimedQuote } from '@island-ride/core/journeys';
import { meetingPoint, type TourBooking } from '@island-ride/core/tours';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { type Attempt, useAccount, useClient, useShown } from '../../../api';
import { commonText, useDates, useText } from '../../../i18n';
import { useNavigator } from '../../../navigation';
import { ActionButton, Banner, Loaded, MapScreen, Skeleton, toast } from '../../../ui';
import { usePushes } from '../../notifications';
import type { PickedPlace } from '../../places';
import {
  EndMarkers,
  FareHeadline,
  PassengerCount,
  PaymentAndNote,
  QuotedLines,
  rideText,
  useSecondTaxiQuestion,
} from '../../rides';
import { useArrivalQuote } from '../reading';
import { tourRideText } from './text';
import { useTourRides } from './useTourRides';

function Timing({ quote, startsAt }: { quote: TimedQuote; startsAt: string }): ReactNode {
  const text = useText(tourRideText);
  const { time, dayAndTime } = useDates();
  const times = [time(quote.arrivesAt), time(startsAt)] as const;
  return quote.pickupAt ? (
    <Banner
      tone="muted"
      icon={Clock}
      message={`${text.pickup(dayAndTime(quote.pickupAt))}\n${text.early(...times)}`}
    />
  ) : (
    <Banner tone="warning" icon={Clock} message={`${text.forNow}\n${text.tooNear(...times)}`} />
  );
}

interface Props {
  booking: TourBooking;
  pickup: PickedPlace;
  /** The two ends, of which the pickup can be changed. */
  ends: ReactNode;
}

export function TourTaxiQuote({ booking, pickup, ends }: Props): ReactNode {
  const { api } = useClient();
  const shown = useShown('rides', 'journeys');
  const navigator = useNavigator();
  const pushes = usePushes();
  const text = useText(tourRideText);
  const { id, startsAt, tour } = booking;
  const usual = {
    paymentMethod: useAccount().defaultPayment,
    passengers: Math.max(1, Math.min(useTourRides(booking).unseated, MAX_PASSENGERS)),
    note: pickup.note ?? '',
  };
  const [changes, setChanges] = useState<Partial<typeof usual>>({});
  const change = (more: typeof changes): void => setChanges({ ...changes, ...more });
  const party = { ...usual, ...changes };
  const trip = { ...party, pickup, dropoff: meetingPoint(tour) };
  const { read, terms } = useArrivalQuote({ ...trip, arriveBy: dueAtTour(startsAt) });
  const question = useSecondTaxiQuestion({ pickupAt: terms?.pickupAt });

  async function book(attempt: Attempt): Promise<void> {
    if (!terms) return;
    const wanted = { id, startsAt, pickup, ...party, ...terms };
    await shown(api.journeys.tourRides.book(wanted, attempt));
    toast.success(text.booked);
    navigator.popTo('TourBooking', { id });
    pushes.ask();
  }

  return (
    <MapScreen
      title={text.title}
      map={{ label: useText(rideText).map, focus: [pickup, trip.dropoff], line: read.data?.line }}
      markers={<EndMarkers trip={trip} />}
      footer={
        <>
          <PassengerCount value={party.passengers} onChange={change} />
          <ActionButton
            label={useText(commonText).confirm}
            blockedBy={!terms}
            confirm={question}
            action={book}
          />
        </>
      }
    >
      {ends}
      <Loaded read={read} skeleton={<Skeleton rows={2} height={76} />}>
        {(quote) => (
          <>
            <FareHeadline quote={quote} />
            <Timing quote={quote} startsAt={startsAt} />
          </>
        )}
      </Loaded>
      <PaymentAndNote value={party} onChange={change} />
      <QuotedLines quote={terms && read.data} />
    </MapScreen>
  );
}
