import { defineRefusals } from '../protocol';

export const accountRefusals = defineRefusals({
  WRONG_CODE: [401, 'That code is wrong or no longer valid'],
  TOO_MANY_CODES: [429, 'Too many codes were asked for. Try again in an hour'],
  TOO_MANY_GUESSES: [429, 'Too many wrong codes were tried. Try again tomorrow'],
  MAIL_NOT_SENT: [503, 'The e-mail could not be sent. Try again'],
  PROFILE_INCOMPLETE: [403, 'Add your name and phone number first'],
  ACCOUNT_SUSPENDED: [403, 'This account is suspended. Please call the office'],
  NOT_FOR_REVIEWERS: [409, "That cannot be done with a store reviewer's account"],
  TOO_MANY_PLACES: [409, 'An account keeps at most {max} saved places'],
});
