import type { driverRefusals } from '@island-ride/core/drivers';
import type { Wordings } from './wordings';

export const drivers: Wordings<typeof driverRefusals> = {
  en: {
    DRIVER_NOT_APPROVED: 'The office has not approved you to drive.',
    DRIVER_ON_TRIP: 'The offer or trip in hand must be finished first.',
  },
  es: {
    DRIVER_NOT_APPROVED: 'La oficina no te ha autorizado a conducir.',
    DRIVER_ON_TRIP: 'Primero hay que terminar la oferta o el viaje en curso.',
  },
};
