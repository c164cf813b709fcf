import { FIX_INTERVAL } from '@island-ride/core/drivers';
import { MINUTE, SECOND } from '@island-ride/core/time';
import { cleanup, screen, waitFor } from '@testing-library/react-native';
import { bookForCaller } from '../../support/desk';
import { bookRide, rideAt } from '../../support/rides';
import { fakeBackgroundLocation } from '../support/fakeDuty';
import { launch, newPhone, startWorld } from '../support/phone';
import { drive, ROAD, serverSays } from './driving';

function newDriverPhone(world, { permission, ...options }) {
  const phone = newPhone(world, options);
  phone.ports.dutyLocation = fakeBackgroundLocation(phone.ports, permission);
  return { phone, ...phone.ports.dutyLocation };
}

const isAt = ({ lat }) => ({ lastLat: expect.closeTo(lat, 5) });

test('a rider applies to drive, is approved, and needs approval again for another vehicle', async () => {
  const world = await startWorld();
  const person = await world.rider();
  const phone = newPhone(world, { person });
  await launch(phone);
  await phone.sees('Ride');
  expect(phone.screen.queryByText('Drive')).toBeNull();

  await phone.tap('Profile');
  await phone.tap(/^Apply to drive/);
  await phone.tap('Send for approval');
  await phone.sees('This is required');
  await phone.type('Vehicle', 'White Toyota HiAce');
  await phone.type('Plate', 'ta 482');
  await phone.tap('Passenger seats: more');
  await phone.tap('Send for approval');
  await phone.sees('Waiting for approval');
  expect(await person.api.drivers.me()).toMatchObject({ vehiclePlate: 'TA 482', seats: 5 });

  await (await world.operator()).api.operator.drivers.approve({ userId: person.id });
  await phone.sees('Approved');
  await phone.tap('Start driving');
  await phone.sees('You are off duty');

  await phone.tap('Profile');
  await phone.tap('Change vehicle');
  await phone.type('Plate', 'T 77');
  await phone.tap('Send for approval');
  await phone.sees('Waiting for approval');
});

test('with a clock 10 minutes fast a driver is matched, and the offer counts down from 20 over any screen', async () => {
  const world = await startWorld();
  const person = await world.driver({ online: false });
  const { phone, requestPermission, service } = newDriverPhone(world, {
    person,
    clockFastBy: 10 * MINUTE,
    push: 'undetermined',
  });
  const rider = await world.rider();
  await launch(phone);

  await phone.tap('Go online');
  await phone.sees(/even when the app is closed or not in use/);
  expect(requestPermission).not.toHaveBeenCalled();
  await phone.tap('Continue');
  await serverSays(() => person.api.drivers.me(), { online: true, island: 'St Kitts' });
  expect(phone.ports.push.requestPermission).toHaveBeenCalled();

  await phone.tap('Profile');
  const bookedAt = world.clock.now();
  const { id } = await bookRide(rider);
  const timer = await phone.screen.findByRole('timer');
  const secondsGone = Math.ceil((world.clock.now() - bookedAt) / SECOND);
  const stillPossible = Array.from({ length: secondsGone + 1 }, (_, gone) => 20 - gone);
  expect(timer).toHaveTextContent(new RegExp(`^(${stillPossible.join('|')})$`));
  expect(phone.ports.alarm.isRinging).toBe(true);
  await world.clock.advance(21 * SECOND);
  await phone.stopsSeeing('New ride');
  expect(phone.ports.alarm.isRinging).toBe(false);
  expect(phone.ports.push.dismissAll.mock.calls).toEqual([[{ targetId: id }]]);

  await phone.tap('Sign out');
  await bookRide(rider);
  await phone.sees('New ride');
  // iOS would not present a second modal over the open question.
  expect(screen.container.queryAll(({ type }) => type === 'Modal')).toHaveLength(1);
  await phone.tap('Decline');
  await phone.stopsSeeing('New ride');

  await phone.tap('Yes, sign out');
  await phone.sees('Send code');
  expect(service.isRunning).toBe(false);
});

test('an offer stays when the answer to an earlier read arrives after it', async () => {
  const world = await startWorld();
  const [person, rider] = [await world.driver(), await world.rider()];
  const phone = newPhone(world, { person });
  await launch(phone);
  await phone.sees('You are online');
  const { id } = await bookRide(rider);
  await phone.sees('New ride');
  const answers = phone.line.holdAnswersTo('GET /driver');
  await rider.api.rides.cancel({ id });
  await phone.stopsSeeing('New ride');
  await waitFor(() => expect(answers).not.toHaveLength(0));
  const earlier = answers.splice(0);

  await bookRide(rider, { passengers: 2 });
  await phone.sees(/2 passengers/);
  for (const deliver of earlier) deliver();
  await waitFor(() => expect(answers).not.toHaveLength(0));

  expect(phone.screen.getByText(/2 passengers/)).toBeOnTheScreen();
  expect(phone.ports.alarm.isRinging).toBe(true);
});

test('an offer stays when the withdrawal of the one before arrives after it', async () => {
  const world = await startWorld();
  const [person, rider] = [await world.driver(), await world.rider()];
  const { id: rideId } = await bookRide(rider);
  await rider.api.rides.cancel({ id: rideId });
  await bookRide(rider);
  const phone = newPhone(world, { person });
  await launch(phone);
  await phone.sees('New ride');

  phone.line.holdAnswersTo('GET /driver');
  phone.line.hear({ type: 'offer_withdrawn', room: `driver:${person.id}`, rideId });
  await world.pass(SECOND);

  await phone.tap('Accept');
  expect(await phone.sees('Arrived')).toBeOnTheScreen();
});

test('a driver who loses the race for an offer is told, and is free again', async () => {
  const world = await startWorld();
  const [person, rider] = [await world.driver(), await world.rider()];
  async function fetch(url, init) {
    if (url.endsWith('/accept')) {
      // While Accept is on its way, a newer copy of the offer arrives, and then the rider cancels.
      const { offer } = await person.api.drivers.me();
      phone.line.hear({ type: 'offer', room: `driver:${person.id}`, ...offer, passengers: 2 });
      await phone.sees(/2 passengers/);
      await rider.api.rides.cancel({ id });
    }
    return phone.line.ports.fetch(url, init);
  }
  const phone = newPhone(world, { person, ports: { fetch } });
  await launch(phone);
  await phone.sees('You are online');
  const { id } = await bookRide(rider);
  await phone.sees('New ride');

  phone.line.holdAnswersTo('GET /driver');
  for (const socket of phone.line.sockets) socket.pause();
  await phone.tap('Accept');

  await phone.sees(/That offer is no longer open/);
  expect(await phone.sees('You are online')).toBeOnTheScreen();
  await waitFor(() => expect(phone.ports.alarm.isRinging).toBe(false));
  phone.line.cut();
});

test('a caller has no app, so their driver is told to call and is offered no chat', async () => {
  const world = await startWorld();
  const person = await world.driver();
  const { id } = await bookForCaller(world);
  await world.settle();
  await person.api.rides.accept({ id });
  const phone = newPhone(world, { person });
  await launch(phone);

  await phone.sees(/call when you arrive/);
  expect(phone.screen.queryByText('Chat')).toBeNull();
});

test('refusing location keeps a driver offline, and links to Settings', async () => {
  const world = await startWorld();
  const person = await world.driver({ online: false });
  const { phone, openSettings } = newDriverPhone(world, { person, permission: 'denied' });
  await launch(phone);

  await phone.tap('Go online');
  await phone.tap('Continue');
  await phone.tap('Open Settings');

  expect(openSettings).toHaveBeenCalled();
  expect((await person.api.drivers.me()).online).toBe(false);
});

test('a driver whose fixes stop is told, and is set offline after 10 minutes', async () => {
  const world = await startWorld();
  const phone = newPhone(world, { person: await world.driver() });
  phone.ports.dutyLocation.watch = jest.fn(() => () => undefined);
  await launch(phone);
  await phone.sees('You are online');
  await waitFor(() => expect(phone.ports.dutyLocation.watch).toHaveBeenCalled());

  await world.clock.advance(35 * SECOND);
  await phone.sees('Your location has stopped updating');
  await world.clock.advance(10 * MINUTE);

  await phone.sees('You were set offline');
});

test('location goes on through a trip after going offline, and with no screen, and then stops', async () => {
  const world = await startWorld();
  const { driver: person, id } = await rideAt(world, 'in_progress');
  const me = () => person.api.drivers.me();
  const { phone, service } = newDriverPhone(world, { person });
  await launch(phone);
  await phone.sees('Drive to Frigate Bay');
  await phone.tap('Share my location');
  await phone.tap('Continue');

  await phone.tap('Back');
  await phone.tap('Go offline');
  await phone.sees('This is your last trip');
  await drive(world, phone, [ROAD[0]]);
  await serverSays(me, isAt(ROAD[0]));

  await cleanup();
  await drive(world, phone, [ROAD[1]]);
  await serverSays(me, isAt(ROAD[1]));
  expect(service.isRunning).toBe(true);

  await person.api.rides.complete({ id });
  await world.clock.advance(2 * MINUTE + FIX_INTERVAL);
  await waitFor(() => expect(service.isRunning).toBe(false));
});
