import { translated } from '@island-ride/core/language';

export const receiptText = translated({
  en: {
    title: 'Receipt',
    finalFare: 'Final fare',
    howToPay: {
      cash: 'Pay the driver in cash.',
      card: 'Pay by card on the driver’s terminal.',
    },
    cardFailed: 'Payment failed – pay cash to driver?',
    payCash: 'Pay cash',
    nothingCharged: 'Nothing was charged.',
    fare: 'Fare',
    driver: 'Driver',
    rate: 'Rate this ride',
    readChat: 'Read the chat',
    share: 'Share',
    email: 'E-mail',
    emailed: (address: string) => `Receipt sent to ${address}`,
    bookAgain: 'Book again',
  },
  es: {
    title: 'Recibo',
    finalFare: 'Tarifa final',
    howToPay: {
      cash: 'Paga al conductor en efectivo.',
      card: 'Paga con tarjeta en el terminal del conductor.',
    },
    cardFailed: 'El pago falló. ¿Pagas en efectivo al conductor?',
    payCash: 'Pagar en efectivo',
    nothingCharged: 'No se cobró nada.',
    fare: 'Tarifa',
    driver: 'Conductor',
    rate: 'Calificar este viaje',
    readChat: 'Leer el chat',
    share: 'Compartir',
    email: 'Por correo',
    emailed: (address) => `Recibo enviado a ${address}`,
    bookAgain: 'Repetir viaje',
  },
});
