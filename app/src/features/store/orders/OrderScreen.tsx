import { type Order, ORDER_STEPS, orderAllows } from '@island-ride/core/store';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useAccount, useClient, useRead, useSeen } from '../../../api';
import { useText } from '../../../i18n';
import type { ScreenProps } from '../../../navigation';
import {
  ActionButton,
  Banner,
  Card,
  Loaded,
  Row,
  Screen,
  Section,
  Text,
  usePriceText,
} from '../../../ui';
import { useNewsSeen } from '../../notifications';
import { OfficeCard } from '../../office';
import { storeText } from '../text';
import { putOrder } from './keeping';
import { OrderProgress } from './OrderProgress';
import { OrderReceipt } from './OrderReceipt';

function OrderDetails({ order }: { order: Order }): ReactNode {
  const text = useText(storeText);
  const priceText = usePriceText();
  useNewsSeen(order);
  const isOpen = orderAllows(order, 'cancelAsOperator');
  const isUnderWay = isOpen && !orderAllows(order, 'cancelAsCustomer');
  const isAtLastStep = order.status === ORDER_STEPS[order.fulfilment].at(-2);
  const next = text.next[order.fulfilment][isAtLastStep ? 'last' : 'waiting'];
  return (
    <>
      <OrderProgress order={order} next={isOpen ? next : undefined} />
      {order.paymentState === 'refund_due' && (
        <Banner message={text.refundComing(priceText(order.total))} />
      )}
      {order.address !== null && (
        <Card padding="rows">
          <Row icon={MapPin} title={text.address} detail={order.address} />
        </Card>
      )}
      {isOpen && order.fulfilment === 'pickup' && (
        <Section title={text.collectFrom}>
          <OfficeCard />
        </Section>
      )}
      <OrderReceipt order={order} />
      {isUnderWay && (
        <Text size="small" tone="muted">
          {text.tooLateToCancel}
        </Text>
      )}
      {isUnderWay && order.fulfilment === 'delivery' && <OfficeCard />}
    </>
  );
}

export function OrderScreen({ route }: ScreenProps<'Order'>): ReactNode {
  const { id } = route.params;
  const client = useClient();
  const text = useText(storeText);
  const account = useAccount();
  const isOwn = ({ userId }: Order): boolean => userId === account.id;
  const read = useRead('store.orders.get', { id }, { keep: isOwn });
  useSeen('/orders', read.data?.createdAt);
  const mayCancel = read.data && isOwn(read.data) && orderAllows(read.data, 'cancelAsCustomer');

  async function cancel(): Promise<void> {
    putOrder(client, await client.api.store.orders.cancel({ id }));
    void client.cache.refresh('store');
  }

  return (
    <Screen title={text.order(read.data?.reference ?? '')}>
      <Loaded read={read}>{(order) => <OrderDetails order={order} />}</Loaded>
      {mayCancel && (
        <ActionButton
          kind="danger"
          label={text.cancelOrder}
          confirm={text.cancelQuestion}
          action={cancel}
        />
      )}
    </Screen>
  );
}
