import { listRoutes } from '@island-ride/core/api';
import { SECOND } from '@island-ride/core/time';
import { administer } from '@island-ride/dev/server/databases';
import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import { createOwnDatabase } from '../support/databases';
import { PORT_ZANTE } from '../support/places';
import { rideAt } from '../support/rides';
import { everythingStored } from '../support/stored';
import { outcome, test, worldForTest } from '../support/test';

test('/openapi.json describes every route, and who may call it', async ({ world }) => {
  const { openapi, paths } = await (await fetch(`${world.url}/openapi.json`)).json();
  expect(openapi).toMatch(/^3\.1/);
  for (const { method, path, summary, access } of listRoutes()) {
    const described = paths[path]?.[method.toLowerCase()];
    expect(described, path).toMatchObject({ summary, description: `Access: ${access}.` });
  }
  const { schema } = paths['/rides'].post.requestBody.content['application/json'];
  expect(schema.required).toEqual(expect.arrayContaining(['pickup', 'dropoff', 'fareEstimate']));
  expect(schema.properties.passengers).toMatchObject({ minimum: 1, maximum: 6 });
});

test('a malformed body is refused with its cause, and changes nothing', async ({ world }) => {
  const { token } = await world.rider();
  const before = await everythingStored(world);
  for (const [body, status, cause] of [
    ['{"fullName":', 400, 'not JSON'],
    ['[]', 400, 'a JSON object'],
    [`{"a":${'['.repeat(5000)}${']'.repeat(5000)}}`, 400, 'nests deeper'],
    ['{"fullName":"Ann","phone":7651234}', 400, 'phone'],
    ['{"fullName":"A\\u0000"}', 400, 'plain text'],
    [JSON.stringify({ fullName: 'x'.repeat(70_000) }), 413, '65536 bytes'],
  ]) {
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    const answer = await fetch(`${world.url}/me`, { method: 'PATCH', headers, body });
    expect([answer.status, (await answer.json()).message]).toEqual([
      status,
      expect.stringContaining(cause),
    ]);
  }
  expect(await everythingStored(world)).toEqual(before);
});

test('logs hold no token, code, chat or position, even of what fails', async () => {
  const world = await worldForTest({ database: await createOwnDatabase() });
  const { rider, driver, id } = await rideAt(world, 'in_progress');
  const pushToken = 'ExponentPushToken[secret]';
  await driver.api.accounts.setPushToken({ pushToken });
  vi.spyOn(world.push, 'send').mockRejectedValue(new Error(`${pushToken} is unknown`));
  await rider.api.rides.messages.send({ id, text: 'At gate 2' });
  await fetch(`${world.url}/nowhere?token=${rider.token}`);

  await sql`
    alter table chat_messages add check (false) not valid;
    alter table fixes add check (false) not valid`.execute(world.db);
  expect(await outcome(rider.api.rides.messages.send({ id, text: 'At gate 2' }))).toBe('INTERNAL');
  const socket = await world.socket(driver);
  socket.send({ type: 'location', ...PORT_ZANTE, at: world.clock.now() });
  await socket.drain();
  await world.pass(SECOND);

  expect(world.logs.map(({ msg }) => msg)).toEqual(
    expect.arrayContaining(['A delivery failed', 'A request failed', 'A job failed']),
  );
  const logged = JSON.stringify(world.logs.map(({ time, pid, hostname, ...line }) => line));
  const code = world.mail.codeFor(rider.email);
  const secrets = [rider.token, driver.token, pushToken, code, rider.email, 'gate 2'];
  for (const secret of [...secrets, ...Object.values(PORT_ZANTE)]) {
    expect(logged).not.toContain(String(secret));
  }
});

test('times are read rightly whatever zone and date style PostgreSQL is set to', async () => {
  const database = await createOwnDatabase();
  const world = await worldForTest({ database });
  const { accounts } = (await world.rider()).api;
  await administer(`alter database ${database.name} set datestyle = 'SQL, DMY'`);
  await administer(`alter database ${database.name} set timezone = 'Asia/Kathmandu'`);
  await world.restart();
  expect((await accounts.me()).createdAt).toBe(world.clock.now().toISOString());
});
