import { DAY, HOUR, iso, later, MINUTE } from '@island-ride/core/time';
import { expect } from 'vitest';
import { toldTo } from '../../support/people';
import { CHARLESTOWN, FRIGATE_BAY, northOf, OPEN_SEA, PORT_ZANTE } from '../../support/places';
import { bookAhead, bookRide } from '../../support/rides';
import { everythingStored } from '../../support/stored';
import { many, outcome, tally, test } from '../../support/test';

test('a refused booking names its cause and stores nothing', async ({ world }) => {
  const rider = await world.rider();
  const inTime = (lead) => iso(later(world.clock.now(), lead));
  const storm = { starts_at: inTime(DAY), ends_at: inTime(2 * DAY), message: 'Storm' };
  await world.db
    .insertInto('closures')
    .values({ ...storm, islands: ['St Kitts'] })
    .execute();
  const back = (lead, fareEstimate = '39.54') => ({
    pickupAt: inTime(HOUR),
    returnTrip: { pickupAt: inTime(lead), fareEstimate },
  });
  const before = await everythingStored(world);

  for (const [details, refusal] of [
    [{ dropoff: OPEN_SEA }, { message: 'Choose a point on St Kitts or Nevis' }],
    [{ dropoff: northOf(PORT_ZANTE, 150) }, { code: 'TOO_CLOSE' }],
    [{ dropoff: CHARLESTOWN }, { code: 'DIFFERENT_ISLANDS' }],
    [{ passengers: 7 }, { code: 'INVALID_INPUT' }],
    [{ fareEstimate: '1.00' }, { code: 'PRICE_CHANGED', data: { price: '39.54' } }],
    [{ pickupAt: inTime(-HOUR) }, { code: 'PICKUP_TOO_SOON' }],
    [{ pickupAt: inTime(MINUTE), shortNotice: true }, { code: 'PICKUP_TOO_SOON' }],
    [{ pickupAt: inTime(91 * DAY) }, { code: 'PICKUP_TOO_FAR_AHEAD' }],
    [{ pickupAt: '2027-01-20T09:00' }, { code: 'INVALID_INPUT' }],
    [{ pickupAt: inTime(DAY) }, { code: 'ISLAND_CLOSED' }],
    [back(HOUR + MINUTE), { code: 'RETURN_TOO_SOON' }],
    [back(DAY), { code: 'ISLAND_CLOSED', data: { returnTrip: true } }],
    [back(3 * HOUR, '1.00'), { code: 'PRICE_CHANGED', data: { returnTrip: true } }],
  ]) {
    const trip = { pickup: PORT_ZANTE, dropoff: FRIGATE_BAY, passengers: 1, paymentMethod: 'cash' };
    const booking = rider.api.rides.book(
      { ...trip, fareEstimate: '39.54', ...details },
      { context: { idempotencyKey: 'one tap' } },
    );
    await expect(booking).rejects.toMatchObject(refusal);
  }
  expect(await everythingStored(world)).toEqual(before);
});

test('Confirm sent again, at once or after a lost reply, books once', async ({ world }) => {
  const [rider, other] = [await world.rider(), await world.rider()];
  const trip = {
    pickupAt: '2027-01-12T14:00:00+01:00',
    note: 'By the arch',
    flightNumber: 'aa 318',
    passenger: { fullName: 'Gran', phone: '465 1234' },
    returnTrip: { pickupAt: '2027-01-12T13:00:00-08:00', fareEstimate: '39.54' },
  };
  const confirm = (who, changes) =>
    bookRide(who, { ...trip, ...changes }, { context: { idempotencyKey: 'one tap' } });

  const answers = [...(await Promise.all(many(5, () => confirm(rider)))), await confirm(rider)];
  expect(new Set(answers.map(({ id }) => id)).size).toBe(1);
  const gran = { forSomeoneElse: true, rider: { fullName: 'Gran', phone: '+18694651234' } };
  expect((await rider.api.rides.open()).items).toMatchObject([
    { ...gran, id: answers[0].id, pickupAt: '2027-01-12T13:00:00.000Z', flightNumber: 'AA 318' },
    {
      ...gran,
      pickup: FRIGATE_BAY,
      dropoff: PORT_ZANTE,
      pickupAt: '2027-01-12T21:00:00.000Z',
      note: '',
    },
  ]);
  expect(await toldTo(rider)).toEqual(['Your ride is booked', 'Your ride is booked']);

  expect(await outcome(confirm(rider, { passengers: 2 }))).toBe('IDEMPOTENCY_KEY_REUSED');
  expect(await confirm(other)).toMatchObject({ riderId: other.id });
  await world.pass(7 * DAY);
  expect((await everythingStored(world)).idempotency_keys).toEqual([]);
});

test('a rider holds 3 live rides and 20 ahead, and pages through them', async ({ world }) => {
  const rider = await world.rider();
  expect(await tally(many(6, () => bookRide(rider)))).toEqual({ OK: 3, TOO_MANY_LIVE_RIDES: 3 });
  const ahead = many(21, () => bookAhead(world, rider, DAY));
  expect(await tally(ahead)).toEqual({ OK: 20, TOO_MANY_SCHEDULED_RIDES: 1 });

  const first = await rider.api.rides.list({});
  await rider.api.rides.cancel({ id: first.items[0].id });
  await bookAhead(world, rider, DAY);
  const second = await rider.api.rides.list({ cursor: first.nextCursor });
  expect([...first.items, ...second.items].map(({ reference }) => reference)).toEqual(
    many(23, (index) => `R${1023 - index}`),
  );
  expect(second.nextCursor).toBeNull();
  for (const page of [{ cursor: 'x' }, { limit: 101 }]) {
    expect(await outcome(rider.api.rides.list(page))).toBe('INVALID_INPUT');
  }
});
