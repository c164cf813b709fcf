import { HOUR, iso, MINUTE, SECOND } from '@island-ride/core/time';
import { expect } from 'vitest';
import { bookForCaller, logged } from '../../support/desk';
import { toldTo } from '../../support/people';
import { CHARLESTOWN, northOf, PORT_ZANTE } from '../../support/places';
import { bookAhead, bookRide, offersTo, rideAt } from '../../support/rides';
import { outcome, test } from '../../support/test';

const concerns = (rides) => rides.map(({ reference, concern }) => `${reference} ${concern}`);

test('the board puts what needs the office first, and each cure takes its ride off', async ({
  world,
}) => {
  const { desk, rides } = (await world.operator()).api;
  const unpaid = await rideAt(world, 'completed');
  await unpaid.driver.api.drivers.setOnline({ online: false });
  const overdue = await rideAt(world, 'in_progress');
  const silent = await rideAt(world, 'accepted');
  await world.pass(HOUR);
  await overdue.driver.moveTo(PORT_ZANTE);
  const fine = await rideAt(world, 'arrived');
  await bookAhead(world, fine.rider, 3 * HOUR);
  await bookAhead(world, fine.rider, 30 * HOUR);
  const waiting = await bookRide(fine.rider);

  const board = await desk.board({});
  expect(concerns(board.rides)).toEqual([
    'R1007 unmatched',
    'R1003 silent',
    'R1002 overdue',
    'R1005 unreserved',
    'R1001 unpaid',
    'R1004 null',
  ]);
  expect(await desk.board({ limit: 1 })).toMatchObject({
    rides: [{ id: waiting.id }],
    ofConcern: 5,
    inHand: 1,
  });
  const fleet = await desk.fleet();
  expect(fleet.cars.map(({ state }) => state)).toEqual(['busy', 'silent', 'busy']);
  expect(fleet.waiting).toEqual([{ id: waiting.id, lat: PORT_ZANTE.lat, lon: PORT_ZANTE.lon }]);
  expect(await desk.driver({ id: silent.driver.id })).toMatchObject({
    state: 'silent',
    rideId: silent.id,
  });
  expect((await desk.attention()).stuck).toHaveLength(3);

  expect(await outcome(desk.rides.settle({ id: overdue.id, reason: ' ' }))).toBe('REASON_REQUIRED');
  const settled = await desk.rides.settle({ id: overdue.id, reason: 'Forgot to tap' });
  expect(settled.fareFinal).toBe(settled.fareEstimate);
  await rides.cancel({ id: silent.id, reason: 'Phone died' });
  await rides.recordPayment({ id: unpaid.id, paymentState: 'paid' });
  expect((await desk.attention()).stuck).toEqual([]);
  expect(await logged(world, /R100/)).toEqual([
    'Completed ride R1002',
    'Cancelled ride R1003',
    'Recorded the payment for ride R1001',
  ]);
});

test('a disputed ride is stuck until it is dismissed', async ({ world }) => {
  const { desk } = (await world.operator()).api;
  const { id, rider, driver } = await rideAt(world, 'arrived');
  await world.pass(SECOND);
  const at = iso(world.clock.now());
  await world.pass(MINUTE);
  await rider.api.rides.cancel({ id, reason: 'My plans changed' });
  await outcome(driver.api.rides.start({ id, at }));

  expect(concerns((await desk.attention()).stuck)).toEqual(['R1001 disputed']);
  expect(await desk.rides.dismissDispute({ id })).toMatchObject({
    status: 'cancelled',
    disputed: false,
  });
  expect((await desk.attention()).stuck).toEqual([]);
});

test('a caller is booked once, remembered, and rung back when no driver comes', async ({
  world,
}) => {
  const { desk } = (await world.operator()).api;
  expect(await desk.lastCall({ phone: '4652521' })).toEqual({ lastRide: null });
  const attempt = { context: { idempotencyKey: 'call' } };
  const ride = await bookForCaller(world, {}, attempt);
  expect((await bookForCaller(world, {}, attempt)).id).toBe(ride.id);
  expect(await logged(world, /R100/)).toEqual(['Took a call and booked ride R1001']);
  expect((await desk.lastCall({ phone: '+1 (869) 465 2521' })).lastRide).toMatchObject({
    riderId: null,
    rider: { fullName: 'Ivy Pemberton' },
  });

  await world.pass(121 * SECOND);
  expect(concerns((await desk.attention()).stuck)).toEqual(['R1001 missed']);
  await bookForCaller(world);
  expect((await desk.attention()).stuck).toEqual([]);
});

test('the drivers who suit a ride are listed nearest first, and one can be chosen', async ({
  world,
}) => {
  const { desk } = (await world.operator()).api;
  const near = await world.driver();
  const far = await world.driver({ at: northOf(PORT_ZANTE, 2000), vehiclePlate: 'T 77' });
  const middle = await world.driver({ at: northOf(PORT_ZANTE, 1000) });
  await world.driver({ seats: 2 });
  const onNevis = await world.driver({ at: CHARLESTOWN });
  const { id } = await bookForCaller(world, { passengers: 3 });
  await world.settle();

  expect(await desk.rides.standing({ id })).toMatchObject({
    concern: 'unmatched',
    offeredTo: { id: near.id },
    freeDrivers: [
      { id: middle.id, distanceKm: 1 },
      { id: far.id, distanceKm: 2 },
    ],
  });
  expect((await desk.rides.standing({ id, search: 't 77' })).freeDrivers).toMatchObject([
    { id: far.id },
  ]);
  expect(await outcome(desk.rides.offer({ id, driverId: onNevis.id }))).toBe('DRIVER_UNAVAILABLE');
  await desk.rides.offer({ id, driverId: far.id });
  expect(await offersTo(world, near, far)).toEqual([null, id]);
});

test('a ride booked ahead is reserved for a chosen driver, unless it would clash', async ({
  world,
}) => {
  const { standing, reserve } = (await world.operator()).api.desk.rides;
  const [rider, driver] = [await world.rider(), await world.driver()];
  await driver.api.drivers.setOnline({ online: false });
  const [first, twin] = [
    await bookAhead(world, rider, 3 * HOUR),
    await bookAhead(world, rider, 3 * HOUR),
  ];
  const driverId = driver.id;

  expect((await standing({ id: first.id })).freeDrivers).toMatchObject([{ id: driverId }]);
  expect(await reserve({ id: first.id, driverId })).toMatchObject({
    status: 'scheduled',
    driverId,
  });
  expect(await toldTo(driver)).toContain('The office reserved a ride for you');
  expect((await standing({ id: twin.id })).freeDrivers).toEqual([]);
  expect(await outcome(reserve({ id: twin.id, driverId }))).toBe('DRIVER_UNAVAILABLE');
  expect(await logged(world, /R100/)).toEqual(['Chose a driver for ride R1001']);
});
