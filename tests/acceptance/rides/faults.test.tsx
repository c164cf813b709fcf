import { metresBetween } from '@island-ride/core/places';
import { atIslandTime, MINUTE, SECOND } from '@island-ride/core/time';
import { fireEvent, waitFor } from '@testing-library/react-native';
import { BRIMSTONE_HILL, FRIGATE_BAY, northOf, PORT_ZANTE } from '../../support/places';
import { bookRide, rideAt } from '../../support/rides';
import { launch } from '../support/phone';
import { carOn, lastRideOf, quoteTo, riderPhone, searchFor, signIn, silenceSockets } from './steps';

test('a Confirm whose answer is lost offers a retry after 15 s, which gives the same ride', async () => {
  const { world, person, phone } = await riderPhone();
  await launch(phone);
  await quoteTo(phone);
  phone.line.loseNextAnswerTo('POST /rides');
  await phone.tap('Confirm');
  await waitFor(async () => expect(await lastRideOf(person)).toBeDefined());

  await world.clock.advance(15 * SECOND);
  await phone.sees('The server is taking too long to answer.');
  await phone.tap('Try again');

  await phone.sees('Asking the nearest drivers');
  expect((await person.api.rides.list({})).items).toHaveLength(1);
});

test.each([0, 8])(
  'a ride booked ahead again after a lost answer, from %i m away, is asked about first',
  async (drift) => {
    const { world, person, phone } = await riderPhone();
    const booked = async () => (await person.api.rides.list({})).items;
    async function confirmForTuesday() {
      await launch(phone);
      await quoteTo(phone);
      await phone.tap('When: Now');
      const moment = atIslandTime('2027-01-12', '08:00');
      for (const field of ['Day', 'Pickup time'])
        await fireEvent(await phone.screen.findByLabelText(field), 'valueChange', {}, moment);
      for (const control of ['Done', 'Confirm']) await phone.tap(control);
    }
    phone.line.loseNextAnswerTo('POST /rides');
    await confirmForTuesday();
    await waitFor(async () => expect(await booked()).toHaveLength(1));
    await world.clock.advance(15 * SECOND);

    phone.ports.location.current = async () => northOf(PORT_ZANTE, drift);
    await confirmForTuesday();
    await phone.sees(/You already have a ride booked: .*08:00/);
    expect(await booked()).toHaveLength(1);

    await phone.tap('Yes, book another');
    await phone.sees('No driver reserved yet');
    expect(await booked()).toHaveLength(2);
  },
);

test('a message whose answer was lost does not swallow the same words said later', async () => {
  const { world, person, phone } = await riderPhone();
  const { id } = await rideAt(world, 'accepted', { rider: person });
  phone.line.loseNextAnswerTo(`POST /rides/${id}/messages`);

  for (const count of [1, 2]) {
    await launch(phone);
    await phone.tap('Chat');
    await phone.type('Message', 'Yes');
    await phone.tap('Send');
    await waitFor(async () =>
      expect((await person.api.rides.messages.list({ id })).items).toHaveLength(count),
    );
    await world.clock.advance(15 * SECOND);
  }
});

test('offline, Send is disabled, saved places are still there, and the rest says why not', async () => {
  const { world, person, phone } = await riderPhone();
  await person.api.accounts.places.save({ ...FRIGATE_BAY, label: 'Clinic' });
  await rideAt(world, 'accepted', { rider: person });
  await launch(phone);
  await phone.tap('Chat');
  await phone.type('Message', 'At gate 2');
  for (const kept of ['Clinic', /rides\W+open/])
    await waitFor(() => expect(phone.ports.storage.items.get('cache')).toMatch(kept));

  phone.line.cut();
  await phone.sees('This needs a connection.');
  expect(phone.screen.getByRole('button', { name: 'Send' })).toBeDisabled();

  await launch(phone);
  await phone.tap('Back');
  await phone.sees('Clinic');
  await phone.tap(/Notifications/);
  await phone.sees('You are offline');
  expect(phone.screen.queryByText('This could not be loaded')).toBeNull();
});

test('a socket that goes silent is noticed within 30 s, and the ride catches up', async () => {
  const { world, person, phone } = await riderPhone();
  const { id, driver } = await rideAt(world, 'accepted', { rider: person });
  await launch(phone);
  await phone.sees('1 min');

  silenceSockets(phone);
  const gate = northOf(PORT_ZANTE, 80);
  await driver.moveTo(gate);
  await driver.api.rides.arrive({ id });
  expect(phone.screen.queryByText('Driver has arrived')).toBeNull();
  for (const seconds of [12, 12, 6]) await world.clock.advance(seconds * SECOND);

  await phone.sees('Driver has arrived', { timeout: 5 * SECOND });
  await waitFor(() => expect(metresBetween(carOn(phone), gate)).toBeLessThan(2));
});

test('"Location delayed" follows the age of the last fix, on a phone that is 10 minutes fast', async () => {
  const { world, person, phone } = await riderPhone({ clockFastBy: 10 * MINUTE });
  const { driver } = await rideAt(world, 'accepted', { rider: person });
  await launch(phone);
  await phone.sees('1 min');
  expect(phone.screen.queryByText('Location delayed')).toBeNull();

  await world.clock.advance(31 * SECOND);
  await phone.sees('Location delayed');

  const { focus } = phone.screen.getByTestId('map').props;
  await driver.moveTo(northOf(PORT_ZANTE, 50));
  await phone.stopsSeeing('Location delayed');
  // The screen makes a new array whenever it is drawn, so the fix did not redraw it.
  expect(phone.screen.getByTestId('map').props.focus).toBe(focus);
});

test('a phone that never reports a connection is online as soon as the server answers', async () => {
  const network = { onChange: () => () => undefined };
  const { world, phone } = await riderPhone({ ports: { network } });
  phone.line.cut();
  await launch(phone);
  await phone.sees(/You are offline/);

  phone.line.restore();
  await world.clock.advance(5 * SECOND);

  await phone.sees('No rides yet – where to?');
  expect(phone.screen.queryByText(/You are offline/)).toBeNull();
});

test('whoever signs in next sees nothing of the last account, online or offline', async () => {
  const { world, person, phone } = await riderPhone();
  const next = await world.rider({ fullName: 'Ben Maynard' });
  await person.api.accounts.places.save({ ...FRIGATE_BAY, label: 'Clinic', note: 'Side door' });
  await rideAt(world, 'completed', { rider: person, note: 'Wheelchair' });
  const traces = /Liburd|Clinic|Side door|Wheelchair|TA 482/;
  const stored = () => [...phone.ports.storage.items.values()].join();
  await launch(phone);
  await phone.tap('Clinic');
  await phone.sees('Estimated fare');
  await waitFor(() => expect(stored()).toContain('Wheelchair'));

  for (const control of ['Back', 'Profile', 'Sign out', 'Yes, sign out']) await phone.tap(control);
  await signIn(phone, world, next.email);
  await phone.sees('No rides yet – where to?');
  await waitFor(() => expect(stored()).toContain('"rides","list"'));
  phone.line.cut();
  await launch(phone);

  await phone.sees('Saved places (0)');
  await phone.tap('Bookings');
  await phone.sees('No bookings yet');
  expect(stored()).not.toMatch(traces);
});

test('a push tapped while the app is closed opens its ride once, and not the live one', async () => {
  const { world, person, phone } = await riderPhone();
  const { id } = await bookRide(person, { dropoff: BRIMSTONE_HILL });
  await person.api.rides.cancel({ id });
  await rideAt(world, 'accepted', { rider: person });

  phone.ports.push.tap({ targetType: 'ride', targetId: id });
  await launch(phone);
  await phone.sees('You cancelled this ride');
  await phone.tap('Back');
  await phone.sees('TA 482 · To Frigate Bay');

  await launch(phone);
  await phone.sees('TA 482');
  await phone.tap('Back');
  expect(await phone.sees('Where to?')).toBeOnTheScreen();
});

test('with location denied, a banner explains and the pickup is searched for', async () => {
  const { person, phone } = await riderPhone({ location: 'denied' });
  await launch(phone);
  await phone.sees('Location is off, so search for your pickup.');

  await phone.tap('Where to?');
  await searchFor(phone, 'Frigate Bay');
  await phone.sees('Where from?');
  await searchFor(phone, 'Port Zante');
  await phone.tap('Confirm');

  await phone.sees('Asking the nearest drivers');
  expect((await lastRideOf(person)).pickup.address).toBe('Port Zante');
});

test('with pushes denied, Bookings polls every 15 s', async () => {
  const { world, person, phone } = await riderPhone({ push: 'denied' });
  await rideAt(world, 'completed', { rider: person });
  await launch(phone);
  await phone.tap('Bookings');
  await phone.sees('Not paid yet');

  // Written behind the server's back, so that no event can tell the phone.
  await world.db.updateTable('rides').set({ payment_state: 'paid' }).execute();
  await world.clock.advance(15 * SECOND);

  expect(await phone.sees('Completed', { timeout: 5 * SECOND })).toBeOnTheScreen();
});
