import { HOUR, MINUTE } from '@island-ride/core/time';
import { expect } from 'vitest';
import { AIRPORT } from '../../support/places';
import { bookRide, rideAt } from '../../support/rides';
import { findStored } from '../../support/stored';
import { outcome, test } from '../../support/test';

async function share({ rider, id }) {
  const url = new URL((await rider.api.safety.link.share({ id })).url);
  expect(url.pathname + url.search).toBe('/app/follow');
  return /^#token=([\da-f]{32})$/.exec(url.hash)[1];
}

const follow = async (world, token) => (await world.visitor.safety.link.follow({ token })).trip;

test('a link shows anybody the moving taxi, and no number, chat, surname or id', async ({
  world,
}) => {
  const rider = await world.rider({ fullName: 'Ann Liburd' });
  const driver = await world.driver({ fullName: 'Calvin Browne' });
  const trip = await rideAt(world, 'in_progress', { rider, driver, note: 'Yellow house' });
  await rider.api.rides.messages.send({ id: trip.id, text: 'By the clock' });
  const token = await share(trip);
  await world.pass(MINUTE);
  await driver.moveTo(AIRPORT);

  const seen = await follow(world, token);
  expect(seen).toMatchObject({
    status: 'in_progress',
    riderName: 'Ann',
    driverName: 'Calvin',
    vehiclePlate: 'TA 482',
    position: { lat: AIRPORT.lat, lon: AIRPORT.lon },
  });
  expect(seen.leg.durationMin).toBeGreaterThan(0);
  const secrets = [
    rider.phone,
    driver.phone,
    'Liburd',
    'Browne',
    'clock',
    'Yellow',
    trip.id,
    rider.id,
  ];
  expect(secrets.filter((secret) => JSON.stringify(seen).includes(secret))).toEqual([]);
  expect(world.logs.map(({ route }) => route)).toContain('/shared-trip');
  expect(JSON.stringify(world.logs)).not.toContain(token);
});

test('a link stays the same until it is withdrawn, and then never works again', async ({
  world,
}) => {
  const trip = await rideAt(world, 'accepted');
  const [first, same] = await Promise.all([share(trip), share(trip)]);
  expect(same).toBe(first);

  await trip.rider.api.safety.link.withdraw({ id: trip.id });
  expect(await trip.rider.api.safety.link.get({ id: trip.id })).toEqual({ url: null });
  const second = await share(trip);
  expect(await follow(world, second)).toMatchObject({ status: 'accepted' });
  for (const token of [first, '', trip.id]) expect(await follow(world, token)).toBeNull();
});

test.for([
  ['in_progress', 'complete'],
  ['accepted', 'cancel'],
])('a link dies with its ride: %s, then %s', async ([status, step], { world }) => {
  const trip = await rideAt(world, status);
  const token = await share(trip);
  await trip.driver.api.rides[step]({ id: trip.id, reason: 'Vehicle trouble' });

  expect(await follow(world, token)).toBeNull();
  expect(await outcome(share(trip))).toBe('NO_TRIP_TO_SHARE');
  await world.pass(HOUR);
  expect(await findStored(world, [token])).toEqual([]);
});

test('only the rider shares, and only once there is a driver', async ({ world }) => {
  const { rider, driver, id } = await rideAt(world, 'accepted');
  for (const { api } of [driver, await world.operator()]) {
    for (const call of ['get', 'share', 'withdraw']) {
      expect(await outcome(api.safety.link[call]({ id }))).toBe('FORBIDDEN');
    }
  }
  const unmatched = await bookRide(rider);
  expect(await outcome(share({ rider, id: unmatched.id }))).toBe('NO_TRIP_TO_SHARE');
});
