import { DAY, HOUR, MINUTE } from '@island-ride/core/time';
import { codeHmac } from '@island-ride/server/features/accounts/codes';
import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import { findStored } from '../../support/stored';
import { many, outcome, tally, test } from '../../support/test';

const ANN = 'ann@example.com';

async function askForCode(world, email = ANN) {
  await world.visitor.accounts.sendCode({ email });
  return world.mail.codeFor(email);
}

const verify = (world, code, email = ANN) => world.visitor.accounts.verifyCode({ email, code });
const otherThan = (code) => (code === '111111' ? '222222' : '111111');

test('a code signs in once, to one account however the address is typed', async ({ world }) => {
  const code = await askForCode(world);
  expect(await findStored(world, [`,${code},`, Buffer.from(code).toString('hex')])).toEqual([]);
  expect(await outcome(verify(world, code, 'bob@example.com'))).toBe('WRONG_CODE');
  const { user } = await verify(world, code, ' Ann@Example.com ');
  expect(user).toMatchObject({ email: ANN, role: 'rider', fullName: '' });
  expect(await outcome(verify(world, code))).toBe('WRONG_CODE');

  const next = await askForCode(world);
  expect(await tally(many(5, () => verify(world, next)))).toEqual({ OK: 1, WRONG_CODE: 4 });

  await world.visitor.accounts.sendCode({ email: 'Ann <ANN@example.com>', language: 'es' });
  expect(world.mail.sent.at(-1).subject).toMatch(/^\d{6} es tu código/);
  const code_hmac = codeHmac(world.services.settings, ANN, '004217');
  await world.db.updateTable('sign_in_codes').set({ code_hmac }).execute();
  expect((await verify(world, '004 217')).user.id).toBe(user.id);
});

test('a code lasts ten minutes, and outlives one that could not be mailed', async ({ world }) => {
  const stale = await askForCode(world);
  await world.pass(10 * MINUTE);
  expect(await outcome(verify(world, stale))).toBe('WRONG_CODE');

  const code = await askForCode(world);
  vi.spyOn(world.mail, 'send').mockRejectedValue(new Error(`No mailbox ${ANN}`));
  for (let tries = 0; tries < 11; tries += 1) {
    expect(await outcome(askForCode(world))).toBe('MAIL_NOT_SENT');
  }
  await world.pass(10 * MINUTE - 1);
  expect(await outcome(verify(world, code))).toBe('OK');
  expect(JSON.stringify(world.logs)).not.toContain(ANN);
});

test('of 100 wrong guesses at once five are compared, and 30 end the day', async ({ world }) => {
  const code = await askForCode(world);
  expect(await tally(many(100, () => verify(world, otherThan(code))))).toEqual({ WRONG_CODE: 100 });
  expect(await outcome(verify(world, code))).toBe('WRONG_CODE');
  const counted = world.db.selectFrom('sign_in_codes').select('wrong_guesses');
  expect(await counted.execute()).toEqual([{ wrong_guesses: 5 }]);

  for (let round = 0; round < 5; round += 1) {
    const wrong = otherThan(await askForCode(world));
    await tally(many(5, () => verify(world, wrong)));
  }
  expect(await outcome(verify(world, await askForCode(world)))).toBe('TOO_MANY_GUESSES');

  await world.pass(DAY);
  expect(await counted.execute()).toEqual([]);
  expect(await outcome(verify(world, await askForCode(world)))).toBe('OK');
});

test('an address gets ten codes an hour, with or without an account', async ({ world }) => {
  const member = await world.rider();
  await world.pass(HOUR);
  for (const email of [member.email, ANN]) {
    const asking = many(12, () => askForCode(world, email));
    expect(await tally(asking)).toEqual({ OK: 10, TOO_MANY_CODES: 2 });
  }
  await world.pass(HOUR);
  expect(await outcome(askForCode(world))).toBe('OK');
});

test('200 passengers on one Wi-Fi all get in, and 1,000 codes are its limit', async ({ world }) => {
  const signIn = async (email) => verify(world, await askForCode(world, email), email);
  for (let deck = 0; deck < 4; deck += 1) {
    const cabins = many(50, (cabin) => signIn(`cabin${deck}-${cabin}@example.com`));
    expect(await tally(cabins)).toEqual({ OK: 50 });
  }

  await sql`
    insert into sign_in_codes (email, code_hmac, ip_hmac, created_at)
    select email, code_hmac, ip_hmac, created_at from sign_in_codes, generate_series(1, 4)
    limit 799`.execute(world.db);
  expect(await outcome(askForCode(world))).toBe('OK');
  const disguised = await fetch(`${world.url}/auth/otp`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': '203.0.113.9' },
    body: JSON.stringify({ email: ANN }),
  });
  expect(await disguised.json()).toMatchObject({ code: 'TOO_MANY_CODES' });
});
