import { changeDue, formatAsUsd, formatXcd, type Money } from '@island-ride/core/money';
import type { Ride } from '@island-ride/core/rides';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { type ReactNode, useState } from 'react';
import { useText } from '../../../i18n';
import { Slot } from '../../../navigation';
import { Banner, Card, Screen, Stack, Text } from '../../../ui';
import { CancelledBanner } from '../../rides';
import { OutboxBanners } from '../reporting/OutboxBanners';
import { ChangeDue } from './ChangeDue';
import { StepButton } from './StepButton';
import { amountOf, NO_TENDER, TenderPicker } from './TenderPicker';
import { tripText } from './text';
import { TripRecord } from './TripRecord';

function PaymentSteps({ ride: { id, paymentMethod, paymentState } }: { ride: Ride }): ReactNode {
  const text = useText(tripText);
  if (paymentMethod === 'cash')
    return <StepButton rideId={id} steps={['paid']} label={text.cashReceived} />;
  const lesser = { rideId: id, size: 'regular' } as const;
  return paymentState === 'failed' ? (
    <>
      <StepButton {...lesser} kind="secondary" steps={['paid']} label={text.cardReceived} />
      <StepButton rideId={id} steps={['payCash', 'paid']} label={text.cashReceived} />
    </>
  ) : (
    <>
      <StepButton {...lesser} kind="danger" steps={['failed']} label={text.cardFailed} />
      <StepButton rideId={id} steps={['paid']} label={text.cardReceived} />
    </>
  );
}

export function CollectFare({ ride, fare }: { ride: Ride; fare: Money }): ReactNode {
  const text = useText(tripText);
  const hasFailed = ride.paymentState === 'failed';
  const [tender, setTender] = useState(NO_TENDER);
  const tendered = amountOf(tender);
  return (
    <Screen
      title={text.collect[hasFailed ? 'cash' : ride.paymentMethod]}
      actions={<Slot name="driverTripActions" with={{ ride }} />}
      footer={
        <>
          {tendered !== null && <ChangeDue change={changeDue(fare, tendered, tender.currency)} />}
          <PaymentSteps ride={ride} />
        </>
      }
    >
      <Stack gap="md">
        <CancelledBanner ride={ride} />
        <OutboxBanners />
        <Card>
          <Stack gap="none" align="center">
            <Text size="display">{formatXcd(fare)}</Text>
            <Text size="title" tone="muted">
              {formatAsUsd(fare)}
            </Text>
          </Stack>
        </Card>
        {hasFailed && <Banner tone="warning" message={text.afterFailure} />}
        {hasFailed || ride.paymentMethod === 'cash' ? (
          <TenderPicker fare={fare} tender={tender} onChange={setTender} />
        ) : (
          <Banner icon={CreditCard} message={text.useTerminal} />
        )}
      </Stack>
      <TripRecord ride={ride} />
    </Screen>
  );
}
