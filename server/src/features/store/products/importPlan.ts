import type { FieldChange } from '@island-ride/core/audit';
import type { Language } from '@island-ride/core/language';
import { oneLine, spellingKey } from '@island-ride/core/spreadsheets';
import type { ImportedRow, NewProduct } from '@island-ride/core/store';
import { report, type SheetRecord } from '../../../spreadsheets';
import type { ProductRow } from '../tables';
import { toProduct } from './reading';
import { HEADINGS, type ProductCells, type ProductSheet } from './sheet';

const NEEDED = ['name', 'category', 'price', 'stock'] as const;
const FIELDS = [...NEEDED, 'active', 'description'] as const;

interface Match extends SheetRecord<ProductCells> {
  existing: ProductRow | undefined;
}

export interface PlannedRow extends ImportedRow {
  id: string | undefined;
  product: NewProduct;
}

function groupBySpelling<Item>(items: Item[], textOf: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = spellingKey(textOf(item));
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

/** A row is about the product with its ID, or else the one with its name, or else a new one. */
function matchRows({ sheet, records, headings }: ProductSheet, products: ProductRow[]): Match[] {
  const byId = new Map(products.map((product) => [product.id, product]));
  const byName = groupBySpelling(products, ({ name }) => name);
  const firstRows = new Map<ProductRow | string, number>();

  return records.flatMap(({ row, values }) => {
    const { id = '', name = '' } = values;
    const identified = byId.get(id);
    const [existing, namesake] = identified ? [identified] : (byName.get(spellingKey(name)) ?? []);
    const subject = existing ?? spellingKey(name);
    const cell = { row, column: headings.name, value: name };

    if (!name) {
      report(sheet, { ...cell, code: 'EMPTY' });
    } else if (namesake) {
      report(sheet, { ...cell, code: 'SHARED_NAME' });
    } else if (firstRows.has(subject)) {
      report(sheet, { ...cell, code: 'REPEATED_ROW', detail: firstRows.get(subject) });
    } else {
      firstRows.set(subject, row);
      return { row, values, existing };
    }
    return [];
  });
}

function commonest(spellings: string[]): string | undefined {
  const counts = new Map<string, number>();
  for (const spelling of spellings) counts.set(spelling, 1 + (counts.get(spelling) ?? 0));
  return [...counts].sort(([a, ofA], [b, ofB]) => ofB - ofA || a.localeCompare(b))[0]?.[0];
}

/** Each category gets one spelling: that of the products outside the file, or the file's commonest. */
function categorySpellings(
  matches: Match[],
  products: ProductRow[],
): Map<string, string | undefined> {
  const listed = new Set(matches.map(({ existing, values }) => values.category && existing));
  const outside = products.filter((row) => !listed.has(row)).map(({ category }) => category);
  const inside = matches.flatMap(({ values }) => values.category ?? []);
  const groups = [...groupBySpelling(inside, String), ...groupBySpelling(outside, String)];
  return new Map(groups.map(([key, spellings]) => [key, commonest(spellings)]));
}

/** In an exported row, a stock that was left alone changes nothing, and a new one allows for sales. */
function stockOf({ values, existing }: Match): { stock?: number; soldSinceExport: number } {
  const { id, stock, stockAtExport, soldAtExport } = values;
  if (!existing || existing.id !== id || stock === undefined) return { stock, soldSinceExport: 0 };
  if (stock === stockAtExport) return { soldSinceExport: 0 };
  const soldSinceExport = existing.sold - (soldAtExport ?? existing.sold);
  return { stock: stock - soldSinceExport, soldSinceExport };
}

/** An empty cell changes nothing, and nor does the spacing that a spreadsheet's cell cannot keep. */
function applyCells(
  before: Partial<NewProduct>,
  cells: Partial<NewProduct>,
): { product: Partial<NewProduct>; changes: FieldChange[] } {
  const changes = FIELDS.map((field) => ({
    field,
    from: String(before[field] ?? ''),
    to: String(cells[field] ?? ''),
  })).filter(({ from, to }) => to !== '' && oneLine(to) !== oneLine(from));
  const edit = Object.fromEntries(changes.map(({ field }) => [field, cells[field]]));
  return { product: { ...before, ...edit }, changes };
}

/** What each row of a file would do to `products`. Rows that cannot be carried out are reported. */
export function planImport(
  file: ProductSheet,
  products: ProductRow[],
  language: Language,
): PlannedRow[] {
  const { sheet, headings } = file;
  const matches = matchRows(file, products);
  const categories = categorySpellings(matches, products);

  return matches.flatMap((match) => {
    const { row, values, existing } = match;
    const { stock, soldSinceExport } = stockOf(match);
    if (stock !== undefined && stock < 0) {
      const cell = { row, column: headings.stock, value: String(values.stock) };
      report(sheet, { ...cell, code: 'SOLD_SINCE_EXPORT', detail: soldSinceExport });
      return [];
    }

    const category = values.category && categories.get(spellingKey(values.category));
    const applied = applyCells(existing ? toProduct(existing) : {}, { ...values, category, stock });
    const missing = NEEDED.filter((field) => applied.product[field] === undefined);
    for (const field of missing) {
      const column = headings[field] ?? HEADINGS[language][field];
      report(sheet, { code: 'NEEDED_FOR_NEW_PRODUCT', row, column, value: values.name });
    }
    if (missing.length > 0) return [];

    const product = applied.product as NewProduct;
    const shown = { row, name: product.name, isNew: !existing, changes: applied.changes };
    return { ...shown, soldSinceExport, id: existing?.id, product };
  });
}
