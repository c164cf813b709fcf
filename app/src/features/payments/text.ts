import { translated } from '@island-ride/core/language';

export const paymentsText = translated({
  en: {
    recording: {
      paid: { ask: 'Record payment', confirm: 'Payment received' },
      refunded: { ask: 'Record refund', confirm: 'Refund made' },
    },
  },
  es: {
    recording: {
      paid: { ask: 'Registrar pago', confirm: 'Pago recibido' },
      refunded: { ask: 'Registrar reembolso', confirm: 'Reembolso hecho' },
    },
  },
});
