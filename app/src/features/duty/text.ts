import { translated } from '@island-ride/core/language';

export const dutyText = translated({
  en: {
    map: 'Map of your taxi and its next stop',
    party: (people: number): string => (people === 1 ? '1 passenger' : `${people} passengers`),
    pickupAt: (time: string) => `Pickup at ${time}`,
    flight: (flight: string) => `Flight ${flight}`,
  },
  es: {
    map: 'Mapa de tu taxi y su próxima parada',
    party: (people) => (people === 1 ? '1 pasajero' : `${people} pasajeros`),
    pickupAt: (time) => `Recogida: ${time}`,
    flight: (flight) => `Vuelo ${flight}`,
  },
});
