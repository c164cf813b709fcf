import { type } from 'arktype';

export const MAX_SHEET_ROWS = 10_000;
export const MAX_SHEET_BYTES = 10 * 1024 * 1024;

/** What any import can find wrong. An import may add codes of its own. */
export type SheetProblemCode =
  | 'NOT_CSV'
  | 'NO_ROWS'
  | 'TOO_MANY_ROWS'
  | 'TOO_MANY_COLUMNS'
  | 'BROKEN_QUOTES'
  | 'MISSING_COLUMN'
  | 'REPEATED_COLUMN'
  | 'TOO_MANY_CELLS'
  | 'REPEATED_ROW'
  | 'EMPTY'
  | 'TOO_LONG'
  | 'NOT_AN_AMOUNT'
  | 'NOT_A_COUNT'
  | 'NOT_YES_OR_NO'
  | 'AMBIGUOUS_NUMBER'
  | 'FRACTION_OF_A_CENT'
  | 'NUMBER_TOO_LARGE'
  | 'NOT_IN_XCD';

export const SheetProblem = type({
  code: 'string',
  /** As a spreadsheet numbers it. A problem with the whole file has none. */
  'row?': 'number',
  /** Its heading, as the file spells it. */
  'column?': 'string',
  /** What the cell holds. */
  'value?': 'string',
  /** The limit, the other row, or whatever else the wording names. */
  'detail?': 'string | number',
});
export type SheetProblem = typeof SheetProblem.infer;

/** What a cell reader returns for a cell that it cannot be sure of. */
export class Unreadable {
  constructor(
    readonly code: string,
    readonly detail?: SheetProblem['detail'],
  ) {}
}

/** Gets a cell that is trimmed and not empty. */
export type CellReader<Value> = (cell: string) => Value | Unreadable;
