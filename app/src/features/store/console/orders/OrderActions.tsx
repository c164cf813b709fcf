import { type Order, orderAllows, OrderCancellation } from '@island-ride/core/store';
import CircleX from 'lucide-react-native/icons/circle-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useClient, useShown } from '../../../../api';
import { useText } from '../../../../i18n';
import { type Remove, useNavigator } from '../../../../navigation';
import { ActionButton, Button, Inline, ReasonButton } from '../../../../ui';
import { storeText } from '../../text';
import { ordersText } from './text';

/** What can be done to an order besides its next step. */
export function OrderActions({ order, remove }: { order: Order; remove: Remove }): ReactNode {
  const { id } = order;
  const { orders } = useClient().api.store.console;
  const navigator = useNavigator();
  const text = useText(ordersText);
  const { cancelOrder, cancelQuestion } = useText(storeText);
  const shown = useShown('store');
  const look = { size: 'compact', grow: true } as const;
  return (
    <Inline wrap align="flex-end">
      {orderAllows(order, 'edit') && (
        <Button
          {...look}
          kind="secondary"
          icon={Pencil}
          label={text.edit}
          onPress={() => navigator.navigate('ConsoleEditOrder', { id })}
        />
      )}
      {orderAllows(order, 'cancelAsOperator') && (
        <ReasonButton
          {...look}
          kind="danger"
          icon={CircleX}
          label={cancelOrder}
          schema={OrderCancellation}
          question={{ title: cancelQuestion.title, label: cancelQuestion.label }}
          field={{ label: text.reason, hint: text.reasonHint }}
          action={(reason) => shown(orders.move({ id, status: 'cancelled', reason }))}
        />
      )}
      <ActionButton
        {...look}
        kind="danger"
        icon={Trash}
        label={text.delete}
        confirm={text.deleteQuestion}
        action={() => remove(() => orders.delete({ id }))}
      />
    </Inline>
  );
}
