import { toCents } from '@island-ride/core/money';
import { spellingKey } from '@island-ride/core/spreadsheets';
import {
  type NewProduct,
  type Product,
  type ProductEdit,
  storeRefusals,
} from '@island-ride/core/store';
import type { Caller } from '../../../caller';
import type { Change } from '../../../change';
import { notFound } from '../../../db';
import { changed } from '../../../realtime';
import { differences, logChange } from '../../audit';
import { photoIdFor } from '../../photos';
import type { ProductRow } from '../tables';
import { catalogue, readProduct } from './reading';

type Details = Omit<ProductRow, 'id' | 'seq' | 'sold' | 'photo_id' | 'retired'>;

export function detailsOf(product: NewProduct): Details {
  const { name, category, description = '', price, stock, active = true } = product;
  return { name, category, description, price_cents: toCents(price), stock, active };
}

/** "pantry" joins the "Pantry" that other products are in, and does not become a second filter. */
async function usualSpelling(tx: Change, productId: string, typed: string): Promise<string> {
  const others = await catalogue(tx.db)
    .clearSelect()
    .select('category')
    .distinct()
    .where('id', '<>', productId)
    .execute();
  const key = spellingKey(typed);
  return others.find(({ category }) => spellingKey(category) === key)?.category ?? typed;
}

export async function addProduct(
  tx: Change,
  operator: Caller,
  id: string,
  product: NewProduct,
): Promise<void> {
  const category = await usualSpelling(tx, id, product.category);
  const photo_id = await photoIdFor(tx, product.photoUrl);
  await tx.db
    .insertInto('products')
    .values({ ...detailsOf({ ...product, category }), id, photo_id })
    .execute();
  await logChange(tx, operator, {
    summary: { en: `Added the product ${product.name}`, es: `Añadió el producto ${product.name}` },
  });
  tx.publish('everyone', changed('store'));
}

export async function editProduct(
  tx: Change,
  operator: Caller,
  { id, stockWas, ...edit }: ProductEdit & { id: string },
): Promise<Product> {
  const before = await readProduct(catalogue(tx.db).forNoKeyUpdate(), id);
  if (edit.stock !== undefined && stockWas !== undefined && stockWas !== before.stock) {
    throw storeRefusals.STOCK_CHANGED({ stock: before.stock });
  }

  const category = edit.category ? await usualSpelling(tx, id, edit.category) : before.category;
  const product = { ...before, ...edit, category };
  await tx.db
    .updateTable('products')
    .set({ ...detailsOf(product), photo_id: await photoIdFor(tx, edit.photoUrl) })
    .where('id', '=', id)
    .execute();
  await logChange(tx, operator, {
    summary: { en: `Edited the product ${product.name}`, es: `Editó el producto ${product.name}` },
    changes: differences(before, product),
  });
  tx.publish('everyone', changed('store'));
  return product;
}

/** Its row stays, since an order that holds it may yet be edited or cancelled. */
export async function retireProduct(tx: Change, operator: Caller, id: string): Promise<void> {
  const { name, retired } = await tx.db
    .selectFrom('products')
    .select(['name', 'retired'])
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
  if (retired) return;
  await tx.db
    .updateTable('products')
    .set({ retired: true, active: false, photo_id: null })
    .where('id', '=', id)
    .execute();
  await logChange(tx, operator, {
    summary: { en: `Deleted the product ${name}`, es: `Eliminó el producto ${name}` },
  });
  tx.publish('everyone', changed('store'));
}
