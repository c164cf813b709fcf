import { formatPhone } from '@island-ride/core/accounts';
import { Passenger } from '@island-ride/core/rides';
import type { ReactNode } from 'react';
import { commonText, useText } from '../../../i18n';
import { SubmitButton, TextField, useForm } from '../../../ui';
import { quoteText } from './text';

type Person = typeof Passenger.infer;

interface Props {
  initial: Person | undefined;
  onDone: (passenger: Person) => void;
}

export function PassengerForm({ initial = { fullName: '', phone: '' }, onDone }: Props): ReactNode {
  const text = useText(quoteText);
  const common = useText(commonText);
  const form = useForm(Passenger, { ...initial, phone: formatPhone(initial.phone) });
  // Autofill would offer the name and number of whoever is booking.
  return (
    <>
      <TextField
        form={form}
        name="fullName"
        kind="name"
        autoComplete="off"
        label={text.theirName}
      />
      <TextField
        form={form}
        name="phone"
        kind="phone"
        autoComplete="off"
        label={text.theirPhone}
        hint={text.theirPhoneHint}
      />
      <SubmitButton
        worksOffline
        form={form}
        label={common.done}
        action={(passenger) => onDone(passenger)}
      />
    </>
  );
}
