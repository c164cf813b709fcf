import type { refusals } from '@island-ride/core/protocol';
import type { Wordings } from './wordings';

export const protocol: Wordings<typeof refusals> = {
  en: {
    INVALID_INPUT: 'Something that you entered is not valid. Check it and try again.',
    NOT_SIGNED_IN: 'Sign in to continue.',
    FORBIDDEN: 'Your account may not do this.',
    NOT_FOUND: 'We could not find that.',
    PRICE_CHANGED: 'The price is now EC${price}. Nothing was booked.',
    TOO_LARGE: 'That is too large to send.',
    IDEMPOTENCY_KEY_REUSED:
      'Your earlier try did go through. Check for it before sending this one.',
    TOO_MANY_REQUESTS: 'Too many tries. Wait a minute and try again.',
    INTERNAL: 'Something went wrong on our side. Please try again.',
    UNAVAILABLE: 'The service is briefly unavailable. Please try again.',
  },
  es: {
    INVALID_INPUT: 'Algún dato no es válido. Revísalo e inténtalo de nuevo.',
    NOT_SIGNED_IN: 'Inicia sesión para continuar.',
    FORBIDDEN: 'Tu cuenta no puede hacer esto.',
    NOT_FOUND: 'No lo encontramos.',
    PRICE_CHANGED: 'El precio ahora es EC${price}. No se reservó nada.',
    TOO_LARGE: 'Es demasiado grande para enviarlo.',
    IDEMPOTENCY_KEY_REUSED: 'Tu intento anterior sí llegó. Compruébalo antes de enviar este.',
    TOO_MANY_REQUESTS: 'Demasiados intentos. Espera un minuto y vuelve a probar.',
    INTERNAL: 'Algo falló de nuestro lado. Inténtalo de nuevo.',
    UNAVAILABLE: 'El servicio no está disponible por un momento. Inténtalo de nuevo.',
  },
};
