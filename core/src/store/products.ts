import { type } from 'arktype';
import { Money, Price } from '../money';
import { PhotoUrl } from '../photos';
import { requiredText, SearchRequest, text } from '../protocol';
import { SheetProblem } from '../spreadsheets';

export const PRODUCT_LIMITS = { name: 120, category: 50, description: 1000, stock: 1_000_000 };

export const Product = type({
  id: 'string',
  name: 'string',
  category: 'string',
  description: 'string',
  price: Money,
  stock: 'number',
  photoUrl: 'string',
  active: 'boolean',
});
export type Product = typeof Product.infer;

export const NewProduct = type({
  name: requiredText(PRODUCT_LIMITS.name),
  category: requiredText(PRODUCT_LIMITS.category),
  'description?': text(PRODUCT_LIMITS.description),
  price: Price,
  stock: type('number.integer >= 0').atMost(PRODUCT_LIMITS.stock),
  'photoUrl?': PhotoUrl,
  'active?': 'boolean',
});
export type NewProduct = typeof NewProduct.infer;

export const ProductEdit = NewProduct.partial().merge({
  /** The stock that the operator saw. A new `stock` is refused if sales have moved it since. */
  'stockWas?': 'number.safe',
});
export type ProductEdit = typeof ProductEdit.infer;

export const ProductSearch = SearchRequest.merge({ 'category?': text(PRODUCT_LIMITS.category) });
export type ProductSearch = typeof ProductSearch.infer;

export type ProductProblemCode = 'NEEDED_FOR_NEW_PRODUCT' | 'SHARED_NAME' | 'SOLD_SINCE_EXPORT';

const ImportedRow = type({
  row: 'number',
  name: 'string',
  isNew: 'boolean',
  changes: type({ field: 'string', from: 'string', to: 'string' }).array(),
  /** Already taken off the stock that the file gives. */
  soldSinceExport: 'number',
});
export type ImportedRow = typeof ImportedRow.infer;

export const ImportPreview = type({
  problems: SheetProblem.array(),
  ignoredColumns: 'string[]',
  added: 'number',
  changed: 'number',
  unchanged: 'number',
  /** The first of the rows that change or add a product. */
  rows: ImportedRow.array(),
  /** Stands for every change. The import takes it, and refuses to do anything else. */
  fingerprint: 'string',
});
export type ImportPreview = typeof ImportPreview.infer;
