import { setSampleTariff } from '@island-ride/dev/demo/sampleTariff';
import { apiAt } from '@island-ride/dev/server/people';
import { expect } from 'vitest';
import { AIRPORT, FRIGATE_BAY, northOf, PORT_ZANTE } from '../../support/places';
import { rideAt } from '../../support/rides';
import { outcome, test } from '../../support/test';

const TRANSFER = { pickup: AIRPORT, dropoff: FRIGATE_BAY, passengers: 1 };

async function withSample(world) {
  const { api } = await world.operator();
  await setSampleTariff(api, true);
  const { tariff } = api.fares;
  const edit = async (change) => {
    const { version, draft } = await tariff.get();
    return tariff.saveDraft({ version, draft: { ...draft, ...change(draft) } });
  };
  const quote = (trip) => world.visitor.fares.quote({ ...TRANSFER, ...trip });
  return { api, tariff, edit, quote, price: async (trip) => (await quote(trip)).fareEstimate };
}

test('a trip between priced zones has a fixed fare, and any other uses the formula', async ({
  world,
}) => {
  const { api, quote, price } = await withSample(world);
  expect(await quote()).toMatchObject({
    fareEstimate: '67.50',
    meter: null,
    fareLines: [{ kind: 'zones', zones: ['Airport (sample)', 'Frigate Bay (sample)'] }],
  });
  expect(await price({ pickup: FRIGATE_BAY, dropoff: AIRPORT })).toBe('67.50');
  expect(await price({ pickup: PORT_ZANTE, dropoff: northOf(PORT_ZANTE, 500) })).toBe('27.00');
  expect((await quote({ dropoff: northOf(PORT_ZANTE, 5000) })).meter).not.toBeNull();

  await setSampleTariff(api, false);
  expect((await quote()).meter).toMatchObject({ atAirport: true });
});

test('of two zones that overlap the smaller wins, whichever was drawn first', async ({ world }) => {
  const { tariff, edit, quote, price } = await withSample(world);
  await tariff.publish(await edit(({ zones }) => ({ zones: zones.toReversed() })));
  expect(await price()).toBe('67.50');

  // The town's fare is not the airport's, even where the airport has none.
  await tariff.publish(
    await edit(({ fares }) => ({ fares: fares.filter(({ from }) => from !== 'skb') })),
  );
  expect((await quote()).meter).toMatchObject({ atAirport: true });

  await tariff.publish(
    await edit(({ zones }) => ({ zones: zones.filter(({ id }) => id !== 'skb') })),
  );
  expect(await price()).toBe('40.50');
});

test('night goes by the island time of the pickup, and covers extra passengers', async ({
  world,
}) => {
  const { price } = await withSample(world);
  const at = (time) => ({ pickupAt: `2027-01-12T${time}:00-04:00` });
  expect(await price(at('21:59'))).toBe('67.50');
  expect(await price(at('22:00'))).toBe('101.25');
  expect(await price(at('05:59'))).toBe('101.25');
  expect(await price(at('06:00'))).toBe('67.50');
  expect(await price({ passengers: 4 })).toBe('67.50');
  expect(await price({ passengers: 6 })).toBe('89.10');

  await world.clock.advance(13 * 3_600_000);
  expect(await price({ passengers: 6 })).toBe('133.65');
  expect(await price(at('09:00'))).toBe('67.50');
});

test('a change waits to be published, reaches every server, and spares a booked ride', async ({
  world,
}) => {
  const { api, tariff, edit, price } = await withSample(world);
  const otherServer = apiAt((await world.addServer()).url);
  const { driver, id } = await rideAt(world, 'in_progress', TRANSFER);

  const fares = [{ from: 'skb', to: 'frigate', amount: '80', amountBack: '70' }];
  const { version } = await edit(() => ({ fares }));
  expect(await price()).toBe('67.50');

  await tariff.publish({ version });
  expect((await otherServer.fares.quote(TRANSFER)).fareEstimate).toBe('80.00');
  expect(await price({ pickup: FRIGATE_BAY, dropoff: AIRPORT })).toBe('70.00');
  const [logged] = (await api.audit.list({})).items;
  expect(logged.summary).toBe('Published the tariff');
  expect(logged.changes).toContainEqual({
    field: 'Airport (sample) – Frigate Bay (sample)',
    from: 'EC$67.50',
    to: 'EC$80.00, EC$70.00 back',
  });
  expect(await driver.api.rides.complete({ id })).toMatchObject({
    fareFinal: '67.50',
    fareBasis: 'fixed',
  });
});

test('nobody overwrites or publishes a draft that they have not seen', async ({ world }) => {
  const { tariff } = await withSample(world);
  const { version, draft } = await tariff.get();
  const save = (nightPercent) =>
    outcome(tariff.saveDraft({ version, draft: { ...draft, nightPercent } }));
  expect([await save(25), await save(25), await save(30)]).toEqual(['OK', 'OK', 'TARIFF_CHANGED']);
  expect(await outcome(tariff.publish({ version }))).toBe('TARIFF_CHANGED');
  expect(await outcome((await world.rider()).api.fares.tariff.get())).toBe('FORBIDDEN');
});

test('a tariff that would leave a fare in doubt is refused', async ({ world }) => {
  const { tariff, edit } = await withSample(world);
  const before = await tariff.get();
  const { zones, fares } = before.draft;
  const [a, b, c, d] = zones[0].corners;
  const plusZone = (zone) => ({
    zones: [...zones, { ...zones[0], id: 'new', name: 'New', ...zone }],
  });

  for (const [change, code] of [
    [plusZone({ name: 'AIRPORT (Sample)' }), 'ZONE_REPEATED'],
    [plusZone({ id: 'skb' }), 'ZONE_REPEATED'],
    [plusZone({ corners: [a, c, b, northOf(d, 300)] }), 'ZONE_TANGLED'],
    [plusZone({ corners: [a, a, a] }), 'ZONE_TANGLED'],
    [plusZone({ corners: [a, b] }), 'INVALID_INPUT'],
    [{ fares: [{ ...fares[0], to: 'nowhere' }] }, 'FARE_WITHOUT_ZONE'],
    [{ fares: [fares[0], { from: fares[0].to, to: fares[0].from, amount: '1' }] }, 'FARE_REPEATED'],
    [{ fares: [{ ...fares[0], amount: '0' }] }, 'INVALID_INPUT'],
    [{ nightPercent: 5000 }, 'INVALID_INPUT'],
    [{ undeclared: '\0' }, 'OK'],
  ]) {
    expect(await outcome(edit(() => change))).toBe(code);
  }
  expect(await tariff.get()).toEqual(before);
});
