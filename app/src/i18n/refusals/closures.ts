import type { closureRefusals } from '@island-ride/core/closures';
import type { Wordings } from './wordings';

export const closures: Wordings<typeof closureRefusals> = {
  en: {
    ISLAND_CLOSED: '{island} is closed at that time: {message}',
    REOPENS_TOO_SOON: 'Choose a reopening time that is still to come, and after the closing.',
    REOPENS_TOO_LATE: 'Choose a reopening time within {days} days.',
    TOO_MANY_CLOSURES: 'There are already {max} closures. End one first.',
  },
  es: {
    ISLAND_CLOSED: 'No hay servicio en {island} a esa hora: {message}',
    REOPENS_TOO_SOON: 'Elige una hora de reapertura futura y posterior al cierre.',
    REOPENS_TOO_LATE: 'Elige una reapertura dentro de los próximos {days} días.',
    TOO_MANY_CLOSURES: 'Ya hay {max} cierres. Termina uno primero.',
  },
};
