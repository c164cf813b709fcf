import { sql } from 'kysely';
import { expect } from 'vitest';
import { bookRide, rideAt } from '../../support/rides';
import { many, outcome, test } from '../../support/test';

test('chat is saved, relayed and pushed once, and locks when the ride ends', async ({ world }) => {
  const { rider, driver, id } = await rideAt(world, 'in_progress');
  await driver.api.accounts.setPushToken({ pushToken: 'driver' });
  const socket = await world.socket(driver, [`ride:${id}`]);
  const say = (who, text, idempotencyKey) =>
    who.api.rides.messages.send({ id, text }, { context: { idempotencyKey } });

  const [message] = await Promise.all(many(3, () => say(rider, ' At gate 2 ', 'one tap')));
  await world.settle();
  expect(await socket.drain()).toEqual([{ ...message, type: 'chat', room: `ride:${id}` }]);
  expect(world.push.sent).toMatchObject([
    { title: rider.fullName, body: 'At gate 2', channel: 'chat', targetId: id },
  ]);

  const kept = ['🚕'.repeat(500), `<b>"'; drop table rides; --\\u0000 {max}`];
  for (const text of kept) await say(driver, text);
  for (const text of [' ', 'x'.repeat(501), 'a\0b', '\ud83d']) {
    expect(await outcome(say(rider, text))).toBe('INVALID_INPUT');
  }
  expect(await outcome(say(await world.operator(), 'Hello'))).toBe('FORBIDDEN');

  await driver.api.rides.complete({ id });
  expect(await outcome(say(rider, 'Thanks'))).toBe('CHAT_CLOSED');
  expect(await say(rider, 'At gate 2', 'one tap')).toEqual(message);
  const newest = await rider.api.rides.messages.list({ id, limit: 2 });
  expect(newest.items.map(({ text }) => text)).toEqual(kept.toReversed());
  const older = await rider.api.rides.messages.list({ id, cursor: newest.nextCursor });
  expect(older).toEqual({ items: [message], nextCursor: null });
});

test('chat needs a driver, and holds 1,000 messages', async ({ world }) => {
  const { rider, ride } = await rideAt(world, 'accepted');
  const say = ({ id }) => outcome(rider.api.rides.messages.send({ id, text: 'Hello' }));
  expect(await say(await bookRide(rider))).toBe('CHAT_CLOSED');

  await sql`
    insert into chat_messages (id, ride_id, sender_id, text, sent_at)
    select gen_random_uuid(), ${ride.id}, ${rider.id}, 'Hello', now()
    from generate_series(1, 999)`.execute(world.db);
  expect([await say(ride), await say(ride)]).toEqual(['OK', 'CHAT_FULL']);
});
