import { translated } from '@island-ride/core/language';

export const bookingsText = translated({
  en: {
    title: 'Bookings',
    kind: 'Kind of booking',
    segments: { rides: 'Rides', tours: 'Tours', store: 'Orders' },
  },
  es: {
    title: 'Reservas',
    kind: 'Tipo de reserva',
    segments: { rides: 'Viajes', tours: 'Tours', store: 'Pedidos' },
  },
});
