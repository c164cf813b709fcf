import type { driverRefusals } from '@island-ride/core/drivers';
import type { Wordings } from './wordings';

export const drivers: Wordings<typeof driverRefusals> = {
  en: {
    DRIVER_NOT_APPROVED: 'The office has not approved you to drive.',
    DRIVER_ON_TRIP: 'The offer or trip in hand must be finished first.',
    STEPS_UNSENT:
      'A trip saved on this phone has not been sent yet, and signing out would lose it. Try again where the signal is better.',
  },
  es: {
    DRIVER_NOT_APPROVED: 'La oficina no te ha autorizado a conducir.',
    DRIVER_ON_TRIP: 'Primero hay que terminar la oferta o el viaje en curso.',
    STEPS_UNSENT:
      'Un viaje guardado en este teléfono aún no se ha enviado y se perdería al cerrar sesión. Inténtalo donde haya mejor señal.',
  },
};
