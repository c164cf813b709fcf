import {
  changeDue,
  type Dollar,
  DOLLARS,
  exceeds,
  formatXcd,
  likelyTenders,
  type Money,
  Price,
  times,
} from '@island-ride/core/money';
import { type ReactNode, useState } from 'react';
import { useText } from '../../../i18n';
import { Card, Chip, Choice, Field, Inline, Input, Text, useAnnouncement } from '../../../ui';
import { tripText } from './text';

function ChangeDue({ change }: { change: Money }): ReactNode {
  const text = useText(tripText);
  const isShort = exceeds('0.00', change);
  const label = isShort ? text.stillOwed : text.change;
  const amount = formatXcd(isShort ? times(change, -1) : change);
  useAnnouncement(`${label} ${amount}`);
  return (
    <Inline spread wrap role="status">
      <Text bold>{label}</Text>
      <Text size="display" tone={isShort ? 'danger' : 'primary'}>
        {amount}
      </Text>
    </Inline>
  );
}

/** One tap on the note that was handed over, in either dollar, gives the change in EC$. */
export function ChangeCalculator({ fare }: { fare: Money }): ReactNode {
  const text = useText(tripText);
  const [tender, setTender] = useState({ dollar: 'US$' as Dollar, amount: '', isTyped: false });
  const tendered = Price(tender.amount.trim().replace(',', '.').replace(/\.$/, ''));
  const isAmount = typeof tendered === 'string';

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
          onPress={() => setTender({ dollar, amount, isTyped: false })}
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
          onPress={() => setTender({ ...tender, amount: '', isTyped: true })}
        />
      </Inline>
      {tender.isTyped && (
        <Field
          label={text.amount}
          error={tender.amount && !isAmount ? text.notAnAmount : undefined}
        >
          <Choice
            fill
            hideLabel
            label={text.currency}
            options={DOLLARS.map((dollar) => ({ value: dollar, label: dollar }))}
            value={tender.dollar}
            onChange={(dollar) => setTender({ ...tender, dollar })}
          />
          <Input
            autoFocus
            label={text.amount}
            inputMode="decimal"
            value={tender.amount}
            onChangeText={(amount) => setTender({ ...tender, amount })}
          />
        </Field>
      )}
      {isAmount && <ChangeDue change={changeDue(fare, tendered, tender.dollar)} />}
    </Card>
  );
}
