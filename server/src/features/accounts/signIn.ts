import { timingSafeEqual } from 'node:crypto';
import { accountRefusals, isReviewerEmail, type User } from '@island-ride/core/accounts';
import { type Language, translated } from '@island-ride/core/language';
import { DAY, earlier, HOUR, MINUTE } from '@island-ride/core/time';
import { type Selectable, sql } from 'kysely';
import { type Change, change } from '../../change';
import type { Tables } from '../../db';
import type { Services } from '../../services';
import { codeHmac, ipHmac, randomCode } from './codes';
import { mailNow } from './mailNow';
import { reviewerCodeHmac } from './reviewers';
import { openSession } from './sessions';
import { findOrCreateUser } from './users';

const CODE_LIFETIME = 10 * MINUTE;
const GUESSES_FOR_A_CODE = 5;
const GUESSES_A_DAY = 30;
const CODES_AN_HOUR_FOR_AN_EMAIL = 10;
const CODES_AN_HOUR_FOR_AN_IP = 1000;

const codeMail = translated({
  en: (code: string) => ({
    subject: `${code} is your Island Ride code`,
    text: `Your Island Ride sign-in code is ${code}.\n\nIt works once, for 10 minutes. If you did not ask for it, ignore this e-mail.`,
  }),
  es: (code) => ({
    subject: `${code} es tu código de Island Ride`,
    text: `Tu código para entrar en Island Ride es ${code}.\n\nSirve una sola vez, durante 10 minutos. Si no lo pediste, ignora este correo.`,
  }),
});

interface CodeRequest {
  email: string;
  language?: Language;
}

/** The last day's codes, newest first. Requests for one address take turns, so limits hold. */
async function lockCodes(
  tx: Change,
  email: string,
): Promise<Selectable<Tables['sign_in_codes']>[]> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${email}, 0))`.execute(tx.db);
  return tx.db
    .selectFrom('sign_in_codes')
    .selectAll()
    .where('email', '=', email)
    .where('created_at', '>', earlier(tx.now, DAY))
    .orderBy('seq', 'desc')
    .execute();
}

async function checkCodeLimits(tx: Change, email: string, ip: Buffer): Promise<void> {
  const hourAgo = earlier(tx.now, HOUR);
  const forEmail = (await lockCodes(tx, email)).filter((code) => code.created_at > hourAgo).length;
  const { forIp } = await tx.db
    .selectFrom('sign_in_codes')
    .select((eb) => eb.fn.countAll<number>().as('forIp'))
    .where('ip_hmac', '=', ip)
    .where('created_at', '>', hourAgo)
    .executeTakeFirstOrThrow();
  if (forEmail >= CODES_AN_HOUR_FOR_AN_EMAIL || forIp >= CODES_AN_HOUR_FOR_AN_IP) {
    throw accountRefusals.TOO_MANY_CODES();
  }
}

/**
 * Neither its answer nor its timing tells who has an account. A store reviewer gets no e-mail:
 * asking makes their standing code the one to guess, under the usual limits.
 */
export async function sendCode(
  services: Services,
  { email, language = 'en' }: CodeRequest,
  ip: string,
): Promise<void> {
  const code = randomCode();
  const ip_hmac = ipHmac(services.settings, ip);
  const { seq } = await change(services, async (tx) => {
    await checkCodeLimits(tx, email, ip_hmac);
    const standing = isReviewerEmail(email) ? await reviewerCodeHmac(tx, email) : null;
    const code_hmac = standing ?? codeHmac(services.settings, email, code);
    return tx.db
      .insertInto('sign_in_codes')
      .values({ email, code_hmac, ip_hmac, created_at: tx.now })
      .returning('seq')
      .executeTakeFirstOrThrow();
  });
  if (isReviewerEmail(email)) return;

  try {
    await mailNow(services, { to: email, ...codeMail[language](code) });
  } catch (error) {
    // A code that never left must not count against its owner, or replace one that did arrive.
    await services.db
      .deleteFrom('sign_in_codes')
      .where('seq', '=', seq)
      .where('wrong_guesses', '=', 0)
      .execute();
    throw error;
  }
}

/** Spends the newest code if the guess is right, and counts the guess if it is wrong. */
async function spendCode(tx: Change, email: string, guessHmac: Buffer): Promise<boolean> {
  const codes = await lockCodes(tx, email);
  const wrongToday = codes.reduce((total, code) => total + code.wrong_guesses, 0);
  if (wrongToday >= GUESSES_A_DAY) throw accountRefusals.TOO_MANY_GUESSES();

  const [code] = codes;
  if (!code || code.used || code.wrong_guesses >= GUESSES_FOR_A_CODE) return false;
  if (code.created_at <= earlier(tx.now, CODE_LIFETIME)) return false;

  const isRight = timingSafeEqual(code.code_hmac, guessHmac);
  await tx.db
    .updateTable('sign_in_codes')
    .set(isRight ? { used: true } : { wrong_guesses: code.wrong_guesses + 1 })
    .where('seq', '=', code.seq)
    .execute();
  return isRight;
}

export async function verifyCode(
  services: Services,
  { email, code, language }: CodeRequest & { code: string },
): Promise<{ token: string; user: User }> {
  const signedIn = await change(services, async (tx) => {
    if (!(await spendCode(tx, email, codeHmac(services.settings, email, code)))) return null;
    if (isReviewerEmail(email) && !(await reviewerCodeHmac(tx, email))) return null;
    const user = await findOrCreateUser(tx, email, language);
    return { user, token: await openSession(tx, services.settings, user.id) };
  });
  // Refused only now, so that the wrong guess stays counted.
  if (!signedIn) throw accountRefusals.WRONG_CODE();
  return signedIn;
}

/** Codes outlive their ten minutes by a day, since the daily limit counts their guesses. */
export async function purgeCodes(tx: Change): Promise<void> {
  await tx.db.deleteFrom('sign_in_codes').where('created_at', '<=', earlier(tx.now, DAY)).execute();
}
