import { DAY, iso, MINUTE } from '@island-ride/core/time';
import {
  blockPair,
  dismissDispute,
  offerRideTo,
  settleRide,
} from '@island-ride/server/features/rides/index';
import { expect } from 'vitest';
import { toldTo } from '../../support/people';
import { AIRPORT } from '../../support/places';
import { bookAhead, bookRide, offersTo, rideAt } from '../../support/rides';
import { outcome, test } from '../../support/test';

async function asOffice(world, operation, input) {
  const operator = await world.operator();
  return outcome(world.change((tx) => operation(tx, operator, input)));
}

async function loggedAboutRides(world) {
  const { items } = await (await world.operator()).api.audit.list({ search: 'R100' });
  return items.map(({ summary }) => summary).reverse();
}

test('the office offers a ride to a driver of its choice', async ({ world }) => {
  const [near, far] = [await world.driver(), await world.driver({ at: AIRPORT })];
  const small = await world.driver({ seats: 2 });
  const { id } = await bookRide(await world.rider(), { passengers: 4 });
  const offerTo = (driver) => asOffice(world, offerRideTo, { id, driverId: driver.id });
  await world.settle();
  await near.api.rides.decline({ id });

  expect(await offerTo(small)).toBe('DRIVER_UNAVAILABLE');
  expect(await offersTo(world, near, far)).toEqual([null, id]);
  expect([await offerTo(near), await offerTo(near)]).toEqual(['OK', 'OK']);
  expect(await offersTo(world, near, far)).toEqual([id, null]);
  await near.api.rides.accept({ id });
  expect(await offerTo(far)).toBe('WRONG_RIDE_STATUS');
  expect(await loggedAboutRides(world)).toEqual(['Chose a driver for ride R1001']);
});

test('the office ends a stuck ride, with a reason', async ({ world }) => {
  const { rider, driver, id } = await rideAt(world, 'arrived');
  const reason = "The driver's phone died";
  expect(await asOffice(world, settleRide, { id, reason: '' })).toBe('REASON_REQUIRED');
  await asOffice(world, settleRide, { id, reason });
  expect(await asOffice(world, settleRide, { id, reason })).toBe('OK');
  expect(await toldTo(driver)).toContain('The office completed your ride');
  const { api } = await world.operator();
  expect(await api.rides.recordPayment({ id, paymentState: 'paid' })).toMatchObject({
    status: 'completed',
    fareFinal: '39.54',
    endedBy: 'operator',
    cancelReason: reason,
  });

  const stuck = { id: (await rideAt(world, 'in_progress', { rider, driver })).id };
  expect(await outcome(api.rides.cancel(stuck))).toBe('REASON_REQUIRED');
  await api.rides.cancel({ ...stuck, reason });
  for (const person of [rider, driver]) expect(await toldTo(person)).toContain('Ride cancelled');
  expect(await asOffice(world, settleRide, { ...stuck, reason })).toBe('WRONG_RIDE_STATUS');
  expect(await loggedAboutRides(world)).toEqual([
    'Completed ride R1001',
    'Recorded the payment for ride R1001',
    'Cancelled ride R1002',
  ]);
});

test('a cancel from inside the car is shown to the office, which decides', async ({ world }) => {
  const [rider, driver] = [await world.rider(), await world.driver()];
  async function cancelInDeadSpot({ afterStart }) {
    await driver.goOnline();
    const { id } = await rideAt(world, 'arrived', { rider, driver });
    const before = iso(world.clock.now());
    await world.pass(MINUTE);
    await rider.api.rides.cancel({ id, reason: 'My plans changed' });
    await world.pass(MINUTE);
    const at = afterStart ? before : iso(world.clock.now());
    expect(await outcome(driver.api.rides.start({ id, at }))).toBe('WRONG_RIDE_STATUS');
    expect(await rider.api.rides.get({ id })).toMatchObject({ disputed: afterStart });
    return { id, at };
  }
  await cancelInDeadSpot({ afterStart: false });

  const { id } = await cancelInDeadSpot({ afterStart: true });
  await asOffice(world, settleRide, { id, reason: 'The trip was made' });
  expect(await rider.api.rides.get({ id })).toMatchObject({ status: 'completed', disputed: false });

  const dismissed = await cancelInDeadSpot({ afterStart: true });
  await asOffice(world, dismissDispute, dismissed);
  await outcome(driver.api.rides.start(dismissed));
  expect(await rider.api.rides.get(dismissed)).toMatchObject({
    status: 'cancelled',
    disputed: false,
  });
});

test('a blocked pair lose their offer and reservation, and never meet again', async ({ world }) => {
  const [rider, driver] = [await world.rider(), await world.driver()];
  const other = await world.driver({ at: AIRPORT });
  const ahead = { id: (await bookAhead(world, rider, DAY)).id };
  await driver.api.rides.reserve(ahead);
  const { id } = await bookRide(rider);
  expect(await offersTo(world, driver, other)).toEqual([id, null]);

  await world.change((tx) => blockPair(tx, rider.id, driver.id));
  expect(await offersTo(world, driver, other)).toEqual([null, id]);
  expect(await rider.api.rides.get(ahead)).toMatchObject({ driver: null });
  expect(await outcome(driver.api.rides.reserve(ahead))).toBe('NOT_FOUND');
  expect(await asOffice(world, offerRideTo, { id, driverId: driver.id })).toBe(
    'DRIVER_UNAVAILABLE',
  );

  await world.change((tx) => blockPair(tx, other.id, rider.id));
  expect(await offersTo(world, driver, other)).toEqual([null, null]);
});
