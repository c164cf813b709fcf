import type { PaymentRecord } from '@island-ride/core/payments';
import type { Order, OrderStatus } from '@island-ride/core/store';
import { putAnswer, useClient } from '../../../../api';

interface OrderSteps {
  move: (status: OrderStatus, reason?: string) => Promise<void>;
  recordPayment: (payment: PaymentRecord) => Promise<void>;
}

/** Each step shows the server's answer at once, without waiting for the socket to tell of it. */
export function useOrderSteps({ id }: Order): OrderSteps {
  const client = useClient();
  const { orders } = client.api.store.console;

  function show(order: Order): void {
    putAnswer(client, ['store.console.orders.get', { id }], order);
    void client.cache.refresh('store');
  }

  return {
    move: (status, reason) => orders.move({ id, status, reason }).then(show),
    recordPayment: (payment) => orders.recordPayment({ id, ...payment }).then(show),
  };
}
