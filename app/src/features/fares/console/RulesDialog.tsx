import { GivenSurcharges, MAX_PASSENGERS } from '@island-ride/core/fares';
import { Currency, inXcd } from '@island-ride/core/money';
import type { ReactNode } from 'react';
import { commonText, useText } from '../../../i18n';
import {
  Columns,
  Dialog,
  Stepper,
  SubmitButton,
  TextField,
  Toggle,
  useField,
  useForm,
  WhenPicker,
} from '../../../ui';
import { conversionHint, DollarChoice } from './DollarChoice';
import type { Editor } from './draft';
import { tariffText } from './text';

const TypedRules = GivenSurcharges.merge({ active: 'boolean', currency: Currency });

export function RulesDialog({
  editor,
  onClose,
}: {
  editor: Editor;
  onClose: () => void;
}): ReactNode {
  const text = useText(tariffText);
  const common = useText(commonText);
  const { zones, fares, ...rules } = editor.draft;
  const form = useForm(TypedRules, { ...rules, currency: 'XCD' });
  const dollar = useField(form, 'currency');
  const perPassenger = useField(form, 'perExtraPassenger').value;

  async function save({ currency, ...typed }: typeof TypedRules.infer): Promise<void> {
    const perExtraPassenger = inXcd(typed.perExtraPassenger, currency);
    await editor.save({ ...typed, perExtraPassenger, zones, fares });
    onClose();
  }

  return (
    <Dialog title={text.rules} onClose={onClose}>
      <Toggle label={text.active} {...useField(form, 'active')} />
      <TextField form={form} name="nightPercent" kind="count" label={text.nightPercent} />
      <Columns width={136}>
        <WhenPicker mode="time" label={text.nightFrom} {...useField(form, 'nightFrom')} />
        <WhenPicker mode="time" label={text.nightUntil} {...useField(form, 'nightUntil')} />
      </Columns>
      <Stepper
        label={text.includedPassengers}
        max={MAX_PASSENGERS}
        {...useField(form, 'includedPassengers')}
      />
      <TextField
        form={form}
        name="perExtraPassenger"
        kind="amount"
        label={text.perExtraPassenger}
        hint={conversionHint(perPassenger, dollar.value)}
      />
      <DollarChoice {...dollar} />
      <SubmitButton form={form} label={common.save} action={save} />
    </Dialog>
  );
}
