import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE, SECOND } from '@island-ride/core/time';
import { notify } from '@island-ride/server/features/notifications/index';
import { expect, vi } from 'vitest';
import { mailedTo, onAnotherDevice, toldTo } from '../../support/people';
import { bookRide } from '../../support/rides';
import { everythingStored, findStored } from '../../support/stored';
import { many, tally, test } from '../../support/test';

function tell(world, person, { count = 1, ...details } = {}) {
  const notice = {
    userId: person.id,
    wording: {
      en: { title: 'Booked', body: 'See you' },
      es: { title: 'Reservado', body: 'Nos vemos' },
    },
    targetType: 'ride',
    targetId: randomUUID(),
    ...details,
  };
  return world.change((tx) => notify(tx, ...many(count, () => notice)));
}

async function withPush(person, pushToken) {
  await person.api.accounts.setPushToken({ pushToken });
  return person;
}

test('the inbox is paged, counted and marked read', async ({ world }) => {
  const rider = await world.rider();
  const { notifications } = rider.api;
  const targetId = randomUUID();
  await tell(world, rider, { count: 21 });
  await tell(world, rider, { count: 2, targetId });

  const first = await notifications.list({});
  const rest = await notifications.list({ cursor: first.nextCursor });
  expect([first.items[0].targetId, first.items.length, rest.items.length]).toEqual([
    targetId,
    20,
    3,
  ]);
  await notifications.read({ id: rest.items[0].id });
  await notifications.readAll({ targetId });
  expect(await notifications.unread()).toEqual({ count: 20 });
  await notifications.readAll({});
  expect(await notifications.unread()).toEqual({ count: 0 });
});

test('each device of an account is pushed to, and a phone has one owner', async ({ world }) => {
  const ana = await withPush(await world.rider({ language: 'es' }), 'phone');
  await withPush(await onAnotherDevice(world, ana), 'tablet');
  const pushed = () =>
    world.push.sent
      .splice(0)
      .map(({ token, title }) => `${token}: ${title}`)
      .sort();
  await tell(world, ana, { important: true });
  await world.pass(SECOND);
  expect(pushed()).toEqual(['phone: Reservado', 'tablet: Reservado']);
  expect(mailedTo(world, ana)).toEqual([]);

  const buyers = [await world.rider(), await world.rider(), await world.rider()];
  expect(await tally(buyers.map((buyer) => withPush(buyer, 'phone')))).toEqual({ OK: 3 });
  for (const person of [ana, ...buyers]) await tell(world, person);
  expect(pushed()).toEqual(['phone: Booked', 'tablet: Reservado']);
});

test('pushes leave in hundreds, and are retried less and less often', async ({ world }) => {
  await world.addServer();
  const rider = await withPush(await world.rider(), 'phone');
  const send = vi.spyOn(world.push, 'send').mockRejectedValueOnce(new Error('Down'));
  await tell(world, rider, { count: 250 });
  await world.pass(2 * SECOND);
  expect(send.mock.calls.map(([batch]) => batch.length)).toEqual([100, 100, 50, 100]);
  expect(world.push.sent).toHaveLength(250);

  send.mockClear().mockRejectedValue(new Error('Down'));
  await tell(world, rider);
  for (let second = 0; second < 14; second += 1) await world.pass(SECOND);
  expect(send).toHaveBeenCalledTimes(5);
  for (let hour = 0; hour < 48; hour += 1) await world.pass(HOUR);
  expect(send).toHaveBeenCalledTimes(51);
  const { deliveries, notifications } = await everythingStored(world);
  expect([deliveries.length, notifications.length]).toEqual([0, 251]);
});

test('what 30 s without push or mail held back goes out within 10 s', async ({ world }) => {
  const [rider, visitor] = [await withPush(await world.rider(), 'phone'), await world.rider()];
  const outages = [world.push, world.mail].map((provider) =>
    vi.spyOn(provider, 'send').mockRejectedValue(new Error('Down')),
  );
  for (const person of [rider, visitor]) await tell(world, person, { important: true });
  for (let second = 0; second < 30; second += 1) await world.pass(SECOND);

  for (const outage of outages) outage.mockRestore();
  await world.pass(10 * SECOND);
  expect([world.push.sent.length, mailedTo(world, visitor)]).toEqual([1, ['Booked']]);
});

test('what matters is e-mailed, once, where there is no push or it proves dead', async ({
  world,
}) => {
  const visitor = await world.rider();
  vi.spyOn(world.mail, 'send').mockRejectedValueOnce(new Error('Down'));
  await tell(world, visitor);
  await tell(world, visitor, { important: true });
  await world.pass(SECOND);
  expect(mailedTo(world, visitor)).toEqual([]);
  await world.pass(2 * SECOND);
  expect(mailedTo(world, visitor)).toEqual(['Booked']);

  const rider = await withPush(await world.rider(), 'phone');
  await withPush(await onAnotherDevice(world, rider), 'tablet');
  vi.spyOn(world.push, 'send').mockResolvedValue([
    { status: 'unregistered' },
    { status: 'accepted', ticket: 'T1' },
  ]);
  const receipts = vi.spyOn(world.push, 'receipts').mockResolvedValue([{ status: 'unregistered' }]);
  await tell(world, rider, { important: true });
  await world.pass(14 * MINUTE);
  expect([receipts.mock.calls, mailedTo(world, rider)]).toEqual([[], []]);

  await world.pass(MINUTE);
  await world.pass(HOUR);
  expect([receipts.mock.calls, mailedTo(world, rider)]).toEqual([[[['T1']]], ['Booked']]);
  expect(await findStored(world, [',phone,', ',tablet,'])).toEqual([]);
});

test('an offer is pushed for no longer than it stands, never listed, and purged', async ({
  world,
}) => {
  const [rider, driver] = [await world.rider(), await withPush(await world.driver(), 'van')];
  const send = vi.spyOn(world.push, 'send').mockRejectedValue(new Error('Down'));
  const { id } = await bookRide(rider);
  await world.pass(5 * SECOND);
  await rider.api.rides.cancel({ id });
  await world.pass(5 * SECOND);

  expect(send.mock.calls.flat(2)).toMatchObject([
    {
      title: 'New ride: EC$39.54',
      channel: 'offers',
      targetId: id,
      prospective: true,
      ttlSeconds: 20,
    },
    { ttlSeconds: 15 },
  ]);
  expect(await toldTo(driver)).toEqual(['You are approved to drive']);
  await world.pass(MINUTE);
  expect(await findStored(world, ['New ride'])).toEqual([]);
});
