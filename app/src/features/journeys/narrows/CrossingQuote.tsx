import type { PassageQuote } from '@island-ride/core/journeys';
import { type Line, toPosition } from '@island-ride/core/places';
import { DAY, islandDay, later, MINUTE } from '@island-ride/core/time';
import Moon from 'lucide-react-native/icons/moon';
import Ship from 'lucide-react-native/icons/ship';
import { type ReactNode, useState } from 'react';
import { type Attempt, useNow } from '../../../api';
import { commonText, useDates, useText } from '../../../i18n';
import { useRequireAccount } from '../../../navigation';
import {
  ActionButton,
  Banner,
  Button,
  Inline,
  Loaded,
  MapScreen,
  Price,
  Row,
  Section,
  Skeleton,
  Stack,
  Text,
  toast,
  usePriceText,
} from '../../../ui';
import {
  type CrossingQuoteProps,
  EndMarkers,
  QuotedLines,
  quoteText,
  rideText,
  useSecondTaxiQuestion,
} from '../../rides';
import { usePassageQuotes } from '../reading';
import { useBookPassage } from './useBookPassage';
import { Itinerary } from './Itinerary';
import { narrowsText } from './text';

interface Quoted {
  quote: PassageQuote;
}

function lineOf({ toPier, sailing, fromPier }: PassageQuote): Line {
  return [
    ...(toPier?.line ?? []),
    toPosition(sailing.from),
    toPosition(sailing.to),
    ...(fromPier?.line ?? []),
  ];
}

function Headline({ quote }: Quoted): ReactNode {
  const text = useText(narrowsText);
  const dates = useDates();
  return (
    <Inline spread wrap aria-live="polite">
      <Stack gap="none" style={{ maxWidth: '100%' }}>
        <Text size="caption" tone="muted">
          {text.totalWithBoat}
        </Text>
        <Price size="display" amount={quote.total} />
      </Stack>
      <Stack gap="none">
        <Text bold>{text.arrive(dates.time(quote.arrivesAt))}</Text>
        <Text size="caption" tone="muted">
          {dates.day(quote.arrivesAt)}
        </Text>
      </Stack>
    </Inline>
  );
}

/** Nobody must take tomorrow's boat for today's. */
function AnotherDay({ quote, pickupAt }: Quoted & { pickupAt?: string }): ReactNode {
  const text = useText(narrowsText);
  const dates = useDates();
  const now = useNow(MINUTE);
  const { departsAt } = quote.sailing;
  const wanted = islandDay(pickupAt ?? now);
  if (islandDay(departsAt) === wanted) return null;
  const none = wanted === islandDay(now) ? text.noneToday : text.noneThatDay;
  const next =
    islandDay(departsAt) === islandDay(later(now, DAY))
      ? text.firstTomorrow(dates.time(departsAt))
      : text.nextOne(dates.dayAndTime(departsAt));
  return <Banner tone="warning" icon={Moon} message={`${none}\n${next}`} />;
}

function OtherBoat({ quote, onPress }: Quoted & { onPress: () => void }): ReactNode {
  const text = useText(narrowsText);
  const dates = useDates();
  const { sailing, arrivesAt, total } = quote;
  const detail = `${text.leaving(dates.dayAndTime(sailing.departsAt))}\n${text.arrive(dates.time(arrivesAt))} · ${usePriceText()(total)}`;
  return <Row icon={Ship} title={sailing.name} detail={detail} onPress={onPress} />;
}

export function CrossingQuote({
  trip,
  ends,
  count,
  choices,
  fallback,
  onBooked,
}: CrossingQuoteProps): ReactNode {
  const bookPassage = useBookPassage();
  const signIn = useRequireAccount();
  const text = useText(narrowsText);
  const { confirm } = useText(commonText);
  const { signInToBook } = useText(quoteText);
  const { map } = useText(rideText);
  const [crossingId, setCrossingId] = useState<string>();
  const read = usePassageQuotes(trip);
  const quotes = read.data?.items ?? [];
  const quote = quotes.find(({ sailing }) => sailing.crossingId === crossingId) ?? quotes[0];
  const firstTaxi = quote?.toPier ?? quote?.fromPier;
  const question = useSecondTaxiQuestion({ pickupAt: firstTaxi?.pickupAt });
  if (read.data && !quote) return fallback;

  async function book(attempt: Attempt): Promise<void> {
    if (!quote) return;
    onBooked(await bookPassage(trip, quote, attempt));
    if (quote.toPier && quote.fromPier) toast.success(text.bothBooked);
  }

  const obstacle =
    !quote || read.isPlaceholderData || (!quote.toPier && !quote.fromPier && text.noTaxi);
  return (
    <MapScreen
      title={text.title}
      map={{
        label: map,
        focus: [
          trip.pickup,
          trip.dropoff,
          ...(quote ? [quote.sailing.from, quote.sailing.to] : []),
        ],
        line: quote && lineOf(quote),
      }}
      markers={<EndMarkers trip={trip} />}
      footer={
        <>
          {count}
          {signIn && !obstacle ? (
            <Button label={signInToBook} onPress={signIn} />
          ) : (
            <ActionButton label={confirm} blockedBy={obstacle} confirm={question} action={book} />
          )}
        </>
      }
    >
      {ends}
      <Loaded read={read} skeleton={<Skeleton rows={3} />} />
      {quote && (
        <>
          <AnotherDay quote={quote} pickupAt={trip.pickupAt} />
          <Headline quote={quote} />
          <Itinerary quote={quote} destination={trip.dropoff.address} />
          <Text size="caption" tone="muted">
            {text.payment}
          </Text>
        </>
      )}
      {quotes.length > 1 && (
        <Section title={text.otherBoats}>
          {quotes
            .filter((other) => other !== quote)
            .map((other) => (
              <OtherBoat
                key={other.sailing.crossingId}
                quote={other}
                onPress={() => setCrossingId(other.sailing.crossingId)}
              />
            ))}
        </Section>
      )}
      {choices}
      {[quote?.toPier, quote?.fromPier].map(
        (taxi) =>
          taxi && (
            <QuotedLines key={taxi.island} quote={taxi} title={text.taxiTo(taxi.dropoff.address)} />
          ),
      )}
    </MapScreen>
  );
}
