import type { closureRefusals } from '@island-ride/core/closures';
import type { Wordings } from './wordings';

export const closures: Wordings<typeof closureRefusals> = {
  en: { ISLAND_CLOSED: '{island} is closed at that time: {message}' },
  es: { ISLAND_CLOSED: 'No hay servicio en {island} a esa hora: {message}' },
};
