import { translated } from '@island-ride/core/language';

export const homeText = translated({
  en: {
    hello: (name: string) => `Hello, ${name}`,
    welcome: 'See what a taxi costs',
    map: 'Map of the islands',
    whereTo: 'Where to?',
    locating: 'Finding you…',
    savedPlaces: 'Saved places',
    addPlace: 'Add a place',
    noRides: 'No rides yet – where to?',
    noRidesHint: 'You see the fare before you book.',
    bookedAhead: 'Booked ahead',
    noBookings: 'No bookings yet',
    bookRide: 'Book a ride',
  },
  es: {
    hello: (name) => `Hola, ${name}`,
    welcome: 'Mira cuánto cuesta un taxi',
    map: 'Mapa de las islas',
    whereTo: '¿Adónde vas?',
    locating: 'Buscando tu ubicación…',
    savedPlaces: 'Lugares guardados',
    addPlace: 'Añadir un lugar',
    noRides: 'Aún no hay viajes. ¿Adónde vas?',
    noRidesHint: 'Ves la tarifa antes de reservar.',
    bookedAhead: 'Viajes programados',
    noBookings: 'Aún no tienes reservas',
    bookRide: 'Pedir un taxi',
  },
});
