import { HOUR, millis, MINUTE } from '@island-ride/core/time';
import { change } from '@island-ride/server/change';
import {
  eraseTourBookings,
  exportTourBookings,
  tourBookingsBlockingDeletion,
} from '@island-ride/server/features/tours/index';
import { expect, vi } from 'vitest';
import { toldTo } from '../../support/people';
import { outcome, test } from '../../support/test';
import { scheduleTour, THURSDAY } from '../../support/tours';

const goTo = ({ clock }, moment) => clock.advance(millis(moment) - millis(clock.now()));

test('a rider can cancel until exactly 24 hours before, and nobody else can', async ({ world }) => {
  const { book, seatsTaken } = await scheduleTour(world);
  const [rider, stranger] = [await world.rider(), await world.rider()];
  const [early, late] = [await book(rider, { people: 3 }), await book(rider)];
  const cancel = (person, { id }) => outcome(person.api.tours.bookings.cancel({ id }));
  expect(early).toMatchObject({
    reference: 'T1001',
    total: '300.30',
    cancelUntil: '2027-01-13T13:00:00.000Z',
  });
  expect(await cancel(stranger, early)).toBe('NOT_FOUND');
  expect(await outcome(stranger.api.tours.bookings.get({ id: early.id }))).toBe('NOT_FOUND');

  await goTo(world, early.cancelUntil);
  expect([await cancel(rider, early), await cancel(rider, early)]).toEqual(['OK', 'OK']);
  await world.clock.advance(1);
  expect(await cancel(rider, late)).toBe('TOO_LATE_TO_CANCEL_TOUR');
  expect(await seatsTaken()).toBe(1);
});

test('nothing is booked at an unseen price or time, on a hidden tour, a closed island or too late', async ({
  world,
}) => {
  const { tour, office, book, seatsTaken } = await scheduleTour(world);
  const rider = await world.rider();
  await expect(book(rider, { total: '99.00' })).rejects.toMatchObject({
    code: 'PRICE_CHANGED',
    data: { price: '100.10' },
  });
  expect(await outcome(book(rider, { startsAt: '2027-01-14T14:00:00Z' }))).toBe('SLOT_MOVED');
  expect(await outcome(book(rider, { people: 0 }))).toBe('INVALID_INPUT');
  expect(await outcome(book(rider, { people: 11 }))).toBe('SLOT_FULL');

  await office.console.edit({ id: tour.id, active: false });
  expect(await outcome(book(rider))).toBe('SLOT_WITHDRAWN');
  await office.console.edit({ id: tour.id, active: true });

  await world.db
    .insertInto('closures')
    .values({
      islands: ['St Kitts'],
      starts_at: THURSDAY,
      ends_at: '2027-01-16T00:00:00Z',
      message: 'Storm',
    })
    .execute();
  expect(await outcome(book(rider))).toBe('ISLAND_CLOSED');
  await goTo(world, THURSDAY);
  expect(await outcome(book(rider))).toBe('SLOT_STARTED');
  expect(await seatsTaken()).toBe(0);
});

test('the reminder and the completion each come once, with two servers and a restart', async ({
  world,
}) => {
  const { book } = await scheduleTour(world);
  const [rider, latecomer] = [await world.rider(), await world.rider()];
  const { id } = await book(rider);
  await world.addServer();

  await goTo(world, '2027-01-13T11:59:00Z');
  expect(await toldTo(rider)).toEqual(['Your tour is booked']);
  await world.clock.advance(MINUTE);
  await book(latecomer);
  await world.restart({ downFor: HOUR });
  await goTo(world, '2027-01-14T15:59:00Z');
  expect((await rider.api.tours.bookings.get({ id })).status).toBe('confirmed');
  await world.clock.advance(MINUTE);

  expect((await rider.api.tours.bookings.get({ id })).status).toBe('completed');
  expect(await toldTo(rider)).toEqual([
    'Your tour is booked',
    'Your tour is coming up',
    'Your tour is complete',
  ]);
  expect(await toldTo(latecomer)).toEqual(['Your tour is booked', 'Your tour is complete']);
  const mailed = () => world.mail.sent.filter(({ to }) => to === rider.email).slice(1);
  await vi.waitFor(() =>
    expect(mailed().map(({ subject }) => subject)).toEqual([
      'Your tour is booked',
      'Your tour is coming up',
    ]),
  );
});

test("erasing a person's bookings waits for their money, then releases their seats", async ({
  world,
}) => {
  const { office, book, seatsTaken } = await scheduleTour(world);
  const rider = await world.rider();
  await book(rider, { people: 2 });
  await book(await world.rider());
  const { id } = await book(rider);
  await office.guests.recordPayment({ id, paymentState: 'paid' });
  const erase = () => change(world.services, (tx) => eraseTourBookings(tx, rider.id));

  expect(await erase()).toMatchObject([{ id }]);
  await office.guests.cancel({ id });
  expect(await tourBookingsBlockingDeletion(world.db, rider.id)).toMatchObject([{ id }]);
  expect(await exportTourBookings(world.db, rider.id)).toHaveLength(2);

  await office.guests.recordPayment({ id, paymentState: 'refunded' });
  expect(await erase()).toEqual([]);
  expect(await exportTourBookings(world.db, rider.id)).toEqual([]);
  expect(await seatsTaken()).toBe(1);
});
