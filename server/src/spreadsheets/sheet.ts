import {
  type CellReader,
  MAX_SHEET_ROWS,
  type SheetProblem,
  Unreadable,
} from '@island-ride/core/spreadsheets';
import Papa from 'papaparse';
import { unguardText } from './textGuard';

const MAX_PROBLEMS = 100;
const MAX_QUOTED_CHARACTERS = 60;
const MAX_COLUMNS = 500;
/** Room for titles, and for the empty rows that spreadsheets leave between and below the data. */
const MAX_LINES = 10 * MAX_SHEET_ROWS;

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

/** A file's rows that say something, and what has been found wrong with them so far. */
export interface Sheet {
  rows: SheetRow[];
  problems: SheetProblem[];
}

export function report({ problems }: Sheet, problem: SheetProblem): void {
  if (problems.length >= MAX_PROBLEMS) return;
  const { code, row, column, value, detail } = problem;
  problems.push({
    code,
    ...(row !== undefined && { row }),
    ...(column !== undefined && { column: column.slice(0, MAX_QUOTED_CHARACTERS) }),
    ...(value !== undefined && { value: value.slice(0, MAX_QUOTED_CHARACTERS) }),
    ...(detail !== undefined && { detail }),
  });
}

/**
 * The separator that splits the most rows. Papa's own guess is thrown by a title above the table
 * and by decimal commas. The comma comes last, to lose a tie, since cells hold commas too.
 */
function findSeparator(text: string): string {
  const opening = text.slice(0, 64 * 1024);
  const rowsSplitBy = (delimiter: string): number =>
    Papa.parse<string[]>(opening, { delimiter }).data.filter((cells) => cells.length > 1).length;
  return ['\t', ';', '|', ','].reduce((best, next) =>
    rowsSplitBy(next) > rowsSplitBy(best) ? next : best,
  );
}

function parse(saved: string): Papa.ParseResult<string[]> {
  // Excel hides a `sep=` line, so it takes no row number.
  const text = saved.replace(/\r\n?/g, '\n').replace(/^"?sep=."?\n/i, '');
  const delimiter = findSeparator(text);
  // People type a space after the separator, which would make Papa miss a cell's opening quote.
  const quotedCell = new RegExp(`(^|[${delimiter}]) *((?:"[^"]*"){1,2000})`, 'gm');
  return Papa.parse<string[]>(text.replace(quotedCell, '$1$2'), {
    delimiter,
    newline: '\n',
    preview: MAX_LINES + 1,
  });
}

function tidy(cell: string): string {
  return /[^\s\p{Cc}\p{Cf}]/u.test(cell) ? unguardText(cell.replaceAll('\0', '').trim()) : '';
}

function refused(problem: SheetProblem): Sheet {
  return { rows: [], problems: [problem] };
}

/** Reads CSV as spreadsheets save it and people type it. One that cannot be read has no rows. */
export async function readSheet(file: Blob): Promise<Sheet> {
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(await file.arrayBuffer());
  } catch {
    return refused({ code: 'NOT_CSV' });
  }

  const { data, errors } = parse(text);
  if (errors[0]) return refused({ code: 'BROKEN_QUOTES', row: (errors[0].row ?? 0) + 1 });
  if (data.length > MAX_LINES) return refused({ code: 'TOO_MANY_ROWS', detail: MAX_SHEET_ROWS });
  if (data.some((cells) => cells.length > MAX_COLUMNS)) {
    return refused({ code: 'TOO_MANY_COLUMNS', detail: MAX_COLUMNS });
  }

  const rows = data
    .map((cells, index) => ({ number: index + 1, cells }))
    .filter(({ cells }) => /[\p{L}\p{N}]/u.test(cells.join('')))
    .map(({ number, cells }) => ({ number, cells: cells.map(tidy) }));
  return rows.length > 0 ? { rows, problems: [] } : refused({ code: 'NO_ROWS' });
}

/** Undefined for an empty cell, and for one that cannot be read, which it reports. */
export function readCell<Value>(
  sheet: Sheet,
  row: SheetRow,
  column: { index: number; heading: string },
  read: CellReader<Value>,
): Value | undefined {
  const cell = row.cells[column.index];
  if (!cell) return undefined;
  const value = read(cell);
  if (!(value instanceof Unreadable)) return value;
  const { code, detail } = value;
  report(sheet, { code, detail, row: row.number, column: column.heading, value: cell });
  return undefined;
}
