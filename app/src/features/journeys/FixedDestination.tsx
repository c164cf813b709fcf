import type { Place } from '@island-ride/core/places';
import type { ReactNode } from 'react';
import { Inline, Stack } from '../../ui';
import { EndLine } from '../rides';

interface Props {
  pickup: Place;
  dropoff: Place;
  onChangePickup: () => void;
}

/** The ends of a ride to a tour or a ship, of which only the pickup can be changed. */
export function FixedDestination({ pickup, dropoff, onChangePickup }: Props): ReactNode {
  return (
    <Stack gap="none">
      <Inline>
        <EndLine end="pickup" place={pickup} onPress={onChangePickup} />
      </Inline>
      <EndLine end="dropoff" place={dropoff} />
    </Stack>
  );
}
