import { metresBetween } from '@island-ride/core/places';
import { DAY, HOUR, iso, later, MINUTE, SECOND } from '@island-ride/core/time';
import { addCast } from '@island-ride/dev/server/demoCast';
import { createFleet } from '@island-ride/dev/server/fleet/fleet';
import { expect, onTestFinished } from 'vitest';
import { AIRPORT, CHARLESTOWN, OUALIE } from '../../support/places';
import { bookRide } from '../../support/rides';
import { test } from '../../support/test';

const DIEPPE_BAY = { lat: 17.41473, lon: -62.8139, address: 'Dieppe Bay Town' };
const COCKLESHELL = { lat: 17.22962, lon: -62.63458, address: 'Cockleshell Beach' };

async function startFleet(world) {
  const fleet = createFleet(world);
  onTestFinished(fleet.stop);
  await fleet.start();
  return fleet;
}

/** Lets seconds pass one by one until the ride is as wanted. */
async function until(world, rider, { id }, isReached, limit = 140) {
  for (let seconds = 0; seconds <= limit; seconds += 1) {
    const ride = await rider.api.rides.get({ id });
    if (await isReached(ride)) return { ...ride, seconds };
    await world.clock.advance(SECOND);
  }
  throw new Error(`Not within ${limit} s: ${isReached}`);
}

const is = (wanted) => (ride) => ride.status === wanted;

test('a simulated driver takes the longest ride there is, chat and payment too, in about two minutes', async ({
  world,
}) => {
  const { rider } = await addCast(world);
  await startFleet(world);
  const ride = await bookRide(rider, { pickup: DIEPPE_BAY, dropoff: COCKLESHELL });
  const accepted = await until(world, rider, ride, is('accepted'));
  await world.clock.advance(SECOND);
  await rider.api.rides.messages.send({ id: ride.id, text: 'At gate 2' });

  const lastSeen = {};
  const paid = await until(world, rider, ride, ({ status, driverPosition, paymentState }) => {
    lastSeen[status] = driverPosition;
    return paymentState === 'paid';
  });

  expect(accepted.seconds + paid.seconds).toBeGreaterThan(100);
  expect(accepted.seconds + paid.seconds).toBeLessThan(140);
  expect(metresBetween(lastSeen.arrived, DIEPPE_BAY)).toBeLessThan(1);
  expect(metresBetween(lastSeen.in_progress, COCKLESHELL)).toBeLessThan(1);
  const { items } = await rider.api.rides.messages.list({ id: ride.id });
  expect(items.map(({ senderId }) => senderId)).toEqual([paid.driverId, rider.id, paid.driverId]);
  expect(await world.db.selectFrom('ratings').select('stars').execute()).toEqual([{ stars: 5 }]);
});

test('simulated drivers get over a cancellation and a restart, and finish a trip when switched off', async ({
  world,
}) => {
  const { rider } = await addCast(world);
  const before = await startFleet(world);
  const onNevis = { pickup: CHARLESTOWN, dropoff: OUALIE };
  const cancelled = await until(world, rider, await bookRide(rider, onNevis), is('accepted'));
  await world.clock.advance(SECOND);
  await rider.api.rides.cancel({ id: cancelled.id, reason: 'My plans changed' });

  const ride = await until(world, rider, await bookRide(rider, onNevis), is('accepted'));
  expect(ride.driverId).toBe(cancelled.driverId);
  await before.stop();
  await world.restart();
  const after = await startFleet(world);
  await after.setWorking(false);

  const unserved = await bookRide(rider);
  await until(world, rider, ride, ({ paymentState }) => paymentState === 'paid');
  expect((await until(world, rider, unserved, is('expired'))).driverId).toBeNull();
});

test('simulated drivers reserve a ride that is due soon, set off for it, and leave later ones', async ({
  world,
}) => {
  const { rider } = await addCast(world);
  await startFleet(world);
  const ahead = (lead) =>
    bookRide(rider, { pickup: AIRPORT, pickupAt: iso(later(world.clock.now(), lead)) });
  const [soon, nextWeek] = [await ahead(2 * HOUR), await ahead(7 * DAY)];

  const reserved = await until(world, rider, soon, ({ driverId }) => driverId !== null, 20);
  await world.clock.advance(86 * MINUTE);
  const setOff = await until(world, rider, soon, is('accepted'), 20);

  expect(setOff.driverId).toBe(reserved.driverId);
  expect((await rider.api.rides.get({ id: nextWeek.id })).driverId).toBeNull();
});
