import { MAX_ZONES, type Zone } from '@island-ride/core/fares';
import { type CellReader, Unreadable } from '@island-ride/core/spreadsheets';
import { readCell, report, type Sheet } from '../../../spreadsheets';
import { type Entries, type Entry, fareCell } from './cells';

/** A row for each zone, and as many again for titles and remarks. */
const MAX_ROWS = 2 * MAX_ZONES;

/**
 * Reads a table with the zones that trips start in down one side, and those that they end in along
 * its top. Null when the sheet does not have that shape.
 */
export function readGrid(sheet: Sheet, readZone: CellReader<Zone>): Entries | null {
  if (sheet.rows.length > MAX_ROWS) return null;
  const isZone = (cell: string): boolean => !(readZone(cell) instanceof Unreadable);
  const isFare = (cell = ''): boolean => !(fareCell(cell) instanceof Unreadable) && !isZone(cell);

  const top = sheet.rows.findIndex(({ cells }) => cells.slice(1).some(isZone));
  const header = sheet.rows[top];
  if (!header || header.cells.some((cell) => isFare(cell))) return null;

  const below = sheet.rows.slice(top + 1);
  const side = below.find(({ cells }) => cells.some(isZone))?.cells.findIndex(isZone) ?? 0;
  const corner = { index: side, heading: header.cells[side] ?? '' };
  const isSideFirst = !header.cells.slice(0, side).some(isZone);
  const isInBody = (index: number): boolean => (isSideFirst ? index > side : index !== side);

  // A column without a single fare holds remarks. Any other must be headed by a zone.
  const columns = header.cells.flatMap((heading, index) => {
    const isPriced = isZone(heading) || below.some(({ cells }) => isFare(cells[index]));
    const to = isInBody(index) && isPriced && readCell(sheet, header, { index, heading }, readZone);
    return to ? { index, heading, to } : [];
  });

  const entries: Entry[] = [];
  const notes = sheet.rows.slice(0, top + 1).flatMap(({ cells }) => cells);
  for (const row of below) {
    const filled = row.cells.flatMap((cell, index) => (cell && isInBody(index) ? index : []));
    if (filled.length === 0) {
      notes.push(...row.cells);
    } else if (filled.some((index) => !header.cells[index])) {
      report(sheet, { code: 'TOO_MANY_CELLS', row: row.number, column: columns.at(-1)?.heading });
    } else if (row.cells[side]) {
      const from = readCell(sheet, row, corner, readZone);
      for (const { to, ...column } of columns) {
        const fare = from && readCell(sheet, row, column, fareCell);
        if (fare) entries.push({ row: row.number, column: column.heading, from, to, ...fare });
      }
    } else {
      report(sheet, { code: 'EMPTY', row: row.number, column: corner.heading });
    }
  }
  return { entries, notes };
}
