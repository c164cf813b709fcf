import { translated } from '@island-ride/core/language';

export const officeText = translated({
  en: {
    call: 'Call the office',
    bookByPhone: (phone: string) => `Book by phone: ${phone}`,
    address: 'Office address',
    hours: 'Opening hours',
  },
  es: {
    call: 'Llamar a la oficina',
    bookByPhone: (phone) => `Reserva al ${phone}`,
    address: 'Dirección de la oficina',
    hours: 'Horario',
  },
});
