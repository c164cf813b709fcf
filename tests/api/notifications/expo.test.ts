import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { MINUTE } from '@island-ride/core/time';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { bookRide } from '../../support/rides';
import { findStored } from '../../support/stored';
import { many, worldForTest } from '../../support/test';

const error = (code) => ({
  status: 'error',
  message: 'Quotes the token',
  details: { error: code },
});
const TICKETS = { dead: error('DeviceNotRegistered'), hasty: error('MessageRateExceeded') };
const RECEIPTS = { good: { status: 'ok' }, uninstalled: error('DeviceNotRegistered') };
const received = [];
const hanging = [];

/** Expo's push service as its SDK reads it. A token names what happens to it, and its ticket. */
function answer(path, body) {
  if (path.endsWith('/getReceipts')) {
    return [200, { data: Object.fromEntries(body.ids.map((id) => [id, RECEIPTS[id]])) }];
  }
  const tokens = body.map(({ to }) => to);
  if (tokens.includes('outage')) return [503, { errors: [{ code: 'DOWN', message: 'Down' }] }];
  if (tokens.includes('foreign') && tokens.length > 1) {
    return [400, { errors: [{ code: 'PUSH_TOO_MANY_EXPERIENCE_IDS', message: 'Two projects' }] }];
  }
  received.push(...body);
  return [200, { data: tokens.map((id) => TICKETS[id] ?? { status: 'ok', id }) }];
}

const standIn = createServer(async (request, response) => {
  const isZipped = request.headers['content-encoding'] === 'gzip';
  const sent = await json(isZipped ? request.pipe(createGunzip()) : request);
  if (sent[0]?.to === 'hanging') return void hanging.push(response);
  const [status, body] = answer(request.url, sent);
  response.writeHead(status).end(JSON.stringify(body));
});

let push;

beforeAll(async () => {
  await once(standIn.listen(0, '127.0.0.1'), 'listening');
  vi.stubEnv('EXPO_BASE_URL', `http://127.0.0.1:${standIn.address().port}`);
  // The SDK reads its address on import. Had another file imported it first, it would call Expo.
  const { fetch } = globalThis;
  vi.stubGlobal('fetch', (url, init) => {
    expect(new URL(url).hostname).toBe('127.0.0.1');
    return fetch(url, init);
  });
  push = (await import('@island-ride/server/adapters/expoPush')).createExpoPush();
});

afterAll(() => {
  vi.unstubAllEnvs().unstubAllGlobals();
  standIn.close();
});

function send(...tokens) {
  const notice = {
    title: 'Booked',
    body: 'See you',
    channel: 'bookings',
    targetType: 'ride',
    targetId: '1',
  };
  return push.send(tokens.map((token) => ({ ...notice, token })));
}

test('an offer goes out urgently, and a receipt drops its dead token', async () => {
  const world = await worldForTest({ ports: { push } });
  const driver = await world.driver();
  await driver.api.accounts.setPushToken({ pushToken: 'uninstalled' });
  const { id } = await bookRide(await world.rider());
  await world.settle();
  expect(received.at(-1)).toEqual({
    to: 'uninstalled',
    title: 'New ride: EC$39.54',
    body: 'Port Zante → Frigate Bay',
    data: { targetType: 'ride', targetId: id, prospective: true },
    channelId: 'offers',
    priority: 'high',
    interruptionLevel: 'time-sensitive',
    sound: 'default',
    ttl: 20,
    tag: id,
  });

  await world.pass(5 * MINUTE);
  expect(await findStored(world, ['uninstalled'])).toContain('sessions: uninstalled');
  await world.pass(10 * MINUTE);
  expect(await findStored(world, ['uninstalled'])).not.toContain('sessions: uninstalled');
});

test('tickets and receipts become outcomes, in order', async () => {
  expect(await send('good', 'dead', 'hasty')).toEqual([
    { status: 'accepted', ticket: 'good' },
    { status: 'unregistered' },
    { status: 'failed', reason: 'MessageRateExceeded' },
  ]);
  expect(await push.receipts(['uninstalled', 'not ready', 'good'])).toEqual([
    { status: 'unregistered' },
    { status: 'accepted', ticket: 'not ready' },
    { status: 'delivered' },
  ]);
  await expect(send('outage')).rejects.toMatchObject({ statusCode: 503 });
});

test("another project's token does not hold back the rest of a full batch", async () => {
  const tokens = many(100, (index) => (index === 37 ? 'foreign' : `phone ${index}`));
  received.length = 0;
  expect((await send(...tokens)).map(({ ticket }) => ticket)).toEqual(tokens);
  expect(received).toHaveLength(100);
});

test('requests that hang do not hold up the next', async () => {
  const stuck = Promise.allSettled(many(8, () => send('hanging')));
  expect(await send('good')).toEqual([{ status: 'accepted', ticket: 'good' }]);
  await expect.poll(() => hanging).toHaveLength(8);
  for (const response of hanging) response.destroy();
  await stuck;
});
