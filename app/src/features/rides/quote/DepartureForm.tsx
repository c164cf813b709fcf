import { FlightNumber } from '@island-ride/core/rides';
import { type } from 'arktype';
import type { ReactNode } from 'react';
import { commonText, useText } from '../../../i18n';
import { SubmitButton, TextField, useForm } from '../../../ui';
import { PickupTimeFields } from '../scheduled/PickupTimeFields';
import { usePickupTime } from '../scheduled/usePickupTime';
import type { Departure } from './draft';
import { quoteText } from './text';

const Flight = type({ flightNumber: FlightNumber });

interface Props {
  initial: Partial<Departure> | undefined;
  /** For a return trip, the earliest time that it can leave. */
  returnFrom?: (now: number) => Date;
  onDone: (departure: Departure) => void;
}

export function DepartureForm({ initial = {}, returnFrom, onDone }: Props): ReactNode {
  const text = useText(quoteText);
  const common = useText(commonText);
  const time = usePickupTime(initial.pickupAt, returnFrom);
  const form = useForm(Flight, { flightNumber: initial.flightNumber ?? '' });
  return (
    <>
      <PickupTimeFields time={time} />
      <TextField
        form={form}
        name="flightNumber"
        autoCapitalize="characters"
        autoCorrect={false}
        label={text.flightNumber}
      />
      <SubmitButton
        worksOffline
        form={form}
        label={common.done}
        blockedBy={time.problem !== null}
        action={(flight) => onDone({ pickupAt: time.pickupAt, ...flight })}
      />
    </>
  );
}
