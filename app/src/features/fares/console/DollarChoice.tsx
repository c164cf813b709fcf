import { type Currency, DOLLARS, formatXcd, inXcd, Price } from '@island-ride/core/money';
import type { ReactNode } from 'react';
import { useText } from '../../../i18n';
import { Choice } from '../../../ui';
import { tariffText } from './text';

export function DollarChoice(props: {
  value: Currency;
  onChange: (value: Currency) => void;
}): ReactNode {
  return <Choice label={useText(tariffText).currency} fill options={DOLLARS} {...props} />;
}

/** What riders will be charged for an amount that is being typed in US$. */
export function conversionHint(typed: string, currency: Currency): string | undefined {
  if (currency === 'XCD' || !Price.allows(typed)) return undefined;
  return `= ${formatXcd(inXcd(typed, currency))}`;
}
