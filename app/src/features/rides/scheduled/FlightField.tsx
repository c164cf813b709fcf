import { FlightNumber } from '@island-ride/core/rides';
import { type } from 'arktype';
import type { ReactNode } from 'react';
import { useText } from '../../../i18n';
import { type Form, TextField, useForm } from '../../../ui';
import { quoteText } from '../quote/text';

const Flight = type({ flightNumber: FlightNumber });
export type Flight = typeof Flight.infer;

export function useFlightForm(flightNumber = ''): Form<Flight> {
  return useForm(Flight, { flightNumber });
}

export function FlightField({ form }: { form: Form<Flight> }): ReactNode {
  return (
    <TextField
      form={form}
      name="flightNumber"
      autoCapitalize="characters"
      autoCorrect={false}
      label={useText(quoteText).flightNumber}
    />
  );
}
