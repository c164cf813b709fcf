import { BUNDLED_PLACES, indexPlaces, updatedPlaces } from '@island-ride/core/places';
import { expect } from 'vitest';
import { CHARLESTOWN, OPEN_SEA, PORT_ZANTE } from '../support/places';
import { OCEAN_TERRACE, smallExtractPorts } from '../support/smallExtract';
import { outcome, test, worldForTest } from '../support/test';

const KITCHEN = { name: "Miss Ivy's Kitchen", kind: 'restaurant', lat: 17.351, lon: -62.735 };

/** What a phone finds once it has the server's places. */
async function found(world, typed) {
  return indexPlaces(updatedPlaces(await world.visitor.places.updates()))(typed, PORT_ZANTE, 10);
}

test('the operator adds, corrects and hides places, and each change is logged', async ({
  world,
}) => {
  const { api } = await world.operator();
  expect(await world.visitor.places.map()).toEqual({
    styleUrl: null,
    hasStreets: false,
    placesRevision: '',
  });

  const attempt = { context: { idempotencyKey: 'once' } };
  await api.places.add(KITCHEN, attempt);
  const { id } = await api.places.add(KITCHEN, attempt);
  expect(await found(world, 'ivys')).toMatchObject([{ id, locality: 'Cayon', island: 'St Kitts' }]);

  await api.places.edit({ id, ...CHARLESTOWN });
  expect(await found(world, 'ivys')).toMatchObject([{ locality: 'Charlestown', island: 'Nevis' }]);

  await api.places.edit({ id: 'serendipity', hidden: true });
  expect(await found(world, 'serendipity')).toEqual([]);
  expect((await api.places.list({ search: 'serend' })).items).toMatchObject([{ hidden: true }]);
  await api.places.edit({ id: 'serendipity', hidden: false });
  await api.places.edit({ id: 'serendipity', hidden: false });
  expect(await found(world, 'serendipity')).toHaveLength(1);

  expect((await world.visitor.places.map()).placesRevision).toBe('4');
  expect((await api.audit.list({ search: 'place' })).items).toMatchObject([
    { changes: [{ field: 'hidden', from: 'true', to: 'false' }] },
    { summary: 'Hid the place Serendipity' },
    { changes: [{ field: 'pin', from: '17.35100, -62.73500', to: '17.13861, -62.62898' }] },
    { summary: "Added the place Miss Ivy's Kitchen" },
  ]);
});

test('edits made at once all hold, and another server process has them', async ({ world }) => {
  const { api } = await world.operator();
  const { url } = await world.addServer();
  const placesThere = async () => (await (await fetch(`${url}/places`)).json()).places;
  expect(await placesThere()).toEqual([]);

  const edits = [{ name: 'Koi Hotel' }, { aliases: ['Hilton'] }, { approximate: false }];
  await Promise.all(edits.map((edit) => api.places.edit({ id: 'koi-resort', ...edit })));

  expect(await placesThere()).toMatchObject([Object.assign({}, ...edits)]);
});

test('bad input is refused and changes nothing, and the list pages through every place', async ({
  world,
}) => {
  const { places } = (await world.operator()).api;
  expect(await outcome(places.add({ ...KITCHEN, ...OPEN_SEA }))).toBe('OFF_ISLAND');
  expect(await outcome(places.edit({ id: 'cayon', lat: 0 }))).toBe('OFF_ISLAND');
  expect(await outcome(places.add({ ...KITCHEN, name: ' ' }))).toBe('INVALID_INPUT');
  expect(await outcome(places.add({ ...KITCHEN, aliases: Array(11).fill('Ivy') }))).toBe(
    'INVALID_INPUT',
  );
  expect(await outcome(places.edit({ id: 'atlantis', hidden: true }))).toBe('NOT_FOUND');
  expect(await outcome(places.list({ cursor: 'x' }))).toBe('INVALID_INPUT');
  expect(await places.updates()).toEqual({ revision: '', places: [], hiddenIds: [] });

  const first = await places.list({ limit: 100 });
  const second = await places.list({ limit: 100, cursor: first.nextCursor });
  expect(second.nextCursor).toBeNull();
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(
    BUNDLED_PLACES.length,
  );
});

test("an extract's places and streets join the search, under the operator's corrections", async () => {
  const world = await worldForTest({ ports: await smallExtractPorts() });
  expect(await found(world, 'breadfruit')).toMatchObject([
    { kind: 'shop', locality: 'Basseterre' },
  ]);
  expect(await found(world, 'tamarind rd')).toMatchObject([{ kind: 'street', approximate: true }]);
  expect(await found(world, 'ocean terrace')).toMatchObject([
    { lat: expect.closeTo(OCEAN_TERRACE.lat, 6), approximate: false },
  ]);

  await (await world.operator()).api.places.edit({ id: 'ocean-terrace-inn', lat: 17.2925 });
  expect(await found(world, 'ocean terrace')).toMatchObject([{ lat: 17.2925 }]);

  const tile = (path) => fetch(`${world.url}/map/tiles/${path}`);
  expect(await (await tile('14/5337/7392')).text()).toContain('Tamarind Road');
  expect(await (await tile('14/0/0')).text()).toBe('');
  expect((await tile('8/9000/9000')).status).toBe(200);
  expect((await tile('30/0/0')).status).toBe(400);
});

test("the server has the phone map's letters, and names a configured tile source", async () => {
  const mapStyleUrl = 'https://tiles.example.com/style.json';
  const world = await worldForTest({ settings: { mapStyleUrl } });
  const letters = (range) =>
    fetch(`${world.url}/map/glyphs/Noto%20Sans%20Bold%2csystem-ui/${range}`);

  expect((await world.visitor.places.map()).styleUrl).toBe(mapStyleUrl);
  expect((await (await letters('0-255')).blob()).size).toBeGreaterThan(20_000);
  expect((await (await letters('20224-20479')).blob()).size).toBe(0);
  expect((await letters('everything')).status).toBe(400);
  expect((await fetch(`${world.url}/map/tiles/14/5337/7392`)).status).toBe(404);
});
