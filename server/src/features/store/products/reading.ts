import { fromCents } from '@island-ride/core/money';
import type { Page } from '@island-ride/core/protocol';
import type { Product, ProductSearch } from '@island-ride/core/store';
import { type SelectQueryBuilder, sql } from 'kysely';
import { type Db, newestFirst, notFound, type Tables } from '../../../db';
import { hasWords } from '../../../searching';
import { photoUrlOf } from '../../photos';
import type { ProductRow } from '../tables';

const MAX_LISTED_CATEGORIES = 50;

type ProductQuery = SelectQueryBuilder<Tables, 'products', ProductRow>;

export function toProduct(row: ProductRow): Product {
  return {
    id: row.id,
    name: row.name,
    category: row.category,
    description: row.description,
    price: fromCents(row.price_cents),
    stock: row.stock,
    photoUrl: photoUrlOf(row.photo_id),
    active: row.active,
  };
}

/** What operators see. */
export function catalogue(db: Db): ProductQuery {
  return db.selectFrom('products').selectAll().where('retired', '=', false);
}

/** What customers see. */
export function onSale(db: Db): ProductQuery {
  return db.selectFrom('products').selectAll().where('active', '=', true);
}

export function withIds(products: ProductQuery, ids: string[]): ProductQuery {
  return products.where('id', '=', sql<string>`any(${ids})`);
}

export function listProducts(
  products: ProductQuery,
  { search, category, ...page }: ProductSearch,
): Promise<Page<Product>> {
  const shelf = category ? products.where('category', '=', category) : products;
  return newestFirst(shelf.where(hasWords(sql`search_words`, search)), 'seq', page, toProduct);
}

export async function readProduct(products: ProductQuery, id: string): Promise<Product> {
  return toProduct(await products.where('id', '=', id).executeTakeFirstOrThrow(notFound));
}

export function listCategories(db: Db): Promise<{ name: string }[]> {
  return onSale(db)
    .clearSelect()
    .select('category as name')
    .groupBy('category')
    .orderBy((eb) => eb.fn.countAll(), 'desc')
    .orderBy('category')
    .limit(MAX_LISTED_CATEGORIES)
    .execute();
}
