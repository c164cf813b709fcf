import type { Sailing } from '@island-ride/core/journeys';
import { formatDayAndTime } from '@island-ride/core/language';
import type { TourBooking } from '@island-ride/core/tours';
import type { Notice } from '../notifications';

export function rideInQuestion({ id, userId, status, tour }: TourBooking): Notice {
  const wording =
    status === 'cancelled'
      ? {
          en: {
            title: 'Do you still want your ride?',
            body: `${tour.title} is cancelled, but your taxi is still booked. Open the booking to cancel or keep it.`,
          },
          es: {
            title: '¿Aún quieres tu viaje?',
            body: `${tour.title} se canceló, pero tu taxi sigue reservado. Abre la reserva para cancelarlo o mantenerlo.`,
          },
        }
      : {
          en: {
            title: 'Move your ride too?',
            body: `${tour.title} has moved, but your taxi has not. Open the booking to move, cancel or keep it.`,
          },
          es: {
            title: '¿Cambiamos también tu viaje?',
            body: `${tour.title} cambió, pero tu taxi no. Abre la reserva para cambiarlo, cancelarlo o mantenerlo.`,
          },
        };
  return { userId, targetType: 'tour', targetId: id, important: true, wording };
}

export function boatChanged(userId: string, rideId: string, { name, departsAt }: Sailing): Notice {
  const wording = {
    en: {
      title: 'Your boat has changed',
      body: `${name}, ${formatDayAndTime(departsAt, 'en')}, no longer runs as it did when you booked. Your taxis are unchanged, so check their times.`,
    },
    es: {
      title: 'Tu barco cambió',
      body: `${name}, ${formatDayAndTime(departsAt, 'es')}, ya no opera como cuando reservaste. Tus taxis no cambiaron: revisa sus horarios.`,
    },
  };
  return { userId, targetType: 'ride', targetId: rideId, important: true, wording };
}

export function taxiStranded(userId: string, rideId: string, { name, departsAt }: Sailing): Notice {
  const wording = {
    en: {
      title: 'Do you still want your taxi?',
      body: `A closure affects your crossing (${name}, ${formatDayAndTime(departsAt, 'en')}), but a taxi for it is still booked. Open the ride to cancel it.`,
    },
    es: {
      title: '¿Aún quieres tu taxi?',
      body: `Un cierre afecta a tu travesía (${name}, ${formatDayAndTime(departsAt, 'es')}), pero aún tienes un taxi reservado. Abre el viaje para cancelarlo.`,
    },
  };
  return { userId, targetType: 'ride', targetId: rideId, important: true, wording };
}
