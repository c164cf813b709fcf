import type { Order } from '@island-ride/core/store';
import { sql, type UpdateObject } from 'kysely';
import type { Change } from '../../../change';
import type { Tables } from '../../../db';
import { changed } from '../../../realtime';
import { customer, toOrder } from './reading';

export function announceOrder(tx: Change, { userId }: Order): void {
  tx.publish('operator', changed('store'));
  if (userId) tx.publish(`user:${userId}`, changed('store'));
}

/** The order must be locked. */
export async function updateOrder(
  tx: Change,
  order: Order,
  fields: UpdateObject<Tables, 'orders'>,
): Promise<Order> {
  const row = await tx.db
    .updateTable('orders')
    .set({ ...fields, version: sql`version + 1` })
    .where('id', '=', order.id)
    .returningAll()
    .returning(customer)
    .executeTakeFirstOrThrow();
  announceOrder(tx, order);
  return toOrder(row);
}
