import { formatXcd, type Money } from '@island-ride/core/money';
import type { Target } from '@island-ride/core/notifications';
import type { PaymentRecord } from '@island-ride/core/payments';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import { logChange } from '../audit';
import { notify } from '../notifications';

interface Recorded extends Target, Pick<PaymentRecord, 'paymentState'> {
  userId: string | null;
  reference: string;
  total: Money;
}

const WORDS = {
  paid: (amount: string, reference: string) => ({
    wording: {
      en: { title: 'Payment received', body: `${amount} for ${reference}. Thank you.` },
      es: { title: 'Pago recibido', body: `${amount} por ${reference}. Gracias.` },
    },
    summary: {
      en: `Recorded a payment of ${amount} for ${reference}`,
      es: `Registró un pago de ${amount} por ${reference}`,
    },
  }),
  refunded: (amount: string, reference: string) => ({
    wording: {
      en: { title: 'Refund made', body: `We have refunded ${amount} for ${reference}.` },
      es: { title: 'Reembolso hecho', body: `Te reembolsamos ${amount} por ${reference}.` },
    },
    summary: {
      en: `Recorded a refund of ${amount} for ${reference}`,
      es: `Registró un reembolso de ${amount} por ${reference}`,
    },
  }),
};

/** Tells the customer of a payment or a refund that an operator recorded, and logs it. */
export async function acknowledgePayment(
  tx: Change,
  operator: Pick<Caller, 'id'>,
  { paymentState, reference, total, userId, targetType, targetId }: Recorded,
): Promise<void> {
  const words = WORDS[paymentState];
  await notify(tx, {
    userId,
    targetType,
    targetId,
    wording: (price) => words(price(total), reference).wording,
  });
  const { summary } = words(formatXcd(total), reference);
  await logChange(tx, operator, { summary, personId: userId });
}
