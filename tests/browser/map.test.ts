import { metresBetween } from '@island-ride/core/places';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { PORT_ZANTE } from '../support/places';
import { smallExtractPorts } from '../support/smallExtract';
import { LAPTOP } from './support/tab';
import { test } from './support/test';

test.override('hasWebGl', true);

const LONDON = { lat: 51.5, lon: -0.12 };

const HUES = {
  blue: (r, g, b) => b > r + 25 && b > g,
  green: (r, g, b) => g > r + 10 && g > b + 8,
  yellow: (r, g, b) => r > 240 && g > 200 && b < 170,
  grey: (r, g, b) => Math.max(r, g, b) - Math.min(r, g, b) < 3,
};

async function drawnMap({ page }) {
  const canvas = page.locator('[aria-busy=false] canvas').filter({ visible: true });
  await canvas.waitFor();
  return canvas;
}

/** The share of each hue in the part of a phone's map that no sheet or button covers. */
async function huesOf(tab) {
  await drawnMap(tab);
  const picture = await tab.page.screenshot({ clip: { x: 0, y: 70, width: 390, height: 330 } });
  const pixels = await sharp(picture).removeAlpha().raw().toBuffer();
  const shares = { blue: 0, green: 0, yellow: 0, grey: 0 };
  for (const [hue, matches] of Object.entries(HUES)) {
    for (let at = 0; at < pixels.length; at += 3) {
      if (matches(pixels[at], pixels[at + 1], pixels[at + 2])) shares[hue] += 3 / pixels.length;
    }
  }
  return { ...shares, contrast: (await sharp(picture).stats()).channels[0].stdev };
}

const seen = (tab, hue) => expect.poll(async () => (await huesOf(tab))[hue]);

test('a rider sees the islands, searches, and saves a pin placed by keyboard', async ({
  world,
  open,
}) => {
  const person = await world.rider();
  const tab = await open({ person });
  await seen(tab, 'green').toBeGreaterThan(0.25);
  await seen(tab, 'blue').toBeGreaterThan(0.05);
  await tab.sees('© OpenStreetMap contributors');
  await tab.check('map-home');

  await tab.tap('Profile');
  await tab.tap(/^Add a place/);
  await tab.check('place-search');
  await tab.page.goBack();
  await tab.sees('Saved places');
  await tab.page.goForward();
  await tab.type('Search for a place', 'hospital');
  await tab.sees('Alexandra Hospital');
  await tab.check('place-search-results');

  await tab.tap('Choose on map');
  await tab.page.keyboard.press('Tab');
  await (await drawnMap(tab)).press('ArrowUp');
  await tab.control('Recentre the map').waitFor();
  await tab.sees('Arrow keys move the map');
  await tab.check('place-on-map');
  await tab.page.keyboard.press('Enter');
  await tab.tap('Use this point');

  await tab.type('Name', 'Home');
  await tab.type('Note for the driver', 'Yellow house above the church');
  await drawnMap(tab);
  await tab.check('saved-place');
  await tab.tap('Save');
  await tab.control(/^Home, /).waitFor();
  const [home] = (await person.api.accounts.places.list()).items;
  expect(home.lat).toBeGreaterThan(PORT_ZANTE.lat + 0.001);
  expect(metresBetween(home, PORT_ZANTE)).toBeLessThan(1500);

  await tab.tap('Add a place');
  await tab.sees('Find a place');
  await tab.page.reload();
  await tab.page.waitForURL(({ pathname }) => !pathname.includes('search'));
});

test('a place that the operator adds is found by a rider whose app is already open', async ({
  world,
  open,
}) => {
  const rider = await open({
    person: await world.rider({ language: 'es' }),
    path: '/app/profile',
    at: LONDON,
    colorScheme: 'dark',
    viewport: { width: 320, height: 640 },
    hasWebGl: false,
  });
  await rider.tap(/^Añadir un lugar/);
  await rider.sees('Charlestown Ferry Pier');
  await rider.check('place-search-abroad');
  await rider.type('Buscar un lugar', 'cookshop');
  await rider.sees('No hay ningún lugar con ese nombre');

  const office = await open({
    person: await world.operator(),
    path: '/app/console/places',
    viewport: LAPTOP,
  });
  await office.tap('Add a place');
  await office.type('Name', "Miss Ivy's Kitchen");
  await office.type('Other names', 'Ivy, The Cookshop');
  await office.tap('Restaurant');
  const map = await drawnMap(office);
  await map.click({ position: { x: 500, y: 600 } });
  await office.sees('Choose a point on St Kitts or Nevis');
  await map.click({ position: { x: 640, y: 260 } });
  await office.tap('Zoom in');
  await office.tap('Recentre the map');
  await office.check('console-place');
  await office.tap('Save');
  await office.sees('The office');
  await office.check('console-places');

  await rider.tap(/^Miss Ivy's Kitchen, /);
  await rider.control('Guardar').waitFor();
  await rider.check('saved-place-small');
});

test('a browser without WebGL gets a plain map, on which a point can still be chosen', async ({
  world,
  open,
}) => {
  const tab = await open({ person: await world.rider(), path: '/app/profile', hasWebGl: false });
  await tab.tap(/^Add a place/);
  await tab.tap('Choose on map');
  const me = await tab.page.getByRole('img', { name: 'You are here' }).boundingBox();
  await tab.page.mouse.click(me.x + me.width / 2, me.y + me.height / 2);
  await tab.sees('Port Zante');
  await tab.check('map-without-webgl');
});

describe('with an extract', () => {
  test.override('worldOptions', async () => ({ ports: await smallExtractPorts() }));

  test('the built-in map draws its roads, and the islands even with no connection', async ({
    world,
    open,
  }) => {
    const tab = await open({ person: await world.rider() });
    await seen(tab, 'yellow').toBeGreaterThan(0.003);
    await tab.tap('Where to?');
    await tab.tap('Choose on map');
    await drawnMap(tab);
    await tab.tap('Zoom in');
    await seen(tab, 'yellow').toBeGreaterThan(0.01);
    await tab.check('map-streets');

    await tab.tap('Back');
    expect(tab.complaints).toEqual([]);
    await tab.context.setOffline(true);
    await tab.tap('Choose on map');
    await seen(tab, 'green').toBeGreaterThan(0.25);
    await tab.check('map-offline');
    await tab.page.goto('about:blank');
    const unexpected = (complaint) => !complaint.includes('ERR_INTERNET_DISCONNECTED');
    expect(tab.complaints.splice(0).filter(unexpected)).toEqual([]);
  });
});

describe('with a tile source', () => {
  const mapStyleUrl = 'http://localhost/tiles/style.json';
  test.override('worldOptions', { settings: { mapStyleUrl } });

  async function openMapWith(answer, { world, open }) {
    const tab = await open({ person: await world.rider(), path: '/app/profile', at: LONDON });
    await tab.context.route(mapStyleUrl, (request) => request.fulfill(answer));
    await tab.tap(/^Add a place/);
    await tab.tap('Choose on map');
    return tab;
  }

  test('the map is drawn from it, with its credit', async ({ world, open }) => {
    const data = { type: 'FeatureCollection', features: [] };
    const json = {
      version: 8,
      sources: { own: { type: 'geojson', data, attribution: '<b>&copy; Yellow Maps</b>' } },
      layers: [
        { id: 'ground', type: 'background', paint: { 'background-color': '#ffe000' } },
        { id: 'own', type: 'fill', source: 'own' },
      ],
    };
    const tab = await openMapWith({ json }, { world, open });
    await seen(tab, 'yellow').toBeGreaterThan(0.9);
    await tab.sees('© Yellow Maps');
  });

  test('the islands show in grey when it fails, and search still works', async ({
    world,
    open,
  }) => {
    const tab = await openMapWith({ body: 'Down for maintenance' }, { world, open });
    await seen(tab, 'grey').toBeGreaterThan(0.95);
    await seen(tab, 'contrast').toBeGreaterThan(5);
    await tab.check('map-grey');
    await tab.tap('Back');
    await tab.type('Search for a place', 'brimston');
    await tab.sees('Brimstone Hill Fortress');
  });
});
