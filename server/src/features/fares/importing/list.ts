import type { Zone } from '@island-ride/core/fares';
import type { Currency } from '@island-ride/core/money';
import {
  type CellReader,
  CURRENCY_MARKS,
  currencyIn,
  Unreadable,
  type WrittenAmount,
} from '@island-ride/core/spreadsheets';
import { type Columns, hasColumns, readTable, report, type Sheet } from '../../../spreadsheets';
import { dollarNamedIn, type Entries, fareCell } from './cells';

interface Values {
  from: Zone;
  to: Zone;
  fare: WrittenAmount | null;
  currency: Currency;
}

function zoneColumns(read: CellReader<Zone>): Columns<Pick<Values, 'from' | 'to'>> {
  return {
    from: {
      headings: ['From', 'From zone', 'Origin', 'Pickup', 'Desde', 'De', 'Origen'],
      read,
      required: true,
    },
    to: {
      headings: ['To', 'To zone', 'Destination', 'Drop-off', 'Hasta', 'A', 'Destino'],
      read,
      required: true,
    },
  };
}

const AMOUNT_COLUMNS: Columns<Pick<Values, 'fare' | 'currency'>> = {
  fare: {
    headings: ['Fare', 'Fare in', 'Price', 'Rate', 'Amount', 'Cost', 'Tarifa', 'Precio', 'Importe'],
    read: fareCell,
    required: true,
  },
  currency: {
    headings: ['Currency', 'Moneda'],
    read: (cell) => currencyIn(cell) ?? new Unreadable('UNKNOWN_CURRENCY'),
  },
};

export function isList(sheet: Sheet, readZone: CellReader<Zone>): boolean {
  return hasColumns(sheet, zoneColumns(readZone));
}

/** A column of fares may be headed by nothing but its dollar. */
function withFareHeading(sheet: Sheet): Sheet {
  if (hasColumns(sheet, AMOUNT_COLUMNS)) return sheet;
  const spelledOut = (cell: string): string =>
    cell && !cell.replace(CURRENCY_MARKS, '') ? `Fare ${cell}` : cell;
  return {
    ...sheet,
    rows: sheet.rows.map((row) => ({ ...row, cells: row.cells.map(spelledOut) })),
  };
}

/** Reads a row for each fare, under the headings From, To and Fare. */
export function readList(sheet: Sheet, readZone: CellReader<Zone>): Entries {
  const columns = { ...zoneColumns(readZone), ...AMOUNT_COLUMNS };
  const { records, headings, titles } = readTable<Values>(withFareHeading(sheet), columns);
  const column = headings.fare ?? '';
  const columnDollar = dollarNamedIn(column);

  const entries = records.flatMap(({ row, values }) => {
    for (const field of ['from', 'to', 'fare'] as const) {
      if (values[field] === undefined)
        report(sheet, { code: 'EMPTY', row, column: headings[field] });
    }
    const { from, to, fare } = values;
    if (!from || !to || !fare) return [];
    const currency = fare.currency ?? values.currency ?? columnDollar;
    return { row, column, from, to, amount: fare.amount, currency };
  });
  return { entries, notes: titles };
}
