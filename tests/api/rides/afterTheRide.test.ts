import { HOUR } from '@island-ride/core/time';
import { expect, vi } from 'vitest';
import { toldTo } from '../../support/people';
import { rideAt } from '../../support/rides';
import { many, outcome, tally, test } from '../../support/test';

test('a failed card becomes cash, and paid is final', async ({ world }) => {
  const { rider, driver, id } = await rideAt(world, 'in_progress', { paymentMethod: 'card' });
  const record = (who, paymentState) => outcome(who.api.rides.recordPayment({ id, paymentState }));
  expect(await record(driver, 'paid')).toBe('WRONG_RIDE_STATUS');
  await driver.api.rides.complete({ id });
  expect(await record(rider, 'paid')).toBe('FORBIDDEN');

  await record(driver, 'failed');
  const [told] = (await rider.api.notifications.list({})).items;
  expect(told.body).toBe('Payment failed – pay cash to driver?');
  expect(await rider.api.rides.payCash({ id })).toMatchObject({
    paymentMethod: 'cash',
    paymentState: 'pending',
  });
  expect(await toldTo(driver)).toContain('The rider will pay cash');
  expect(await record(driver, 'failed')).toBe('NOT_A_CARD_RIDE');
  expect(await record(driver, 'paid')).toBe('OK');
  expect(await record(driver, 'failed')).toBe('ALREADY_PAID');

  const byCard = await rideAt(world, 'completed', { rider, driver, paymentMethod: 'card' });
  await driver.api.rides.recordPayment({ id: byCard.id, paymentState: 'paid' });
  expect(await outcome(rider.api.rides.payCash({ id: byCard.id }))).toBe('ALREADY_PAID');
});

test("each side rates once, and only riders' stars make the average", async ({ world }) => {
  const { rider, driver, id } = await rideAt(world, 'in_progress');
  const rate = (who, stars, rideId = id) => outcome(who.api.rides.rate({ id: rideId, stars }));
  expect(await rate(rider, 5)).toBe('WRONG_RIDE_STATUS');
  await driver.api.rides.complete({ id });
  expect(await rate(await world.operator(), 5)).toBe('FORBIDDEN');
  for (const stars of [0, 4.5, 6]) expect(await rate(rider, stars)).toBe('INVALID_INPUT');

  const second = await rideAt(world, 'completed', { driver });
  const third = await rideAt(world, 'completed', { driver });
  const asRider = await rideAt(world, 'completed', { rider: driver });
  const rated = await Promise.all([
    rate(rider, 5),
    rate(second.rider, 4, second.id),
    rate(third.rider, 4, third.id),
    rate(driver, 1),
    rate(asRider.driver, 1, asRider.id),
  ]);
  expect(rated).toEqual(many(5, () => 'OK'));
  expect([await rate(rider, 5), await rate(rider, 1)]).toEqual(['OK', 'ALREADY_RATED']);
  expect(await driver.api.drivers.me()).toMatchObject({ ratingAvg: 4.33, ratingCount: 3 });
  expect(await rider.api.rides.get({ id })).toMatchObject({ myStars: 5 });
  expect(await driver.api.rides.get({ id })).toMatchObject({ myStars: 1 });

  const { accounts } = (await world.operator()).api.operator;
  expect((await accounts.ratings({ userId: driver.id })).items).toHaveLength(4);
  expect((await accounts.ratings({ userId: rider.id })).items).toMatchObject([
    { rideId: id, fromUserId: driver.id, stars: 1, comment: '' },
  ]);
});

test("a receipt is e-mailed line by line, in its rider's language, 20 times an hour", async ({
  world,
}) => {
  const driver = await world.driver({ fullName: 'Winston Browne' });
  const { rider, id } = await rideAt(world, 'in_progress', { driver });
  const send = (who = rider) => who.api.rides.emailReceipt({ id });
  expect(await outcome(send())).toBe('WRONG_RIDE_STATUS');
  await driver.api.rides.complete({ id });
  expect(await outcome(send(driver))).toBe('FORBIDDEN');

  await send();
  expect(world.mail.sent.at(-1)).toMatchObject({
    to: rider.email,
    subject: 'Island Ride receipt R1001',
  });
  expect(world.mail.sent.at(-1).text.split('\n\n').slice(0, 4)).toEqual([
    'Island Ride receipt R1001\nMon 11 Jan 2027, 10:00 (island time)',
    'From: Port Zante\nTo: Frigate Bay\nDriver: Winston Browne, TA 482',
    'Base fare: EC$12.00\n5.23 km × EC$4.50: EC$23.54\n8 min × EC$0.50: EC$4.00',
    'Total: EC$39.54\nTo pay in cash',
  ]);

  await driver.api.rides.recordPayment({ id, paymentState: 'paid' });
  await rider.api.accounts.editProfile({ language: 'es', showUsd: true });
  await send();
  expect(world.mail.sent.at(-1).text).toContain(': EC$12.00 (US$4.44)\n');
  expect(world.mail.sent.at(-1).text).toContain('Total: EC$39.54 (US$14.64)\nPagado en efectivo');

  vi.spyOn(world.mail, 'send').mockRejectedValueOnce(new Error('Connection refused'));
  expect(await outcome(send())).toBe('MAIL_NOT_SENT');
  expect(await tally(many(20, () => send()))).toEqual({ OK: 18, TOO_MANY_RECEIPTS: 2 });
  await world.pass(HOUR);
  expect(await outcome(send())).toBe('OK');
});

test.for([
  [false, 'The fare is EC$39.54.'],
  [true, 'The fare is EC$39.54 (US$14.64).'],
])(
  'a notice names an amount in the dollars that its reader chose (US$: %s)',
  async ([showUsd, body], { world }) => {
    const { rider, driver, id } = await rideAt(world, 'in_progress');
    await rider.api.accounts.editProfile({ showUsd });
    await driver.api.rides.complete({ id });
    expect((await rider.api.notifications.list({})).items[0]).toMatchObject({ body });
  },
);
