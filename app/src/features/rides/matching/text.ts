import { translated } from '@island-ride/core/language';

export const matchingText = translated({
  en: {
    asking: 'Asking the nearest drivers',
    takes: 'This takes 2 minutes at most.',
    forTime: (pickup: string, until: string) =>
      `For your ${pickup} pickup. We look until ${until}.`,
    nobodyFree: 'No driver could take your ride just now. Nothing is charged.',
    driverCancelled: 'Your driver cancelled',
    reason: (why: string) => `Reason: ${why}`,
    findAnother: 'Find another driver',
    changeRide: 'Change the ride',
  },
  es: {
    asking: 'Avisando a los conductores más cercanos',
    takes: 'Tarda 2 minutos como mucho.',
    forTime: (pickup, until) => `Para tu recogida de las ${pickup}. Buscamos hasta las ${until}.`,
    nobodyFree: 'Ningún conductor pudo tomar tu viaje ahora. No se cobra nada.',
    driverCancelled: 'Tu conductor canceló',
    reason: (why) => `Motivo: ${why}`,
    findAnother: 'Buscar otro conductor',
    changeRide: 'Cambiar el viaje',
  },
});
