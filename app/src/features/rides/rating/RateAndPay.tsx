import type { Ride } from '@island-ride/core/rides';
import type { ReactNode } from 'react';
import { useText } from '../../../i18n';
import { Slot } from '../../../navigation';
import { Button, Card, Screen, Section, UnsavedGuard } from '../../../ui';
import { CancelledBanner } from '../cancel/CancelledBanner';
import { Payment } from '../receipt/Payment';
import { DriverRow } from '../ride/Driver';
import { RatingFields, SubmitRating, useRatingForm } from './RatingForm';
import { ratingText } from './text';

export function RateAndPay({ ride, onSkip }: { ride: Ride; onSkip: () => void }): ReactNode {
  const text = useText(ratingText);
  const form = useRatingForm();
  return (
    <Screen
      title={text.title}
      actions={<Button kind="plain" size="compact" label={text.skip} onPress={onSkip} />}
      footer={<SubmitRating form={form} rideId={ride.id} />}
    >
      <CancelledBanner ride={ride} />
      <Payment ride={ride} />
      <Section title={text.howWasIt}>
        <Card>
          {ride.driver && <DriverRow driver={ride.driver} />}
          <RatingFields form={form} />
        </Card>
      </Section>
      <Slot name="endedRide" with={{ ride }} />
      <UnsavedGuard form={form} />
    </Screen>
  );
}
