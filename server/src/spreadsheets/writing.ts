import { type Language, type Translated, translated } from '@island-ride/core/language';
import type { Money } from '@island-ride/core/money';
import { islandDay, islandTime } from '@island-ride/core/time';
import Papa from 'papaparse';
import { guardText } from './textGuard';

/** A string stays text, whatever it looks like. The others are for the spreadsheet to work with. */
type Cell = string | number | boolean | Date | { amount: Money } | null;

export interface ExportColumn<Item> {
  heading: Translated<string>;
  cell: (item: Item, language: Language) => Cell;
}

export function column<Item>(
  en: string,
  es: string,
  cell: ExportColumn<Item>['cell'],
): ExportColumn<Item> {
  return { heading: { en, es }, cell };
}

const ANSWERS = translated({ en: { yes: 'yes', no: 'no' }, es: { yes: 'sí', no: 'no' } });

/** Without it, Excel reads UTF-8 as the computer's own code page. */
const BYTE_ORDER_MARK = '\ufeff';

function write(cell: Cell, language: Language): string {
  if (cell === null) return '';
  if (typeof cell === 'string') return guardText(cell);
  if (typeof cell === 'number') return String(cell);
  if (typeof cell === 'boolean') return ANSWERS[language][cell ? 'yes' : 'no'];
  return cell instanceof Date ? `${islandDay(cell)} ${islandTime(cell)}` : cell.amount;
}

function lines(rows: string[][]): Blob {
  // Where Excel splits at semicolons, one outside quotes could start a cell with a formula.
  const csv = Papa.unparse(rows, { quotes: (cell: string) => /[;\t]/.test(cell) });
  return new Blob(rows.length > 0 ? [csv, '\r\n'] : []);
}

/**
 * A CSV file called `name`.csv, with times in island time. Hand a long list over in batches, so
 * that other requests are answered between them.
 */
export async function writeSheet<Item>(
  { name, language }: { name: string; language: Language },
  columns: readonly ExportColumn<Item>[],
  items: Item[] | AsyncIterable<Item[]>,
): Promise<File> {
  const parts = [lines([columns.map(({ heading }) => guardText(heading[language]))])];
  const toRow = (item: Item): string[] =>
    columns.map(({ cell }) => write(cell(item, language), language));
  for await (const batch of Array.isArray(items) ? [items] : items) {
    parts.push(lines(batch.map(toRow)));
  }
  return new File([BYTE_ORDER_MARK, ...parts], `${name}.csv`, { type: 'text/csv;charset=utf-8' });
}
