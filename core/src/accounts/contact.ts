import { type } from 'arktype';
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Pasting brings full-width forms and invisible marks along. */
function visible(pasted: string): string {
  return pasted
    .normalize('NFKC')
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .trim();
}

const PlainEmail = type('string.email <= 254');

/** Also reads `Ann <ann@example.com>` and `mailto:` links. */
export const Email = type('string <= 400').pipe((typed, ctx) => {
  const address = visible(typed)
    .toLowerCase()
    .replace(/[.,;]$/, '')
    .replace(/^[^<]*<([^>]*)>$/, '$1')
    .replace(/^mailto:([^?]*).*$/, '$1');
  return PlainEmail.allows(address) ? address : ctx.error('an e-mail address');
});

export const SignInCode = type('string <= 40').pipe((typed, ctx) => {
  const digits = visible(typed).replace(/[\s.\u2010-\u2015-]/g, '');
  return /^\d{6}$/.test(digits) ? digits : ctx.error('a six-digit code');
});

/** Comes out in E.164. Seven digits are a local number; `00` starts a foreign one, as `+` does. */
export const Phone = type('string <= 40').pipe((typed, ctx) => {
  const dialled = visible(typed)
    .replace(/^tel:|\(0\)|[\s()./\u2010-\u2015-]/gi, '')
    .replace(/^\d{7}$/, '+1869$&')
    .replace(/^00/, '+');
  const phone = parsePhoneNumberFromString(dialled, { defaultCountry: 'KN', extract: false });
  return phone?.isPossible() ? phone.format('E.164') : ctx.error('a phone number');
});

export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
