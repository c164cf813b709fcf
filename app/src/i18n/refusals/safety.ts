import type { safetyRefusals } from '@island-ride/core/safety';
import type { Wordings } from './wordings';

export const safety: Wordings<typeof safetyRefusals> = {
  en: {
    NO_TRIP_TO_SHARE: 'A trip can be shared only while it is under way.',
    NOBODY_TO_REPORT: 'This ride has nobody else to report. Call the office instead.',
    TOO_MANY_REPORTS: 'You have reported this ride {max} times. Call the office to add more.',
  },
  es: {
    NO_TRIP_TO_SHARE: 'Solo puedes compartir un viaje mientras está en curso.',
    NOBODY_TO_REPORT: 'En este viaje no hay nadie a quien reportar. Llama a la oficina.',
    TOO_MANY_REPORTS: 'Ya reportaste este viaje {max} veces. Llama a la oficina para añadir más.',
  },
};
