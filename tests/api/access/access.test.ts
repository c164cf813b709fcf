import { randomUUID } from 'node:crypto';
import { listRoutes } from '@island-ride/core/api';
import { signUp } from '@island-ride/dev/server/people';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { suspend } from '../../support/people';
import { BRIMSTONE_HILL } from '../../support/places';
import { everythingStored } from '../../support/stored';
import { startWorld } from '../../support/world';
import { OWNED_RECORDS, PRIVATE_RECORDS, PUBLIC_RECORDS, VALID_FIELDS } from './records';

/** Who is refused at each level of access, and how. */
const WRONG_ROLES = {
  account: {},
  customer: { newcomer: 'PROFILE_INCOMPLETE', suspended: 'ACCOUNT_SUSPENDED' },
  driver: { owner: 'FORBIDDEN', rider: 'FORBIDDEN', operator: 'FORBIDDEN' },
  operator: { owner: 'FORBIDDEN', rider: 'FORBIDDEN', driver: 'FORBIDDEN' },
};

const routes = listRoutes().map((route) => ({
  ...route,
  name: `${route.method} ${route.path}`,
  kind: /^.*?\}/.exec(route.path.replace(/^\/operator/, ''))?.[0],
}));
const where = (isWanted) => routes.filter(isWanted).map((route) => [route.name, route]);

let world, people, stored;
const records = {};

beforeAll(async () => {
  world = await startWorld();
  people = {
    nobody: {},
    owner: await world.rider({ fullName: 'Annabel Liburd' }),
    rider: await world.rider(),
    driver: await world.driver({ at: BRIMSTONE_HILL }),
    operator: await world.operator(),
    newcomer: await signUp(world, { email: 'newcomer@example.com' }),
    suspended: await world.rider(),
  };
  await suspend(world, people.suspended);
  for (const [kind, make] of Object.entries(OWNED_RECORDS)) {
    records[kind] = await make(world, people.owner);
  }
  await world.settle();
  stored = await everythingStored(world);
});

afterAll(() => world.close());

async function call(who, { method, path }, record) {
  const { token } = people[who];
  const values = { userId: people.owner.id, ...record };
  const address = path.replace(/\{(\w+)\}/g, (_, name) => values[name] ?? randomUUID());
  const answer = await fetch(world.url + address, {
    method,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: method === 'GET' ? undefined : JSON.stringify(VALID_FIELDS),
  });
  const text = await answer.text();
  return { text, code: answer.ok ? 'OK' : JSON.parse(text).code };
}

async function expectRefused(route, refusals) {
  for (const record of records[route.kind] ?? [{}]) {
    for (const [who, code] of Object.entries(refusals)) {
      const answer = await call(who, route, record);
      expect(answer.code, `Add to VALID_FIELDS. ${answer.text}`).not.toBe('INVALID_INPUT');
      expect(answer.code, `called as ${who}`).toBe(
        code === 'NOT_FOUND' ? (record.refusedAs?.[route.name] ?? code) : code,
      );
    }
  }
  if (route.method !== 'GET') expect(await everythingStored(world)).toEqual(stored);
}

const strangersTo = ({ access }) => (access === 'driver' ? ['driver'] : ['rider', 'driver']);

test('the routes under /operator, and no others, are for operators', () => {
  expect(where(({ access }) => access === 'operator').map(([name]) => name)).toEqual(
    where(({ path }) => /^\/operator\b/.test(path)).map(([name]) => name),
  );
});

test('every record that a path can name is listed, as owned or as public', () => {
  const listed = [...Object.keys(OWNED_RECORDS), ...PUBLIC_RECORDS];
  const unlisted = where(
    ({ kind, access }) => kind && access !== 'operator' && !listed.includes(kind),
  );
  expect(
    unlisted.map(([name]) => name),
    'Add their records to records.ts',
  ).toEqual([]);
  for (const [kind, made] of Object.entries(records)) expect(made, kind).not.toEqual([]);
});

describe('nobody, and each wrong role, is refused', () => {
  test.each(where(({ access }) => access !== 'anyone'))('%s', (_, route) =>
    expectRefused(route, { nobody: 'NOT_SIGNED_IN', ...WRONG_ROLES[route.access] }),
  );
});

describe("to a stranger, someone else's record does not exist", () => {
  test.each(where(({ kind, access }) => kind in OWNED_RECORDS && access !== 'operator'))(
    '%s',
    (_, route) => {
      const strangers = [
        ...strangersTo(route),
        ...(PRIVATE_RECORDS.includes(route.kind) ? ['operator'] : []),
      ];
      return expectRefused(route, Object.fromEntries(strangers.map((who) => [who, 'NOT_FOUND'])));
    },
  );
});

describe("what a stranger reads holds nothing of someone else's", () => {
  test.each(
    where(({ method, kind, access }) => method === 'GET' && !kind && access !== 'operator'),
  )('%s', async (_, route) => {
    const { id, email, phone, fullName } = people.owner;
    const ids = Object.values(records).flatMap((made) => made.map((record) => record.id));
    for (const who of strangersTo(route)) {
      const { text } = await call(who, route);
      expect([id, email, phone, fullName, ...ids].filter((trace) => text.includes(trace))).toEqual(
        [],
      );
    }
  });
});

test('no read has changed anything either', async () => {
  expect(await everythingStored(world)).toEqual(stored);
});
