import type { ComingRide } from '@island-ride/core/duty';
import type { ReactNode } from 'react';
import { useDates, useText } from '../../../i18n';
import { Card, Inline, Price, Stack, Text } from '../../../ui';
import { TripEnds } from '../../rides';
import { dutyText } from '../text';

export function ComingRideCard({
  ride,
  children,
}: {
  ride: ComingRide;
  children: ReactNode;
}): ReactNode {
  const text = useText(dutyText);
  const dates = useDates();
  return (
    <Card>
      <Stack gap="none">
        <Inline spread wrap>
          <Text bold>{dates.dayAndTime(ride.pickupAt)}</Text>
          <Price amount={ride.fare} size="title" />
        </Inline>
        <Text size="small" tone="muted">
          {text.party(ride.passengers)}
        </Text>
      </Stack>
      <TripEnds
        pickup={{ address: ride.pickupLocality }}
        dropoff={{ address: ride.dropoffLocality }}
      />
      {children}
    </Card>
  );
}
