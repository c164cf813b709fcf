import { MATCHING_LEAD, type Ride } from '@island-ride/core/rides';
import { earlier } from '@island-ride/core/time';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useClient } from '../../../api';
import { useDates, useText } from '../../../i18n';
import { Card, Stack, Status, Text, useAnnouncement } from '../../../ui';
import { DriverRow } from '../ride/Driver';
import { rideText } from '../ride/text';
import { useRide } from '../ride/useRide';
import { scheduledText } from './text';

/** Whether a driver has reserved the ride, and who. Offline, it says how old that news is. */
export const Reservation = observer(function Reservation({
  ride,
  pickupAt,
}: {
  ride: Ride;
  pickupAt: string;
}): ReactNode {
  const { connectivity, serverClock } = useClient();
  const text = useText(scheduledText);
  const { reservation } = useText(rideText);
  const dates = useDates();
  const { dataUpdatedAt, isError } = useRide(ride.id);
  const { driver } = ride;
  useAnnouncement(reservation(driver?.fullName));
  return (
    <Card>
      <Stack gap="sm" aria-live="polite">
        {driver ? (
          <>
            <Status icon={CircleCheck} tone="primary" label={text.reserved} />
            <DriverRow driver={driver} />
          </>
        ) : (
          <>
            <Status icon={Hourglass} tone="warning" label={reservation(undefined)} />
            <Text size="small">
              {text.notReservedHint(dates.time(earlier(pickupAt, MATCHING_LEAD)))}
            </Text>
          </>
        )}
        {(isError || !connectivity.isOnline) && (
          <Text size="small" tone="warning" bold>
            {text.asOf(dates.dayAndTime(serverClock.fromPhoneTime(dataUpdatedAt)))}
          </Text>
        )}
      </Stack>
    </Card>
  );
});
