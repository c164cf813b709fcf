import { SECOND } from '@island-ride/core/time';
import { expect } from 'vitest';
import { northOf, PORT_ZANTE } from '../../support/places';
import { bookRide } from '../../support/rides';
import { test } from '../../support/test';

test('a ride goes from request to rating, and its rider hears of each step', async ({ world }) => {
  const rider = await world.rider();
  const driver = await world.driver({ fullName: 'Winston Browne' });
  await rider.api.accounts.setPushToken({ pushToken: 'rider-phone' });
  const driverSocket = await world.socket(driver, [`driver:${driver.id}`]);

  const { id, fareEstimate } = await bookRide(rider);
  const riderSocket = await world.socket(rider, [`ride:${id}`]);
  expect(await driverSocket.next('offer')).toMatchObject({ rideId: id, fare: '39.54' });

  await driver.api.rides.accept({ id });
  expect(await riderSocket.next('status')).toMatchObject({ status: 'accepted' });

  await world.clock.advance(5 * SECOND);
  const { lat, lon } = northOf(PORT_ZANTE, 100);
  driverSocket.send({ type: 'location', lat, lon, at: world.clock.now() });
  expect(await riderSocket.next('location')).toMatchObject({ lat, lon });

  await driver.api.rides.messages.send({ id, text: 'By the arch' });
  expect(await riderSocket.next('chat')).toMatchObject({
    text: 'By the arch',
    senderId: driver.id,
  });

  for (const step of ['arrive', 'start', 'complete']) await driver.api.rides[step]({ id });
  await driver.api.rides.recordPayment({ id, paymentState: 'paid' });
  expect(await rider.api.rides.rate({ id, stars: 4 })).toMatchObject({
    status: 'completed',
    fareFinal: fareEstimate,
    paymentState: 'paid',
    myStars: 4,
    driver: { fullName: 'Winston Browne', ratingAvg: 4, phone: null },
  });

  await world.settle();
  expect(world.push.sent.map((push) => push.title)).toEqual([
    'Your driver is on the way',
    'Winston Browne',
    'Your driver has arrived',
    'Your trip has started',
    'Your ride is complete',
    'Payment received',
  ]);
});
