import type { Order, TakenOrder } from '@island-ride/core/store';
import type { ReactNode } from 'react';
import { type Attempt, useClient, useRead, useShown } from '../../../../api';
import { commonText, useText } from '../../../../i18n';
import { type ScreenProps, useNavigator } from '../../../../navigation';
import { OnceFresh } from '../../../../ui';
import { storeText } from '../../text';
import { type Draft, OrderForm, type Submission } from './OrderForm';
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

function addressee(customer: Draft['customer'] | undefined): Pick<TakenOrder, 'userId' | 'caller'> {
  if (!customer) return {};
  const { userId, ...caller } = customer;
  return userId ? { userId } : { caller };
}

export function NewOrderScreen(): ReactNode {
  const { orders } = useClient().api.store.console;
  const shown = useShown('store');
  const navigator = useNavigator();
  const { take } = useText(ordersText);
  const { placeOrder } = useText(storeText);

  async function save({ draft, total }: Submission, attempt: Attempt): Promise<void> {
    const { customer, ...fields } = draft;
    const request = { ...fields, ...addressee(customer), total };
    const { id } = await shown(orders.take(request, attempt));
    navigator.replace('ConsoleOrder', { id });
  }

  return <OrderForm title={take} label={placeOrder} initial={BLANK} save={save} />;
}

function EditOrder({ order }: { order: Order }): ReactNode {
  const { orders } = useClient().api.store.console;
  const text = useText(ordersText);
  const common = useText(commonText);
  const navigator = useNavigator();
  const shown = useShown('store');

  async function save({ edits: { customer, ...edits }, total }: Submission): Promise<void> {
    // The total on screen comes from the form's lines, so it binds only when they are sent.
    await shown(
      orders.edit({
        ...edits,
        ...addressee(customer),
        id: order.id,
        total: edits.lines && total,
      }),
    );
    navigator.goBack();
  }

  return (
    <OrderForm
      title={text.edit}
      label={common.save}
      initial={toDraft(order)}
      order={order}
      save={save}
    />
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
