import type { Notice } from '../../notifications';
import { rideReference } from '../reading';
import type { RideRow } from '../tables';
import { rideNotice } from './rideNotice';

export const paymentNotices = {
  paid: (ride: RideRow): Notice =>
    rideNotice(ride, ride.rider_id, {
      en: { title: 'Payment received', body: `Ride ${rideReference(ride)} is paid. Thank you.` },
      es: { title: 'Pago recibido', body: `El viaje ${rideReference(ride)} está pagado. Gracias.` },
    }),

  failed: (ride: RideRow): Notice =>
    rideNotice(ride, ride.rider_id, {
      en: { title: 'Your card did not go through', body: 'Payment failed – pay cash to driver?' },
      es: { title: 'Tu tarjeta no pasó', body: 'El pago falló: ¿pagar en efectivo al conductor?' },
    }),

  switchedToCash: (ride: RideRow): Notice =>
    rideNotice(ride, ride.driver_id, {
      en: {
        title: 'The rider will pay cash',
        body: `Ride ${rideReference(ride)} is now a cash ride.`,
      },
      es: {
        title: 'El pasajero pagará en efectivo',
        body: `El viaje ${rideReference(ride)} se paga ahora en efectivo.`,
      },
    }),
};
