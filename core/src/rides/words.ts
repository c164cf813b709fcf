import { translated } from '../language';

/** Screens and exports both use these. */
export const RIDE_STATUS_WORDS = translated({
  en: {
    scheduled: 'Booked ahead',
    requested: 'Finding a driver',
    accepted: 'Driver on the way',
    arrived: 'Driver has arrived',
    in_progress: 'On the trip',
    completed: 'Completed',
    cancelled: 'Cancelled',
    expired: 'No driver found',
  },
  es: {
    scheduled: 'Programado',
    requested: 'Buscando conductor',
    accepted: 'Conductor en camino',
    arrived: 'El conductor llegó',
    in_progress: 'En viaje',
    completed: 'Completado',
    cancelled: 'Cancelado',
    expired: 'Sin conductor',
  },
});
