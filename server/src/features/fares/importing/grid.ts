import type { Zone } from '@island-ride/core/fares';
import { type CellReader, Unreadable } from '@island-ride/core/spreadsheets';
import { readCell, report, type Sheet } from '../../../spreadsheets';
import { type Entries, type Entry, fareCell } from './cells';

/**
 * Reads a table with the zones that trips start in down its side, and those that they end in along
 * its top. Null when no row looks like that top.
 */
export function readGrid(sheet: Sheet, readZone: CellReader<Zone>): Entries | null {
  const isZone = (cell: string): boolean => !(readZone(cell) instanceof Unreadable);
  const isFare = (cell: string): boolean =>
    !isZone(cell) && !(fareCell(cell) instanceof Unreadable);

  const top = sheet.rows.findIndex(({ cells }) => cells.slice(1).some(isZone));
  const header = sheet.rows[top];
  if (!header || header.cells.some(isFare)) return null;

  const below = sheet.rows.slice(top + 1);
  const side = below.find(({ cells }) => cells.some(isZone))?.cells.findIndex(isZone) ?? 0;
  const corner = header.cells
    .slice(0, side + 1)
    .join(' ')
    .trim();
  const columns = header.cells.flatMap((heading, index) => {
    const to = index > side && readCell(sheet, header, { index, heading }, readZone);
    return to ? { index, heading, to } : [];
  });

  const entries: Entry[] = [];
  const notes = [...sheet.rows.slice(0, top).flatMap(({ cells }) => cells), corner];
  for (const row of below) {
    if (!row.cells.slice(side + 1).some(Boolean)) {
      notes.push(...row.cells);
    } else if (row.cells.some((cell, index) => cell && index > side && !header.cells[index])) {
      report(sheet, { code: 'TOO_MANY_CELLS', row: row.number, column: columns.at(-1)?.heading });
    } else if (row.cells[side]) {
      const from = readCell(sheet, row, { index: side, heading: corner }, readZone);
      for (const { to, ...column } of columns) {
        const fare = readCell(sheet, row, column, fareCell);
        if (from && fare)
          entries.push({ row: row.number, column: column.heading, from, to, ...fare });
      }
    } else {
      report(sheet, { code: 'EMPTY', row: row.number, column: corner });
    }
  }
  return { entries, notes };
}
