import { fromCents } from '@island-ride/core/money';
import type { Page, PageRequest } from '@island-ride/core/protocol';
import type { Order, OrderFilter } from '@island-ride/core/store';
import { iso } from '@island-ride/core/time';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Caller } from '../../../caller';
import { type Db, newestFirst, notFound, type Tables } from '../../../db';
import { isPerson, seqIn } from '../../../searching';
import type { OrderRow } from '../tables';

type OrderWithCustomer = OrderRow & Pick<Order, 'customer'>;
export type OrderQuery = SelectQueryBuilder<Tables, 'orders', OrderWithCustomer>;

export const customer = sql<Order['customer']>`coalesce(caller, (
  select jsonb_build_object('fullName', full_name, 'phone', phone)
  from users where users.id = orders.user_id))`.as('customer');

export function toOrder(row: OrderWithCustomer): Order {
  return {
    id: row.id,
    reference: `S${row.seq}`,
    version: row.version,
    userId: row.user_id,
    customer: row.customer,
    lines: row.lines,
    subtotal: fromCents(row.total_cents - row.delivery_fee_cents),
    deliveryFee: fromCents(row.delivery_fee_cents),
    total: fromCents(row.total_cents),
    fulfilment: row.fulfilment,
    address: row.address,
    status: row.status,
    history: row.history,
    cancelReason: row.cancel_reason,
    paymentMethod: row.payment_method,
    paymentState: row.payment_state,
    createdAt: iso(row.created_at),
  };
}

export function everyOrder(db: Db): OrderQuery {
  return db.selectFrom('orders').selectAll().select(customer);
}

export function ordersOf(db: Db, userId: string): OrderQuery {
  return everyOrder(db).where('user_id', '=', userId);
}

export function ordersVisibleTo(db: Db, reader: Caller): OrderQuery {
  return reader.role === 'operator' ? everyOrder(db) : ordersOf(db, reader.id);
}

export function consoleOrders(db: Db, { only, search = '' }: OrderFilter = {}): OrderQuery {
  const listed = everyOrder(db).where('in_console', '=', true);
  const orders = only ? listed.where(only, '=', true) : listed;
  const hasWords = isPerson(sql`search_words`, search);
  const seq = seqIn(search, 'S');
  if (seq === null) return orders.where(hasWords);
  if (/s/i.test(search)) return orders.where('seq', '=', seq);
  // Bare digits may be a reference, or the start of a phone number.
  return orders.where((eb) => eb('seq', '=', seq).or(hasWords));
}

export function listOrders(orders: OrderQuery, page: PageRequest): Promise<Page<Order>> {
  return newestFirst(orders, 'seq', page, toOrder);
}

export async function readOrder(orders: OrderQuery, id: string): Promise<Order> {
  return toOrder(await orders.where('id', '=', id).executeTakeFirstOrThrow(notFound));
}

export function lockOrder(orders: OrderQuery, id: string): Promise<Order> {
  return readOrder(orders.forNoKeyUpdate(), id);
}

export async function oldestFirst(orders: OrderQuery): Promise<Order[]> {
  return (await orders.orderBy('seq').execute()).map(toOrder);
}
