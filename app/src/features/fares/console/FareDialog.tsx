import {
  FareAmount,
  fareNamer,
  withFares,
  withoutFare,
  type Zone,
  type ZoneFare,
} from '@island-ride/core/fares';
import { Currency, inXcd } from '@island-ride/core/money';
import { type } from 'arktype';
import type { ReactNode } from 'react';
import { commonText, useText } from '../../../i18n';
import {
  ActionButton,
  Choice,
  Dialog,
  Stack,
  SubmitButton,
  TextField,
  useField,
  useForm,
} from '../../../ui';
import { conversionHint, DollarChoice } from './DollarChoice';
import { byName, type Editor } from './draft';
import { tariffText } from './text';

const TypedFare = type({
  from: 'string > 0',
  to: 'string > 0',
  currency: Currency,
  amount: FareAmount,
  amountBack: type('string').pipe((typed) => typed && FareAmount(typed)),
});

interface Props {
  editor: Editor;
  /** None for a new one. */
  fare?: ZoneFare;
  onClose: () => void;
}

export function FareDialog({ editor: { draft, save }, fare, onClose }: Props): ReactNode {
  const text = useText(tariffText);
  const common = useText(commonText);
  const form = useForm(TypedFare, {
    from: '',
    to: '',
    currency: 'XCD',
    amount: '',
    amountBack: '',
    ...fare,
  });
  const start = useField(form, 'from');
  const end = useField(form, 'to');
  const dollar = useField(form, 'currency');
  const typedOut = useField(form, 'amount').value;
  const typedBack = useField(form, 'amountBack').value;

  async function keep({ from, to, currency, ...typed }: typeof TypedFare.infer): Promise<void> {
    const amount = inXcd(typed.amount, currency);
    const amountBack = inXcd(typed.amountBack || typed.amount, currency);
    const differs = from !== to && amountBack !== amount;
    await save(withFares(draft, [{ from, to, amount, ...(differs && { amountBack }) }]));
    onClose();
  }

  return (
    <Dialog title={fare ? fareNamer(draft.zones)(fare) : text.addFare} onClose={onClose}>
      {!fare && <ZoneChoice label={text.from} zones={draft.zones} {...start} />}
      {!fare && start.value !== '' && <ZoneChoice label={text.to} zones={draft.zones} {...end} />}
      <DollarChoice {...dollar} />
      <TextField
        form={form}
        name="amount"
        kind="amount"
        label={text.fare}
        hint={conversionHint(typedOut, dollar.value)}
      />
      {start.value !== end.value && (
        <TextField
          form={form}
          name="amountBack"
          kind="amount"
          label={text.fareBack}
          hint={conversionHint(typedBack, dollar.value)}
        />
      )}
      <Stack gap="sm">
        <SubmitButton form={form} label={common.save} action={keep} />
        {fare && (
          <ActionButton
            kind="danger"
            label={common.delete}
            confirm={{ ...text.deleteFare, label: common.delete }}
            action={() => save(withoutFare(draft, fare)).then(onClose)}
          />
        )}
      </Stack>
    </Dialog>
  );
}

interface ZoneChoiceProps {
  label: string;
  zones: Zone[];
  value: string;
  onChange: (id: string) => void;
}

/** There may be dozens of zones, so the chosen one hides the rest until it is pressed again. */
function ZoneChoice({ zones, onChange, ...field }: ZoneChoiceProps): ReactNode {
  const options = byName(zones)
    .filter(({ id }) => !field.value || id === field.value)
    .map(({ id, name }) => ({ value: id, label: name }));
  return <Choice {...field} options={options} onChange={(id) => onChange(field.value ? '' : id)} />;
}
