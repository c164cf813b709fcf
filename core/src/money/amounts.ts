import { type } from 'arktype';
import Big from 'big.js';

/** East Caribbean dollars as a decimal string with two places: `"27.28"`. */
export type Money = string;

/** An amount that the server worked out. A reduction is negative. */
export const Money = type(/^-?\d+\.\d\d$/);

/** An amount that a person gave, up to 999,999.99. */
export const Price = type(/^\d{1,6}(\.\d\d?)?$/)
  .describe('an amount')
  .pipe((amount) => money(amount));

export const CURRENCY = 'XCD';

/** The East Caribbean dollar is pegged, so this is a constant and not a setting. */
export const XCD_PER_USD = '2.70';

/** Rounds half up to the cent. */
export function money(amount: Big.BigSource): Money {
  return Big(amount).toFixed(2, Big.roundHalfUp);
}

export function sum(amounts: readonly Money[]): Money {
  return money(amounts.reduce((total, amount) => total.plus(amount), Big(0)));
}

export function times(amount: Money, factor: Big.BigSource): Money {
  return money(Big(amount).times(factor));
}

export function minus(amount: Money, less: Money): Money {
  return money(Big(amount).minus(less));
}

export function exceeds(amount: Money, limit: Money): boolean {
  return Big(amount).gt(limit);
}

export function toCents(amount: Money): number {
  return Big(amount).times(100).toNumber();
}

export function fromCents(cents: number): Money;
export function fromCents(cents: number | null): Money | null;
export function fromCents(cents: number | null): Money | null {
  return cents === null ? null : (cents / 100).toFixed(2);
}

function written(symbol: string, amount: Money): string {
  const digits = amount.replace('-', '').replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${amount.startsWith('-') ? '−' : ''}${symbol}${digits}`;
}

/** Never a bare `$`: two dollars circulate on the islands. */
export function formatXcd(amount: Money): string {
  return written('EC$', amount);
}

/** What an amount of EC$ comes to in US$. */
export function formatAsUsd(amount: Money): string {
  return written('US$', money(Big(amount).div(XCD_PER_USD)));
}

export function formatInBoth(amount: Money): string {
  return `${formatXcd(amount)} (${formatAsUsd(amount)})`;
}

/** Writes an amount inside a sentence, in the dollars that its reader chose. */
export type PriceText = (amount: Money) => string;
