import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { get } from 'node:http';
import { promisify } from 'node:util';
import { dropDatabase, scratchName } from '@island-ride/dev/server/databases';
import { freePort } from '@island-ride/dev/server/settings';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { ROOT } from '../support/build';
import { openTab } from './support/tab';
import { test } from './support/test';

/** Vitest's NODE_ENV would make Babel compile the app for Jest, and CI switches reloading off. */
function devOptions(settings) {
  const { NODE_ENV: _mode, CI: _ci, ...env } = process.env;
  return { cwd: ROOT, env: { ...env, PORT: '0', DEV_DATABASE: scratchName(), ...settings } };
}

/** Says whether any process of the group was there to get the signal. */
function signalGroup(leader, signal) {
  try {
    return process.kill(-leader.pid, signal);
  } catch {
    return false;
  }
}

async function startDev() {
  const options = devOptions();
  const npm = spawn('npm', ['run', 'dev'], { ...options, detached: true });
  onTestFinished(async () => {
    signalGroup(npm, 'SIGKILL');
    for (const suffix of ['', '_draft']) await dropDatabase(options.env.DEV_DATABASE + suffix);
  });
  const dev = { npm, output: '' };
  await new Promise((resolve, reject) => {
    npm.on('close', () => reject(new Error(dev.output)));
    for (const stream of [npm.stdout, npm.stderr]) {
      stream.on('data', (text) => (dev.output += text).includes('Ctrl-C') && resolve());
    }
  });
  return dev;
}

async function statusOf(url, headers) {
  const [response] = await once(get(url, { headers }), 'response');
  return response.resume().statusCode;
}

test(
  'npm run dev takes a new user to an accepted ride, and leaves no process behind',
  { timeout: 600_000 },
  async ({ browser }) => {
    const dev = await startDev();
    const [address, ...others] = dev.output.match(/http:\S+/g);
    const { origin } = new URL(address);
    expect(others).toEqual([]);

    const tab = await openTab(browser, origin, { path: '/' });
    await tab.type('E-mail address', 'ann@example.com');
    await tab.tap('Send code');
    const bar = tab.page.getByRole('region', { name: 'Demo bar' });
    const code = await bar.getByText(/^\d{6}$/).textContent();
    await tab.type('Code', code);
    await tab.check('dev-code');
    await tab.tap('Sign in');
    await tab.type('Full name', 'Ann Liburd');
    await tab.type('Phone', '555-0199');
    await tab.tap('Continue');

    await tab.tap('Where to?');
    await tab.type('Search for a place', 'frigate bay');
    await tab.tap(/^Frigate Bay,/);
    await tab.sees('Robert L. Bradshaw International Airport');
    await tab.tap('Confirm');
    await tab.sees('Winston Francis');
    await tab.control(/^Open push/).waitFor();
    await tab.check('dev-ride');
    expect(dev.output).toContain(code);
    expect(dev.output).toContain('Push: ');

    await tab.tap('Demo panel');
    await tab.tap('Sample tariff');
    await tab.page.getByRole('switch', { name: 'Sample tariff', checked: true }).waitFor();
    await tab.check('dev-panel');

    const beside = await tab.context.newPage();
    await beside.goto(address);
    await beside.getByRole('button', { name: 'Demo panel' }).click();
    await beside.getByRole('button', { name: 'Rider' }).click();
    await beside.getByText('Hello, Alicia').waitFor();
    await beside.locator('[aria-busy=false] canvas').waitFor();
    await beside.close();
    await tab.page.reload();
    await tab.sees('Winston Francis');
    expect(tab.complaints).toEqual([]);

    const sockets = origin.replace('http', 'ws');
    await once(new WebSocket(`${sockets}/hot`, { origin }), 'open');
    const otherSite = { origin: 'https://example.com' };
    await expect(
      once(new WebSocket(`${sockets}/demo-panel/feed`, otherSite), 'open'),
    ).rejects.toThrow('403');
    expect(await statusOf(address, { host: 'example.com' })).toBe(403);
    expect(await statusOf(`${origin}/no-such-route`)).toBe(404);

    dev.npm.kill('SIGTERM');
    await expect.poll(() => signalGroup(dev.npm, 0), { timeout: 45_000 }).toBe(false);
    expect(dev.output).not.toContain('"level"');
  },
);

test('npm run dev says what to set when PostgreSQL is away or the port is taken', async ({
  world,
}) => {
  const complaint = (settings) =>
    promisify(execFile)('npm', ['run', 'dev'], devOptions(settings)).catch(({ stderr }) => stderr);
  const [closed, taken] = [await freePort(0), new URL(world.url).port];

  expect(await complaint({ DATABASE_URL: `postgres://ann:secret@127.0.0.1:${closed}` })).toMatch(
    new RegExp(`PostgreSQL at postgres://ann@127.0.0.1:${closed}.*\\n.*set DATABASE_URL`),
  );
  expect(await complaint({ PORT: taken })).toMatch(
    new RegExp(`port ${taken}: another program is using it.*\\n.*set PORT`),
  );
});
