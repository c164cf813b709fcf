import { translated } from '@island-ride/core/language';

export const offerText = translated({
  en: {
    newRide: 'New ride',
    away: (km: string) => `Pickup ${km} km away`,
    close: 'Pickup within 100 m',
    length: (km: string) => `${km} km trip`,
    secondsLeft: (seconds: number) => `Seconds left: ${seconds}`,
    accept: 'Accept',
    decline: 'Decline',
    gone: 'That offer is no longer open. You are free for the next one.',
  },
  es: {
    newRide: 'Nuevo viaje',
    away: (km) => `Recogida a ${km} km`,
    close: 'Recogida a menos de 100 m',
    length: (km) => `Viaje de ${km} km`,
    secondsLeft: (seconds) => `Segundos restantes: ${seconds}`,
    accept: 'Aceptar',
    decline: 'Rechazar',
    gone: 'Esa oferta ya no está disponible. Quedas libre para la siguiente.',
  },
});
