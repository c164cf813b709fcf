import { type Language, translated } from '@island-ride/core/language';
import {
  countCell,
  currencyIn,
  paragraphCell,
  priceCell,
  textCell,
  yesNoCell,
} from '@island-ride/core/spreadsheets';
import { type Product, PRODUCT_LIMITS } from '@island-ride/core/store';
import { islandDay } from '@island-ride/core/time';
import type { Services } from '../../../services';
import {
  type Columns,
  type ExportColumn,
  readSheet,
  readTable,
  report,
  type Sheet,
  type SheetTable,
  writeSheet,
} from '../../../spreadsheets';
import { catalogue, toProduct } from './reading';

/** The last two let an import tell the operator's changes to the stock from sales made since. */
export interface ProductCells extends Omit<Product, 'photoUrl'> {
  stockAtExport: number;
  soldAtExport: number;
}

export const HEADINGS = translated<Record<keyof ProductCells, string>>({
  en: {
    name: 'Name',
    category: 'Category',
    price: 'Price (EC$)',
    stock: 'Stock',
    active: 'Active',
    description: 'Description',
    id: 'ID (do not edit)',
    stockAtExport: 'Stock at export (do not edit)',
    soldAtExport: 'Sold at export (do not edit)',
  },
  es: {
    name: 'Nombre',
    category: 'Categoría',
    price: 'Precio (EC$)',
    stock: 'Existencias',
    active: 'Activo',
    description: 'Descripción',
    id: 'ID (no editar)',
    stockAtExport: 'Existencias al exportar (no editar)',
    soldAtExport: 'Vendidos al exportar (no editar)',
  },
});

function called(field: keyof ProductCells, ...others: string[]): [string, ...string[]] {
  return [HEADINGS.en[field], HEADINGS.es[field], ...others];
}

const anyCount = countCell(Number.MAX_SAFE_INTEGER);

const COLUMNS: Columns<ProductCells> = {
  name: {
    headings: called('name', 'Product', 'Product name', 'Item', 'Item name', 'Title', 'Producto'),
    read: textCell(PRODUCT_LIMITS.name),
    required: true,
  },
  category: {
    headings: called('category', 'Product category', 'Department'),
    read: textCell(PRODUCT_LIMITS.category),
  },
  price: {
    headings: called('price', 'Unit price', 'Selling price', 'Retail price', 'Precio unitario'),
    read: priceCell,
  },
  stock: {
    headings: called('stock', 'In stock', 'Quantity', 'Qty', 'On hand', 'Inventory', 'Cantidad'),
    read: countCell(PRODUCT_LIMITS.stock),
  },
  active: { headings: called('active', 'Visible'), read: yesNoCell },
  description: { headings: called('description'), read: paragraphCell(PRODUCT_LIMITS.description) },
  id: { headings: called('id'), read: (cell) => cell.toLowerCase() },
  stockAtExport: { headings: called('stockAtExport'), read: anyCount },
  soldAtExport: { headings: called('soldAtExport'), read: anyCount },
};

export interface ProductSheet extends SheetTable<ProductCells> {
  sheet: Sheet;
}

export async function readProductSheet(file: Blob): Promise<ProductSheet> {
  const sheet = await readSheet(file);
  const table = readTable(sheet, COLUMNS);
  const column = table.headings.price;
  const naming = column && [column, ...table.titles].find(currencyIn);
  if (naming && currencyIn(naming) === 'USD') {
    report(sheet, { code: 'NOT_IN_XCD', row: table.headingsRow, column, value: naming });
  }
  return { ...table, sheet };
}

export async function writeProductSheet(
  { db, clock }: Services,
  language: Language,
): Promise<File> {
  const rows = await catalogue(db).orderBy('category').orderBy('name').execute();
  const columns = (Object.keys(COLUMNS) as (keyof ProductCells)[]).map(
    (field): ExportColumn<ProductCells> => ({
      heading: { en: HEADINGS.en[field], es: HEADINGS.es[field] },
      cell: (product) => (field === 'price' ? { amount: product.price } : product[field]),
    }),
  );
  return writeSheet(
    { name: `products-${islandDay(clock.now())}`, language },
    columns,
    rows.map((row) => ({ ...toProduct(row), stockAtExport: row.stock, soldAtExport: row.sold })),
  );
}
