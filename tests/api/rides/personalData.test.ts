import { DAY, SECOND } from '@island-ride/core/time';
import {
  deleteAccount,
  exportAccount,
  lockUser,
} from '@island-ride/server/features/accounts/index';
import { exportNotifications } from '@island-ride/server/features/notifications/index';
import * as rides from '@island-ride/server/features/rides/index';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { toldTo } from '../../support/people';
import { AIRPORT, FRIGATE_BAY, PORT_ZANTE } from '../../support/places';
import { bookAhead, bookRide, offersTo, rideAt } from '../../support/rides';
import { findStored } from '../../support/stored';
import { outcome, test } from '../../support/test';

const APPROACH = { lat: 17.29512, lon: -62.72311 };
const ON_THE_WAY = { lat: 17.29634, lon: -62.71987 };
const WORDS = ['Blue hat, Winston', 'Coming, Annabel', 'Winston was kind', 'Annabel was prompt'];

function erase(world, { id }) {
  return world.change(async (tx) => {
    await lockUser(tx, id);
    await rides.eraseRidesOf(tx, id);
    await deleteAccount(tx, id);
  });
}

/** A finished ride with everything that one can hold, a cancelled one, and a reserved one. */
async function shareHistory(world) {
  const rider = await world.rider({ fullName: 'Annabel Liburd' });
  const driver = await world.driver({ fullName: 'Winston Browne', vehiclePlate: 'TX 77' });
  await rider.api.accounts.places.save({ ...FRIGATE_BAY, label: 'Villa' });
  const { id } = await rideAt(world, 'arrived', {
    rider,
    driver,
    note: 'By the arch',
    flightNumber: 'AA 318',
    passenger: { fullName: 'Granny Liburd', phone: '4651234' },
  });
  await rider.api.rides.messages.send({ id, text: WORDS[0] });
  await driver.api.rides.messages.send({ id, text: WORDS[1] });
  await driver.moveTo(APPROACH);
  await world.pass(5 * SECOND);
  await driver.api.rides.start({ id });
  await driver.moveTo(ON_THE_WAY);
  for (const person of [rider, driver]) {
    await expect(erase(world, person)).rejects.toThrow('Ride R1001 must end first');
  }
  await driver.api.rides.complete({ id });
  await rider.api.rides.rate({ id, stars: 5, comment: WORDS[2] });
  await driver.api.rides.rate({ id, stars: 4, comment: WORDS[3] });

  await driver.moveTo(AIRPORT);
  const cancelled = await rideAt(world, 'accepted', { rider, driver });
  await driver.api.rides.cancel({ id: cancelled.id, reason: 'Winston cannot find Annabel' });
  const ahead = await bookAhead(world, rider, DAY);
  await driver.api.rides.reserve({ id: ahead.id });
  await bookAhead(world, rider, 2 * DAY, { replaces: cancelled.id });
  return { rider, driver, id, ahead };
}

async function expectErased(world, traces, erasing) {
  const found = (await findStored(world, traces)).join();
  expect(traces.filter((trace) => !found.includes(trace))).toEqual([]);
  await erasing();
  expect(await findStored(world, traces)).toEqual([]);
}

test("a rider's erasure leaves nothing of them, and leaves the driver's takings", async ({
  world,
}) => {
  const { rider, driver, id } = await shareHistory(world);
  const traces = [
    ...[
      rider.id,
      rider.email,
      rider.phone,
      'Annabel',
      'Granny',
      '4651234',
      'By the arch',
      'AA 318',
    ],
    ...[PORT_ZANTE, FRIGATE_BAY, ON_THE_WAY].flatMap(Object.values).map(String),
    ...WORDS,
  ];
  await expectErased(world, traces, () => erase(world, rider));

  expect(await outcome(rider.api.accounts.me())).toBe('NOT_SIGNED_IN');
  expect(await driver.api.rides.get({ id })).toMatchObject({
    fareFinal: '39.54',
    distanceKm: 5.23,
    rider: null,
    pickup: null,
  });
  expect(await driver.api.drivers.me()).toMatchObject({ ratingAvg: 5 });
  expect(await toldTo(driver)).toContain('Ride cancelled');
});

test("a driver's erasure leaves nothing of them, and leaves riders their rides", async ({
  world,
}) => {
  const { rider, driver, id, ahead } = await shareHistory(world);
  const other = await world.driver({ at: FRIGATE_BAY });
  const waiting = await bookRide(rider);
  expect(await offersTo(world, driver)).toEqual([waiting.id]);

  const traces = [driver.id, driver.email, driver.phone, 'Winston', 'TX 77', ...WORDS];
  const places = [APPROACH, ON_THE_WAY, AIRPORT].map(({ lat }) => String(lat));
  await expectErased(world, [...traces, ...places], () => erase(world, driver));

  expect(await rider.api.rides.get({ id })).toMatchObject({
    fareFinal: '39.54',
    pickup: PORT_ZANTE,
    driver: null,
  });
  expect(await rider.api.rides.get({ id: ahead.id })).toMatchObject({
    status: 'scheduled',
    driver: null,
  });
  expect(await offersTo(world, other)).toEqual([waiting.id]);
});

test("a booking that meets its rider's erasure is refused, and the erasure completes", async ({
  world,
}) => {
  const rider = await world.rider();
  const waitingForLocks = sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  let booking;
  await world.change(async (tx) => {
    await lockUser(tx, rider.id);
    booking = outcome(bookRide(rider, {}, { context: { idempotencyKey: 'one tap' } }));
    await expect.poll(async () => (await waitingForLocks.execute(world.db)).rows).toHaveLength(1);
    await deleteAccount(tx, rider.id);
  });
  expect(await booking).toBe('NOT_SIGNED_IN');
});

test('a caller with no account rides, and is erased by phone', async ({ world }) => {
  const driver = await world.driver({ at: AIRPORT });
  const passenger = { fullName: 'Mrs Pemberton', phone: '+18694659876' };
  const trip = { pickup: PORT_ZANTE, dropoff: FRIGATE_BAY, passengers: 1, fareEstimate: '39.54' };
  const { id } = await world.change((tx) =>
    rides.bookRide(tx, world.services.router, {
      ...trip,
      riderId: null,
      passenger,
      paymentMethod: 'cash',
    }),
  );
  const eraseCaller = () => world.change((tx) => rides.eraseRidesOfCaller(tx, passenger.phone));

  expect(await driver.api.rides.accept({ id })).toMatchObject({ rider: passenger });
  expect(await outcome(eraseCaller())).toBe('RIDE_IS_LIVE');
  for (const step of ['arrive', 'start', 'complete']) await driver.api.rides[step]({ id });
  await expectErased(world, [...Object.values(passenger), PORT_ZANTE.address], async () =>
    expect(await eraseCaller()).toBe(1),
  );
});

test("a person's export holds what is theirs, and nothing of the other side's", async ({
  world,
}) => {
  const { rider, driver, id } = await shareHistory(world);
  expect(await exportAccount(world.db, rider.id)).toMatchObject({
    account: { email: rider.email },
    savedPlaces: [{ label: 'Villa' }],
  });
  const notifications = await exportNotifications(world.db, rider.id);
  expect(notifications.map(({ title }) => title)).toEqual(await toldTo(rider));

  const theirs = await rides.exportRides(world.db, rider.id);
  expect(theirs).toMatchObject({
    rides: [{ id, note: 'By the arch', flightNumber: 'AA 318' }, {}, {}, {}],
    ratingsGiven: [{ rideId: id, stars: 5, comment: WORDS[2] }],
    messages: [{ text: WORDS[0] }, { text: WORDS[1] }],
    tracks: [{ rideId: id, fixes: [ON_THE_WAY] }],
  });
  expect(JSON.stringify(theirs)).not.toContain(driver.phone);
  const { tracks } = await rides.exportRides(world.db, driver.id);
  expect(tracks).toMatchObject([{ fixes: [APPROACH, ON_THE_WAY] }]);
});
