import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@island-ride/core/time';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { rideAt } from '../../support/rides';
import { many, test } from '../../support/test';

test('a client that stops reading is dropped, and its room misses nothing', async ({ world }) => {
  const { rider, driver, id } = await rideAt(world, 'accepted');
  const room = `ride:${id}`;
  const [stalled, reading] = [
    await world.socket(rider, [room]),
    await world.socket(driver, [room]),
  ];
  const message = await driver.api.rides.messages.send({ id, text: '🚕'.repeat(500) });
  await reading.drain();

  // 20 MB, since the operating system holds several before the server sees any backlog.
  stalled.link.pause();
  for (let batch = 0; batch < 100; batch += 1) {
    many(100, () => world.services.bus.publish(room, { type: 'chat', ...message }));
    expect(await reading.drain()).toHaveLength(100);
  }
  stalled.link.resume();
  expect(await stalled.closed).toBe(1006);

  const again = await world.socket(rider, [room]);
  await driver.api.rides.arrive({ id });
  expect(await again.next('status')).toMatchObject({ status: 'arrived' });
});

test('a slow statement or a slow change is not taken for a dead connection', async ({ world }) => {
  const answer = async ({ db }) => (await sql`select 1 as one`.execute(db)).rows;
  const answers = await Promise.all([
    world.change((tx) => sql`select pg_sleep(3)`.execute(tx.db).then(() => answer(tx))),
    world.change((tx) => sleep(3 * SECOND).then(() => answer(tx))),
  ]);
  expect(answers.flat()).toEqual([{ one: 1 }, { one: 1 }]);
});
