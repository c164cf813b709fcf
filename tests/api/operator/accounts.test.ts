import { expect } from 'vitest';
import { through } from '../../support/people';
import { bookRide } from '../../support/rides';
import { outcome, tally, test } from '../../support/test';
import { scheduleTour } from '../../support/tours';
import { buy, openShop } from '../store/shop';

test('a suspension holds from the next request, and can be lifted', async ({ world }) => {
  const operator = await world.operator();
  const { accounts, operators } = operator.api.operator;
  const rider = await world.rider();
  const { id } = await bookRide(rider);
  await world.settle();

  await accounts.suspend({ userId: rider.id });
  expect(await outcome(bookRide(rider))).toBe('ACCOUNT_SUSPENDED');
  await world.settle();
  expect((await rider.api.rides.get({ id })).status).toBe('cancelled');
  expect((await accounts.list({ only: 'suspended' })).items).toMatchObject([{ id: rider.id }]);
  expect(await outcome(operators.add({ email: rider.email }))).toBe('SUSPENDED_CANNOT_OPERATE');
  expect(await outcome(accounts.suspend({ userId: operator.id }))).toBe(
    'OPERATOR_CANNOT_BE_SUSPENDED',
  );

  await accounts.restore({ userId: rider.id });
  expect(await outcome(bookRide(rider))).toBe('OK');
  expect((await accounts.list({ search: rider.email })).items).toMatchObject([
    { suspended: false },
  ]);
});

test("an operator is made and removed at once, and then hears no more of the office's news", async ({
  world,
}) => {
  const { api } = await world.operator();
  const driver = await world.driver();
  await api.operator.operators.add({ email: driver.email });
  expect(await outcome(driver.api.operator.waiting())).toBe('OK');
  const socket = await world.socket(driver, ['operator']);

  await api.operator.operators.remove({ userId: driver.id });
  expect(await outcome(driver.api.operator.waiting())).toBe('FORBIDDEN');
  expect((await driver.api.accounts.me()).role).toBe('driver');
  await socket.drain();
  await world.rider();
  expect(await socket.drain()).toEqual([]);
});

test('the last operator can be neither removed nor deleted', async ({ world }) => {
  const { api, id: userId } = await world.operator();
  await api.privacy.requestDeletion();
  expect(await outcome(api.operator.operators.remove({ userId }))).toBe('LAST_OPERATOR');
  expect(await outcome(api.privacy.requests.complete({ userId }))).toBe('LAST_OPERATOR');
  const { email } = await api.accounts.reviewers.add({ days: 1 });
  expect(await outcome(api.operator.operators.add({ email }))).toBe('NOT_FOR_REVIEWERS');

  await api.operator.operators.add({ email: 'next@example.com' });
  expect(await outcome(api.privacy.requests.complete({ userId }))).toBe('OK');
});

test('of two operators who go at the same instant, on two servers, one stays', async ({
  world,
}) => {
  const second = await world.addServer();
  const remove = (by, { id }) => by.api.operator.operators.remove({ userId: id });
  const erase = (by, { id }) => by.api.privacy.requests.complete({ userId: id });
  const races = [
    (one, other) => [remove(one, one), remove(other, other)],
    (one, other) => [remove(one, other), remove(other, one)],
    (one, other) => [erase(one, one), erase(other, other)],
    (one, other) => [erase(one, other), erase(other, one)],
    (one, other) => [erase(one, other), remove(other, one)],
  ];
  let survivor = await world.operator();
  for (const race of races) {
    const pair = [through(world, survivor), through(second, await world.newOperator())];
    for (const { api } of pair) await api.privacy.requestDeletion();
    const outcomes = await tally(race(...pair));
    expect(outcomes).toMatchObject({ OK: 1 });
    expect(outcomes).not.toHaveProperty('INTERNAL');
    const left = await world.db
      .selectFrom('users')
      .select('id')
      .where('role', '=', 'operator')
      .execute();
    expect(left).toHaveLength(1);
    survivor = pair.find(({ id }) => id === left[0].id);
  }
});

test('what waits for the office is listed until it is dealt with', async ({ world }) => {
  const [shop, tour, rider] = [
    await openShop(world),
    await scheduleTour(world),
    await world.rider(),
  ];
  const { operator } = shop.operator.api;
  const honey = await shop.add();
  const [order, refunded] = [await buy(rider, [honey, 1]), await buy(rider, [honey, 2])];
  await shop.orders.recordPayment({ id: refunded.id, paymentState: 'paid' });
  await rider.api.store.orders.cancel({ id: refunded.id });
  const booking = await tour.book(rider);
  await tour.office.guests.recordPayment({ id: booking.id, paymentState: 'paid' });
  await rider.api.tours.bookings.cancel({ id: booking.id });
  await rider.api.drivers.register({ vehicleMake: 'Toyota Noah', vehiclePlate: 'T 1', seats: 6 });
  expect(await operator.waiting()).toMatchObject({
    drivers: { count: 1, items: [{ userId: rider.id }] },
    orders: { count: 1, items: [{ id: order.id }] },
    orderRefunds: { count: 1, items: [{ id: refunded.id }] },
    tourRefunds: { count: 1, items: [{ id: booking.id }] },
  });

  await operator.drivers.reject({ userId: rider.id });
  await shop.moveThrough(order, 'preparing');
  await shop.orders.recordPayment({ id: refunded.id, paymentState: 'refunded' });
  await tour.office.guests.recordPayment({ id: booking.id, paymentState: 'refunded' });
  expect(Object.values(await operator.waiting())).toEqual(Array(4).fill({ count: 0, items: [] }));
});
