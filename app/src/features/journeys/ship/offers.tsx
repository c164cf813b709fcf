import { dueAtPort, punctuality, timeToArrive } from '@island-ride/core/journeys';
import type { Money } from '@island-ride/core/money';
import { drivingTime, type Ride } from '@island-ride/core/rides';
import { millis, MINUTE, type Moment, SECOND } from '@island-ride/core/time';
import type { ReactNode } from 'react';
import { type Attempt, useClient, useNow, useShown } from '../../../api';
import { useDates, useText } from '../../../i18n';
import { useNavigator, useRequireAccount } from '../../../navigation';
import {
  ActionButton,
  Banner,
  Button,
  Loaded,
  Skeleton,
  Text,
  useErrorText,
  usePriceText,
} from '../../../ui';
import { usePushes } from '../../notifications';
import type { PickedPlace } from '../../places';
import { putRide, useOpenQuote, useSecondTaxiQuestion, useUsualChoices } from '../../rides';
import { useBookPassage } from '../narrows/useBookPassage';
import { useArrivalQuote, usePassageQuotes } from '../reading';
import { FareDetails } from './FareDetails';
import type { ShoreDay } from './shoreDay';
import { shipText } from './text';

export function BackAt({ day, time }: { day: ShoreDay; time: Moment }): ReactNode {
  const verdict = punctuality(day, time);
  const message = useText(shipText).backAt[verdict](useDates().time(time));
  if (verdict === 'inTime')
    return (
      <Text size="small" tone="muted">
        {message}
      </Text>
    );
  return <Banner tone={verdict === 'late' ? 'danger' : 'warning'} message={message} />;
}

interface BookProps {
  pickupAt: string | undefined;
  price: Money;
  book: (attempt: Attempt) => Promise<Ride>;
}

function BookButton({ pickupAt, price, book }: BookProps): ReactNode {
  const client = useClient();
  const navigator = useNavigator();
  const pushes = usePushes();
  const signIn = useRequireAccount();
  const text = useText(shipText);
  const { time } = useDates();
  const question = useSecondTaxiQuestion({ pickupAt });
  const amount = usePriceText()(price);

  async function bookAndOpen(attempt: Attempt): Promise<void> {
    const ride = await book(attempt);
    putRide(client, ride);
    navigator.navigate('Ride', { id: ride.id });
    pushes.ask();
  }

  if (signIn) return <Button label={text.signInToBook(amount)} onPress={signIn} />;
  return (
    <ActionButton
      label={pickupAt ? text.bookFor(time(pickupAt), amount) : text.bookNow(amount)}
      confirm={question}
      action={bookAndOpen}
    />
  );
}

interface Props {
  day: ShoreDay;
  pickup: PickedPlace;
  /** Where the ride starts, shown above its button. */
  children: ReactNode;
}

/** With no signal it still says when to leave, by the straight line. */
export function ByRoad({ day, pickup, children }: Props): ReactNode {
  const { api } = useClient();
  const shown = useShown('rides', 'journeys');
  const text = useText(shipText);
  const { time } = useDates();
  const wordError = useErrorText();
  const now = useNow(15 * SECOND);
  const trip = { ...useUsualChoices(), pickup, dropoff: day.port, passengers: day.passengers };
  const due = dueAtPort(day);
  const { read, terms } = useArrivalQuote({ ...trip, arriveBy: due });
  const drive = read.data ? read.data.durationMin * MINUTE : drivingTime(pickup, day.port);
  const { leaveBy, arrivesAt } = timeToArrive(due, drive, now);
  const isLate = millis(leaveBy) <= now;

  return (
    <>
      <Text size="title" aria-live="polite">
        {isLate ? text.leaveNow : text.leaveBy(time(leaveBy))}
      </Text>
      <BackAt day={day} time={isLate ? arrivesAt : due} />
      {children}
      {terms && (
        <BookButton
          pickupAt={terms.pickupAt}
          price={terms.fareEstimate}
          book={(attempt) => shown(api.rides.book({ ...trip, ...terms }, attempt))}
        />
      )}
      {terms && read.data && <FareDetails taxis={[{ ...read.data, dropoff: day.port }]} />}
      {!terms &&
        (read.error ? (
          <Banner tone="muted" message={wordError(read.error)} />
        ) : (
          <Skeleton rows={1} height={56} />
        ))}
    </>
  );
}

export function ByBoat({ day, pickup, children }: Props): ReactNode {
  const bookPassage = useBookPassage();
  const openQuote = useOpenQuote();
  const text = useText(shipText);
  const { time } = useDates();
  const priceText = usePriceText();
  const trip = { ...useUsualChoices(), pickup, dropoff: day.port, passengers: day.passengers };
  const quotes = usePassageQuotes({ ...trip, arriveBy: dueAtPort(day) });
  if (!quotes.data) return <Loaded read={quotes} skeleton={<Skeleton rows={2} />} />;

  const [best] = quotes.data.items;
  if (!best) {
    return (
      <>
        <Banner tone="warning" message={text.noBoat} />
        {children}
        <Button label={text.soonestWay} onPress={() => openQuote(trip)} />
      </>
    );
  }

  const { sailing, toPier, fromPier } = best;
  const firstTaxi = toPier ?? fromPier;
  return (
    <>
      <Text size="title" aria-live="polite">
        {text.leaveBy(time(best.leaveAt))}
      </Text>
      <BackAt day={day} time={best.arrivesAt} />
      <Text size="small">
        {text.byBoat(sailing.name, time(sailing.departsAt), priceText(best.boatFare))}
      </Text>
      {children}
      {firstTaxi && (
        <BookButton
          pickupAt={firstTaxi.pickupAt}
          price={best.total}
          book={(attempt) => bookPassage(trip, best, attempt)}
        />
      )}
      {firstTaxi && <FareDetails taxis={[toPier, fromPier].filter((taxi) => taxi !== null)} />}
    </>
  );
}
