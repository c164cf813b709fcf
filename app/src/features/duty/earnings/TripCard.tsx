import type { Ride } from '@island-ride/core/rides';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useClient } from '../../../api';
import { commonText, useDates, useText } from '../../../i18n';
import { useNavigator } from '../../../navigation';
import { Card, Inline, Price, Stack, Status, Text, usePriceText } from '../../../ui';
import { putRide, rideText } from '../../rides';

/** A completed trip. It opens to its payment step if it is unpaid, and else to its record. */
export function TripCard({ ride }: { ride: Ride }): ReactNode {
  const client = useClient();
  const navigator = useNavigator();
  const common = useText(commonText);
  const words = useText(rideText);
  const priceText = usePriceText();
  const when = useDates().dayAndTime(ride.endedAt ?? ride.requestedAt);
  const where = ride.dropoff?.address ?? words.named(ride.reference);
  const fare = ride.fareFinal ?? ride.fareEstimate;
  const isPaid = ride.paymentState === 'paid';
  const payment = isPaid
    ? common.paymentMethod[ride.paymentMethod]
    : common.paymentState[ride.paymentState];

  function open(): void {
    putRide(client, ride);
    navigator.navigate('DriverTrip', { id: ride.id });
  }

  return (
    <Card label={[where, priceText(fare), when, payment].join(', ')} onPress={open}>
      <Stack gap="xs">
        <Inline spread wrap>
          <Text bold>{where}</Text>
          <Price amount={fare} bold />
        </Inline>
        <Inline spread wrap>
          <Text size="small" tone="muted">
            {when}
          </Text>
          {isPaid ? (
            <Text size="small" tone="muted">
              {payment}
            </Text>
          ) : (
            <Status icon={CircleAlert} tone="warning" label={payment} />
          )}
        </Inline>
      </Stack>
    </Card>
  );
}
