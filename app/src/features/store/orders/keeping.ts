import type { Order } from '@island-ride/core/store';
import { type Client, type Pages, putAnswer, useClient, usePages } from '../../../api';

export function putOrder(client: Client, order: Order): void {
  putAnswer(client, ['store.orders.get', { id: order.id }], order, { keep: true });
}

/** The account's orders. The list and each order in it can then be opened offline. */
export function useOrders(): Pages<Order> {
  const client = useClient();
  const onItem = (order: Order): void => putOrder(client, order);
  return usePages('store.orders.list', {}, { keep: true, onItem });
}

/** Keeps orders on the phone even if Bookings is first opened with no signal. */
export function OrdersWatcher(): null {
  useOrders();
  return null;
}
