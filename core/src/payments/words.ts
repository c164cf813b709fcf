import { type Language, translated } from '../language';
import type { OfficePaymentState, Payable } from './officePayment';

type Booking = Pick<Payable, 'status' | 'paymentState'>;

export type PaymentStanding = OfficePaymentState | 'nothing_due';

/** Screens and exports both use these. */
export const PAYMENT_WORDS = translated({
  en: {
    cash: 'Cash',
    card: 'Card',
    pending: 'Not paid yet',
    paid: 'Paid',
    refund_due: 'Refund due',
    refunded: 'Refunded',
    nothing_due: 'Nothing to pay',
  },
  es: {
    cash: 'Efectivo',
    card: 'Tarjeta',
    pending: 'Pago pendiente',
    paid: 'Pagado',
    refund_due: 'Reembolso pendiente',
    refunded: 'Reembolsado',
    nothing_due: 'Nada que pagar',
  },
});

export function paymentStanding({ status, paymentState }: Booking): PaymentStanding {
  return status === 'cancelled' && paymentState === 'pending' ? 'nothing_due' : paymentState;
}

export function wordPayment(booking: Booking, language: Language): string {
  return PAYMENT_WORDS[language][paymentStanding(booking)];
}
