import {
  type Currency,
  DOLLAR_SIGNS,
  DOLLARS,
  likelyTenders,
  type Money,
  Price,
} from '@island-ride/core/money';
import type { ReactNode } from 'react';
import { useText } from '../../../i18n';
import { Card, Chip, Choice, Columns, Field, Input, Stack, Text } from '../../../ui';
import { tripText } from './text';

/** What the rider handed over, as it was tapped or typed. */
interface Tender {
  currency: Currency;
  amount: string;
  isTyped: boolean;
}

export const NO_TENDER: Tender = { currency: 'USD', amount: '', isTyped: false };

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

  const notesIn = (currency: Currency): ReactNode[] =>
    likelyTenders(fare, currency)
      .map(String)
      .map((amount) => (
        <Chip
          key={amount}
          role="checkbox"
          label={DOLLAR_SIGNS[currency] + amount}
          checked={!tender.isTyped && tender.currency === currency && tender.amount === amount}
          onPress={() => onChange({ currency, amount, isTyped: false })}
        />
      ));

  return (
    <Card>
      <Text bold heading={2}>
        {text.handedOver}
      </Text>
      <Columns width={110}>
        <Stack gap="sm">{notesIn('XCD')}</Stack>
        <Stack gap="sm">
          {notesIn('USD')}
          <Chip
            role="checkbox"
            label={text.other}
            checked={tender.isTyped}
            onPress={() => onChange({ ...tender, amount: '', isTyped: true })}
          />
        </Stack>
      </Columns>
      {tender.isTyped && (
        <Field label={text.amount} error={isUnreadable ? text.notAnAmount : undefined}>
          <Choice
            fill
            hideLabel
            label={text.currency}
            options={DOLLARS}
            value={tender.currency}
            onChange={(currency) => onChange({ ...tender, currency })}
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
