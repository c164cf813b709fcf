import type { journeyRefusals } from '@island-ride/core/journeys';
import type { Wordings } from './wordings';

export const journeys: Wordings<typeof journeyRefusals> = {
  en: {
    BOAT_GONE: 'That boat can no longer be caught. Check the new times.',
    NO_TAXI_NEEDED: 'Both ends are at the piers, so there is no taxi to book.',
    PIER_ELSEWHERE: '{pier} is not on {island}.',
    TOO_MANY_CROSSINGS: 'There can be at most {max} crossings. Delete one first.',
  },
  es: {
    BOAT_GONE: 'Ya no es posible tomar ese barco. Revisa los nuevos horarios.',
    NO_TAXI_NEEDED: 'El origen y el destino están en los muelles: no hay taxi que reservar.',
    PIER_ELSEWHERE: '{pier} no está en {island}.',
    TOO_MANY_CROSSINGS: 'Puede haber como máximo {max} travesías. Elimina una primero.',
  },
};
