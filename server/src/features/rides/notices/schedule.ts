import { formatDayAndTime, type Language } from '@island-ride/core/language';
import type { Notice } from '../../notifications';
import { rideReference } from '../reading';
import type { RideRow } from '../tables';
import { type NamedDriver, rideNotice } from './rideNotice';

/** "Ride R1042, Fri 8 Jan, 09:00" */
function named(ride: RideRow, language: Language): string {
  const when = formatDayAndTime(ride.pickup_at ?? ride.requested_at, language);
  return `${{ en: 'Ride', es: 'Viaje' }[language]} ${rideReference(ride)}, ${when}`;
}

type Said = Record<Language, [title: string, sentence: string]>;

function tell(userId: string | null, ride: RideRow, { en, es }: Said): Notice {
  return {
    ...rideNotice(ride, userId, {
      en: { title: en[0], body: `${named(ride, 'en')} island time. ${en[1]}` },
      es: { title: es[0], body: `${named(ride, 'es')}, hora de las islas. ${es[1]}` },
    }),
    prospective: userId !== ride.rider_id,
    important: true,
  };
}

export const scheduleNotices = {
  booked: (ride: RideRow): Notice =>
    tell(ride.rider_id, ride, {
      en: ['Your ride is booked', 'We will tell you when a driver reserves it.'],
      es: ['Tu viaje está programado', 'Te avisaremos cuando un conductor lo reserve.'],
    }),

  moved: (ride: RideRow): Notice =>
    tell(ride.rider_id, ride, {
      en: ['Your ride has a new time', 'We will tell you when a driver reserves it.'],
      es: ['Tu viaje tiene nueva hora', 'Te avisaremos cuando un conductor lo reserve.'],
    }),

  newFlight: (ride: RideRow): Notice =>
    tell(ride.reserved_by, ride, {
      en: ['Your rider has a different flight', 'The pickup time is the same.'],
      es: ['Tu pasajero cambió de vuelo', 'La hora de recogida es la misma.'],
    }),

  reserved: (ride: RideRow, { id, fullName, vehiclePlate }: NamedDriver): Notice => ({
    ...tell(ride.rider_id, ride, {
      en: ['A driver has reserved your ride', `${fullName}, plate ${vehiclePlate}.`],
      es: ['Un conductor ha reservado tu viaje', `${fullName}, placa ${vehiclePlate}.`],
    }),
    about: id,
  }),

  reservedForYou: (ride: RideRow, driverId: string): Notice =>
    tell(driverId, ride, {
      en: ['The office reserved a ride for you', 'Give it back if you cannot take it.'],
      es: ['La oficina te reservó un viaje', 'Devuélvelo si no puedes hacerlo.'],
    }),

  givenBack: (ride: RideRow): Notice =>
    tell(ride.rider_id, ride, {
      en: ['Your ride needs another driver', 'It is still booked, and we are looking for one.'],
      es: ['Tu viaje necesita otro conductor', 'Sigue programado y estamos buscando uno.'],
    }),

  matching: (ride: RideRow): Notice => ({
    ...tell(ride.rider_id, ride, {
      en: ['Finding your driver', 'We are asking the nearest drivers now.'],
      es: ['Buscando tu conductor', 'Estamos avisando a los conductores más cercanos.'],
    }),
    important: ride.reserved_by !== null,
  }),

  reservationLost: (ride: RideRow): Notice =>
    tell(ride.reserved_by, ride, {
      en: ['A reservation has ended', 'It is no longer held for you.'],
      es: ['Una reserva ha terminado', 'Ya no está reservado para ti.'],
    }),

  reminders: (ride: RideRow): Notice[] => [
    tell(ride.rider_id, ride, {
      en: ['Your ride is within the hour', 'Please be ready at the pickup.'],
      es: ['Tu viaje es en menos de una hora', 'Espera en el punto de recogida.'],
    }),
    tell(ride.reserved_by, ride, {
      en: [
        'Your reserved ride is within the hour',
        'Tap "On my way" by 30 minutes before, or it goes to other drivers.',
      ],
      es: [
        'Tu viaje reservado es en menos de una hora',
        'Toca «Voy en camino» al menos 30 minutos antes, o pasará a otros conductores.',
      ],
    }),
  ],
};
