import { translated } from '@island-ride/core/language';

export const reportText = translated({
  en: {
    report: 'Report',
    title: { ride: 'Report this ride', chat: 'Report this chat' },
    category: 'What went wrong?',
    categories: {
      abuse: 'Rude or threatening',
      danger: 'Unsafe behaviour',
      payment: 'Fare or payment',
      identity: 'Wrong person or car',
      other: 'Something else',
    },
    details: 'What happened? (optional)',
    apart: (name: string) => `You will not be matched with ${name} again`,
    caller: (name: string) => `${name} booked by phone, and could be offered to you again`,
    private: 'The office reads your report with the ride and its chat. Nobody else is told.',
    goesOn: 'This ride is not cancelled.',
    send: 'Send report',
    sent: 'Your report is with the office',
  },
  es: {
    report: 'Reportar',
    title: { ride: 'Reportar este viaje', chat: 'Reportar este chat' },
    category: '¿Qué salió mal?',
    categories: {
      abuse: 'Insultos o amenazas',
      danger: 'Conducta peligrosa',
      payment: 'Tarifa o pago',
      identity: 'Otra persona u otro auto',
      other: 'Otra cosa',
    },
    details: '¿Qué pasó? (opcional)',
    apart: (name) => `No volverás a coincidir con ${name}`,
    caller: (name) => `${name} reservó por teléfono y podríamos volver a ofrecerte sus viajes`,
    private: 'La oficina lee tu reporte junto con el viaje y su chat. No avisamos a nadie más.',
    goesOn: 'Este viaje no se cancela.',
    send: 'Enviar reporte',
    sent: 'La oficina recibió tu reporte',
  },
});
