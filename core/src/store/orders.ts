import { type } from 'arktype';
import { FullName, Phone } from '../accounts';
import { Money, PaymentMethod, Price } from '../money';
import { OfficePaymentState } from '../payments';
import { Id, text } from '../protocol';
import { Fulfilment, OrderStatus } from './status';

/** Nothing is prepaid, so one account must not be able to tie up the shelves. */
export const MAX_OPEN_ORDERS = 10;
export const MAX_ORDER_LINES = 100;
export const MAX_QUANTITY = 9999;

export const OrderLine = type({
  productId: 'string',
  name: 'string',
  qty: 'number',
  unitPrice: Money,
});
export type OrderLine = typeof OrderLine.infer;

export const Order = type({
  id: 'string',
  /** Short enough to read out on the phone: `S1042`. */
  reference: 'string',
  version: 'number',
  /** Null for a caller who has no account. */
  userId: 'string | null',
  customer: { fullName: 'string', phone: 'string' },
  lines: OrderLine.array(),
  subtotal: Money,
  deliveryFee: Money,
  total: Money,
  fulfilment: Fulfilment,
  address: 'string | null',
  status: OrderStatus,
  history: type({ status: OrderStatus, at: 'string' }).array(),
  cancelReason: 'string',
  paymentMethod: PaymentMethod,
  paymentState: OfficePaymentState,
  createdAt: 'string',
});
export type Order = typeof Order.infer;

const WantedLine = type({ productId: Id, qty: type('number.integer >= 1').atMost(MAX_QUANTITY) });
export type WantedLine = typeof WantedLine.infer;

export const MAX_ADDRESS_LENGTH = 300;

export const NewOrder = type({
  lines: WantedLine.array().atLeastLength(1).atMostLength(MAX_ORDER_LINES),
  fulfilment: Fulfilment,
  'address?': text(MAX_ADDRESS_LENGTH),
  paymentMethod: PaymentMethod,
  /** What the customer saw. */
  total: Price,
});
export type NewOrder = typeof NewOrder.infer;

/** Someone who orders by phoning the office. */
export const PhoneCustomer = type({ fullName: FullName, phone: Phone });
export type PhoneCustomer = typeof PhoneCustomer.infer;

/** It names an account or a caller, and not both. */
export const TakenOrder = NewOrder.merge({ 'userId?': Id, 'caller?': PhoneCustomer });
export type TakenOrder = typeof TakenOrder.infer;

export const OrderEdit = TakenOrder.omit('userId').partial();
export type OrderEdit = typeof OrderEdit.infer;

export const OrderCancellation = type({ 'reason?': text(300) });

export const OrderFilter = type({
  'search?': text(100),
  /** `unsettled` is a refund that is due, or a completed order that has not been paid. */
  'only?': "'open' | 'unsettled'",
});
export type OrderFilter = typeof OrderFilter.infer;
