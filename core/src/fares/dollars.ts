import { type } from 'arktype';
import { type Money, times, XCD_PER_USD } from '../money';
import type { Currency } from '../spreadsheets';

export const Dollar = type("'XCD' | 'USD'");

/** Official fares are published in both dollars, and charged in EC$. */
export function inXcd(amount: string, currency: Currency): Money {
  return times(amount, currency === 'USD' ? XCD_PER_USD : 1);
}
