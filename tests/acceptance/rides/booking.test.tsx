import { FERRY_TERMINALS } from '@island-ride/core/places';
import { MINUTE, SECOND } from '@island-ride/core/time';
import { waitFor } from '@testing-library/react-native';
import { AIRPORT, BRIMSTONE_HILL, FRIGATE_BAY, northOf, PORT_ZANTE } from '../../support/places';
import { bookRide, rideAt } from '../../support/rides';
import { launch, newPhone, startWorld } from '../support/phone';
import {
  lastRideOf,
  placePin,
  quoteTo,
  riderPhone,
  searchFor,
  setUpProfile,
  signIn,
  silenceSockets,
} from './steps';

test('a saved place is two taps from a ride, with its note, the usual payment and the last party', async () => {
  const { person, phone } = await riderPhone({ push: 'undetermined' }, { defaultPayment: 'card' });
  const note = 'Yellow house above the church';
  await person.api.accounts.places.save({ ...FRIGATE_BAY, label: 'Home', note });
  await person.api.rides.cancel({ id: (await bookRide(person, { passengers: 3 })).id });
  await launch(phone);
  await phone.sees('Saved places (1)');
  await waitFor(() => expect(phone.ports.storage.items.get('cache')).toContain('"pages"'));
  expect(phone.ports.push.requestPermission).not.toHaveBeenCalled();

  await phone.tap('Home');
  await phone.tap('Confirm');

  await phone.sees('Asking the nearest drivers');
  expect(await lastRideOf(person)).toMatchObject({
    status: 'requested',
    dropoff: FRIGATE_BAY,
    note,
    paymentMethod: 'card',
    passengers: 3,
  });
  expect(phone.ports.push.requestPermission).toHaveBeenCalledTimes(1);
});

test('a rider who has come home since the app opened is picked up there, by its note', async () => {
  const { person, phone } = await riderPhone();
  const home = { address: 'Top Road', note: 'Yellow house above the church' };
  await person.api.accounts.places.save({ ...AIRPORT, ...home, label: 'Home' });
  await launch(phone);
  await phone.sees('Saved places (1)');
  const { lat, lon } = northOf(AIRPORT, 30);
  phone.ports.location.moveTo({ lat, lon });

  await quoteTo(phone);
  await phone.tap('Confirm');

  await phone.sees('Asking the nearest drivers');
  expect(await lastRideOf(person)).toMatchObject({
    pickup: { lat, lon, address: home.address },
    note: home.note,
  });
});

test('a position read as search opened serves the quote, until it is old', async () => {
  const { world, phone } = await riderPhone();
  await launch(phone);
  for (const [seconds, pickup] of [
    [0, PORT_ZANTE],
    [31, BRIMSTONE_HILL],
  ]) {
    phone.ports.location.moveTo(PORT_ZANTE);
    await phone.tap('Where to?');
    await phone.sees('Popular');
    phone.ports.location.moveTo(BRIMSTONE_HILL);
    await world.clock.advance(seconds * SECOND);
    await searchFor(phone, 'Frigate Bay');
    expect(await phone.screen.findByLabelText(`Pickup: ${pickup.address}`)).toBeOnTheScreen();
    await phone.tap('Back');
  }
});

test('a second live ride is asked about, and can be for someone else', async () => {
  const { person, phone } = await riderPhone();
  await bookRide(person);
  await launch(phone);
  await phone.sees('Asking the nearest drivers');
  await phone.tap('Back');

  await quoteTo(phone);
  await phone.tap('For: Me');
  await phone.type('Their name', 'Granny Rose');
  await phone.tap('Done');
  await phone.sees('This is required');
  await phone.type('Their phone', '465-7788');
  await phone.tap('Done');
  await phone.tap('Confirm');
  expect((await person.api.rides.open()).items).toHaveLength(1);
  await phone.tap('Yes, book another');

  await phone.sees('Asking the nearest drivers');
  expect((await lastRideOf(person)).rider).toEqual({
    fullName: 'Granny Rose',
    phone: '+18694657788',
  });
  await phone.tap('Back');
  await waitFor(() =>
    expect(phone.screen.getAllByRole('button', { name: /^Finding a driver/ })).toHaveLength(2),
  );
});

test('a visitor gets a quote, signs in and is back at the same quote', async () => {
  const world = await startWorld();
  const phone = newPhone(world);
  await launch(phone);
  await phone.tap('Look around first');
  await quoteTo(phone);
  await phone.tap('Passengers: more');
  await phone.type('Note for the driver', 'Two suitcases');

  await phone.tap('Sign in to book');
  await signIn(phone, world, 'ann@example.com');
  await setUpProfile(phone);
  await phone.tap('Confirm');

  await phone.sees('Asking the nearest drivers');
  expect(await world.db.selectFrom('rides').select(['passengers', 'note']).execute()).toEqual([
    { passengers: 2, note: 'Two suitcases' },
  ]);
});

test('ends that are too close say so, and a trip to the other island offers the ferry', async () => {
  const { person, phone } = await riderPhone({ at: FRIGATE_BAY });
  await person.api.accounts.places.save({ ...northOf(FRIGATE_BAY, 150), label: 'Next door' });
  await launch(phone);
  await phone.tap('Next door');
  await phone.sees('Pickup and drop-off must be at least 200 m apart.');
  expect(phone.screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();

  await phone.tap(/^Drop-off:/);
  await searchFor(phone, 'Charlestown');
  await phone.sees('No car drives between the islands.');
  await phone.tap('Ride to the ferry');
  await phone.tap('Confirm');

  await phone.sees('Asking the nearest drivers');
  expect((await lastRideOf(person)).dropoff).toEqual(FERRY_TERMINALS['St Kitts']);
});

test('the pin of a place that is known only roughly can be moved', async () => {
  const { person, phone } = await riderPhone();
  const { lat, lon } = northOf(FRIGATE_BAY, 300);
  await launch(phone);
  await quoteTo(phone);
  await phone.sees('Approximate pin');

  await phone.tap('Move pin');
  await placePin(phone, { lat, lon });
  await phone.sees('Estimated fare');
  expect(phone.screen.queryByText('Approximate pin')).toBeNull();
  await phone.tap('Confirm');

  await phone.sees('Asking the nearest drivers');
  expect((await lastRideOf(person)).dropoff.lat).toBeCloseTo(lat, 4);
});

test('a price that changed unseen books nothing, and is shown before the next Confirm', async () => {
  const { world, person, phone } = await riderPhone();
  await launch(phone);
  await quoteTo(phone);
  await phone.sees('Estimated fare');
  silenceSockets(phone);
  await (await world.operator()).api.fares.rates.edit({ minimum: '99.00' });

  await phone.tap('Confirm');

  await phone.sees(/Nothing was booked/);
  await phone.sees('EC$99.00');
  expect(await lastRideOf(person)).toBeUndefined();
  await phone.tap('Confirm');
  await phone.sees('Asking the nearest drivers');
  expect((await lastRideOf(person)).fareEstimate).toBe('99.00');
});

test('when the driver cancels, one tap finds another; the rider cancels with a reason', async () => {
  const { world, person, phone } = await riderPhone();
  const { id, driver } = await rideAt(world, 'accepted', { rider: person });
  const farther = await world.driver({ at: northOf(PORT_ZANTE, 2000), vehiclePlate: 'T 77' });
  await launch(phone);
  await phone.sees('TA 482');

  await driver.api.rides.cancel({ id, reason: 'Vehicle trouble' });
  await phone.sees('Reason: Vehicle trouble');
  await phone.tap('Find another driver');
  await phone.sees('Asking the nearest drivers');
  await world.settle();
  await farther.api.rides.accept({ id: (await lastRideOf(person)).id });
  await phone.sees('T 77');

  await phone.tap('Cancel ride');
  expect(phone.screen.getByRole('button', { name: 'Yes, cancel it' })).toBeDisabled();
  await phone.tap('Another reason');
  await phone.type('Your reason', 'A friend is driving me');
  await phone.tap('Yes, cancel it');
  await phone.sees('You cancelled this ride');
  expect((await lastRideOf(person)).cancelReason).toBe('A friend is driving me');
});

test('a ride that was not rated is rated later from its receipt, which can be e-mailed', async () => {
  const { world, person, phone } = await riderPhone();
  await rideAt(world, 'completed', { rider: person });
  await world.clock.advance(60 * MINUTE);
  await launch(phone);
  await phone.tap('Bookings');
  await phone.tap(/Frigate Bay, Completed/);

  await phone.tap('Rate this ride');
  await phone.tap('5 stars');
  await phone.tap('Submit');
  await phone.sees('Your rating');
  expect((await lastRideOf(person)).myStars).toBe(5);

  await phone.tap('E-mail');
  await phone.sees(`Receipt sent to ${person.email}`);
});
