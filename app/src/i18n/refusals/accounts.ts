import type { accountRefusals } from '@island-ride/core/accounts';
import type { Wordings } from './wordings';

export const accounts: Wordings<typeof accountRefusals> = {
  en: {
    WRONG_CODE: 'That code is wrong or no longer valid. Check it, or ask for a new one.',
    TOO_MANY_CODES: 'Too many codes were asked for. Try again in an hour.',
    TOO_MANY_GUESSES: 'Too many wrong codes were tried. Try again tomorrow.',
    MAIL_NOT_SENT: 'We could not send the e-mail. Check the address and try again.',
    PROFILE_INCOMPLETE: 'Add your name and phone number first.',
    ACCOUNT_SUSPENDED: 'This account is suspended. Please call the office.',
    NOT_FOR_REVIEWERS: "That cannot be done with a store reviewer's account.",
    TOO_MANY_PLACES: 'You can keep {max} saved places. Remove one first.',
  },
  es: {
    WRONG_CODE: 'El código es incorrecto o ya no sirve. Revísalo o pide otro.',
    TOO_MANY_CODES: 'Se pidieron demasiados códigos. Inténtalo dentro de una hora.',
    TOO_MANY_GUESSES: 'Se probaron demasiados códigos incorrectos. Inténtalo mañana.',
    MAIL_NOT_SENT: 'No pudimos enviar el correo. Revisa la dirección e inténtalo de nuevo.',
    PROFILE_INCOMPLETE: 'Primero añade tu nombre y tu teléfono.',
    ACCOUNT_SUSPENDED: 'Esta cuenta está suspendida. Llama a la oficina.',
    NOT_FOR_REVIEWERS: 'Eso no se puede hacer con una cuenta de revisión.',
    TOO_MANY_PLACES: 'Puedes guardar {max} lugares. Quita uno primero.',
  },
};
