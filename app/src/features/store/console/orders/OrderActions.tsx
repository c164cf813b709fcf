import { type Order, orderAllows, OrderCancellation } from '@island-ride/core/store';
import CircleX from 'lucide-react-native/icons/circle-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useClient } from '../../../../api';
import { useText } from '../../../../i18n';
import { useNavigator } from '../../../../navigation';
import {
  ActionButton,
  Button,
  Dialog,
  Inline,
  SubmitButton,
  TextField,
  useForm,
} from '../../../../ui';
import { storeText } from '../../text';
import { useFinish } from '../useFinish';
import { ordersText } from './text';
import { useOrderSteps } from './useOrderSteps';

function CancelDialog({ order, onClose }: { order: Order; onClose: () => void }): ReactNode {
  const text = useText(ordersText);
  const { title, label } = useText(storeText).cancelQuestion;
  const { move } = useOrderSteps(order);
  const form = useForm(OrderCancellation, { reason: '' });
  return (
    <Dialog title={title} onClose={onClose}>
      <TextField form={form} name="reason" label={text.reason} hint={text.reasonHint} />
      <SubmitButton
        form={form}
        kind="alarm"
        label={label}
        action={({ reason }) => move('cancelled', reason).then(onClose)}
      />
    </Dialog>
  );
}

/** What can be done to an order besides its next step. */
export function OrderActions({ order }: { order: Order }): ReactNode {
  const { id } = order;
  const { orders } = useClient().api.store.console;
  const navigator = useNavigator();
  const text = useText(ordersText);
  const { cancelOrder } = useText(storeText);
  const finish = useFinish();
  const [isCancelling, setCancelling] = useState(false);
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
        <Button
          {...look}
          kind="danger"
          icon={CircleX}
          label={cancelOrder}
          onPress={() => setCancelling(true)}
        />
      )}
      <ActionButton
        {...look}
        kind="danger"
        icon={Trash}
        label={text.delete}
        confirm={text.deleteQuestion}
        action={() => orders.delete({ id }).then(finish)}
      />
      {isCancelling && <CancelDialog order={order} onClose={() => setCancelling(false)} />}
    </Inline>
  );
}
