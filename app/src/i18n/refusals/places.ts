import type { placeRefusals } from '@island-ride/core/places';
import type { Wordings } from './wordings';

export const places: Wordings<typeof placeRefusals> = {
  en: {
    OFF_ISLAND: 'Choose a point on St Kitts or Nevis',
    TOO_CLOSE:
      'Choose a point on St Kitts or Nevis\nPickup and drop-off must be at least 200 m apart.',
    DIFFERENT_ISLANDS: 'No car drives between the islands.',
    TOO_MANY_PLACE_EDITS: 'At most {max} places can be added or corrected.',
  },
  es: {
    OFF_ISLAND: 'Elige un punto en St Kitts o Nevis',
    TOO_CLOSE:
      'Elige un punto en St Kitts o Nevis\nLa recogida y el destino deben estar al menos a 200 m.',
    DIFFERENT_ISLANDS: 'Ningún taxi cruza entre las islas.',
    TOO_MANY_PLACE_EDITS: 'Se pueden añadir o corregir {max} lugares como máximo.',
  },
};
