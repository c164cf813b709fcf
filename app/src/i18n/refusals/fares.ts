import type { fareRefusals } from '@island-ride/core/fares';
import type { Wordings } from './wordings';

export const fares: Wordings<typeof fareRefusals> = {
  en: {
    TARIFF_CHANGED: 'Somebody else has just changed the tariff. Check it and try again.',
    ZONE_REPEATED: 'There is already a zone called {name}.',
    ZONE_TANGLED: 'The border of {name} crosses itself. Place its corners in order.',
    FARE_WITHOUT_ZONE: 'One of these zones has been deleted.',
    FARE_REPEATED: 'These zones already have a fare.',
  },
  es: {
    TARIFF_CHANGED: 'Otra persona acaba de cambiar el tarifario. Revísalo e inténtalo de nuevo.',
    ZONE_REPEATED: 'Ya hay una zona llamada {name}.',
    ZONE_TANGLED: 'El borde de {name} se cruza. Coloca sus esquinas en orden.',
    FARE_WITHOUT_ZONE: 'Una de estas zonas se ha eliminado.',
    FARE_REPEATED: 'Estas zonas ya tienen una tarifa.',
  },
};
