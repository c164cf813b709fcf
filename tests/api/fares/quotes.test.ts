import { expect } from 'vitest';
import { AIRPORT, CHARLESTOWN, FRIGATE_BAY, northOf, PORT_ZANTE } from '../../support/places';
import { bookRide, rideAt } from '../../support/rides';
import { outcome, test } from '../../support/test';

const NEVIS_AIRPORT = { lat: 17.2057, lon: -62.5899, address: 'Vance W. Amory Airport' };
const RUNWAY = { lat: 17.3112, lon: -62.7187, address: 'The runway' };

const quote = (world, pickup, dropoff) =>
  world.visitor.fares.quote({ pickup, dropoff, passengers: 1 });
const kinds = ({ fareLines }) => fareLines.map(({ kind }) => kind);

test('with no extract and no tariff, 5 km is priced by the formula on 6.5 km', async ({
  world,
}) => {
  const priced = await quote(world, PORT_ZANTE, northOf(PORT_ZANTE, 5000));
  expect(priced).toMatchObject({
    distanceKm: 6.5,
    durationMin: 10,
    fareEstimate: '46.25',
    approximate: true,
  });
  expect(kinds(priced)).toEqual(['base', 'distance', 'time']);
});

test('the airport surcharge comes once, after the minimum, at either airport', async ({
  world,
}) => {
  const within = await quote(world, AIRPORT, RUNWAY);
  expect(within.fareEstimate).toBe('35.00');
  expect(kinds(within)).toEqual(['base', 'distance', 'time', 'minimum', 'airport']);

  for (const ends of [
    [AIRPORT, FRIGATE_BAY],
    [FRIGATE_BAY, AIRPORT],
    [CHARLESTOWN, NEVIS_AIRPORT],
  ]) {
    expect((await quote(world, ...ends)).fareLines.slice(3)).toEqual([
      { kind: 'airport', amount: '10.00' },
    ]);
  }
});

test('new rates price new quotes and are logged, while a booked ride keeps its own', async ({
  world,
}) => {
  const { api } = await world.operator();
  const dropoff = northOf(PORT_ZANTE, 3000);
  const { rider, driver, ride, id } = await rideAt(world, 'in_progress', { dropoff });

  expect(await api.fares.rates.edit({ perKm: '9', base: '12' })).toMatchObject({
    perKm: '9.00',
    perMin: '0.50',
  });
  expect((await api.audit.list({})).items[0].changes).toEqual([
    { field: 'perKm', from: '4.50', to: '9.00' },
  ]);
  expect((await quote(world, PORT_ZANTE, dropoff)).fareEstimate).toBe('50.10');
  expect(await outcome(bookRide(rider, { dropoff, fareEstimate: ride.fareEstimate }))).toBe(
    'PRICE_CHANGED',
  );

  const start = world.clock.now().getTime();
  const fixes = Array.from({ length: 61 }, (_, step) => {
    const { lat, lon } = northOf(PORT_ZANTE, step * 50);
    return { lat, lon, at: new Date(start + step * 5000).toISOString() };
  });
  await world.clock.advance(300_000);
  expect(await driver.api.rides.complete({ id, fixes })).toMatchObject({
    fareBasis: 'tracked',
    fareFinal: '28.00',
  });
});

test('only an operator sets rates, and only to sensible amounts', async ({ world }) => {
  const [operator, rider] = [await world.operator(), await world.rider()];
  expect(await outcome(rider.api.fares.rates.edit({ base: '1' }))).toBe('FORBIDDEN');
  for (const base of ['-1', '1.005', '10000', '', 'free']) {
    expect(await outcome(operator.api.fares.rates.edit({ base })), base).toBe('INVALID_INPUT');
  }
  expect((await operator.api.fares.rates.get()).base).toBe('12.00');
});
