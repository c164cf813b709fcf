import { MAX_SEATS, type Vehicle } from '@island-ride/core/drivers';
import type { ReactNode } from 'react';
import { useText } from '../../i18n';
import { type Form, Stack, Stepper, TextField, useField } from '../../ui';
import { driversText } from './text';

export function VehicleFields<Values extends Vehicle>(props: { form: Form<Values> }): ReactNode {
  const text = useText(driversText);
  // react-hook-form has no type for a form that has these fields among others.
  const form = props.form as unknown as Form<Vehicle>;
  return (
    <Stack>
      <TextField
        form={form}
        name="vehicleMake"
        label={text.make}
        hint={text.makeHint}
        autoCapitalize="words"
      />
      <TextField
        form={form}
        name="vehiclePlate"
        label={text.plate}
        hint={text.plateHint}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Stepper label={text.seats} max={MAX_SEATS} {...useField(form, 'seats')} />
    </Stack>
  );
}
