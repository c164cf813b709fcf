import { HOUR, iso, later, MINUTE } from '@island-ride/core/time';
import { expect } from 'vitest';
import { AIRPORT, BRIMSTONE_HILL } from '../support/places';
import { bookRide } from '../support/rides';
import { test } from './support/test';

test("a driver's first day, from applying to earnings and a ride booked ahead", async ({
  world,
  open,
}) => {
  const person = await world.rider({ fullName: 'Calvin Browne' });
  const rider = await world.rider({ fullName: 'Ann Liburd' });
  const tab = await open({ person, path: '/app/profile' });

  await tab.tap(/^Apply to drive/);
  await tab.type('Vehicle', 'White Toyota HiAce');
  await tab.type('Plate', 'TA 482');
  await tab.check('driver-apply');
  await tab.tap('Send for approval');
  await tab.sees('Waiting for approval');
  await tab.check('driver-pending');
  await (await world.operator()).api.operator.drivers.approve({ userId: person.id });

  await tab.tap('Back');
  await tab.tap('Drive');
  await tab.sees('You are off duty');
  await tab.check('driver-home');
  await tab.tap('Go online');
  await tab.sees('You are online');

  await bookRide(rider, { pickup: AIRPORT, passengers: 3, note: 'Two large suitcases' });
  await tab.sees('New ride');
  await tab.check('driver-offer');
  await tab.tap('Accept');
  await tab.sees(/min to go/);
  await tab.check('driver-trip');
  await tab.tap('Arrived');
  await tab.tap('Start');

  await tab.sees('Drive to Frigate Bay');
  await tab.page.goto(`${world.url}/app`);
  await tab.tap('Complete');
  await tab.tap('US$50');
  await tab.sees('Change to give');
  await tab.control('Cash received').click({ trial: true });
  await tab.check('driver-cash');
  await tab.tap('Cash received');
  await tab.sees('Paid in cash');
  await tab.check('driver-trip-done');
  await tab.tap('Done');

  await tab.tap(/^Earnings/);
  await tab.sees('Frigate Bay');
  await tab.check('driver-earnings');

  // The page is new and untouched, so the browser refuses the offer's sound.
  const from = (wait) => iso(later(world.clock.now(), wait));
  await bookRide(rider, { pickup: AIRPORT, pickupAt: from(50 * MINUTE), flightNumber: 'AA318' });
  await bookRide(rider, { dropoff: BRIMSTONE_HILL, pickupAt: from(24 * HOUR), passengers: 4 });
  await tab.page.goto(`${world.url}/app/drive/coming`);
  await tab.sees('4 passengers');
  await bookRide(rider);
  await tab.sees('New ride');
  await tab.check('driver-offer-dialog');
  await tab.tap('Decline');

  await tab.page.getByRole('button', { name: 'Reserve', exact: true }).first().click();
  await tab.sees('Reserved by you');
  await tab.check('driver-coming-rides');
  await tab.tap('On my way');
  await tab.sees('Flight AA318');
  expect((await rider.api.rides.open()).items.map((ride) => ride.status)).toContain('accepted');
});
