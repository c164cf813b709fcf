import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useDates, useText } from '../../../i18n';
import { Slot } from '../../../navigation';
import { Card, IconDisc, Inline, Screen, Stack, Text, useIsLargeText } from '../../../ui';
import { PushBanner } from '../../notifications';
import { CancelRideButton } from '../cancel/CancelRideButton';
import { QuotedLines } from '../quote/QuotedLines';
import type { RideWithEnds } from '../ride/hasEnds';
import { RideFacts } from '../ride/RideFacts';
import { rideText } from '../ride/text';
import { MoveRideButton } from './MoveRideButton';
import { Reservation } from './Reservation';
import { scheduledText } from './text';

export function ScheduledRide({ ride }: { ride: RideWithEnds }): ReactNode {
  const text = useText(scheduledText);
  const { status } = useText(rideText);
  const dates = useDates();
  const isLargeText = useIsLargeText();
  const pickupAt = ride.pickupAt ?? ride.requestedAt;
  return (
    <Screen title={status.scheduled} footer={<MoveRideButton ride={ride} />}>
      <Inline gap="lg">
        {!isLargeText && <IconDisc glyph={CalendarClock} size={72} />}
        <Stack gap="none" grow>
          <Text bold>{dates.date(pickupAt)}</Text>
          <Text size="display">{dates.time(pickupAt)}</Text>
          <Text size="caption" tone="muted">
            {text.islandTime}
          </Text>
        </Stack>
      </Inline>
      <Stack>
        <Reservation ride={ride} pickupAt={pickupAt} />
        <Slot name="scheduledRide" with={{ ride }} />
        <Card>
          <RideFacts ride={ride} />
        </Card>
        <PushBanner />
        <CancelRideButton ride={ride} />
      </Stack>
      <QuotedLines quote={ride} />
    </Screen>
  );
}
