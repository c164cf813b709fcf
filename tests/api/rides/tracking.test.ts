import { earlier, HOUR, iso, later, MINUTE, SECOND, DAY } from '@island-ride/core/time';
import { tripBegan } from '@island-ride/server/features/rides/signals';
import { expect } from 'vitest';
import { BRIMSTONE_HILL, northOf, PORT_ZANTE } from '../../support/places';
import { rideAt } from '../../support/rides';
import { everythingStored } from '../../support/stored';
import { many, outcome, test } from '../../support/test';

const dropoff = { ...northOf(PORT_ZANTE, 4000), address: 'Monkey Hill' };

/** A fix every 5 s from now, at each of these distances north of the pickup. */
function fixesAt(world, distances) {
  return distances.map((metres, step) => {
    const { lat, lon } = northOf(PORT_ZANTE, metres);
    return { lat, lon, at: iso(later(world.clock.now(), step * 5 * SECOND)) };
  });
}

const DIRECT = many(41, (step) => 100 * step);

test('the fare follows the track however its fixes come, up to the cap', async ({ world }) => {
  const people = { rider: await world.rider(), driver: await world.driver() };
  const { api } = people.driver;
  const socket = await world.socket(people.driver);

  async function drive(distances, report = async (fixes) => fixes) {
    await world.pass(MINUTE);
    await people.driver.goOnline();
    await socket.drain();
    const { id } = await rideAt(world, 'in_progress', { ...people, dropoff });
    const fixes = fixesAt(world, distances);
    await world.pass(fixes.length * 5 * SECOND);
    return api.rides.complete({ id, fixes: await report(fixes) });
  }

  const tracked = { fareEstimate: '39.40', trackedKm: 4, fareFinal: '33.00', fareBasis: 'tracked' };
  expect(await drive(DIRECT)).toMatchObject(tracked);

  const overlapping = async (fixes) => {
    await api.rides.sendFixes({ fixes: fixes.slice(0, 15) });
    for (const fix of fixes.slice(10, 30)) socket.send({ type: 'location', ...fix });
    await socket.drain();
    return fixes.slice(28);
  };
  expect(await drive(DIRECT, overlapping)).toMatchObject(tracked);

  const detour = [...DIRECT, ...DIRECT.toReversed(), ...DIRECT];
  expect(await drive(detour)).toMatchObject({
    trackedKm: 12,
    fareFinal: '49.25',
    fareBasis: 'capped',
  });
  expect(await drive(DIRECT, async (fixes) => fixes.slice(0, 20))).toMatchObject({
    fareFinal: '39.40',
    fareBasis: 'estimated',
  });

  await world.pass(89 * DAY);
  expect((await everythingStored(world)).fixes).not.toEqual([]);
  await world.pass(DAY);
  expect((await everythingStored(world)).fixes).toEqual([]);
});

test('the rider follows sane fixes, and can phone, only while the ride is live', async ({
  world,
}) => {
  const { rider, driver, id } = await rideAt(world, 'in_progress');
  const socket = await world.socket(rider, [`ride:${id}`]);
  async function markerAfter(point) {
    await world.pass(5 * SECOND);
    await driver.moveTo(point);
    return (await socket.drain()).filter(({ type }) => type === 'location');
  }

  const { lat, lon } = northOf(PORT_ZANTE, 500);
  expect(await markerAfter({ lat, lon })).toMatchObject([{ lat, lon }]);
  expect(await markerAfter({ lat: 0, lon: 0 })).toEqual([]);
  expect(await markerAfter(BRIMSTONE_HILL)).toEqual([]);
  expect(await rider.api.rides.get({ id })).toMatchObject({
    driverPosition: { lat, lon },
    driver: { phone: driver.phone },
  });
  expect((await rider.api.rides.leg({ id })).line[0]).toEqual([lon, lat]);
  expect((await driver.api.rides.get({ id })).rider.phone).toBe(rider.phone);

  expect((await driver.api.rides.complete({ id })).rider.phone).toBeNull();
  const { fixes } = await everythingStored(world);
  // As another server's late news of the same ride would.
  world.services.bus.signal(tripBegan, {
    rideId: id,
    driverId: driver.id,
    island: 'St Kitts',
    marker: null,
  });
  expect(await markerAfter(PORT_ZANTE)).toEqual([]);
  expect((await everythingStored(world)).fixes).toEqual(fixes);
  expect(await rider.api.rides.get({ id })).toMatchObject({
    driverPosition: null,
    driver: { phone: null },
  });
});

test('a restarted server goes on relaying the trip', async ({ world }) => {
  const { rider, driver, id } = await rideAt(world, 'accepted');
  await world.restart({ downFor: 10 * SECOND });
  const socket = await world.socket(rider, [`ride:${id}`]);
  const { lat, lon } = northOf(PORT_ZANTE, 200);
  await driver.moveTo({ lat, lon });
  expect(await socket.next('location')).toMatchObject({ lat, lon });
});

test('steps come in order, each timed between the one before and now', async ({ world }) => {
  const { driver, id, ride } = await rideAt(world, 'accepted');
  const { rides } = driver.api;
  expect(await outcome(rides.start({ id }))).toBe('WRONG_RIDE_STATUS');
  expect(await outcome(rides.complete({ id }))).toBe('WRONG_RIDE_STATUS');

  await world.pass(10 * MINUTE);
  const now = world.clock.now();
  await rides.arrive({ id, at: iso(earlier(now, HOUR)) });
  await rides.start({ id, at: iso(earlier(now, 4 * MINUTE)) });
  expect(await rides.complete({ id, at: iso(later(now, HOUR)) })).toMatchObject({
    arrivedAt: ride.acceptedAt,
    startedAt: iso(earlier(now, 4 * MINUTE)),
    endedAt: iso(now),
  });
});
