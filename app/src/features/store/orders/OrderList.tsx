import { PAYMENT_WORDS } from '@island-ride/core/payments';
import { listLines, type Order, ORDER_WORDS } from '@island-ride/core/store';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { memo, type ReactNode } from 'react';
import { useDates, useText } from '../../../i18n';
import { useNavigator } from '../../../navigation';
import { Card, EmptyState, Inline, PagedList, Price, Stack, Text, usePriceText } from '../../../ui';
import { PaymentStatus } from '../../payments';
import { BrowseButton } from '../BrowseButton';
import { storeText } from '../text';
import { useOrders } from './keeping';
import { OrderStatusBadge } from './OrderProgress';

const OrderCard = memo(function OrderCard({ order }: { order: Order }): ReactNode {
  const navigator = useNavigator();
  const priceText = usePriceText();
  const { refund_due } = useText(PAYMENT_WORDS);
  const refund = order.paymentState === 'refund_due' && refund_due;
  const status = useText(ORDER_WORDS).statuses[order.status];
  const when = useDates().dayAndTime(order.createdAt);
  const items = listLines(order.lines);
  return (
    <Card
      label={[items, when, order.reference, status, refund, priceText(order.total)]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigator.navigate('Order', { id: order.id })}
    >
      <Stack gap="xs">
        <Text bold numberOfLines={2}>
          {items}
        </Text>
        <Text size="small" tone="muted">{`${when} · ${order.reference}`}</Text>
      </Stack>
      <Inline spread wrap>
        <Inline wrap style={{ flexShrink: 1 }}>
          <OrderStatusBadge status={order.status} />
          {refund && <PaymentStatus booking={order} />}
        </Inline>
        <Price amount={order.total} bold />
      </Inline>
    </Card>
  );
});

export function OrderList(): ReactNode {
  const text = useText(storeText);
  return (
    <PagedList
      pages={useOrders()}
      keyOf={({ id }) => id}
      empty={
        <EmptyState icon={ShoppingBag} title={text.noOrders} hint={text.noOrdersHint}>
          <BrowseButton />
        </EmptyState>
      }
    >
      {(order) => <OrderCard order={order} />}
    </PagedList>
  );
}
