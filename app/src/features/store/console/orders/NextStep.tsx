import type { Order, OrderStep } from '@island-ride/core/store';
import { type ReactNode, useState } from 'react';
import { useClient, useShown } from '../../../../api';
import { useText } from '../../../../i18n';
import { ActionButton, Button, Stack, Text } from '../../../../ui';
import { PaymentDialog } from '../../../payments';
import { ordersText } from './text';

/** Most orders are paid as they are handed over, so the last step records the payment too. */
export function NextStep({ order, step }: { order: Order; step: OrderStep }): ReactNode {
  const { id } = order;
  const { orders } = useClient().api.store.console;
  const shown = useShown('store');
  const text = useText(ordersText);
  const [isAsking, setAsking] = useState(false);
  const move = (): Promise<Order> => shown(orders.move({ id, status: step }));

  if (step !== 'completed' || order.paymentState !== 'pending')
    return <ActionButton label={text.moves[step]} action={move} />;
  return (
    <>
      <Button label={text.moves[step]} onPress={() => setAsking(true)} />
      {isAsking && (
        <PaymentDialog
          {...text.paidQuestion}
          booking={order}
          paymentState="paid"
          record={(payment) => orders.recordPayment({ id, ...payment }).then(move)}
          onClose={() => setAsking(false)}
        >
          <Stack gap="sm">
            <ActionButton kind="secondary" label={text.completeUnpaid} action={move} />
            <Text size="small" tone="muted" center>
              {text.staysDue}
            </Text>
          </Stack>
        </PaymentDialog>
      )}
    </>
  );
}
