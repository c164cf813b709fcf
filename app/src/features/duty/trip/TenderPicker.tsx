import { type Dollar, DOLLARS, likelyTenders, type Money, Price } from '@island-ride/core/money';
import type { ReactNode } from 'react';
import { useText } from '../../../i18n';
import { Card, Chip, Choice, Field, Inline, Input, Text } from '../../../ui';
import { tripText } from './text';

/** What the rider handed over, as it was tapped or typed. */
interface Tender {
  dollar: Dollar;
  amount: string;
  isTyped: boolean;
}

export const NO_TENDER: Tender = { dollar: 'US$', amount: '', isTyped: false };

/** Some decimal keypads have a comma and no point. */
export function amountOf({ amount }: Tender): Money | null {
  const read = Price(amount.trim().replace(',', '.').replace(/\.$/, ''));
  return typeof read === 'string' ? read : null;
}

interface Props {
  fare: Money;
  tender: Tender;
  onChange: (tender: Tender) => void;
}

/** The likely notes in either dollar are one tap each. */
export function TenderPicker({ fare, tender, onChange }: Props): ReactNode {
  const text = useText(tripText);
  const isUnreadable = tender.amount !== '' && amountOf(tender) === null;

  const notesIn = (dollar: Dollar): ReactNode[] =>
    likelyTenders(fare, dollar)
      .map(String)
      .map((amount) => (
        <Chip
          key={amount}
          grow
          role="checkbox"
          label={dollar + amount}
          checked={!tender.isTyped && tender.dollar === dollar && tender.amount === amount}
          onPress={() => onChange({ dollar, amount, isTyped: false })}
        />
      ));

  return (
    <Card>
      <Text bold heading={2}>
        {text.handedOver}
      </Text>
      <Inline wrap>{notesIn('EC$')}</Inline>
      <Inline wrap>
        {notesIn('US$')}
        <Chip
          grow
          role="checkbox"
          label={text.other}
          checked={tender.isTyped}
          onPress={() => onChange({ ...tender, amount: '', isTyped: true })}
        />
      </Inline>
      {tender.isTyped && (
        <Field label={text.amount} error={isUnreadable ? text.notAnAmount : undefined}>
          <Choice
            fill
            hideLabel
            label={text.currency}
            options={DOLLARS.map((dollar) => ({ value: dollar, label: dollar }))}
            value={tender.dollar}
            onChange={(dollar) => onChange({ ...tender, dollar })}
          />
          <Input
            autoFocus
            label={text.amount}
            inputMode="decimal"
            invalid={isUnreadable}
            value={tender.amount}
            onChangeText={(amount) => onChange({ ...tender, amount })}
          />
        </Field>
      )}
    </Card>
  );
}
