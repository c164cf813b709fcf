import { SESSION_REFUSED } from '@island-ride/core/api';
import { DAY, HOUR, MINUTE, SECOND } from '@island-ride/core/time';
import { apiAt, makeOperator } from '@island-ride/dev/server/people';
import { expect } from 'vitest';
import { bookAhead } from '../../support/rides';
import { findStored } from '../../support/stored';
import { many, outcome, tally, test } from '../../support/test';

async function signIn(world, { email, code }) {
  await world.visitor.accounts.sendCode({ email });
  const { token, user } = await world.visitor.accounts.verifyCode({ email, code });
  return { ...user, token, api: apiAt(world.url, token) };
}

test("a reviewer's code opens a new rider account until it ends, with no e-mail", async ({
  world,
}) => {
  const { api, email: operatorEmail } = await world.operator();
  const review = await api.accounts.reviewers.add({ days: 2, email: operatorEmail });
  const { userId, email, code, endsAt } = review;
  expect((await api.accounts.reviewers.list({})).items).toEqual([{ userId, email, endsAt }]);
  expect((await api.audit.list({})).items[0].summary).toBe('Made a sign-in for a store reviewer');
  expect(await findStored(world, [`,${code},`, Buffer.from(code).toString('hex')])).toEqual([]);
  expect(await outcome(signIn(world, { email: operatorEmail, code }))).toBe('WRONG_CODE');
  expect(await outcome(signIn(world, { email: `x${email}`, code }))).toBe('WRONG_CODE');

  await signIn(world, review);
  const reviewer = await signIn(world, review);
  expect(reviewer).toMatchObject({ id: userId, role: 'rider' });
  expect(await outcome(makeOperator(world.services, reviewer))).toBe('NOT_FOR_REVIEWERS');
  await reviewer.api.accounts.editProfile({ fullName: 'App Review', phone: '7650000' });
  await bookAhead(world, reviewer, HOUR);
  await world.pass(SECOND);
  expect(world.mail.sent.filter(({ to }) => to === email)).toEqual([]);

  await world.pass(2 * DAY - MINUTE - SECOND);
  const socket = await world.socket(reviewer);
  await world.visitor.accounts.sendCode({ email });
  await world.pass(MINUTE);
  expect(await outcome(reviewer.api.accounts.me())).toBe('NOT_SIGNED_IN');
  expect(await socket.closed).toBe(SESSION_REFUSED);
  expect(await outcome(world.visitor.accounts.verifyCode(review))).toBe('WRONG_CODE');
  expect((await api.accounts.reviewers.list({})).items).toEqual([]);
});

test("a reviewer's code has the usual guess limits, and can be ended early", async ({ world }) => {
  const operator = await world.operator();
  const { reviewers } = operator.api.accounts;
  const review = await reviewers.add({ days: 5 });
  const wrong = { email: review.email, code: review.code === '111111' ? '222222' : '111111' };
  for (let round = 0; round < 6; round += 1) {
    await world.visitor.accounts.sendCode(wrong);
    await tally(many(5, () => world.visitor.accounts.verifyCode(wrong)));
  }
  expect(await outcome(signIn(world, review))).toBe('TOO_MANY_GUESSES');

  await world.pass(DAY);
  const reviewer = await signIn(world, review);
  expect(await outcome(reviewers.end({ userId: operator.id }))).toBe('NOT_FOUND');
  await reviewers.end({ userId: review.userId });
  expect(await outcome(reviewer.api.accounts.me())).toBe('NOT_SIGNED_IN');
  expect(await outcome(signIn(world, review))).toBe('WRONG_CODE');
});

test("a reviewer's requests are refused the moment the sign-in ends", async ({ world }) => {
  const { reviewers } = (await world.operator()).api.accounts;
  // So that it ends between two runs of the jobs that would also shut the reviewer out.
  await world.pass(10 * SECOND);
  const reviewer = await signIn(world, await reviewers.add({ days: 1 }));
  await world.pass(DAY - SECOND);
  expect(await outcome(reviewer.api.accounts.me())).toBe('OK');
  await world.pass(SECOND);
  expect(await outcome(reviewer.api.accounts.me())).toBe('NOT_SIGNED_IN');
});
