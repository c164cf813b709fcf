import { translated } from '@island-ride/core/language';

export const bookingText = translated({
  en: {
    phone: 'Caller’s phone',
    name: 'Caller’s name',
    returning: (when: string) => `They have called before. Their last ride was on ${when}.`,
    hasRide: (reference: string, when: string) =>
      `They already have ride ${reference}, for ${when}.`,
    openRide: 'Open that ride',
    placeHint: 'Type a place',
    choosePlace: 'Choose a place from the list, or on the map',
    onMap: (end: string) => `${end}: choose on the map`,
    approximate: 'This pin is approximate. Move it on the map, or describe the spot in the note.',
    swap: 'Swap the ends',
    now: 'Now',
    ahead: 'Later',
    book: 'Book the ride',
    bookAt: (fare: string) => `Book the ride · ${fare}`,
  },
  es: {
    phone: 'Teléfono del cliente',
    name: 'Nombre del cliente',
    returning: (when) => `Ya había llamado. Su último viaje fue el ${when}.`,
    hasRide: (reference, when) => `Ya tiene el viaje ${reference}, para el ${when}.`,
    openRide: 'Abrir ese viaje',
    placeHint: 'Escribe un lugar',
    choosePlace: 'Elige un lugar de la lista o en el mapa',
    onMap: (end) => `${end}: elegir en el mapa`,
    approximate: 'El punto es aproximado. Muévelo en el mapa o describe el sitio en la nota.',
    swap: 'Invertir el trayecto',
    now: 'Ahora',
    ahead: 'Más tarde',
    book: 'Reservar',
    bookAt: (fare) => `Reservar · ${fare}`,
  },
});
