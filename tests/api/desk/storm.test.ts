import { DAY, HOUR, iso, later } from '@island-ride/core/time';
import { straightLineRouter } from '@island-ride/server/adapters/straightLineRouter';
import { addClosure } from '@island-ride/server/features/closures/index';
import { bookRide as bookInChange } from '@island-ride/server/features/rides/index';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { bookForCaller, logged } from '../../support/desk';
import { toldTo } from '../../support/people';
import { CHARLESTOWN, FRIGATE_BAY, OUALIE, PORT_ZANTE } from '../../support/places';
import { bookAhead, bookRide, rideAt } from '../../support/rides';
import { many, outcome, tally, test } from '../../support/test';
import { scheduleTour } from '../../support/tours';

const message = 'Hurricane warning. Stay indoors.';
const inTime = (world, duration) => iso(later(world.clock.now(), duration));
const storm = (world, fields) => ({
  islands: ['St Kitts'],
  endsAt: inTime(world, 4 * DAY),
  message,
  ...fields,
});

test('a closure cancels what its preview showed, tells everyone, and can be lifted', async ({
  world,
}) => {
  const { desk, rides } = (await world.operator()).api;
  const underWay = await rideAt(world, 'in_progress');
  const rider = await world.rider();
  const reserver = await world.driver();
  const caught = [
    await bookRide(rider),
    await bookAhead(world, rider, DAY),
    await bookForCaller(world, { pickupAt: inTime(world, 2 * DAY) }),
  ];
  await reserver.api.rides.reserve({ id: caught[1].id });
  const spared = [
    await bookAhead(world, rider, 4 * DAY),
    await bookAhead(world, rider, DAY, { pickup: CHARLESTOWN, dropoff: OUALIE }),
  ];
  const tour = await scheduleTour(world);
  const seats = await tour.book(rider, { people: 2 });
  const statusOf = (all) =>
    Promise.all(all.map(async ({ id }) => (await rides.get({ id })).status));

  expect(await desk.storm.preview(storm(world))).toMatchObject({
    rides: caught.map(({ id }) => ({ id })),
    rideCount: 3,
    callerCount: 1,
    underWayCount: 1,
    slots: [{ seatsTaken: 2 }],
  });
  const attempt = { context: { idempotencyKey: 'storm' } };
  const closure = await desk.storm.close(storm(world), attempt);
  await desk.storm.close(storm(world), attempt);

  expect((await world.visitor.closures.list()).items).toEqual([closure]);
  expect(await statusOf(caught)).toEqual(['cancelled', 'cancelled', 'cancelled']);
  expect(await statusOf(spared)).toEqual(['scheduled', 'scheduled']);
  expect((await rider.api.tours.bookings.get({ id: seats.id })).status).toBe('cancelled');
  const { items: news } = await rider.api.notifications.list({});
  expect(news.filter(({ body }) => body.includes(message))).toHaveLength(3);
  expect(await toldTo(reserver)).toContain('Ride cancelled');
  expect(await outcome(bookRide(rider))).toBe('ISLAND_CLOSED');
  expect((await underWay.driver.api.rides.complete({ id: underWay.id })).status).toBe('completed');

  expect((await desk.storm.calls({})).items).toMatchObject([{ rider: { phone: '+18694652521' } }]);
  expect((await desk.attention()).callersToTell).toBe(1);
  await desk.storm.markTold({ id: caught[2].id });
  expect((await desk.storm.calls({})).items).toEqual([]);

  await desk.storm.reopen({ id: closure.id });
  await desk.storm.reopen({ id: closure.id });
  expect(await outcome(bookRide(rider))).toBe('OK');
  expect(await logged(world, /St Kitts|Told/)).toEqual([
    expect.stringMatching(/^Closed St Kitts \(Mon 11 Jan/),
    'Told the caller of the cancellation of ride R1004',
    expect.stringMatching(/^Lifted the closure of St Kitts/),
  ]);
});

test('a planned closure spares today, ends by itself, and needs a sensible period', async ({
  world,
}) => {
  const { close } = (await world.operator()).api.desk.storm;
  const rider = await world.rider();
  const { id } = await bookRide(rider);
  const closing = (from, to) =>
    close(storm(world, { startsAt: inTime(world, from), endsAt: inTime(world, to) }));

  expect(await outcome(closing(-2 * HOUR, -HOUR))).toBe('REOPENS_TOO_SOON');
  expect(await outcome(closing(DAY, DAY))).toBe('REOPENS_TOO_SOON');
  expect(await outcome(closing(DAY, 91 * DAY))).toBe('REOPENS_TOO_LATE');
  await closing(DAY, 2 * DAY);
  expect((await rider.api.rides.get({ id })).status).toBe('requested');
  expect(await outcome(bookAhead(world, rider, DAY))).toBe('ISLAND_CLOSED');
  await world.pass(2 * DAY);
  expect((await world.visitor.closures.list()).items).toEqual([]);
  expect(await outcome(bookRide(rider))).toBe('OK');
});

test('a booking that found the island open, and has yet to commit, is cancelled too', async ({
  world,
}) => {
  const { desk, fares, rides } = (await world.operator()).api;
  const trip = { pickup: PORT_ZANTE, dropoff: FRIGATE_BAY, passengers: 1, paymentMethod: 'cash' };
  const { fareEstimate } = await fares.quote(trip);
  const { id: riderId } = await world.rider();
  const waiting = world.db
    .selectFrom('pg_stat_activity')
    .select('pid')
    .where('query', 'like', 'lock table closures%')
    .where('wait_event_type', '=', 'Lock');

  let closing;
  const { id } = await world.change(async (tx) => {
    const ride = await bookInChange(tx, straightLineRouter, { ...trip, fareEstimate, riderId });
    closing = desk.storm.close(storm(world));
    await expect.poll(() => waiting.executeTakeFirst()).toBeDefined();
    return ride;
  });
  await closing;
  expect((await rides.get({ id })).status).toBe('cancelled');
});

test('a seat that waited for a closure, or for its slot to move into one, is refused', async ({
  world,
}) => {
  const { slot, book } = await scheduleTour(world);
  const rider = await world.rider();
  const waiting = sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  async function bookDuring(work) {
    let booking;
    await world.change(async (tx) => {
      await work(tx);
      booking = outcome(book(rider));
      await expect.poll(async () => (await waiting.execute(world.db)).rows).not.toEqual([]);
    });
    return booking;
  }
  const moveTo =
    (startsAt) =>
    async ({ db }) => {
      await db.selectFrom('tour_slots').select('id').forUpdate().execute();
      await db.updateTable('tour_slots').set({ starts_at: startsAt }).execute();
    };

  const closure = storm(world, { id: crypto.randomUUID(), startsAt: inTime(world, 0) });
  expect(await bookDuring((tx) => addClosure(tx, closure))).toBe('ISLAND_CLOSED');
  await world.change(moveTo(inTime(world, 5 * DAY)));
  expect(await bookDuring(moveTo(slot.startsAt))).toBe('ISLAND_CLOSED');
  expect(await bookDuring(moveTo(inTime(world, 5 * DAY)))).toBe('OK');
});

test('a rush of rides and seats around a closure leaves none standing', async ({ world }) => {
  const { desk } = (await world.operator()).api;
  const tour = await scheduleTour(world, { capacity: 100 });
  const riders = await Promise.all(many(12, () => world.rider()));
  const rush = () => riders.flatMap((rider) => [tour.book(rider), bookAhead(world, rider, DAY)]);

  const early = rush();
  await Promise.race(early);
  const outcomes = await tally([...early, desk.storm.close(storm(world)), ...rush()]);

  expect(['OK', 'ISLAND_CLOSED', 'SLOT_WITHDRAWN']).toEqual(
    expect.arrayContaining(Object.keys(outcomes)),
  );
  expect(await tour.seatsTaken()).toBe(0);
  expect((await desk.rides.list({ only: 'scheduled' })).items).toEqual([]);
});

test('a closure whose server stopped before cancelling anything is finished at the next start', async ({
  world,
}) => {
  const rider = await world.rider();
  await bookAhead(world, rider, DAY);
  const period = { starts_at: world.clock.now(), ends_at: inTime(world, 2 * DAY) };
  const { id } = await world.db
    .insertInto('closures')
    .values({ islands: ['St Kitts'], message, ...period })
    .returning('id')
    .executeTakeFirst();
  await world.db.insertInto('closures_to_enforce').values({ closure_id: id }).execute();

  await world.restart({ servers: 2 });

  expect((await toldTo(rider)).filter((title) => title === 'Ride cancelled')).toHaveLength(1);
});
