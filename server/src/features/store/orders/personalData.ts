import { paymentAfterCancelling } from '@island-ride/core/payments';
import { type Order, orderAllows } from '@island-ride/core/store';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { Change } from '../../../change';
import type { Db } from '../../../db';
import { changed } from '../../../realtime';
import { exchangeStock } from '../products/stock';
import { everyOrder, oldestFirst } from './reading';

/** An account, or a caller by their phone number in E.164. */
type Person = { userId: string } | { phone: string };

interface Obstacle {
  order: Order;
  why: 'under_way' | 'refund_due';
}

function belongsTo(person: Person): Expression<SqlBool> {
  return 'userId' in person
    ? sql`user_id = ${person.userId}`
    : sql`caller is not null and caller ->> 'phone' = ${person.phone}`;
}

export function exportOrders(db: Db, person: Person): Promise<Order[]> {
  return oldestFirst(everyOrder(db).where(belongsTo(person)));
}

/**
 * What a deletion must wait for. That includes a paid order that is only `placed`, as cancelling it
 * would leave a refund due. Given a change's `db`, the orders stay as they are until it ends.
 */
export async function ordersBlockingDeletion(db: Db, person: Person): Promise<Obstacle[]> {
  const orders = await oldestFirst(
    everyOrder(db)
      .where(belongsTo(person))
      .where((eb) => eb('open', '=', true).or('unsettled', '=', true))
      .forNoKeyUpdate(),
  );
  return orders.flatMap((order): Obstacle[] => {
    if (orderAllows(order, 'cancelAsOperator') && !orderAllows(order, 'cancelAsCustomer')) {
      return [{ order, why: 'under_way' }];
    }
    const isOwed = paymentAfterCancelling(order.paymentState) === 'refund_due';
    return isOwed ? [{ order, why: 'refund_due' }] : [];
  });
}

/** Deletes every order of a person, and puts the stock of the open ones back on the shelves. */
export async function eraseOrders(tx: Change, person: Person): Promise<number> {
  const erased = await tx.db
    .deleteFrom('orders')
    .where(belongsTo(person))
    .returning(['open', 'lines'])
    .execute();
  await exchangeStock(tx, { held: erased.flatMap(({ open, lines }) => (open ? lines : [])) });
  tx.publish('operator', changed('store'));
  return erased.length;
}
