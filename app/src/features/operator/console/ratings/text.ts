import { translated } from '@island-ride/core/language';

export const ratingsText = translated({
  en: {
    title: 'Ratings and comments',
    about: (name: string): string => `What people said of ${name}. Only the office sees this.`,
    rating: 'Rating',
    stars: (count: number): string => (count === 1 ? '1 star' : `${count} stars`),
    openRide: (when: string): string => `Open the ride rated on ${when}`,
    when: 'When',
    none: 'No ratings yet',
    noneHint: 'Riders and drivers can rate each other after a ride.',
  },
  es: {
    title: 'Valoraciones',
    about: (name) => `Lo que han dicho de ${name}. Solo lo ve la oficina.`,
    rating: 'Valoración',
    stars: (count) => (count === 1 ? '1 estrella' : `${count} estrellas`),
    openRide: (when) => `Abrir el viaje valorado el ${when}`,
    when: 'Cuándo',
    none: 'Aún no hay valoraciones',
    noneHint: 'Pasajeros y conductores pueden valorarse tras un viaje.',
  },
});
