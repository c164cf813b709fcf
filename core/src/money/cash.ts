import { exceeds, minus, type Money, money, toCents } from './amounts';
import { type Currency, inXcd } from './currencies';

const NOTES = [5, 10, 20, 50, 100];

/** What a rider is likely to hand over: the fare, rounded up to each size of note. */
export function likelyTenders(fare: Money, currency: Currency): number[] {
  const tenders = NOTES.map(
    (note) => note * Math.ceil(toCents(fare) / toCents(inXcd(money(note), currency))),
  );
  return [...new Set(tenders)].sort((a, b) => a - b);
}

/** Change is given in EC$, whichever dollar was handed over. Too little gives a negative amount. */
export function changeDue(fare: Money, tendered: Money, currency: Currency): Money {
  const change = minus(inXcd(tendered, currency), fare);
  // The fare is shown in US$ to the nearest cent, which can be one EC cent either side of it.
  const isExact = currency === 'USD' && !exceeds(change, '0.01') && !exceeds('-0.01', change);
  return isExact ? '0.00' : change;
}
