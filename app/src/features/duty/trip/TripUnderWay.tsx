import { type DriverStep, type Leg, minutesLeft, type Ride } from '@island-ride/core/rides';
import Navigation from 'lucide-react-native/icons/navigation';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useRead } from '../../../api';
import { useDates, useText } from '../../../i18n';
import { Slot } from '../../../navigation';
import { Banner, Button, Inline, Stack, Text, useDirections, usePriceText } from '../../../ui';
import { DropoffMarker, PickupMarker } from '../../places';
import { CallButton, CancelRideButton, ChatButton } from '../../rides';
import { DrivingMap } from '../DrivingMap';
import { OutboxBanners } from '../reporting/OutboxBanners';
import { PositionBanner } from '../reporting/PositionBanner';
import { useReporter } from '../reporting/reporter';
import { TripFacts } from '../TripFacts';
import { useMyPosition } from '../useMyPosition';
import { StepButton } from './StepButton';
import { tripText } from './text';

const MinutesToGo = observer(function MinutesToGo({ leg }: { leg: Leg }): ReactNode {
  const text = useText(tripText);
  const car = useMyPosition();
  return car && text.minutes(minutesLeft(leg, car));
});

export const TripUnderWay = observer(function TripUnderWay({
  ride,
  step,
}: {
  ride: Ride;
  step: DriverStep;
}): ReactNode {
  const text = useText(tripText);
  const priceText = usePriceText();
  const dates = useDates();
  const openDirections = useDirections();
  const { id, pickup, dropoff, rider } = ride;
  const isCaller = ride.riderId === null;
  const stop = step === 'complete' ? dropoff : pickup;

  // The server's leg leads to the wrong stop until it has heard every step.
  const serversLeg = useRead('rides.leg', { id }).data;
  const isAheadOfServer = Boolean(useReporter().outbox.queue?.steps.length);
  const leg = isAheadOfServer || step === 'start' ? undefined : serversLeg;
  const timing =
    step === 'start'
      ? ride.arrivedAt && text.since(dates.time(ride.arrivedAt))
      : leg && <MinutesToGo leg={leg} />;

  return (
    <DrivingMap
      title={text.title[step](stop?.address ?? '')}
      stops={[stop]}
      line={leg?.line}
      markers={
        <>
          {pickup && <PickupMarker point={pickup} />}
          {dropoff && <DropoffMarker point={dropoff} />}
        </>
      }
      actions={<Slot name="driverTripActions" with={{ ride }} />}
      footer={<StepButton rideId={id} steps={[step]} label={text.step[step]} />}
    >
      <PositionBanner isOnDuty />
      <OutboxBanners />
      <Inline spread wrap>
        <Stack gap="none" grow style={{ minWidth: '45%' }}>
          <Text bold>{rider?.fullName}</Text>
          <Text tone="muted">{timing}</Text>
        </Stack>
        {stop && step !== 'start' && (
          <Button
            kind="secondary"
            icon={Navigation}
            label={text.navigate}
            onPress={() => openDirections(stop)}
          />
        )}
      </Inline>
      {ride.note !== '' && <Banner icon={StickyNote} message={`${text.note}\n${ride.note}`} />}
      <TripFacts {...ride} />
      {isCaller && step !== 'complete' && (
        <Text size="small" tone="muted">
          {text.bookedByPhone}
        </Text>
      )}
      <Inline wrap>
        <CallButton phone={rider?.phone} />
        {!isCaller && <ChatButton ride={ride} />}
      </Inline>
      <Inline spread wrap>
        <Stack gap="none" grow style={{ minWidth: '45%' }}>
          {step !== 'complete' && dropoff && (
            <Text size="small" bold>
              {text.onTo(dropoff.address)}
            </Text>
          )}
          <Text size="small" tone="muted">
            {text[ride.meter ? 'estimate' : 'fixedFare'](priceText(ride.fareEstimate))}
          </Text>
        </Stack>
        <CancelRideButton ride={ride} />
      </Inline>
    </DrivingMap>
  );
});
