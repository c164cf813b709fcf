import { SESSION_REFUSED } from '@island-ride/core/api';
import { DAY } from '@island-ride/core/time';
import { administer } from '@island-ride/dev/server/databases';
import { apiAt } from '@island-ride/dev/server/people';
import { expect } from 'vitest';
import { createOwnDatabase } from '../../support/databases';
import { onAnotherDevice, through } from '../../support/people';
import { rideAt } from '../../support/rides';
import { outcome, test, worldForTest } from '../../support/test';

const me = ({ api }) => outcome(api.accounts.me());

test('signing out ends that session on every server, with its sockets and pushes', async ({
  world,
}) => {
  const other = await world.addServer();
  const phone = await world.rider();
  const tablet = await onAnotherDevice(world, phone);
  await phone.api.accounts.setPushToken({ pushToken: 'phone' });
  await tablet.api.accounts.setPushToken({ pushToken: 'tablet' });
  const sockets = [await world.socket(phone), await world.socket(phone, [], other.url)];

  await phone.api.accounts.signOut();
  expect(await me(phone)).toBe('NOT_SIGNED_IN');
  for (const { closed } of sockets) expect(await closed).toBe(SESSION_REFUSED);
  expect(await me(through(other, phone))).toBe('NOT_SIGNED_IN');

  await rideAt(world, 'accepted', { rider: tablet });
  await world.settle();
  expect(world.push.sent.map(({ token }) => token)).toEqual(['tablet']);
});

test('a server that cannot hear the others trusts no session from memory', async () => {
  const database = await createOwnDatabase();
  const world = await worldForTest({ database });
  const rider = await world.rider();
  const elsewhere = through(await world.addServer(), rider);
  expect(await me(elsewhere)).toBe('OK');

  // As when PostgreSQL has run out of connections: the pools keep theirs, and the links get none.
  await administer(`alter database ${database.name} allow_connections false`);
  await administer(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = $1 and query ~ '^(listen|select pg_notify)'`,
    [database.name],
  );
  const linksDown = () => world.logs.filter(({ msg }) => msg?.endsWith('processes is down'));
  await expect.poll(linksDown).toHaveLength(2);

  await rider.api.accounts.signOut();
  expect(await me(elsewhere)).toBe('NOT_SIGNED_IN');
});

test("a session ends after 90 idle days, and an operator's after 7", async ({ world }) => {
  const [idle, regular, operator] = [
    await world.rider(),
    await world.rider(),
    await world.operator(),
  ];
  await world.pass(7 * DAY);
  expect([await me(regular), await me(operator)]).toEqual(['OK', 'NOT_SIGNED_IN']);
  await world.pass(83 * DAY);
  expect([await me(regular), await me(idle)]).toEqual(['OK', 'NOT_SIGNED_IN']);
  const kept = await world.db.selectFrom('sessions').select('user_id').execute();
  expect(kept).toEqual([{ user_id: regular.id }]);
});

test('a token that the server did not sign is refused', async ({ world }) => {
  const [header, , signature] = (await world.rider()).token.split('.');
  const [, claims] = (await world.operator()).token.split('.');
  const unsigned = Buffer.from('{"alg":"none"}').toString('base64url');
  for (const token of ['nonsense', `${header}.${claims}.${signature}`, `${unsigned}.${claims}.`]) {
    expect(await me({ api: apiAt(world.url, token) })).toBe('NOT_SIGNED_IN');
  }
});
