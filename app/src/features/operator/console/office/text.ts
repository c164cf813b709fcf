import { translated } from '@island-ride/core/language';

export const officeText = translated({
  en: {
    title: 'Office details',
    about:
      'Riders see these when no driver is found, when they are offline, on pickup orders and on the privacy page.',
    phone: 'Phone',
    address: 'Address',
    hours: 'Opening hours',
    hoursHint: 'For example: Every day, 06:00 to 22:00',
  },
  es: {
    title: 'Datos de la oficina',
    about:
      'Los pasajeros los ven cuando no hay conductor, sin conexión, en los pedidos para recoger y en la página de privacidad.',
    phone: 'Teléfono',
    address: 'Dirección',
    hours: 'Horario',
    hoursHint: 'Por ejemplo: Todos los días, de 06:00 a 22:00',
  },
});
