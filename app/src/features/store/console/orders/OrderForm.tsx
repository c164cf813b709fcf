import type { Money } from '@island-ride/core/money';
import {
  checkLine,
  deliveryFeeFor,
  MAX_ORDER_LINES,
  NewOrder,
  type Order,
  orderAllows,
  OrderLine,
  PhoneCustomer,
  type Product,
  totalsOf,
} from '@island-ride/core/store';
import type { ReactNode } from 'react';
import { type Attempt, useRead } from '../../../../api';
import { useText } from '../../../../i18n';
import {
  Card,
  editsIn,
  Loaded,
  PaymentChoice,
  Screen,
  Section,
  SubmitButton,
  UnsavedGuard,
  useField,
  useForm,
} from '../../../../ui';
import { FulfilmentFields, useMissingAddress } from '../../orders/FulfilmentFields';
import { type EditableLine, LineEditor } from '../../orders/LineEditor';
import { TotalsFacts, TotalToPay } from '../../orders/OrderReceipt';
import { CustomerPicker } from './CustomerPicker';
import { ProductPicker } from './ProductPicker';
import { ordersText } from './text';

const Draft = NewOrder.omit('total')
  .required()
  .merge({
    customer: PhoneCustomer.merge({ userId: 'string | null' }).or('null'),
    lines: OrderLine.array(),
  });
export type Draft = typeof Draft.infer;

export interface Submission {
  draft: Draft;
  edits: Partial<Draft>;
  total: Money;
}

interface Props {
  title: string;
  label: string;
  initial: Draft;
  /** The order that is being edited, as it stands now. */
  order?: Order;
  save: (submission: Submission, attempt: Attempt) => Promise<void>;
}

export function OrderForm({ title, label, initial, order, save }: Props): ReactNode {
  const text = useText(ordersText);
  const form = useForm(Draft, initial);
  const customer = useField(form, 'customer');
  const chosen = useField(form, 'lines');
  const fulfilment = useField(form, 'fulfilment');
  const address = useField(form, 'address');
  const handover = { fulfilment: fulfilment.value, address: address.value };
  const missingAddress = useMissingAddress(handover);

  const productIds = chosen.value.map(({ productId }) => productId);
  const check = useRead('store.checkCart', { productIds }, { smooth: true });
  const today = check.isPlaceholderData ? undefined : check.data;
  const lines = chosen.value.map((line): EditableLine => {
    const photoUrl = check.data?.products.find(({ id }) => id === line.productId)?.photoUrl;
    if (!today) return { ...line, photoUrl, available: line.qty };
    return { ...line, photoUrl, available: 0, ...checkLine(line, today.products, order?.lines) };
  });
  const fee = check.data && deliveryFeeFor(check.data.deliveryFee, order);
  const totals = totalsOf(lines, fulfilment.value, fee ?? '0.00');

  function setQuantity(productId: string, qty: number): void {
    const all = chosen.value.map((line) =>
      line.productId === productId ? { ...line, qty } : line,
    );
    chosen.onChange(all.filter((line) => line.qty > 0));
  }

  function add({ id, name, price }: Product): void {
    const had = chosen.value.find(({ productId }) => productId === id);
    if (had) setQuantity(id, had.qty + 1);
    else chosen.onChange([...chosen.value, { productId: id, name, unitPrice: price, qty: 1 }]);
  }

  async function submit(draft: Draft, attempt: Attempt): Promise<void> {
    try {
      await save({ draft, edits: editsIn(form, draft), total: totals.total }, attempt);
    } catch (error) {
      // A refusal usually means that a price or the stock has moved.
      void check.refetch();
      throw error;
    }
  }

  const obstacle =
    (order !== undefined && !orderAllows(order, 'edit') && text.tooLateToEdit) ||
    (!customer.value && text.customerNeeded) ||
    (lines.length === 0 && text.itemsNeeded) ||
    missingAddress ||
    !today;
  const footer = (
    <>
      {lines.length > 0 && fee && <TotalToPay total={totals.total} fulfilment={fulfilment.value} />}
      <SubmitButton form={form} label={label} blockedBy={obstacle} action={submit} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <CustomerPicker {...customer} isFixed={order !== undefined} />
      <Section title={text.items}>
        {lines.length > 0 && <LineEditor lines={lines} onChange={setQuantity} />}
        {lines.length < MAX_ORDER_LINES && <ProductPicker onPick={add} />}
      </Section>
      <FulfilmentFields
        {...handover}
        onChange={(edited) => {
          fulfilment.onChange(edited.fulfilment);
          address.onChange(edited.address);
        }}
      />
      <PaymentChoice {...useField(form, 'paymentMethod')} />
      <Loaded read={check}>
        {() => (
          <Card>
            <TotalsFacts {...totals} fulfilment={fulfilment.value} />
          </Card>
        )}
      </Loaded>
      <UnsavedGuard form={form} />
    </Screen>
  );
}
