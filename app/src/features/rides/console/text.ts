import { translated } from '@island-ride/core/language';

export const rideConsoleText = translated({
  en: {
    people: 'People',
    rider: 'Rider',
    driver: 'Driver',
    history: 'Times',
    disputed: 'The rider cancelled, but the driver’s phone reported that the trip had started.',
    steps: {
      requestedAt: 'Booked',
      pickupAt: 'Pickup wanted',
      acceptedAt: 'Accepted',
      arrivedAt: 'Arrived',
      startedAt: 'Started',
      endedAt: 'Ended',
    },
  },
  es: {
    people: 'Personas',
    rider: 'Pasajero',
    driver: 'Conductor',
    history: 'Horas',
    disputed:
      'El pasajero canceló, pero el teléfono del conductor indicó que el viaje había comenzado.',
    steps: {
      requestedAt: 'Reservado',
      pickupAt: 'Recogida prevista',
      acceptedAt: 'Aceptado',
      arrivedAt: 'Llegada',
      startedAt: 'Inicio',
      endedAt: 'Fin',
    },
  },
});
