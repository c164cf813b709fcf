import {
  type CellReader,
  CURRENCY_MARKS,
  MAX_SHEET_ROWS,
  spellingKey,
} from '@island-ride/core/spreadsheets';
import { readCell, report, type Sheet, type SheetRow } from './sheet';

/** Titles and export details may stand above the headings, in up to this many rows. */
const MAX_TITLE_ROWS = 20;

/** How to find and read each field of a record. A `required` one must have a column. */
export type Columns<Values> = {
  [Field in keyof Values]: {
    /** What its column may be called. The first is the name that a problem suggests. */
    headings: readonly [string, ...string[]];
    read: CellReader<Values[Field]>;
    required?: boolean;
  };
};

export interface SheetRecord<Values> {
  row: number;
  /** An empty cell gives no value. */
  values: Partial<Values>;
}

export interface SheetTable<Values> {
  /** The rows above the headings, each as one text. */
  titles: string[];
  headingsRow?: number;
  /** The heading of each column that was found, as the file spells it. */
  headings: Partial<Record<keyof Values, string>>;
  /** The headings that name no field. */
  ignored: string[];
  /** Only the rows in which every cell could be read. */
  records: SheetRecord<Values>[];
}

interface Found<Field> {
  field: Field;
  index: number;
  heading: string;
}

/** "Price (EC$)", "PRICE US$" and "price:" all name one column. */
function headingKey(heading: string): string {
  const words = heading.slice(0, 100).replace(CURRENCY_MARKS, '');
  return spellingKey(words).replace(/[([].*?[)\]]|[^\p{L}\p{N}#]/gu, '');
}

function fieldsOf<Values>(columns: Columns<Values>): (keyof Values)[] {
  return Object.keys(columns) as (keyof Values)[];
}

/** The headings are the first row that names the most fields. */
function findHeadings<Values>(
  { rows }: Sheet,
  columns: Columns<Values>,
): { at: number; found: Found<keyof Values>[]; missing: (keyof Values)[] } {
  const fields = fieldsOf(columns);
  const fieldCalled = new Map(
    fields.flatMap((field) => columns[field].headings.map((name) => [headingKey(name), field])),
  );
  const candidates = rows.slice(0, MAX_TITLE_ROWS + 1).map(({ cells }) =>
    cells.flatMap((heading, index) => {
      const field = fieldCalled.get(headingKey(heading));
      return field === undefined ? [] : { field, index, heading };
    }),
  );
  const counts = candidates.map((named) => new Set(named.map(({ field }) => field)).size);
  const at = counts.indexOf(Math.max(...counts));
  const found = candidates[at] ?? [];
  const missing = fields.filter(
    (field) => columns[field].required && !found.some((column) => column.field === field),
  );
  return { at, found, missing };
}

/** Whether the sheet has every required column. Reports nothing. */
export function hasColumns<Values>(sheet: Sheet, columns: Columns<Values>): boolean {
  return findHeadings(sheet, columns).missing.length === 0;
}

function isTotal({ cells }: SheetRow): boolean {
  const words = cells.filter((cell) => /\p{L}/u.test(cell.replace(CURRENCY_MARKS, '')));
  return /^(grand |sub ?)?total(e?s| general)?$/.test(spellingKey(words.join(' ')));
}

function readRecords<Values>(
  sheet: Sheet,
  [header, ...rows]: [SheetRow, ...SheetRow[]],
  columns: Columns<Values>,
  found: Found<keyof Values>[],
): SheetRecord<Values>[] {
  const width = Math.max(header.cells.length, Math.min(...rows.map(({ cells }) => cells.length)));
  return rows.flatMap((row) => {
    // A separator inside a cell that has no quotes moves every later cell one column along.
    if (row.cells.length > width || row.cells.slice(header.cells.length).some(Boolean)) {
      const column = header.cells.findLast(Boolean);
      report(sheet, { code: 'TOO_MANY_CELLS', row: row.number, column });
      return [];
    }
    const values: Partial<Values> = {};
    const filled = found.filter(({ index }) => row.cells[index]);
    for (const column of filled) {
      values[column.field] = readCell(sheet, row, column, columns[column.field].read);
    }
    const isWhole = filled.every(({ field }) => values[field] !== undefined);
    return isWhole ? { row: row.number, values } : [];
  });
}

/** Reads a list with a row of headings, in any order, and reports what is wrong to its sheet. */
export function readTable<Values>(sheet: Sheet, columns: Columns<Values>): SheetTable<Values> {
  const table: SheetTable<Values> = { titles: [], headings: {}, ignored: [], records: [] };
  const { at, found, missing } = findHeadings(sheet, columns);
  const header = sheet.rows[at];
  if (!header) return table;

  const row = header.number;
  for (const field of missing) {
    report(sheet, { code: 'MISSING_COLUMN', row, detail: columns[field].headings[0] });
  }
  for (const { field, heading } of found) {
    const earlier = table.headings[field];
    if (earlier) report(sheet, { code: 'REPEATED_COLUMN', row, column: heading, detail: earlier });
    table.headings[field] = heading;
  }
  if (sheet.problems.length > 0) return table;

  table.headingsRow = row;
  table.titles = sheet.rows.slice(0, at).map(({ cells }) => cells.join(' ').trim());
  table.ignored = header.cells.filter(
    (heading, index) => heading && !found.some((column) => column.index === index),
  );
  const rows = sheet.rows.slice(at + 1).filter((below) => !isTotal(below));
  if (rows.length === 0) {
    report(sheet, { code: 'NO_ROWS' });
  } else if (rows.length > MAX_SHEET_ROWS) {
    report(sheet, { code: 'TOO_MANY_ROWS', detail: MAX_SHEET_ROWS });
  } else {
    table.records = readRecords(sheet, [header, ...rows], columns, found);
  }
  return table;
}
