import { iso, later, MINUTE, SECOND } from '@island-ride/core/time';
import { FIRST_LOOK } from '@island-ride/server/features/rides/dispatch/step';
import { expect } from 'vitest';
import { toldTo } from '../../support/people';
import {
  AIRPORT,
  BRIMSTONE_HILL,
  FRIGATE_BAY,
  northOf,
  OUALIE,
  PORT_ZANTE,
} from '../../support/places';
import { bookRide, offersTo, rideAt } from '../../support/rides';
import { many, outcome, test } from '../../support/test';

test('an offer moves outward on a decline or a timeout, and never comes back', async ({
  world,
}) => {
  const rider = await world.rider();
  const far = await world.driver({ at: BRIMSTONE_HILL });
  const near = await world.driver({ at: northOf(PORT_ZANTE, 300) });
  const middle = await world.driver({ at: AIRPORT });
  const drivers = [near, middle, far];
  const socket = await world.socket(near, [`driver:${near.id}`]);

  const { id } = await bookRide(rider, { passengers: 3, note: 'Ask for Ann' });
  expect(await socket.next('offer')).toEqual({
    type: 'offer',
    room: `driver:${near.id}`,
    rideId: id,
    pickup: PORT_ZANTE,
    dropoff: FRIGATE_BAY,
    pickupAt: null,
    pickupDistanceKm: 0.3,
    distanceKm: 5.23,
    passengers: 3,
    paymentMethod: 'cash',
    fare: '39.54',
    expiresAt: iso(later(world.clock.now(), 20 * SECOND)),
  });
  expect(await outcome(near.api.rides.get({ id }))).toBe('NOT_FOUND');

  await world.pass(20 * SECOND);
  expect(await socket.next('offer_withdrawn')).toMatchObject({ rideId: id });
  expect(await outcome(near.api.rides.accept({ id }))).toBe('OFFER_GONE');
  expect(await offersTo(world, ...drivers)).toEqual([null, id, null]);

  await middle.api.rides.decline({ id });
  await world.settle();
  await middle.api.rides.decline({ id });
  expect(await offersTo(world, ...drivers)).toEqual([null, null, id]);

  await far.api.drivers.setOnline({ online: false });
  await world.pass(99 * SECOND);
  for (const driver of drivers) await driver.goOnline();
  expect(await offersTo(world, ...drivers)).toEqual([null, null, null]);
  const waiting = await rider.api.rides.get({ id });
  expect(waiting.status).toBe('requested');
  expect(JSON.stringify(waiting)).not.toContain(middle.id);

  await world.pass(SECOND);
  expect(await rider.api.rides.get({ id })).toMatchObject({ status: 'expired' });
  expect(await toldTo(rider)).toEqual(['No driver was found']);
});

test('only a driver who suits is asked, however late they come', async ({ world }) => {
  const stale = await world.driver();
  await world.pass(60 * SECOND);
  const { driver: busy, id: earlier } = await rideAt(world, 'in_progress');
  const self = await world.driver();
  const unsuited = [
    stale,
    busy,
    self,
    await world.driver({ seats: 3 }),
    await world.driver({ at: OUALIE }),
    await world.driver({ online: false }),
  ];
  // For a moment after a suspension, its driver is still online.
  const suspended = await world.driver();
  await world.settle();
  await world.db
    .updateTable('users')
    .set({ suspended_at: world.clock.now() })
    .where('id', '=', suspended.id)
    .execute();
  const { id, matchUntil } = await bookRide(self, { passengers: 4 });
  expect(await offersTo(world, ...unsuited)).toEqual(unsuited.map(() => null));
  expect(
    await world.db.selectFrom('assignments').selectAll().where('ride_id', '=', id).execute(),
  ).toEqual([]);

  await world.pass(110 * SECOND);
  await busy.moveTo(FRIGATE_BAY);
  await busy.api.rides.complete({ id: earlier });
  await world.settle();
  expect((await busy.api.drivers.me()).offer).toMatchObject({ rideId: id, expiresAt: matchUntil });
  await world.pass(10 * SECOND);
  expect(await outcome(busy.api.rides.accept({ id }))).toBe('OFFER_GONE');
});

test('the nearest driver who suits is found in a crowd, and beyond one', async ({ world }) => {
  const rider = await world.rider();
  await Promise.all(many(FIRST_LOOK, () => world.driver({ at: northOf(AIRPORT, 1000), seats: 3 })));
  // 980 m east, which in plain degrees would seem the farther.
  const near = await world.driver({ at: { ...AIRPORT, lon: AIRPORT.lon + 0.00923 }, seats: 3 });
  const minibus = await world.driver({ at: BRIMSTONE_HILL });

  const party = await bookRide(rider, { pickup: AIRPORT, passengers: 5 });
  expect(await offersTo(world, minibus)).toEqual([party.id]);
  const alone = await bookRide(rider, { pickup: AIRPORT, passengers: 1 });
  expect(await offersTo(world, near)).toEqual([alone.id]);
});

test('a driver whose clock is ten minutes fast, online at second 90, is matched', async ({
  world,
}) => {
  const driver = await world.driver({ online: false });
  const { id } = await bookRide(await world.rider());
  await world.pass(90 * SECOND);

  const now = world.clock.now();
  await driver.api.rides.sendFixes({ fixes: [{ ...AIRPORT, at: iso(later(now, 10 * MINUTE)) }] });
  await driver.api.drivers.setOnline({ online: true });
  await world.settle();
  expect(await driver.api.drivers.me()).toMatchObject({
    lastFixAt: iso(now),
    offer: { rideId: id, expiresAt: iso(later(now, 20 * SECOND)) },
  });
});

test('a server that was down from second 100 to 130 expires the ride', async ({ world }) => {
  const rider = await world.rider();
  const { id } = await bookRide(rider);
  await world.pass(100 * SECOND);
  await world.restart({ downFor: 30 * SECOND });
  expect(await rider.api.rides.get({ id })).toMatchObject({ status: 'expired' });
  expect(await toldTo(rider)).toEqual(['No driver was found']);
});

test('"Find another driver" skips each driver who cancelled', async ({ world }) => {
  const { rider, driver: first, id } = await rideAt(world, 'accepted');
  const second = await world.driver({ at: AIRPORT });
  await first.api.rides.cancel({ id, reason: 'Vehicle trouble' });
  const again = await rideAt(world, 'accepted', { rider, driver: second, replaces: id });
  await second.api.rides.cancel({ id: again.id, reason: 'Vehicle trouble' });

  await bookRide(rider, { replaces: again.id });
  expect(await offersTo(world, first, second)).toEqual([null, null]);
  expect(await outcome(bookRide(second, { replaces: id }))).toBe('NOT_FOUND');
});
