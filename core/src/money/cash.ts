import { exceeds, minus, type Money, money, times, toCents, XCD_PER_USD } from './amounts';

export const DOLLARS = ['EC$', 'US$'] as const;
export type Dollar = (typeof DOLLARS)[number];

const NOTES = [5, 10, 20, 50, 100];

function inXcd(amount: Money, dollar: Dollar): Money {
  return dollar === 'US$' ? times(amount, XCD_PER_USD) : amount;
}

/** What a rider is likely to hand over: the fare, rounded up to each size of note. */
export function likelyTenders(fare: Money, dollar: Dollar): number[] {
  const tenders = NOTES.map(
    (note) => note * Math.ceil(toCents(fare) / toCents(inXcd(money(note), dollar))),
  );
  return [...new Set(tenders)].sort((a, b) => a - b);
}

/** Change is given in EC$, whichever dollar was handed over. Too little gives a negative amount. */
export function changeDue(fare: Money, tendered: Money, dollar: Dollar): Money {
  const change = minus(inXcd(tendered, dollar), fare);
  // The fare is shown in US$ to the nearest cent, which can be one EC cent either side of it.
  const isExact = dollar === 'US$' && !exceeds(change, '0.01') && !exceeds('-0.01', change);
  return isExact ? '0.00' : change;
}
