import type { Money } from '@island-ride/core/money';
import type { Order, TakenOrder } from '@island-ride/core/store';
import { type ReactNode, useState } from 'react';
import { type Attempt, useClient, useRead } from '../../../../api';
import { commonText, useText } from '../../../../i18n';
import { type ScreenProps, useNavigator } from '../../../../navigation';
import { storeText } from '../../text';
import { changedFields } from '../changedFields';
import { OnceFresh } from '../OnceFresh';
import { useFinish } from '../useFinish';
import { type Draft, OrderForm } from './OrderForm';
import { ordersText } from './text';

const BLANK: Draft = {
  customer: null,
  lines: [],
  fulfilment: 'pickup',
  address: '',
  paymentMethod: 'cash',
};

function toDraft({ customer, userId, lines, fulfilment, address, paymentMethod }: Order): Draft {
  return {
    customer: { ...customer, userId },
    lines,
    fulfilment,
    address: address ?? '',
    paymentMethod,
  };
}

function toRequest({ customer, lines, ...choices }: Draft): Omit<TakenOrder, 'total'> {
  const request = { ...choices, lines: lines.map(({ productId, qty }) => ({ productId, qty })) };
  if (!customer) return request;
  const { userId, fullName, phone } = customer;
  return userId ? { ...request, userId } : { ...request, caller: { fullName, phone } };
}

export function NewOrderScreen(): ReactNode {
  const { api, cache } = useClient();
  const navigator = useNavigator();
  const { take } = useText(ordersText);
  const { placeOrder } = useText(storeText);

  async function save(draft: Draft, total: Money, attempt: Attempt): Promise<void> {
    const { id } = await api.store.console.orders.take({ ...toRequest(draft), total }, attempt);
    navigator.replace('ConsoleOrder', { id });
    void cache.refresh('store');
  }

  return <OrderForm title={take} label={placeOrder} initial={BLANK} save={save} />;
}

function EditOrder({ order }: { order: Order }): ReactNode {
  const { orders } = useClient().api.store.console;
  const text = useText(ordersText);
  const common = useText(commonText);
  const finish = useFinish();
  const [opened] = useState(toDraft(order));

  async function save(draft: Draft, total: Money): Promise<void> {
    const edit = changedFields(toRequest(opened), toRequest(draft));
    // The total on screen comes from the form's lines, so it binds only when they are sent.
    await orders.edit({ ...edit, id: order.id, total: edit.lines && total });
    finish();
  }

  return (
    <OrderForm title={text.edit} label={common.save} initial={opened} order={order} save={save} />
  );
}

export function EditOrderScreen({ route }: ScreenProps<'ConsoleEditOrder'>): ReactNode {
  const read = useRead('store.console.orders.get', { id: route.params.id });
  return (
    <OnceFresh read={read} title={useText(ordersText).edit}>
      {(order) => <EditOrder key={order.id} order={order} />}
    </OnceFresh>
  );
}
