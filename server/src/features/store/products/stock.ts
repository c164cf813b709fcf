import { agreeLines, type OrderLine, quantitiesOf, type WantedLine } from '@island-ride/core/store';
import { sql } from 'kysely';
import type { Change } from '../../../change';
import { changed } from '../../../realtime';
import { toProduct, withIds } from './reading';

/**
 * Puts back what an order `held`, takes what it now wants, and returns that priced. Call it once in
 * a change: it locks all of its products in the order of their ids, so two orders cannot deadlock.
 */
export async function exchangeStock(
  tx: Change,
  { held = [], wanted = [] }: { held?: OrderLine[]; wanted?: WantedLine[] },
): Promise<OrderLine[]> {
  const taken = quantitiesOf([...wanted, ...held.map((line) => ({ ...line, qty: -line.qty }))]);
  const ids = [...taken.keys()];
  const products = await withIds(tx.db.selectFrom('products').selectAll(), ids)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const lines = agreeLines(wanted, products.map(toProduct), held);

  await sql`
    update products set stock = stock - taken.qty, sold = sold + taken.qty
    from unnest(${ids}::uuid[], ${[...taken.values()]}::integer[]) as taken (id, qty)
    where products.id = taken.id`.execute(tx.db);

  // Every phone reads the store again on this event, so an ordinary sale does not send it.
  const soldOutOrBack = products.some(({ id, stock }) => stock === 0 || stock === taken.get(id));
  if (soldOutOrBack) tx.publish('everyone', changed('store'));
  return lines;
}
