import { translated } from '@island-ride/core/language';

export const sharingText = translated({
  en: {
    share: 'Share trip',
    shared: 'Trip is shared',
    about:
      'Anyone with this link can follow the taxi until the ride ends, with no account. They see the route, the plate and first names, but no phone number or chat.',
    send: 'Send the link',
    message: (url: string) => `Follow my taxi ride live: ${url}`,
    stop: 'Stop sharing',
    stopped: 'The link no longer works',
    follow: 'Shared trip',
    tripOf: (name: string) => `${name}’s trip`,
    drivenBy: (name: string) => `${name} is driving`,
    over: {
      title: 'This trip is no longer shared',
      hint: 'A link stops working when the ride ends, or when the rider stops sharing it.',
    },
    aboutUs: 'Open Island Ride',
  },
  es: {
    share: 'Compartir viaje',
    shared: 'Viaje compartido',
    about:
      'Quien tenga este enlace puede seguir el taxi hasta que termine el viaje, sin cuenta. Verá la ruta, la placa y los nombres de pila, pero ningún teléfono ni el chat.',
    send: 'Enviar el enlace',
    message: (url) => `Sigue mi viaje en taxi en vivo: ${url}`,
    stop: 'Dejar de compartir',
    stopped: 'El enlace ya no funciona',
    follow: 'Viaje compartido',
    tripOf: (name) => `Viaje de ${name}`,
    drivenBy: (name) => `Conduce ${name}`,
    over: {
      title: 'Este viaje ya no se comparte',
      hint: 'El enlace deja de funcionar cuando termina el viaje o cuando el pasajero lo retira.',
    },
    aboutUs: 'Abrir Island Ride',
  },
});
