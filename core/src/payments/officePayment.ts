import { type } from 'arktype';
import { type Money, PaymentMethod } from '../money';

/** Tours and orders are paid to the office, and an operator records each payment and refund. */
export const OfficePaymentState = type("'pending' | 'paid' | 'refund_due' | 'refunded'");
export type OfficePaymentState = typeof OfficePaymentState.infer;

/** A tour booking or an order. */
export interface Payable {
  status: string;
  total: Money;
  paymentMethod: PaymentMethod;
  paymentState: OfficePaymentState;
}

/** `paymentMethod` is for a customer who paid another way than they had said. */
export const PaymentRecord = type({
  paymentState: "'paid' | 'refunded'",
  'paymentMethod?': PaymentMethod,
});
export type PaymentRecord = typeof PaymentRecord.infer;

/** What an operator can record next. The server enforces it, and the app derives its buttons from it. */
export function nextPaymentState({
  status,
  paymentState,
}: Pick<Payable, 'status' | 'paymentState'>): PaymentRecord['paymentState'] | null {
  if (paymentState === 'refund_due') return 'refunded';
  return paymentState === 'pending' && status !== 'cancelled' ? 'paid' : null;
}

export function paymentAfterCancelling(state: OfficePaymentState): OfficePaymentState {
  return state === 'paid' ? 'refund_due' : state;
}
