import type { Zone } from '@island-ride/core/fares';
import type { Currency } from '@island-ride/core/money';
import {
  amountCell,
  type CellReader,
  CURRENCY_MARKS,
  currencyIn,
  spellingKey,
  Unreadable,
  type WrittenAmount,
} from '@island-ride/core/spreadsheets';

/** One fare in one direction, as a file gives it. */
export interface Entry extends WrittenAmount {
  row: number;
  column: string;
  from: Zone;
  to: Zone;
}

export interface Entries {
  entries: Entry[];
  /** Titles and remarks, which may say what dollar the amounts are in. */
  notes: string[];
}

export function zoneCell(zones: Zone[]): CellReader<Zone> {
  const byName = new Map(zones.map((zone) => [spellingKey(zone.name), zone]));
  return (cell) => byName.get(spellingKey(cell)) ?? new Unreadable('UNKNOWN_ZONE');
}

/** Null for the marks that tables put where there is no fare. */
export function fareCell(cell: string): WrittenAmount | null | Unreadable {
  return /^(\$? *[-–—]{1,3}|x|n\/?a)$/i.test(cell) ? null : amountCell(cell);
}

/** The dollar that a title or heading names, unless it names both. In "call us" there is none. */
export function dollarNamedIn(words: string): Currency | undefined {
  const marks = words.replace(/ dollars?\b/gi, '$').match(CURRENCY_MARKS) ?? [];
  const named = new Set(marks.filter((mark) => /.[d$]$/i.test(mark)).map(currencyIn));
  return named.size === 1 ? [...named][0] : undefined;
}
