import { translated } from '@island-ride/core/language';

export const officeText = translated({
  en: { call: 'Call the office', address: 'Office address', hours: 'Opening hours' },
  es: { call: 'Llamar a la oficina', address: 'Dirección de la oficina', hours: 'Horario' },
});
