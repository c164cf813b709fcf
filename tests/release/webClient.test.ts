import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY } from '@island-ride/core/time';
import { expect, onTestFinished } from 'vitest';
import { buy, openShop } from '../api/store/shop';
import { openTab } from '../browser/support/tab';
import { test } from '../browser/support/test';
import { ROOT } from '../support/build';
import { bookAhead } from '../support/rides';
import { worldForTest } from '../support/test';
import { scheduleTour } from '../support/tours';

const workerIsInCharge = ({ page }) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');

const keptPaths = ({ page }) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

test('a visitor opens their bookings with no signal, at any address', async ({ world, open }) => {
  const person = await world.rider();
  const ride = await bookAhead(world, person, DAY);
  const booking = await (await scheduleTour(world)).book(person);
  const order = await buy(person, [await (await openShop(world)).add(), 2]);
  const tab = await open({ person, path: '/app/bookings', serviceWorkers: 'allow' });
  await workerIsInCharge(tab);

  await tab.page.addInitScript(() =>
    addEventListener('securitypolicyviolation', (event) => console.error(event.violatedDirective)),
  );
  await tab.page.reload();
  await tab.tap('Rides');
  await tab.sees(ride.dropoff.address);
  const devTools = await tab.context.newCDPSession(tab.page);
  expect(await devTools.send('Page.getAppManifest')).toMatchObject({
    errors: [],
    manifest: { name: 'Island Ride', startUrl: `${world.url}/app` },
  });
  for (const { id } of [ride, booking, order])
    await expect.poll(() => tab.page.evaluate(() => localStorage.cache)).toContain(id);
  expect(tab.complaints).toEqual([]);

  const page = readFileSync(join(ROOT, 'app/dist/index.html'), 'utf8');
  const beyondThePage = (await keptPaths(tab)).filter((path) => !page.includes(path));
  expect(beyondThePage.filter((path) => !path.includes('/everyday-'))).toEqual(['/index.html']);

  await devTools.send('Network.clearBrowserCache');
  await tab.context.setOffline(true);
  await world.stop();
  for (const [path, detail] of [
    ['bookings', order.reference],
    [`rides/${ride.id}`, ride.dropoff.address],
    [`tour-bookings/${booking.id}`, 'The marina gate'],
    [`orders/${order.id}`, 'Nevis honey'],
  ]) {
    await tab.page.goto(`${world.url}/app/${path}`);
    await tab.sees(detail);
    await tab.sees('You are offline');
    await tab.check(`offline-${path.split('/')[0]}`);
  }
  // The map was never fetched, so its plain stand-by is drawn.
  expect(
    tab.complaints.splice(0).filter((text) => !/net::ERR_|WebMap\S+ failed/.test(text)),
  ).toEqual([]);
});

test('a crash in one screen shows a way back', async ({ world, open }) => {
  const { tour } = await scheduleTour(world);
  const tab = await open({ person: await world.operator(), path: '/app/bookings' });
  await tab.sees('Orders');

  await tab.page.route('**/_expo/**', (route) => route.abort());
  await tab.tap('Tours');
  await tab.sees('This screen ran into a problem');
  await tab.page.unrouteAll();
  await tab.tap('Try again');
  await tab.sees(tour.title);

  await tab.page.route(`${world.url}/tours/${tour.id}*`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { title: {}, slots: 7 } }),
  );
  await tab.page.getByText(tour.title).click();
  await tab.sees('This screen ran into a problem');
  await tab.check('crashed');
  await tab.tap('Go to the start');
  await tab.control('Bookings').waitFor();
  expect(tab.complaints.splice(0)).not.toEqual([]);
});

/** Makes a build into another one, all of whose scripts have other names. */
function renameScripts(folder) {
  const renamed = (text) => text.replace(/-[\da-f]{4}([\da-f]{28}\.js)/g, '-0000$1');
  for (const name of readdirSync(folder, { recursive: true })) {
    const file = join(folder, name);
    if (/\.(br|gz)$/.test(name)) rmSync(file);
    if (!/\.(js|html)$/.test(name)) continue;
    writeFileSync(file, renamed(readFileSync(file, 'utf8')));
    renameSync(file, renamed(file));
  }
}

test('a tab left open across a release moves to the new one', async ({ browser }) => {
  const webClient = mkdtempSync(join(tmpdir(), 'island-ride-client-'));
  onTestFinished(() => rmSync(webClient, { recursive: true }));
  cpSync(join(ROOT, 'app/dist'), webClient, { recursive: true });
  const world = await worldForTest({ ticking: true, webClient });
  const person = await world.rider({ language: 'es' });
  const tab = await openTab(browser, world.url, {
    person,
    path: '/app/bookings',
    serviceWorkers: 'allow',
    hasWebGl: true,
  });
  await workerIsInCharge(tab);
  await tab.page.locator('html[lang=es]').waitFor();

  renameScripts(webClient);
  await world.restart();
  await tab.tap('Viajar');
  await tab.page.locator('script[src*="main-0000"]').waitFor({ state: 'attached' });
  await tab.page.locator('canvas').waitFor();
  await tab.context.close();
});
