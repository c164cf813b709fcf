import { times } from '@island-ride/core/money';
import type { Fulfilment, Order, Totals } from '@island-ride/core/store';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonText, useDates, useText } from '../../../i18n';
import { Card, Fact, makeStyles, Price, Section, Text } from '../../../ui';
import { PaymentStatus } from '../../payments';
import { storeText } from '../text';

export function TotalsFacts(order: Totals & { fulfilment: Fulfilment }): ReactNode {
  const text = useText(storeText);
  const common = useText(commonText);
  return (
    <>
      <Fact label={text.subtotal}>
        <Price amount={order.subtotal} size="small" />
      </Fact>
      {order.fulfilment === 'delivery' && (
        <Fact label={text.deliveryFee}>
          <Price amount={order.deliveryFee} size="small" />
        </Fact>
      )}
      <Fact label={common.total} strong>
        <Price amount={order.total} bold />
      </Fact>
    </>
  );
}

/** Goes beside the button that places an order, where the lines above it may be out of sight. */
export function TotalToPay({ total, fulfilment }: Pick<Order, 'total' | 'fulfilment'>): ReactNode {
  const text = useText(storeText);
  const common = useText(commonText);
  return (
    <Fact label={fulfilment === 'delivery' ? text.totalDelivered : common.total} strong>
      <Price amount={total} bold />
    </Fact>
  );
}

export function OrderReceipt({
  order,
  children,
}: {
  order: Order;
  children?: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const text = useText(storeText);
  const common = useText(commonText);
  const date = (
    <Text size="small" tone="muted">
      {useDates().date(order.createdAt)}
    </Text>
  );
  return (
    <Section title={text.receipt} action={date}>
      <Card>
        {order.lines.map(({ productId, qty, name, unitPrice }) => (
          <Fact key={productId} label={`${qty} × ${name}`}>
            <Price amount={times(unitPrice, qty)} size="small" />
          </Fact>
        ))}
        <View style={styles.rule} />
        <TotalsFacts {...order} />
        <Fact label={common.paymentMethod[order.paymentMethod]}>
          <PaymentStatus booking={order} />
        </Fact>
        {children}
      </Card>
    </Section>
  );
}

const useStyles = makeStyles((colors) => ({
  rule: { height: 1, backgroundColor: colors.divider },
}));
