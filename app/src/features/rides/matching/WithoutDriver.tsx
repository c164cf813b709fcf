import { checkPickupTime } from '@island-ride/core/rides';
import { SECOND } from '@island-ride/core/time';
import type { ReactNode } from 'react';
import { type Attempt, useClient, useNow } from '../../../api';
import { commonText, useText } from '../../../i18n';
import { Slot, useNavigator } from '../../../navigation';
import { ActionButton, Button, Loaded, MapScreen, Skeleton, Text } from '../../../ui';
import { OfficeCard } from '../../office';
import { useCancelReason } from '../cancel/CancelledBanner';
import { FareHeadline } from '../quote/FareHeadline';
import { QuotedLines } from '../quote/QuotedLines';
import { sameTripAs, useOpenQuote } from '../quote/useOpenQuote';
import { atQuotedPrice, refusalBy, useQuote } from '../quote/useQuote';
import { useSecondTaxiQuestion } from '../quote/useSecondTaxiQuestion';
import { EndMarkers } from '../ride/EndMarkers';
import type { RideWithEnds } from '../ride/hasEnds';
import { rideText } from '../ride/text';
import { TripEnds } from '../ride/TripEnds';
import { putRide } from '../ride/useRide';
import { matchingText } from './text';

/** A ride booked ahead keeps its time, unless that is now too near to book. */
function timeToKeep({ pickupAt }: RideWithEnds, now: number): string | undefined {
  return pickupAt && !refusalBy(() => checkPickupTime(pickupAt, now)) ? pickupAt : undefined;
}

/** Nobody accepted, or the driver cancelled. One tap asks again, at the price on screen. */
export function WithoutDriver({ ride }: { ride: RideWithEnds }): ReactNode {
  const client = useClient();
  const navigator = useNavigator();
  const openQuote = useOpenQuote();
  const text = useText(matchingText);
  const { status, map } = useText(rideText);
  const common = useText(commonText);
  const pickupAt = timeToKeep(ride, useNow(15 * SECOND));
  const trip = { ...sameTripAs(ride), pickupAt, flightNumber: ride.flightNumber };
  const { read, current } = useQuote(trip, { enabled: true });
  const question = useSecondTaxiQuestion({ pickupAt, replaces: ride.id });
  const reason = useCancelReason(ride);
  const hasExpired = ride.status === 'expired';

  async function askAgain(attempt: Attempt): Promise<void> {
    if (!current) return;
    const booking = { ...trip, fareEstimate: current.fareEstimate, replaces: ride.id };
    const next = await atQuotedPrice(client, client.api.rides.book(booking, attempt));
    putRide(client, next);
    navigator.replace('Ride', { id: next.id });
  }

  return (
    <MapScreen
      title={hasExpired ? status.expired : text.driverCancelled}
      map={{ label: map, focus: [ride.pickup, ride.dropoff], line: current?.line }}
      markers={<EndMarkers trip={ride} />}
      footer={
        <ActionButton
          label={hasExpired ? common.tryAgain : text.findAnother}
          blockedBy={!current}
          confirm={question}
          action={askAgain}
        />
      }
    >
      {hasExpired && <Text tone="muted">{text.nobodyFree}</Text>}
      {reason !== null && <Text tone="muted">{text.reason(reason)}</Text>}
      <TripEnds pickup={ride.pickup} dropoff={ride.dropoff} />
      <Loaded read={read} skeleton={<Skeleton rows={1} />}>
        {(quote) => <FareHeadline quote={quote} pickupAt={pickupAt} />}
      </Loaded>
      <Slot name="endedRide" with={{ ride }} />
      <OfficeCard />
      <Button kind="secondary" label={text.changeRide} onPress={() => openQuote(trip)} />
      <QuotedLines quote={current} />
    </MapScreen>
  );
}
