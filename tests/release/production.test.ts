import { execSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { createScratchDatabase } from '@island-ride/dev/server/databases';
import { startDeployment } from '@island-ride/dev/server/deployment';
import { apiAt, signUp } from '@island-ride/dev/server/people';
import pg from 'pg';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { ROOT } from '../support/build';
import { FRIGATE_BAY, PORT_ZANTE } from '../support/places';
import { bookRide } from '../support/rides';
import { openSocket } from '../support/socket';

const folder = mkdtempSync(join(tmpdir(), 'island-ride-release-'));
const fixAt = ({ lat, lon }) => ({ lat, lon, at: new Date().toISOString() });
let site, operator, rider, driver;

beforeAll(async () => {
  site = await startDeployment();
  [operator, rider, driver] = await Promise.all([
    site.addOperator(),
    signUp(site, { email: 'rider@example.com', fullName: 'Rider One', phone: '7650001' }),
    signUp(site, { email: 'driver@example.com', fullName: 'Driver Two', phone: '7650002' }),
  ]);
  await driver.api.drivers.register({
    vehicleMake: 'Toyota HiAce',
    vehiclePlate: 'TA 482',
    seats: 6,
  });
  await operator.api.operator.drivers.approve({ userId: driver.id });
  await driver.api.rides.sendFixes({ fixes: [fixAt(PORT_ZANTE)] });
  await driver.api.drivers.setOnline({ online: true });
});

afterAll(async () => {
  rmSync(folder, { recursive: true });
  await site.close();
});

test('the built server signs people in through SMTP, pushes an offer and completes a ride', async () => {
  await driver.api.accounts.setPushToken({ pushToken: 'ExponentPushToken[driver]' });
  const { id, fareEstimate } = await bookRide(rider);
  await expect
    .poll(() => site.pushes, { timeout: 10_000 })
    .toContainEqual(
      expect.objectContaining({ to: 'ExponentPushToken[driver]', channelId: 'offers' }),
    );
  for (const step of ['accept', 'arrive', 'start', 'complete'])
    await driver.api.rides[step]({ id });
  await driver.api.rides.recordPayment({ id, paymentState: 'paid' });

  expect(await rider.api.rides.get({ id })).toMatchObject({
    status: 'completed',
    paymentState: 'paid',
    fareFinal: fareEstimate,
  });
  expect(site.server.logs.map(JSON.parse).filter(({ level }) => level > 30)).toEqual([]);
});

test('on SIGTERM it finishes a request under way, lets sockets go and stores their fixes', async () => {
  const server = await site.addServer();
  const [socket, inDeadSpot] = await Promise.all([openSocket(server.url), openSocket(server.url)]);
  inDeadSpot.link.pause();
  onTestFinished(() => inDeadSpot.link.terminate());
  socket.send({ type: 'auth', token: driver.token });
  await socket.next('ready');
  const slow = request(`${server.url}/me`, {
    method: 'PATCH',
    headers: {
      authorization: `Bearer ${rider.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slow, 'continue');
  socket.send({ type: 'location', ...fixAt(FRIGATE_BAY) });
  await socket.drain();

  server.process.kill('SIGTERM');
  expect(await socket.closed).toBe(1012);
  const [answer] = await once(slow.end('{"fullName": "Rider Renamed"}'), 'response');
  expect(await json(answer)).toMatchObject({ fullName: 'Rider Renamed' });
  await expect.poll(() => server.process.exitCode, { timeout: 15_000 }).toBe(0);

  const db = new pg.Pool({ connectionString: site.databaseUrl });
  onTestFinished(() => db.end());
  const { rows } = await db.query('select last_lat from drivers');
  expect(rows).toEqual([{ last_lat: FRIGATE_BAY.lat }]);
});

function runAsDocumented(program, databaseUrl) {
  const manual = readFileSync(join(ROOT, 'docs/deployment.md'), 'utf8').split('\n');
  const command = manual.find((line) => line.startsWith(`${program} `));
  execSync(command, { cwd: folder, env: { ...process.env, DATABASE_URL: databaseUrl } });
}

test('a backup made as documented restores into an empty database, photos included', async () => {
  const file = new File([readFileSync(join(ROOT, 'app/public/icons/512.png'))], 'photo.png');
  const { photoUrl } = await operator.api.photos.upload({ file });
  const pickupAt = new Date(Date.now() + 86_400_000).toISOString();
  const ride = await bookRide(rider, { pickupAt });
  const empty = await createScratchDatabase();
  onTestFinished(empty.drop);

  runAsDocumented('pg_dump', site.databaseUrl);
  runAsDocumented('pg_restore', empty.url);
  const { url, stop } = await site.addServer({ DATABASE_URL: empty.url });
  onTestFinished(() => stop());

  const api = apiAt(url, rider.token);
  expect(await api.rides.get({ id: ride.id })).toEqual(ride);
  expect(await bookRide({ api })).toMatchObject({ status: 'requested' });
  const [original, restored] = await Promise.all([site.url, url].map((at) => fetch(at + photoUrl)));
  expect(restored.headers.get('content-type')).toBe('image/webp');
  expect(Buffer.from(await restored.arrayBuffer())).toEqual(
    Buffer.from(await original.arrayBuffer()),
  );
});

test('/health fails when the database has gone', async () => {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  const { url, stop } = await site.addServer({ DATABASE_URL: database.url });
  expect((await fetch(`${url}/health`)).status).toBe(200);
  await database.drop();
  expect((await fetch(`${url}/health`)).status).toBe(503);
  expect(await stop()).toBe(0);
});

test('a start that cannot work says what to do', () => {
  function complaintOf(root, settings) {
    const { status, stderr } = spawnSync(process.execPath, [join(root, 'server/start.mjs')], {
      encoding: 'utf8',
      env: { ...site.settings, PORT: String(site.server.port), PUBLIC_URL: site.url, ...settings },
    });
    expect(status).toBe(1);
    expect(stderr).not.toMatch(/^ +at /m);
    return stderr;
  }
  cpSync(join(ROOT, 'server/start.mjs'), join(folder, 'server/start.mjs'));
  expect(complaintOf(folder)).toContain('npm run build');
  expect(complaintOf(ROOT, { SESSION_SECRET: '' })).toContain('openssl rand -hex 32');
  expect(complaintOf(ROOT)).toMatch(/already in use.*\n.*set HOST and PORT/);
});
