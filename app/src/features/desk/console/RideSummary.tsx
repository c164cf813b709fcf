import type { Ride } from '@island-ride/core/rides';
import type { ReactNode } from 'react';
import { useText } from '../../../i18n';
import { Stack, Text } from '../../../ui';
import { rideText } from '../../rides';

export function rideName({ reference, rider }: Ride): string {
  return rider ? `${reference} · ${rider.fullName}` : reference;
}

export function driverName({ driver }: Ride): string | undefined {
  return driver ? `${driver.fullName} · ${driver.vehiclePlate}` : undefined;
}

/** Whose ride it is, and from where to where. */
export function RideSummary({ ride, remark }: { ride: Ride; remark?: string }): ReactNode {
  const { erased } = useText(rideText);
  const { pickup, dropoff } = ride;
  return (
    <Stack gap="none">
      <Text size="small" bold>
        {rideName(ride)}
      </Text>
      <Text size="small" numberOfLines={2}>
        {pickup && dropoff ? `${pickup.address} → ${dropoff.address}` : erased}
      </Text>
      {remark !== undefined && (
        <Text size="caption" tone="muted">
          {remark}
        </Text>
      )}
    </Stack>
  );
}
