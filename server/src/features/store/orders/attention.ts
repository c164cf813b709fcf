import { PAGE_SIZE } from '@island-ride/core/protocol';
import type { Order } from '@island-ride/core/store';
import type { Db } from '../../../db';
import { consoleOrders, oldestFirst, type OrderQuery } from './reading';

interface Waiting {
  count: number;
  /** Those that have waited longest. */
  items: Order[];
}

async function waiting(orders: OrderQuery): Promise<Waiting> {
  const { count } = await orders
    .clearSelect()
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return { count, items: await oldestFirst(orders.limit(PAGE_SIZE)) };
}

export function newOrders(db: Db): Promise<Waiting> {
  return waiting(consoleOrders(db, { only: 'open' }).where('status', '=', 'placed'));
}

export function orderRefundsDue(db: Db): Promise<Waiting> {
  const unsettled = consoleOrders(db, { only: 'unsettled' });
  return waiting(unsettled.where('payment_state', '=', 'refund_due'));
}
