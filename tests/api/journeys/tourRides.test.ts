import { MINUTE } from '@island-ride/core/time';
import { expect } from 'vitest';
import { bookTourRide, rideTo } from '../../support/journeys';
import { toldTo } from '../../support/people';
import { BRIMSTONE_HILL } from '../../support/places';
import { many, outcome, test } from '../../support/test';
import { scheduleTour } from '../../support/tours';

const FRIDAY = '2027-01-15T18:00:00.000Z';

async function tourWithRide(world, details) {
  const scheduled = await scheduleTour(world, details);
  const rider = await world.rider();
  const booking = await scheduled.book(rider);
  const { id, ride } = await bookTourRide(rider, booking);
  const open = async () => (await rider.api.journeys.open()).tourRides;
  async function move() {
    const terms = await rideTo(rider, await rider.api.tours.bookings.get({ id: booking.id }));
    return rider.api.journeys.tourRides.move({ ...terms, id });
  }
  return { ...scheduled, rider, booking, id, ride, open, move };
}

test('a ride reaches the meeting point 15 minutes early, and a repeat books no second', async ({
  world,
}) => {
  const rider = await world.rider();
  const wanted = await rideTo(rider, await (await scheduleTour(world)).book(rider));
  const again = () =>
    rider.api.journeys.tourRides.book(wanted, { context: { idempotencyKey: 'the-same-tap' } });
  const [{ ride }] = await Promise.all(many(3, again));

  expect(ride).toMatchObject({
    status: 'scheduled',
    durationMin: 8,
    pickupAt: '2027-01-14T12:37:00.000Z',
    dropoff: { address: 'The marina gate' },
  });
  expect((await rider.api.rides.open()).items).toHaveLength(1);
});

test('a moved tour asks its rider, and the ride moves only when they say so', async ({ world }) => {
  const { rider, booking, book, office, bySlot, ride, open, move } = await tourWithRide(world);
  const walker = await world.rider();
  await book(walker);
  await office.slots.edit({ ...bySlot, startsAt: FRIDAY });

  expect(await toldTo(rider)).toContain('Move your ride too?');
  expect(await toldTo(walker)).not.toContain('Move your ride too?');
  expect(await open()).toMatchObject([{ inQuestion: true, ride: { pickupAt: ride.pickupAt } }]);
  expect(await outcome(bookTourRide(rider, booking))).toBe('SLOT_MOVED');

  const moved = { inQuestion: false, ride: { id: ride.id, pickupAt: '2027-01-15T17:37:00.000Z' } };
  expect(await Promise.all([move(), move()])).toMatchObject([moved, moved]);
});

test('too late to book ahead, the ride is for now, and it can still follow its tour', async ({
  world,
}) => {
  const { rider, office, bySlot, ride, move } = await tourWithRide(world, {
    startsAt: '2027-01-11T14:40:00Z',
  });
  expect(ride).toMatchObject({ status: 'requested', pickupAt: null });

  await office.slots.edit({ ...bySlot, startsAt: FRIDAY });
  await Promise.all([move(), move()]);
  expect((await rider.api.rides.open()).items).toMatchObject([
    { status: 'scheduled', pickupAt: '2027-01-15T17:37:00.000Z' },
  ]);
});

test('a ride follows a new meeting point', async ({ world }) => {
  const { rider, office, tour, move } = await tourWithRide(world);
  await office.console.edit({
    id: tour.id,
    meetLat: BRIMSTONE_HILL.lat,
    meetLon: BRIMSTONE_HILL.lon,
  });
  const { ride } = await move();

  expect(ride.dropoff).toEqual(BRIMSTONE_HILL);
  expect(Date.parse(ride.pickupAt) + ride.durationMin * MINUTE).toBe(
    Date.parse('2027-01-14T12:45Z'),
  );
  expect((await rider.api.rides.open()).items).toHaveLength(1);
});

test('a cancelled tour asks its rider, who may keep the ride', async ({ world }) => {
  const { rider, office, bySlot, id, open, move } = await tourWithRide(world);
  await office.slots.delete(bySlot);
  expect(await toldTo(rider)).toContain('Do you still want your ride?');
  expect(await outcome(move())).toBe('TOUR_BOOKING_CANCELLED');

  await rider.api.journeys.tourRides.keep({ id });
  expect(await open()).toMatchObject([{ inQuestion: false, ride: { status: 'scheduled' } }]);
});
