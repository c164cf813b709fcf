import { translated } from '@island-ride/core/language';

export const navigationText = translated({
  en: {
    sections: 'Sections',
    operatorsOnly: 'This page is for operators',
    crashed: 'This screen ran into a problem',
    crashedHint: 'Your bookings are safe.',
    goHome: 'Go to the start',
  },
  es: {
    sections: 'Secciones',
    operatorsOnly: 'Esta página es para operadores',
    crashed: 'Esta pantalla tuvo un problema',
    crashedHint: 'Tus reservas están a salvo.',
    goHome: 'Ir al inicio',
  },
});
