import { type } from 'arktype';
import { type Money, times, XCD_PER_USD } from './amounts';

export const Currency = type("'XCD' | 'USD'");
export type Currency = typeof Currency.infer;

export const DOLLAR_SIGNS = { XCD: 'EC$', USD: 'US$' };

/** The two dollars, as the options of a choice. */
export const DOLLARS = (['XCD', 'USD'] as const).map((value) => ({
  value,
  label: DOLLAR_SIGNS[value],
}));

/** Official fares and cash come in both dollars, and everything is charged in EC$. */
export function inXcd(amount: string, currency: Currency): Money {
  return times(amount, currency === 'USD' ? XCD_PER_USD : 1);
}
