import { metresBetween } from '@island-ride/core/places';
import { SECOND } from '@island-ride/core/time';
import { fireEvent, waitFor } from '@testing-library/react-native';
import { northOf, OPEN_SEA, PORT_ZANTE } from '../../support/places';
import { rideAt } from '../../support/rides';
import { launch, newPhone, startWorld } from '../support/phone';
import {
  acceptedRide,
  bothSides,
  carOn,
  lastRideOf,
  placePin,
  quoteTo,
  riderPhone,
  setUpProfile,
  signIn,
} from './steps';

async function pickOnMap(phone, point) {
  await phone.tap('Choose on map');
  await placePin(phone, point);
}

test('1. New account', async () => {
  const world = await startWorld();
  const phone = newPhone(world);
  await launch(phone);

  await signIn(phone, world, 'ann@example.com');
  await setUpProfile(phone);

  expect(await phone.sees('No rides yet – where to?')).toBeOnTheScreen();
  expect(await phone.sees('Saved places (0)')).toBeOnTheScreen();
  await phone.tap('Bookings');
  for (const segment of ['Rides', 'Tours', 'Orders']) {
    await fireEvent.press(await phone.screen.findByRole('radio', { name: segment }));
    expect(await phone.sees('No bookings yet')).toBeOnTheScreen();
  }
});

test('2. Ride quote', async () => {
  const { phone } = await riderPhone({ location: 'denied' });
  await launch(phone);

  await phone.tap('Where to?');
  await pickOnMap(phone, northOf(PORT_ZANTE, 5000));
  await phone.sees('Where from?');
  await pickOnMap(phone, PORT_ZANTE);

  // 5 km × 1.3 is 6.50 km and 10 minutes: 12.00 + 4.50 × 6.50 + 0.50 × 10.
  expect(await phone.sees('EC$46.25')).toBeOnTheScreen();
  await phone.sees('10 min · 6.50 km');
  await phone.sees('6.50 km × EC$4.50');
  expect(phone.screen.queryByText(/surcharge/i)).toBeNull();
});

test('3. Invalid drop-off', async () => {
  const { phone } = await riderPhone();
  await launch(phone);

  await phone.tap('Where to?');
  await pickOnMap(phone, OPEN_SEA);

  await phone.sees('Your ride');
  await phone.sees('Choose a point on St Kitts or Nevis');
  expect(phone.screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

test('4. Matching', async () => {
  const { phone, taxi } = await bothSides();
  await quoteTo(phone);
  await phone.tap('Confirm');
  await phone.sees('Finding a driver');

  await taxi.sees('New ride');
  await taxi.tap('Accept');

  await phone.sees('Desmond Hanley', { timeout: 3 * SECOND });
  expect(phone.screen.getByText('TA 482')).toBeOnTheScreen();
});

test('5. No driver', async () => {
  const { world, person, phone } = await riderPhone();
  await (await world.operator()).api.office.edit({ phone: '465 1000' });
  await launch(phone);
  await quoteTo(phone);
  await phone.tap('Confirm');
  await phone.sees('Asking the nearest drivers');

  await world.clock.advance(120 * SECOND);

  await phone.sees('No driver found');
  await phone.sees('+1 869 465 1000');
  expect((await lastRideOf(person)).status).toBe('expired');
  await phone.tap('Try again');
  await phone.sees('Asking the nearest drivers');
  expect((await lastRideOf(person)).status).toBe('requested');
});

test('6. Live tracking', async () => {
  const { world, phone, taxi } = await acceptedRide();
  await phone.sees('2 min');
  const nearer = northOf(carOn(phone), -500);

  taxi.ports.location.moveTo(nearer);
  await world.clock.advance(5 * SECOND);

  await waitFor(() => expect(metresBetween(carOn(phone), nearer)).toBeLessThan(2), {
    timeout: 5 * SECOND,
  });
  await phone.sees('1 min');
});

test('7. Chat lock', async () => {
  const { phone, taxi, id } = await acceptedRide();
  await taxi.tap('Back');
  await phone.tap('Chat');
  await phone.type('Message', 'At gate 2');
  await phone.tap('Send');

  taxi.ports.push.tap({ targetType: 'ride', targetId: id });
  await taxi.tap('Chat (1)');
  await taxi.sees('At gate 2');
  await taxi.tap('Back');
  await taxi.sees('Chat');
  for (const step of ['Arrived', 'Start', 'Complete']) await taxi.tap(step);

  await phone.sees('The ride has ended, so this chat is read-only.');
  await phone.sees('At gate 2');
  expect(phone.screen.queryByLabelText('Message')).toBeNull();
});

test('8. Cash completion', async () => {
  const { rider, driver, phone, taxi } = await acceptedRide();
  for (const step of ['Arrived', 'Start', 'Complete']) await taxi.tap(step);
  await phone.sees('Rate & pay');
  await phone.sees('Not paid yet');

  await taxi.tap('Cash received');

  await phone.sees('Paid');
  await phone.tap('4 stars');
  await phone.tap('Submit');
  await phone.sees('Receipt');
  expect((await lastRideOf(rider)).paymentState).toBe('paid');
  expect(await driver.api.drivers.me()).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
});

test('11. Offline mode', async () => {
  const { world, person, phone } = await riderPhone();
  const { id } = await rideAt(world, 'completed', { rider: person });
  await person.api.rides.rate({ id, stars: 5 });
  await launch(phone);
  await waitFor(() => expect(phone.ports.storage.items.get('cache')).toMatch(/"rides","list"/));

  phone.line.cut();
  await launch(phone);
  await phone.tap('Bookings');

  await phone.sees('You are offline. Showing what was saved.');
  expect(await phone.screen.findByRole('button', { name: 'Book again' })).toBeDisabled();
  await phone.tap(/Frigate Bay, Completed/);
  await phone.sees('Receipt');
  expect(phone.screen.getByRole('button', { name: 'Book again' })).toBeDisabled();

  phone.line.restore();
  await phone.tap('Book again');
  await phone.screen.findByRole('button', { name: 'Drop-off: Frigate Bay' });
});

test('12. Status push', async () => {
  const { world, phone, taxi, id } = await acceptedRide();
  await phone.tap('Back');
  await phone.sees('Where to?');

  await taxi.tap('Arrived');

  const isArrival = ({ title }) => title === 'Your driver has arrived';
  await waitFor(() =>
    expect(world.push.sent.filter(isArrival)).toMatchObject([{ token: phone.id, targetId: id }]),
  );
  phone.ports.push.tap(world.push.sent.find(isArrival));
  await phone.sees('TA 482');
  await phone.sees('Driver has arrived');
});
