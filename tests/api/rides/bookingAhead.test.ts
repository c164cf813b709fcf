import { DAY, HOUR, iso, later, MINUTE, SECOND } from '@island-ride/core/time';
import { expect } from 'vitest';
import { logged } from '../../support/desk';
import { mailedTo, through, toldTo } from '../../support/people';
import { OUALIE } from '../../support/places';
import { bookAhead, bookRide, offersTo } from '../../support/rides';
import { outcome, tally, test } from '../../support/test';

const reserve = (driver, { id }) => driver.api.rides.reserve({ id });

test('one driver reserves a ride that suits them, and can give it back', async ({ world }) => {
  const rider = await world.rider();
  const ride = await bookAhead(world, rider, DAY, { passengers: 4 });
  const { id } = ride;
  for (const unsuited of [{ seats: 3 }, { at: OUALIE }]) {
    expect(await outcome(reserve(await world.driver(unsuited), ride))).toBe('DRIVER_UNAVAILABLE');
  }

  const rivals = [await world.driver(), through(await world.addServer(), await world.driver())];
  expect(await tally(rivals.map((each) => reserve(each, ride)))).toEqual({
    OK: 1,
    ALREADY_RESERVED: 1,
  });
  const reserved = await rider.api.rides.get({ id });
  const [holder, loser] = rivals[0].id === reserved.driverId ? rivals : rivals.toReversed();
  expect(reserved).toMatchObject({
    status: 'scheduled',
    driver: { fullName: holder.fullName, phone: null },
    driverPosition: null,
  });

  await reserve(holder, ride);
  await holder.api.rides.giveBack({ id });
  await holder.api.rides.giveBack({ id });
  expect(await rider.api.rides.get({ id })).toMatchObject({ status: 'scheduled', driver: null });
  expect(await toldTo(rider)).toEqual([
    'Your ride is booked',
    'A driver has reserved your ride',
    'Your ride needs another driver',
  ]);

  const clashing = [ride, await bookAhead(world, rider, DAY + 20 * MINUTE)];
  expect(await tally(clashing.map((each) => reserve(loser, each)))).toEqual({
    OK: 1,
    RESERVATION_CLASH: 1,
  });
  expect(await outcome(reserve(holder, await bookAhead(world, holder, DAY)))).toBe('NOT_FOUND');
});

test('the reserving driver is kept free, and sets off within the hour', async ({ world }) => {
  const [rider, driver] = [await world.rider(), await world.driver()];
  const { id } = await bookAhead(world, rider, 61 * MINUTE);
  await reserve(driver, { id });
  expect(await outcome(driver.api.rides.accept({ id }))).toBe('TOO_EARLY_TO_SET_OFF');
  const short = await bookRide(rider);
  expect(await offersTo(world, driver)).toEqual([short.id]);
  await driver.api.rides.accept({ id: short.id });

  await world.pass(26 * MINUTE);
  expect(await outcome(driver.api.rides.accept({ id }))).toBe('DRIVER_ON_TRIP');
  await driver.goOnline();
  await driver.api.rides.cancel({ id: short.id, reason: 'Vehicle trouble' });
  await bookRide(rider);
  expect(await offersTo(world, driver)).toEqual([null]);

  await driver.api.drivers.setOnline({ online: false });
  expect(await driver.api.rides.accept({ id })).toMatchObject({ status: 'accepted' });
  expect(await driver.api.drivers.me()).toMatchObject({ rideId: id, online: true });
});

test('matching runs from 30 minutes before to 10 after, and asks again after a timeout', async ({
  world,
}) => {
  const [rider, driver] = [await world.rider(), await world.driver()];
  const { id } = await bookAhead(world, rider, 31 * MINUTE);
  async function after(duration) {
    await world.pass(duration - SECOND);
    await driver.goOnline();
    await world.pass(SECOND);
    return [(await rider.api.rides.get({ id })).status, ...(await offersTo(world, driver))];
  }

  expect(await after(59 * SECOND)).toEqual(['scheduled', null]);
  expect(await after(SECOND)).toEqual(['requested', id]);
  expect(await after(20 * SECOND + 119 * SECOND)).toEqual(['requested', null]);
  expect(await after(SECOND)).toEqual(['requested', id]);
  await driver.api.rides.decline({ id });
  expect(await after(40 * MINUTE - 141 * SECOND)).toEqual(['requested', null]);
  expect(await after(SECOND)).toEqual(['expired', null]);
});

test('reminders and matching fire once, across restarts and with two servers', async ({
  world,
}) => {
  const [rider, driver] = [await world.rider(), await world.driver()];
  await reserve(driver, await bookRide(rider, { pickupAt: '2027-01-11T17:00:00+01:00' }));
  await driver.api.drivers.setOnline({ online: false });

  await world.restart({ downFor: HOUR });
  await world.addServer();
  await world.restart();
  await world.pass(SECOND);
  const [reminder] = (await rider.api.notifications.list({})).items;
  expect(reminder.body).toContain('Mon 11 Jan, 12:00 island time');
  await world.pass(30 * MINUTE);
  await world.restart({ downFor: MINUTE });

  const toRider = [
    'Your ride is booked',
    'A driver has reserved your ride',
    'Your ride is within the hour',
    'Finding your driver',
  ];
  expect(await toldTo(rider)).toEqual(toRider);
  expect(mailedTo(world, rider)).toEqual(toRider);
  expect(mailedTo(world, driver)).toEqual([
    'You are approved to drive',
    'Your reserved ride is within the hour',
    'A reservation has ended',
  ]);
});

test('two servers that start together after an outage catch up once', async ({ world }) => {
  const [soon, missed] = [await world.rider(), await world.rider()];
  await bookAhead(world, soon, 5 * HOUR);
  await bookAhead(world, missed, 2 * HOUR);

  await world.restart({ downFor: 5 * HOUR - 20 * MINUTE, servers: 2 });
  expect(await toldTo(soon)).toEqual([
    'Your ride is booked',
    'Your ride is within the hour',
    'Finding your driver',
  ]);
  expect(await toldTo(missed)).toEqual(['Your ride is booked', 'No driver was found']);
});

test('a ride is moved at a new quote, or cancelled, and its driver is told', async ({ world }) => {
  const [rider, driver] = [await world.rider(), await world.driver()];
  const ride = await bookAhead(world, rider, DAY);
  const move = (lead, changes) =>
    rider.api.rides.reschedule({
      ...ride,
      pickupAt: iso(later(world.clock.now(), lead)),
      ...changes,
    });
  await reserve(driver, ride);
  expect(await outcome(move(HOUR, { fareEstimate: '1.00' }))).toBe('PRICE_CHANGED');
  expect(await outcome(move(MINUTE))).toBe('PICKUP_TOO_SOON');
  expect(await move(DAY, { flightNumber: 'aa 318' })).toMatchObject({
    driverId: driver.id,
    flightNumber: 'AA 318',
  });
  expect((await toldTo(driver)).at(-1)).toBe('Your rider has a different flight');
  await (await world.operator()).api.rides.reschedule({ ...ride, flightNumber: 'BA 2157' });
  expect(await logged(world, /flight/)).toEqual([`Changed the flight of ride ${ride.reference}`]);

  expect(await move(30 * MINUTE)).toMatchObject({ driver: null });
  expect(await toldTo(driver)).toContain('A reservation has ended');
  await world.pass(SECOND);
  expect(await offersTo(world, driver)).toEqual([ride.id]);

  expect(await move(2 * HOUR)).toMatchObject({ status: 'scheduled' });
  expect(await offersTo(world, driver)).toEqual([null]);
  await reserve(driver, ride);
  await world.pass(HOUR);
  expect((await toldTo(rider)).at(-1)).toBe('Your ride is within the hour');

  await rider.api.rides.cancel({ id: ride.id });
  expect((await toldTo(driver)).at(-1)).toBe('Ride cancelled');
  expect(await outcome(move(DAY))).toBe('WRONG_RIDE_STATUS');
  expect(await outcome(move(DAY, { id: (await bookRide(rider)).id }))).toBe('WRONG_RIDE_STATUS');
});
