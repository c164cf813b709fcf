import type { Ride } from '@island-ride/core/rides';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useDates, useText } from '../../../i18n';
import { Slot } from '../../../navigation';
import { Banner, Card, Screen, Section, Stack } from '../../../ui';
import { FareBreakdown } from '../../fares';
import { CancelledBanner } from '../cancel/CancelledBanner';
import { RideFacts } from '../ride/RideFacts';
import { rideText } from '../ride/text';
import { BookAgainButton } from './BookAgainButton';
import { PastDriver } from './PastDriver';
import { Payment } from './Payment';
import { SendReceipt } from './SendReceipt';
import { receiptText } from './text';

/** The record of a ride that has ended, however it ended. */
export function Receipt({ ride }: { ride: Ride }): ReactNode {
  const text = useText(receiptText);
  const { status } = useText(rideText);
  const dates = useDates();
  const isCompleted = ride.status === 'completed';
  const when = ride.startedAt ?? ride.pickupAt ?? ride.requestedAt;
  return (
    <Screen
      title={isCompleted ? text.title : status[ride.status]}
      footer={<BookAgainButton ride={ride} />}
    >
      <CancelledBanner ride={ride} />
      {ride.status === 'expired' && (
        <Banner tone="muted" icon={SearchX} message={text.nothingCharged} />
      )}
      {isCompleted && <Payment ride={ride} />}
      <Section title={`${dates.date(when)}, ${dates.time(when)}`}>
        <Card>
          <RideFacts ride={ride} />
        </Card>
      </Section>
      {isCompleted && (
        <Section title={text.fare}>
          <Stack gap="md">
            <Card>
              <FareBreakdown lines={ride.fareLines} basis={ride.fareBasis} />
            </Card>
            <SendReceipt ride={ride} />
          </Stack>
        </Section>
      )}
      {ride.driver && (
        <Section title={text.driver}>
          <PastDriver ride={ride} driver={ride.driver} />
        </Section>
      )}
      <Slot name="endedRide" with={{ ride }} />
    </Screen>
  );
}
