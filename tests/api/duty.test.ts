import { DAY, HOUR, iso, later } from '@island-ride/core/time';
import { times } from '@island-ride/core/money';
import { expect } from 'vitest';
import { CHARLESTOWN, OUALIE, PORT_ZANTE } from '../support/places';
import { bookRide, rideAt } from '../support/rides';
import { outcome, test } from '../support/test';

const idsOf = ({ items }) => items.map((item) => item.id);
const ahead = (world, hours) => ({ pickupAt: iso(later(world.clock.now(), hours * HOUR)) });

async function completeTrip(world, driver, paymentMethod, paymentState) {
  await driver.moveTo(PORT_ZANTE);
  await driver.api.drivers.setOnline({ online: true });
  const { ride, id } = await rideAt(world, 'completed', { driver, paymentMethod });
  if (paymentState) await driver.api.rides.recordPayment({ id, paymentState });
  return ride;
}

test("earnings follow the islands' day and week, and an unpaid trip outlasts both", async ({
  world,
}) => {
  const driver = await world.driver();
  const { duty } = driver.api;
  // 23:00 on Monday and 01:00 on Tuesday are the same day in UTC.
  await world.clock.advance(13 * HOUR);
  const monday = await completeTrip(world, driver, 'cash', 'paid');
  await world.clock.advance(2 * HOUR);
  const paid = await completeTrip(world, driver, 'card', 'paid');
  const failed = await completeTrip(world, driver, 'card', 'failed');
  const { id } = await rideAt(world, 'accepted', { driver });
  await driver.api.rides.cancel({ id, reason: 'Vehicle trouble' });

  const fare = monday.fareFinal;
  expect(await duty.earnings()).toEqual({
    today: { trips: 2, total: fare, cash: '0.00', card: fare, unpaid: fare },
    week: { trips: 3, total: times(fare, 2), cash: fare, card: fare, unpaid: fare },
  });
  expect(idsOf(await duty.trips({ period: 'today' }))).toEqual([failed.id, paid.id]);
  expect(idsOf(await duty.trips({ period: 'week' }))).toEqual([failed.id, paid.id, monday.id]);

  const other = (await world.driver({ online: false })).api.duty;
  expect((await other.earnings()).week.trips).toBe(0);
  expect([idsOf(await other.trips({})), idsOf(await other.unpaid({}))]).toEqual([[], []]);

  await world.clock.advance(6 * DAY);
  expect((await duty.earnings()).week).toMatchObject({ trips: 0, total: '0.00' });
  expect(idsOf(await duty.unpaid({}))).toEqual([failed.id]);
  await driver.api.rides.recordPayment({ id: failed.id, paymentState: 'paid' });
  expect(idsOf(await duty.unpaid({}))).toEqual([]);
});

test('a coming ride gives its localities, time, party and fare, and no more, reserved or not', async ({
  world,
}) => {
  const [driver, other] = [await world.driver(), await world.driver()];
  const { id, pickupAt, fareEstimate } = await bookRide(await world.rider(), {
    ...ahead(world, 3),
    pickup: { ...PORT_ZANTE, address: 'Yellow house above the church' },
    note: 'Knock twice',
    passengers: 2,
  });
  const shown = {
    id,
    pickupLocality: 'Basseterre',
    dropoffLocality: 'Frigate Bay',
    pickupAt,
    passengers: 2,
    fare: fareEstimate,
  };
  expect((await driver.api.duty.coming({})).items).toEqual([shown]);

  await driver.api.rides.reserve({ id });
  expect((await driver.api.duty.reserved({})).items).toEqual([shown]);
  expect(idsOf(await other.api.duty.coming({}))).toEqual([]);
  expect(idsOf(await other.api.duty.reserved({}))).toEqual([]);

  await driver.api.rides.giveBack({ id });
  expect(idsOf(await other.api.duty.coming({}))).toEqual([id]);
});

test('coming rides are those that the driver could take, soonest first across pages', async ({
  world,
}) => {
  const [driver, rider] = [await world.driver({ seats: 4 }), await world.rider()];
  const last = await bookRide(rider, ahead(world, 5));
  const first = await bookRide(rider, ahead(world, 2));
  const sameTime = await bookRide(rider, ahead(world, 2));
  await bookRide(rider, { ...ahead(world, 2), passengers: 5 });
  await bookRide(rider, { ...ahead(world, 2), pickup: CHARLESTOWN, dropoff: OUALIE });
  await bookRide(driver, ahead(world, 2));

  const page = await driver.api.duty.coming({ limit: 1 });
  const rest = await driver.api.duty.coming({ cursor: page.nextCursor });

  expect([idsOf(page), idsOf(rest), rest.nextCursor]).toEqual([
    [first.id],
    [sameTime.id, last.id],
    null,
  ]);
  expect(await outcome(driver.api.duty.coming({ cursor: 'soon' }))).toBe('INVALID_INPUT');
});

test('applying to drive is not enough to see coming rides', async ({ world }) => {
  const { api } = await world.rider();
  await api.drivers.register({ vehicleMake: 'Nissan Urvan', vehiclePlate: 'T 12', seats: 8 });
  expect(await outcome(api.duty.coming({}))).toBe('DRIVER_NOT_APPROVED');
});
