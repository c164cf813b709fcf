import type { ReactNode } from 'react';
import { useText } from '../../../i18n';
import { Input, PaymentChoice, space } from '../../../ui';
import { rideText } from '../ride/text';
import { MAX_NOTE_CHARACTERS, type RideDraft } from './draft';
import { quoteText } from './text';

type Choices = Required<Pick<RideDraft, 'paymentMethod' | 'note'>>;

interface Props {
  value: Choices;
  onChange: (changes: Partial<Choices>) => void;
}

export function PaymentAndNote({ value, onChange }: Props): ReactNode {
  const text = useText(rideText);
  const { notePlaceholder } = useText(quoteText);
  return (
    <>
      <PaymentChoice
        hideLabel
        value={value.paymentMethod}
        onChange={(paymentMethod) => onChange({ paymentMethod })}
      />
      <Input
        label={text.note}
        placeholder={notePlaceholder}
        maxLength={MAX_NOTE_CHARACTERS}
        style={{ minHeight: space.huge, paddingVertical: space.sm }}
        value={value.note}
        onChangeText={(note) => onChange({ note })}
      />
    </>
  );
}
