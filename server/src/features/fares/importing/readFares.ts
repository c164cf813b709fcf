import { FareAmount, MAX_RATE, pairOf, type Zone, type ZoneFare } from '@island-ride/core/fares';
import { type Currency, formatXcd, inXcd } from '@island-ride/core/money';
import { report, type Sheet } from '../../../spreadsheets';
import { dollarNamedIn, type Entry, zoneCell } from './cells';
import { readGrid } from './grid';
import { isList, readList } from './list';

/** Joins each trip with its way back. A trip may be there twice only at the same fare. */
function toZoneFares(sheet: Sheet, entries: Entry[]): ZoneFare[] {
  const trips = new Map<string, Entry>();
  const fares = new Map<string, ZoneFare>();
  for (const entry of entries) {
    const { row, column, from, to, amount } = entry;
    const earlier = trips.get(`${from.id} ${to.id}`) ?? entry;
    trips.set(`${from.id} ${to.id}`, earlier);
    if (earlier.amount !== amount) {
      const value = `${from.name} – ${to.name}`;
      report(sheet, { code: 'REPEATED_ROW', row, column, value, detail: earlier.row });
    }
    if (FareAmount(amount) !== amount) {
      report(sheet, { code: 'FARE_OUT_OF_RANGE', row, column, detail: formatXcd(MAX_RATE) });
    }
    const trip = { from: from.id, to: to.id, amount };
    const fare = fares.get(pairOf(trip)) ?? trip;
    fares.set(pairOf(trip), fare.amount === amount ? fare : { ...fare, amountBack: amount });
  }
  return [...fares.values()];
}

/**
 * The fares of a list or a grid, in EC$. `otherwise` is the dollar of amounts for which the file
 * names none; it is never guessed, since a wrong guess is out by 2.7 times.
 */
export function readFares(sheet: Sheet, zones: Zone[], otherwise?: Currency): ZoneFare[] {
  const readZone = zoneCell(zones);
  const grid = isList(sheet, readZone) ? null : readGrid(sheet, readZone);
  const { entries, notes } = grid ?? readList(sheet, readZone);
  const fileDollar = dollarNamedIn(notes.join('\n')) ?? otherwise;

  // Tables often fill their diagonal with zeros, which are not free rides.
  const priced = entries.filter(({ from, to, amount }) => from !== to || Number(amount) > 0);
  const converted = priced.flatMap((entry) => {
    const currency = entry.currency ?? fileDollar;
    return currency ? { ...entry, amount: inXcd(entry.amount, currency) } : [];
  });
  if (sheet.problems.length === 0) {
    if (priced.length === 0) report(sheet, { code: 'NO_ROWS' });
    if (converted.length < priced.length) report(sheet, { code: 'WHICH_DOLLAR' });
  }
  return toZoneFares(sheet, converted);
}
