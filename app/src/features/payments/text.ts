import { translated } from '@island-ride/core/language';

export const paymentsText = translated({
  en: {
    states: { refund_due: 'Refund due', refunded: 'Refunded', nothingDue: 'Nothing to pay' },
    recording: {
      paid: { ask: 'Record payment', confirm: 'Payment received' },
      refunded: { ask: 'Record refund', confirm: 'Refund made' },
    },
  },
  es: {
    states: {
      refund_due: 'Reembolso pendiente',
      refunded: 'Reembolsado',
      nothingDue: 'Nada que pagar',
    },
    recording: {
      paid: { ask: 'Registrar pago', confirm: 'Pago recibido' },
      refunded: { ask: 'Registrar reembolso', confirm: 'Reembolso hecho' },
    },
  },
});
