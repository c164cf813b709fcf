import { MAX_PASSENGERS } from '@island-ride/core/fares';
import type { ReactNode } from 'react';
import { useText } from '../../../i18n';
import { Input, PaymentChoice, Stepper } from '../../../ui';
import { rideText } from '../ride/text';
import { MAX_NOTE_CHARACTERS, type RideDraft } from './draft';
import { quoteText } from './text';

type Choices = Required<Pick<RideDraft, 'paymentMethod' | 'passengers' | 'note'>>;

interface Props {
  value: Choices;
  onChange: (changes: Partial<Choices>) => void;
}

export function PartyChoices({ value, onChange }: Props): ReactNode {
  const text = useText(rideText);
  const { notePlaceholder } = useText(quoteText);
  return (
    <>
      <PaymentChoice
        hideLabel
        value={value.paymentMethod}
        onChange={(paymentMethod) => onChange({ paymentMethod })}
      />
      <Stepper
        label={text.passengers}
        max={MAX_PASSENGERS}
        value={value.passengers}
        onChange={(passengers) => onChange({ passengers })}
      />
      <Input
        label={text.note}
        placeholder={notePlaceholder}
        maxLength={MAX_NOTE_CHARACTERS}
        value={value.note}
        onChangeText={(note) => onChange({ note })}
      />
    </>
  );
}
