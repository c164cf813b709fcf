import {
  nextPaymentState,
  paymentAfterCancelling,
  type PaymentRecord,
} from '@island-ride/core/payments';
import {
  nextOrderStatus,
  type Order,
  orderAllows,
  type OrderStatus,
  storeRefusals,
} from '@island-ride/core/store';
import { iso } from '@island-ride/core/time';
import type { UpdateObject } from 'kysely';
import type { Caller } from '../../../caller';
import type { Change } from '../../../change';
import { json, type Tables } from '../../../db';
import { logChange } from '../../audit';
import { notify } from '../../notifications';
import { acknowledgePayment } from '../../payments';
import { exchangeStock } from '../products/stock';
import { orderDeeds } from './deeds';
import { orderNotices } from './notices';
import { consoleOrders, everyOrder, lockOrder, ordersOf } from './reading';
import { announceOrder, updateOrder } from './writing';

function notNow({ status }: Order): Error {
  return storeRefusals.WRONG_ORDER_STATUS({ status });
}

async function setStatus(
  tx: Change,
  order: Order,
  status: OrderStatus,
  fields: UpdateObject<Tables, 'orders'> = {},
): Promise<Order> {
  const history = json([...order.history, { status, at: iso(tx.now) }]);
  const moved = await updateOrder(tx, order, { ...fields, status, history });
  await notify(tx, orderNotices.newStatus(moved));
  return moved;
}

async function cancel(tx: Change, order: Order, reason?: string): Promise<Order> {
  await exchangeStock(tx, { held: order.lines });
  return setStatus(tx, order, 'cancelled', {
    cancel_reason: reason,
    payment_state: paymentAfterCancelling(order.paymentState),
  });
}

export async function cancelOwnOrder(tx: Change, userId: string, id: string): Promise<Order> {
  const order = await lockOrder(ordersOf(tx.db, userId), id);
  if (order.status === 'cancelled') return order;
  if (!orderAllows(order, 'cancelAsCustomer')) throw notNow(order);
  return cancel(tx, order);
}

export async function moveOrder(
  tx: Change,
  operator: Caller,
  { id, status, reason }: { id: string; status: OrderStatus; reason?: string },
): Promise<Order> {
  const order = await lockOrder(consoleOrders(tx.db), id);
  if (order.status === status) return order;
  const isCancelling = status === 'cancelled' && orderAllows(order, 'cancelAsOperator');
  if (!isCancelling && status !== nextOrderStatus(order)) throw notNow(order);

  const moved = await (isCancelling ? cancel(tx, order, reason) : setStatus(tx, order, status));
  await logChange(tx, operator, orderDeeds.moved(moved));
  return moved;
}

export async function recordOrderPayment(
  tx: Change,
  operator: Caller,
  { id, paymentState, paymentMethod }: PaymentRecord & { id: string },
): Promise<Order> {
  const order = await lockOrder(consoleOrders(tx.db), id);
  if (order.paymentState === paymentState) return order;
  if (nextPaymentState(order) !== paymentState) throw notNow(order);

  const target = { targetType: 'order', targetId: id } as const;
  await acknowledgePayment(tx, operator, { ...order, ...target, paymentState });
  return updateOrder(tx, order, { payment_state: paymentState, payment_method: paymentMethod });
}

export async function deleteOrder(tx: Change, operator: Caller, id: string): Promise<void> {
  const found = await lockOrder(everyOrder(tx.db), id);
  const order = orderAllows(found, 'cancelAsOperator') ? await cancel(tx, found) : found;
  if (order.paymentState === 'refund_due') throw storeRefusals.ORDER_REFUND_OUTSTANDING();

  const { numUpdatedRows } = await tx.db
    .updateTable('orders')
    .set({ in_console: false })
    .where('id', '=', id)
    .where('in_console', '=', true)
    .executeTakeFirst();
  if (!numUpdatedRows) return;
  announceOrder(tx, order);
  await logChange(tx, operator, orderDeeds.deleted(order));
}
