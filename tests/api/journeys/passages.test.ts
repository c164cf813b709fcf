import { sum } from '@island-ride/core/money';
import { DAY, HOUR, islandTime, MINUTE } from '@island-ride/core/time';
import { expect } from 'vitest';
import { addFerry, bestPassage, bookPassage, FERRY, TO_NEVIS } from '../../support/journeys';
import { toldTo } from '../../support/people';
import { CHARLESTOWN, OPEN_SEA, PORT_ZANTE } from '../../support/places';
import { bookAhead, offersTo } from '../../support/rides';
import { many, outcome, test } from '../../support/test';

const quotes = async (world, details) =>
  (await world.visitor.journeys.passages.quote({ ...TO_NEVIS, ...details })).items;
const pickups = async ({ api }) =>
  (await api.rides.open()).items.map(({ pickupAt }) => islandTime(pickupAt));

test('a trip to Nevis is quoted as taxi, boat, taxi, and booked once', async ({ world }) => {
  expect(await quotes(world)).toEqual([]);
  await addFerry(world);
  const [{ toPier, sailing, fromPier, arrivesAt, boatFare, total }] = await quotes(world);
  const times = [toPier.pickupAt, sailing.departsAt, sailing.landsAt, fromPier.pickupAt, arrivesAt];
  expect(times.map(islandTime)).toEqual(['10:36', '11:00', '11:45', '11:50', '12:04']);
  expect(boatFare).toBe('60.00');
  expect(total).toBe(sum([toPier.fareEstimate, '60.00', fromPier.fareEstimate]));

  const rider = await world.rider();
  const wanted = await bestPassage(rider);
  await Promise.all(
    many(3, () =>
      rider.api.journeys.passages.book(wanted, { context: { idempotencyKey: 'the-same-tap' } }),
    ),
  );
  expect(await pickups(rider)).toEqual(['10:36', '11:50']);
});

test('an end at the pier has no taxi', async ({ world }) => {
  await addFerry(world);
  const rider = await world.rider();
  expect(await bookPassage(rider, { pickup: PORT_ZANTE })).toMatchObject({
    toPier: null,
    fromPier: { island: 'Nevis' },
  });
  expect(await bookPassage(rider, { dropoff: CHARLESTOWN })).toMatchObject({
    toPier: { island: 'St Kitts' },
    fromPier: null,
  });
  expect(await outcome(bookPassage(rider, { pickup: PORT_ZANTE, dropoff: CHARLESTOWN }))).toBe(
    'NO_TAXI_NEEDED',
  );
});

test('a refusal books neither taxi', async ({ world }) => {
  await addFerry(world);
  const rider = await world.rider();
  const wanted = await bestPassage(rider);
  const book = (changes) => outcome(rider.api.journeys.passages.book({ ...wanted, ...changes }));
  expect(await book({ total: '1.00' })).toBe('PRICE_CHANGED');
  expect(await book({ departsAt: '2027-01-11T11:00:00Z' })).toBe('BOAT_GONE');
  expect(await book({ departsAt: '2027-01-11T15:01:00Z' })).toBe('BOAT_GONE');
  expect(await book({ dropoff: OPEN_SEA })).toBe('OFF_ISLAND');
  expect(await outcome(quotes(world, { pickupAt: '2027-01-10T14:00:00Z' }))).toBe(
    'PICKUP_TOO_SOON',
  );

  await Promise.all(many(19, () => bookAhead(world, rider, DAY)));
  expect(await book()).toBe('TOO_MANY_SCHEDULED_RIDES');
  expect(await pickups(rider)).toHaveLength(19);
});

test('a passage can be booked weeks ahead, and after the last boat for the first of tomorrow', async ({
  world,
}) => {
  await addFerry(world);
  const rider = await world.rider();
  const inMarch = await bookPassage(rider, { pickupAt: '2027-03-01T12:00:00-04:00' });
  expect(inMarch.sailing.departsAt).toBe('2027-03-01T17:00:00.000Z');
  await world.pass(8 * HOUR);
  expect((await bookPassage(rider)).sailing.departsAt).toBe('2027-01-12T11:00:00.000Z');
});

test.for(['scheduled', 'requested', 'accepted'])(
  'a later boat moves a second taxi that is %s',
  async (status, { world }) => {
    await addFerry(world);
    const rider = await world.rider();
    const { id, fromPier } = await bookPassage(rider, { pickup: PORT_ZANTE });
    if (status !== 'scheduled') await world.pass(85 * MINUTE);
    const driver = await world.driver({ at: CHARLESTOWN });
    await world.settle();
    if (status === 'accepted') await driver.api.rides.accept({ id: fromPier.id });
    expect((await rider.api.rides.get({ id: fromPier.id })).status).toBe(status);

    const { passages } = rider.api.journeys;
    const [boat] = (await passages.laterBoats({ id })).items;
    expect(await outcome(passages.changeBoat({ id, ...boat, fareEstimate: '1.00' }))).toBe(
      'PRICE_CHANGED',
    );
    const [changed] = await Promise.all(many(2, () => passages.changeBoat({ id, ...boat })));

    expect(islandTime(changed.sailing.departsAt)).toBe('13:00');
    expect(changed.fromPier).toMatchObject({ status: 'scheduled', passengers: 2 });
    expect(await pickups(rider)).toEqual(['13:50']);
    expect(await offersTo(world, driver)).toEqual([null]);
  },
);

test('a rider whose second taxi found no driver can still be on a later boat, for a day', async ({
  world,
}) => {
  await addFerry(world);
  const rider = await world.rider();
  const { open, passages } = rider.api.journeys;
  const book = () => bookPassage(rider, { pickup: PORT_ZANTE });
  const [late, forgotten, calledOff] = [await book(), await book(), await book()];
  const listed = async () => (await open()).passages.map(({ id }) => id).sort();
  await rider.api.rides.cancel({ id: calledOff.fromPier.id });
  await world.pass(85 * MINUTE);
  await world.pass(HOUR);
  expect((await rider.api.rides.get({ id: late.fromPier.id })).status).toBe('expired');
  expect(await listed()).toEqual([late.id, forgotten.id].sort());

  const [boat] = (await passages.laterBoats({ id: late.id })).items;
  expect(await outcome(passages.changeBoat({ id: calledOff.id, ...boat }))).toBe(
    'WRONG_RIDE_STATUS',
  );
  await Promise.all(many(2, () => passages.changeBoat({ id: late.id, ...boat })));
  expect(await pickups(rider)).toEqual(['13:50']);

  await world.pass(2 * DAY);
  expect(await listed()).not.toContain(forgotten.id);
});

test('the last boat in time is found for a day that is weeks away', async ({ world }) => {
  await addFerry(world);
  expect(await quotes(world, { arriveBy: '2027-02-03T13:00:00-04:00' })).toMatchObject([
    { sailing: { departsAt: '2027-02-03T15:00:00.000Z' } },
  ]);
});

test('the office keeps the crossings on the record, and riders hear when their boat changes', async ({
  world,
}) => {
  const { api } = await world.operator();
  expect(await outcome(addFerry(world, { nevis: FERRY.stKitts }))).toBe('PIER_ELSEWHERE');
  const { id } = await addFerry(world);
  const rider = await world.rider();
  await bookPassage(rider);
  const warnings = async () =>
    (await toldTo(rider)).filter((title) => title === 'Your boat has changed');

  await api.journeys.crossings.edit({ id, price: '35' });
  expect(await quotes(world)).toMatchObject([{ boatFare: '70.00' }]);
  expect(await warnings()).toHaveLength(0);

  await api.journeys.crossings.remove({ id });
  expect(await warnings()).toHaveLength(1);
  expect(await pickups(rider)).toEqual(['10:36', '11:50']);
  expect((await api.audit.list({ search: 'crossing' })).items).toMatchObject([
    { summary: 'Deleted the crossing “Town ferry”' },
    { changes: [{ field: 'price', from: '30.00', to: '35.00' }] },
    { summary: 'Added the crossing “Town ferry”' },
  ]);
});
