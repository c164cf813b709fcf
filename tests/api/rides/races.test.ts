import { SECOND } from '@island-ride/core/time';
import { expect } from 'vitest';
import { through, toldTo } from '../../support/people';
import { AIRPORT } from '../../support/places';
import { bookRide, offersTo } from '../../support/rides';
import { outcome, tally, test } from '../../support/test';

test('two riders confirm at once on two servers, and the one driver gets one ride', async ({
  world,
}) => {
  const other = await world.addServer();
  const driver = await world.driver();
  const riders = [await world.rider(), through(other, await world.rider())];
  const rides = await Promise.all(riders.map((rider) => bookRide(rider)));
  await world.settle();

  const accepting = rides.map(({ id }) => driver.api.rides.accept({ id }));
  expect(await tally(accepting)).toEqual({ OK: 1, NOT_FOUND: 1 });
  await world.pass(SECOND);
  expect(await offersTo(world, driver)).toEqual([null]);
  const both = world.db.updateTable('rides').set({ driver_id: driver.id }).execute();
  await expect(both).rejects.toThrow('one_ride_for_a_driver');
});

test('Accept racing the rider’s cancel has one outcome, and the loser is told', async ({
  world,
}) => {
  const [rider, driver] = [
    through(await world.addServer(), await world.rider()),
    await world.driver(),
  ];
  for (let round = 0; round < 6; round += 1) {
    const { id } = await bookRide(rider);
    expect(await offersTo(world, driver)).toEqual([id]);
    const taps = [() => driver.api.rides.accept({ id }), () => rider.api.rides.cancel({ id })];
    const outcomes = await tally((round % 2 ? taps : taps.reverse()).map((tap) => tap()));

    const { status } = await rider.api.rides.get({ id });
    const { rideId } = await driver.api.drivers.me();
    expect([
      { status: 'accepted', rideId: id, outcomes: { OK: 1, REASON_REQUIRED: 1 } },
      { status: 'cancelled', rideId: null, outcomes: { OK: 1, OFFER_GONE: 1 } },
    ]).toContainEqual({ status, rideId, outcomes });
    await rider.api.rides.cancel({ id, reason: 'My plans changed' });
  }
});

test('Accept racing the offer’s timeout leaves the ride with one driver', async ({ world }) => {
  const rider = await world.rider();
  const [first, second] = [await world.driver(), await world.driver({ at: AIRPORT })];
  for (let round = 0; round < 6; round += 1) {
    await Promise.all([first.goOnline(), second.goOnline()]);
    const { id } = await bookRide(rider);
    await world.pass(19 * SECOND);

    const accepting = outcome(first.api.rides.accept({ id }));
    // Each round gives Accept a longer start.
    for (let step = 0; step < round; step += 1) await world.visitor.service.health();
    await world.pass(SECOND);
    const answer = await accepting;
    await world.pass(SECOND);

    const { driverId } = await rider.api.rides.get({ id });
    expect([
      { answer: 'OK', driverId: first.id, offers: [null, null] },
      { answer: 'OFFER_GONE', driverId: null, offers: [null, id] },
    ]).toContainEqual({ answer, driverId, offers: await offersTo(world, first, second) });
    await rider.api.rides.cancel({ id, reason: 'My plans changed' });
  }
});

test('each step, sent twice at once and again later, happens once', async ({ world }) => {
  const [rider, driver] = [await world.rider(), await world.driver()];
  const phones = [driver, through(await world.addServer(), driver)];
  const { id } = await bookRide(rider);
  await world.settle();
  const steps = ['accept', 'arrive', 'start', 'complete', 'recordPayment'];
  const tap = (step) => phones.map(({ api }) => api.rides[step]({ id, paymentState: 'paid' }));

  for (const step of steps) expect(await tally(tap(step))).toEqual({ OK: 2 });
  const ended = await rider.api.rides.get({ id });
  await world.pass(30 * SECOND);
  for (const step of steps) expect(await tally(tap(step))).toEqual({ OK: 2 });

  expect(await rider.api.rides.get({ id })).toEqual({ ...ended, version: 1 + steps.length });
  expect(await toldTo(rider)).toHaveLength(steps.length);
});
