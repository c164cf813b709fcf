import { translated } from '@island-ride/core/language';

export const ratesText = translated({
  en: {
    title: 'Fares',
    about: 'These rates price every trip that has no fixed fare. Booked rides keep their price.',
    fields: {
      base: 'Base fare (EC$)',
      minimum: 'Minimum (EC$)',
      perKm: 'Per km (EC$)',
      perMin: 'Per minute (EC$)',
      airportSurcharge: 'Airport extra (EC$)',
      deliveryFee: 'Delivery (EC$)',
    },
    sample: 'Sample fare',
    sampleTrip: 'Sample trip',
    fromAirport: (km: number) => `${km} km, airport`,
    incomplete: 'Enter every rate to see a sample fare.',
    today: "At today's rates",
  },
  es: {
    title: 'Tarifas',
    about: 'Se aplican a todo viaje sin tarifa fija. Los viajes ya reservados conservan su precio.',
    fields: {
      base: 'Base (EC$)',
      minimum: 'Mínimo (EC$)',
      perKm: 'Por km (EC$)',
      perMin: 'Por min (EC$)',
      airportSurcharge: 'Aeropuerto (EC$)',
      deliveryFee: 'Envío (EC$)',
    },
    sample: 'Tarifa de ejemplo',
    sampleTrip: 'Viaje de ejemplo',
    fromAirport: (km) => `${km} km, aeropuerto`,
    incomplete: 'Escribe todos los importes para ver un ejemplo.',
    today: 'Con las tarifas actuales',
  },
});
