import { translated } from '@island-ride/core/language';

export const homeText = translated({
  en: {
    drive: 'Drive',
    title: {
      offDuty: 'You are off duty',
      online: 'You are online',
      noSignal: 'Waiting for signal',
      onTrip: 'You are on a trip',
      lastTrip: 'This is your last trip',
    },
    hint: {
      offDuty: 'Go online to get offers near you.',
      online: 'The next offer will ring here.',
      noSignal: 'Offers start again as soon as there is signal.',
      onTrip: 'Offers start again when it ends.',
      lastTrip: 'Your location is shared until it ends.',
    },
    goOnline: 'Go online',
    goOffline: 'Go offline',
    backToTrip: 'Back to the trip',
    setOffline: 'You were set offline\nYour location did not reach us for 10 minutes.',
    today: (total: string, trips: string) => `${total} today · ${trips}`,
    nextReserved: (when: string) => `Your next: ${when}`,
    reserveOne: 'Reserve a ride booked ahead',
  },
  es: {
    drive: 'Conducir',
    title: {
      offDuty: 'Fuera de servicio',
      online: 'Estás en línea',
      noSignal: 'Esperando señal',
      onTrip: 'Estás en un viaje',
      lastTrip: 'Este es tu último viaje',
    },
    hint: {
      offDuty: 'Conéctate para recibir ofertas cercanas.',
      online: 'La próxima oferta sonará aquí.',
      noSignal: 'Las ofertas vuelven en cuanto haya señal.',
      onTrip: 'Las ofertas vuelven cuando termine.',
      lastTrip: 'Tu ubicación se comparte hasta que termine.',
    },
    goOnline: 'Conectarme',
    goOffline: 'Desconectarme',
    backToTrip: 'Volver al viaje',
    setOffline: 'Te desconectamos\nTu ubicación no nos llegó durante 10 minutos.',
    today: (total, trips) => `${total} hoy · ${trips}`,
    nextReserved: (when) => `El siguiente: ${when}`,
    reserveOne: 'Reserva un viaje programado',
  },
});
