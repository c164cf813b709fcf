import { formatPhone } from '@island-ride/core/accounts';
import { nextPaymentState } from '@island-ride/core/payments';
import { nextOrderStatus, type Order, ORDER_WORDS } from '@island-ride/core/store';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useClient, useRead, useShown } from '../../../../api';
import { useText } from '../../../../i18n';
import { type Remove, type ScreenProps, useRemoval } from '../../../../navigation';
import { Avatar, Card, dial, IconButton, Loaded, Row, Screen } from '../../../../ui';
import { PaymentActions } from '../../../payments';
import { FULFILMENT_ICONS } from '../../orders/FulfilmentFields';
import { OrderProgress } from '../../orders/OrderProgress';
import { OrderReceipt } from '../../orders/OrderReceipt';
import { storeText } from '../../text';
import { NextStep } from './NextStep';
import { OrderActions } from './OrderActions';
import { ordersText } from './text';

function CustomerCard({ order: { customer, fulfilment, address } }: { order: Order }): ReactNode {
  const text = useText(ordersText);
  return (
    <Card padding="rows">
      <Row
        leading={<Avatar name={customer.fullName} />}
        title={customer.fullName}
        detail={formatPhone(customer.phone)}
        trailing={
          <IconButton
            icon={Phone}
            label={text.call(customer.fullName)}
            onPress={() => dial(customer.phone)}
          />
        }
      />
      <Row
        icon={FULFILMENT_ICONS[fulfilment]}
        tone="muted"
        title={useText(ORDER_WORDS).fulfilments[fulfilment]}
        detail={address ?? undefined}
      />
    </Card>
  );
}

function Fulfil({ order, remove }: { order: Order; remove: Remove }): ReactNode {
  const { orders } = useClient().api.store.console;
  const shown = useShown('store');
  const step = nextOrderStatus(order);
  const payment = nextPaymentState(order) && (
    <PaymentActions
      booking={order}
      record={(record) => shown(orders.recordPayment({ id: order.id, ...record }))}
      kind={step ? 'secondary' : 'primary'}
    />
  );
  return (
    <Screen
      title={useText(storeText).order(order.reference)}
      // Keyed, so that "Try again" after a lost answer cannot take the step after the one it meant.
      footer={step ? <NextStep key={step} order={order} step={step} /> : payment}
    >
      <OrderProgress order={order} />
      <OrderReceipt order={order}>{step && payment}</OrderReceipt>
      <CustomerCard order={order} />
      <OrderActions order={order} remove={remove} />
    </Screen>
  );
}

export function FulfilScreen({ route }: ScreenProps<'ConsoleOrder'>): ReactNode {
  const text = useText(ordersText);
  const { isRemoving, remove } = useRemoval('store');
  const read = useRead(
    'store.console.orders.get',
    { id: route.params.id },
    { enabled: !isRemoving },
  );
  if (read.data) return <Fulfil order={read.data} remove={remove} />;
  return (
    <Screen title={text.order}>
      <Loaded read={read} />
    </Screen>
  );
}
