import { MAX_PASSENGERS } from '@island-ride/core/fares';
import type { ReactNode } from 'react';
import { useText } from '../../../i18n';
import { Stepper } from '../../../ui';
import { rideText } from '../ride/text';

interface Props {
  value: number;
  onChange: (changes: { passengers: number }) => void;
}

/** It decides the car and the price, so a quote pins it over Confirm, where it cannot be missed. */
export function PassengerCount({ value, onChange }: Props): ReactNode {
  return (
    <Stepper
      label={useText(rideText).passengers}
      max={MAX_PASSENGERS}
      value={value}
      onChange={(passengers) => onChange({ passengers })}
    />
  );
}
