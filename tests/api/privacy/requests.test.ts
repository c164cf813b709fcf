import { SESSION_REFUSED } from '@island-ride/core/api';
import { DAY } from '@island-ride/core/time';
import { expect } from 'vitest';
import { onAnotherDevice, through } from '../../support/people';
import { bookAhead, bookRide } from '../../support/rides';
import { findStored } from '../../support/stored';
import { outcome, test } from '../../support/test';
import { scheduleTour } from '../../support/tours';
import { buy, CALLER, openShop, orderOf } from '../store/shop';

async function leaver(world, profile) {
  const rider = await world.rider(profile);
  const { requests } = (await world.operator()).api.privacy;
  await rider.api.privacy.requestDeletion();
  return {
    rider,
    requests,
    complete: (options) => requests.complete({ userId: rider.id, ...options }),
  };
}

test('requests count down from 30 days, nearest first, and can be withdrawn', async ({ world }) => {
  const { rider, requests, complete } = await leaver(world);
  await world.pass(4 * DAY);
  await rider.api.privacy.requestDeletion();
  const caller = await world.rider();
  await requests.record({ userId: caller.id });

  const first = await requests.list({ limit: 1 });
  expect(first.items).toMatchObject([{ userId: rider.id, daysLeft: 26 }]);
  expect(await requests.list({ cursor: first.nextCursor })).toMatchObject({
    items: [{ userId: caller.id, daysLeft: 30 }],
    nextCursor: null,
  });

  expect((await rider.api.privacy.withdrawDeletion()).deletionRequestedAt).toBeNull();
  expect(await outcome(complete())).toBe('DELETION_NOT_REQUESTED');
  expect((await requests.list({})).items).toHaveLength(1);
});

test('a deletion waits for an order that is out for delivery, and says why', async ({ world }) => {
  const { rider, complete } = await leaver(world);
  const shop = await openShop(world);
  const order = await rider.api.store.orders.place({
    ...orderOf([await shop.add(), 1]),
    fulfilment: 'delivery',
    address: '7 Guava Lane',
    total: '43.50',
  });
  await shop.moveThrough(order, 'preparing', 'ready', 'out_for_delivery');
  const { id } = await bookAhead(world, rider, DAY);

  await expect(complete()).rejects.toThrow('waits for order S1001, which is under way');
  expect((await rider.api.rides.get({ id })).status).toBe('scheduled');
  await shop.moveThrough(order, 'completed');
  expect(await outcome(complete())).toBe('OK');
});

test('a deletion also waits for a live ride and for money that is owed back', async ({ world }) => {
  const { rider, requests, complete } = await leaver(world);
  const [shop, tour] = [await openShop(world), await scheduleTour(world)];
  const ride = await bookRide(rider);
  const order = await buy(rider, [await shop.add(), 1]);
  const booking = await tour.book(rider);
  await shop.orders.recordPayment({ id: order.id, paymentState: 'paid' });
  await tour.office.guests.recordPayment({ id: booking.id, paymentState: 'paid' });
  const { obstacles } = await requests.get({ userId: rider.id });
  expect(obstacles).toMatchObject(
    [ride, order, booking].map(({ id, reference }) => ({ id, reference })),
  );

  expect(await outcome(complete())).toBe('WAITS_FOR_RIDE');
  await rider.api.rides.cancel({ id: ride.id });
  await rider.api.store.orders.cancel({ id: order.id });
  expect(await outcome(complete())).toBe('WAITS_FOR_ORDER_REFUND');
  await shop.orders.recordPayment({ id: order.id, paymentState: 'refunded' });
  await rider.api.tours.bookings.cancel({ id: booking.id });
  expect(await outcome(complete())).toBe('WAITS_FOR_TOUR_REFUND');
  await tour.office.guests.recordPayment({ id: booking.id, paymentState: 'refunded' });
  expect(await outcome(complete())).toBe('OK');
});

test('every session and socket ends with the deletion, on every server', async ({ world }) => {
  const { rider, complete } = await leaver(world);
  const second = await world.addServer();
  const tablet = through(second, await onAnotherDevice(world, rider));
  const sockets = [await world.socket(rider), await world.socket(tablet, [], second.url)];

  await complete();
  expect(await outcome(rider.api.accounts.me())).toBe('NOT_SIGNED_IN');
  for (const { closed } of sockets) expect(await closed).toBe(SESSION_REFUSED);
  expect(await outcome(tablet.api.accounts.me())).toBe('NOT_SIGNED_IN');
  expect(await onAnotherDevice(world, rider)).toMatchObject({
    fullName: '',
    deletionRequestedAt: null,
  });
});

test('bookings that race a deletion are refused or erased, or make it wait', async ({ world }) => {
  const [shop, tour] = [await openShop(world), await scheduleTour(world)];
  const honey = await shop.add();
  for (let round = 0; round < 8; round += 1) {
    const { rider, complete } = await leaver(world);
    const rides = round % 2 ? bookRide(rider) : bookAhead(world, rider, DAY);
    const [ride, seat, deletion, order] = await Promise.all(
      [rides, tour.book(rider, { idempotencyKey: 'key' }), complete(), buy(rider, [honey, 1])].map(
        outcome,
      ),
    );
    for (const booked of [ride, seat, order])
      expect(booked).toMatch(/^(OK|NOT_SIGNED_IN|NOT_FOUND)$/);
    expect(deletion).toBe(round % 2 && ride === 'OK' ? 'WAITS_FOR_RIDE' : 'OK');
    if (deletion !== 'OK') {
      await rider.api.rides.cancel({ id: (await rides).id });
      await complete();
    }
    expect(await findStored(world, [rider.id, 'Frigate Bay'])).toEqual([]);
    expect([await tour.seatsTaken(), await shop.stockOf(honey)]).toEqual([0, 10]);
  }
});

test("a caller's rides and orders are erased by their number, however it is typed", async ({
  world,
}) => {
  const shop = await openShop(world);
  const { callers } = shop.operator.api.privacy;
  const [honey, friend] = [await shop.add(), await world.rider()];
  await shop.orders.take({ ...orderOf([honey, 2]), caller: CALLER });
  await bookAhead(world, friend, DAY, { passenger: CALLER });
  const { id } = await bookRide(friend, { passenger: CALLER });
  const phone = '(869) 465 2521';

  expect(await callers.find({ phone })).toMatchObject({
    names: ['Eunice Hanley'],
    rides: 2,
    orders: 1,
    obstacles: [{ id }],
  });
  expect(await outcome(callers.erase({ phone }))).toBe('WAITS_FOR_RIDE');
  await friend.api.rides.cancel({ id });
  await callers.erase({ phone });
  expect(await findStored(world, ['Eunice', 'eunice', '4652521', 'Frigate Bay'])).toEqual([]);
  expect(await shop.stockOf(honey)).toBe(10);
});

test("taking a caller's name and number does not get their bookings erased", async ({ world }) => {
  const { rider, requests, complete } = await leaver(world, CALLER);
  const shop = await openShop(world);
  const { id } = await shop.orders.take({ ...orderOf([await shop.add(), 2]), caller: CALLER });
  expect((await requests.get({ userId: rider.id })).asCaller.names).toEqual(['Eunice Hanley']);

  expect(await outcome(complete())).toBe('NUMBER_UNCHECKED');
  await complete({ ownsCallerRecords: false });
  expect((await shop.orders.get({ id })).status).toBe('placed');
});
