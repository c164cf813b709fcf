import { translated } from '@island-ride/core/language';

export const closuresText = translated({
  en: {
    closed: (islands: string[], until: string) => `${islands.join(' and ')}: closed until ${until}`,
    closing: (islands: string[], from: string, until: string) =>
      `${islands.join(' and ')}: closed from ${from} to ${until}`,
    title: 'No taxis or tours',
    meaning: 'Rides and tours booked for that time are cancelled. A ride under way will finish.',
  },
  es: {
    closed: (islands, until) => `${islands.join(' y ')}: sin servicio hasta el ${until}`,
    closing: (islands, from, until) =>
      `${islands.join(' y ')}: sin servicio del ${from} al ${until}`,
    title: 'Sin taxis ni tours',
    meaning:
      'Se cancelan los viajes y tours reservados para esas horas. Un viaje en curso se completará.',
  },
});
