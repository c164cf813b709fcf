import { MINUTE, SECOND } from '@island-ride/core/time';
import { waitFor } from '@testing-library/react-native';
import { PORT_ZANTE } from '../../support/places';
import { rideAt } from '../../support/rides';
import { signIn } from '../rides/steps';
import { launch, newPhone, startWorld } from '../support/phone';
import { drive, ROAD, ROAD_END, serverSays } from './driving';

const EVERY_10_S = [PORT_ZANTE, ...ROAD.filter((_, index) => index % 2 === 1)];

async function driveTheRoad({ losesSignal }) {
  const world = await startWorld();
  const { rider, driver, id } = await rideAt(world, 'arrived', { dropoff: ROAD_END });
  const read = () => rider.api.rides.get({ id });
  const phone = newPhone(world, { person: driver, clockFastBy: 10 * MINUTE });
  await launch(phone);

  await phone.tap('Start');
  const startedAt = world.clock.now();
  await serverSays(read, { status: 'in_progress' });
  await drive(world, phone, EVERY_10_S.slice(0, 7), 10 * SECOND);
  if (losesSignal) phone.line.cut();
  await drive(world, phone, EVERY_10_S.slice(7), 10 * SECOND);
  await phone.tap('Complete');
  const endedAt = world.clock.now();
  await phone.sees('Collect cash');

  if (losesSignal) {
    await launch(phone);
    await phone.sees('Collect cash');
    await phone.sees(/Saved on this phone/);
    expect((await read()).status).toBe('in_progress');
  }
  const shownFare = (await phone.sees(/^EC\$\d+\.\d\d$/)).props.children;
  await phone.tap('Cash received');
  await phone.sees('Paid in cash');
  if (losesSignal) {
    await world.clock.advance(10 * MINUTE);
    phone.line.restore();
  }

  const ride = await serverSays(read, { paymentState: 'paid', fareBasis: 'tracked' });
  expect(shownFare).toBe(`EC$${ride.fareFinal}`);
  expect(Math.abs(Date.parse(ride.startedAt) - startedAt)).toBeLessThan(5 * SECOND);
  expect(Math.abs(Date.parse(ride.endedAt) - endedAt)).toBeLessThan(5 * SECOND);
  return ride;
}

test('a 4-minute dead spot, with Complete and a restart in it, changes neither fare nor times', async () => {
  const withSignal = await driveTheRoad({ losesSignal: false });
  const without = await driveTheRoad({ losesSignal: true });

  expect([withSignal.trackedKm, without.trackedKm]).toEqual([3.04, 3.04]);
  // 12.00 + 4.50 × 3.04 km + 0.50 × 5 min
  expect([withSignal.fareFinal, without.fareFinal]).toEqual(['28.18', '28.18']);
});

test("a rider's cancellation reaches a driver whose socket was down", async () => {
  const world = await startWorld();
  const { rider, driver, id } = await rideAt(world, 'accepted');
  const phone = newPhone(world, { person: driver });
  await launch(phone);
  await phone.sees('Pick up at Port Zante');

  phone.line.cut();
  await rider.api.rides.cancel({ id, reason: 'My plans changed' });
  phone.line.restore();

  await phone.sees('Trip cancelled');
  await phone.sees('My plans changed');
  await phone.tap('Done');
  expect(await phone.sees('You are online')).toBeOnTheScreen();
});

test('queued steps that the server refuses are dropped and explained, and the office is shown', async () => {
  const world = await startWorld();
  const { rider, driver, id } = await rideAt(world, 'accepted');
  const phone = newPhone(world, { person: driver });
  await launch(phone);
  await phone.sees('Pick up at Port Zante');

  phone.line.cut();
  await phone.tap('Arrived');
  await phone.tap('Start');
  await phone.sees('Drive to Frigate Bay');
  await world.clock.advance(MINUTE);
  await rider.api.rides.cancel({ id, reason: 'My plans changed' });
  phone.line.restore();

  await phone.sees('Your arrival was not recorded');
  await phone.sees(/The office has been shown/);
  await waitFor(() =>
    expect(JSON.parse(phone.ports.storage.items.get('logbook')).steps).toEqual([]),
  );
  await phone.tap('Got it');
  await phone.stopsSeeing(/was not recorded/);
});

test('Sign out is refused while a finished trip cannot be sent, and sends it once it can', async () => {
  const world = await startWorld();
  const { rider, driver, id } = await rideAt(world, 'in_progress');
  const phone = newPhone(world, { person: driver });
  const { fetch } = phone.ports;
  let losesSteps = true;
  phone.ports.fetch = async (url, init) => {
    if (!losesSteps || !String(url).endsWith('/complete')) return fetch(url, init);
    const { headers } = await fetch(`${world.url}/health`, { method: 'HEAD' });
    return new Response('{}', { status: 503, headers });
  };
  await launch(phone);
  await phone.tap('Complete');
  await phone.tap('Cash received');
  await phone.tap('Done');

  await phone.tap('Profile');
  await phone.tap('Sign out');
  await phone.tap('Yes, sign out');
  await phone.sees(/signing out would lose it/);

  await phone.tap('Sign out');
  losesSteps = false;
  await phone.tap('Yes, sign out');
  await phone.sees('Send code');
  expect(await rider.api.rides.get({ id })).toMatchObject({
    status: 'completed',
    paymentState: 'paid',
  });
});

async function signOut(phone) {
  await phone.tap('Profile');
  await phone.tap('Sign out');
  await phone.tap('Yes, sign out');
  await phone.sees('Send code');
}

test('steps outlive a session that the server ends, and wait for their own driver', async () => {
  const world = await startWorld();
  const { rider, driver, id } = await rideAt(world, 'in_progress');
  const colleague = await world.driver({ online: false });
  const read = () => rider.api.rides.get({ id });
  const phone = newPhone(world, { person: driver });
  const { items } = phone.ports.storage;
  await launch(phone);
  await phone.sees('Drive to Frigate Bay');

  phone.line.cut();
  await phone.tap('Complete');
  await phone.tap('Cash received');
  await phone.sees('Paid in cash');
  await driver.api.accounts.signOut();
  phone.line.restore();
  await phone.sees('Send code');
  expect([...items.values()].join()).not.toContain(driver.fullName);

  await launch(phone);
  await signIn(phone, world, colleague.email);
  await phone.sees('Go online');
  expect(items.get('logbook')).toBeUndefined();
  await signOut(phone);
  expect((await read()).status).toBe('in_progress');

  await signIn(phone, world, driver.email);
  await serverSays(read, { status: 'completed', paymentState: 'paid' });
  expect(items.has('unsent')).toBe(false);
});

test('a deletion leaves no step on the phone', async () => {
  const world = await startWorld();
  const { rider, driver, id } = await rideAt(world, 'in_progress');
  const account = await driver.api.privacy.requestDeletion();
  const phone = newPhone(world, { person: { ...driver, ...account } });
  await launch(phone);
  await phone.tap('Complete');
  await serverSays(() => rider.api.rides.get({ id }), { status: 'completed' });

  phone.line.cut();
  await phone.tap('Cash received');
  await phone.sees('Paid in cash');
  await (await world.operator()).api.privacy.requests.complete({ userId: driver.id });
  phone.line.restore();

  await phone.sees('Send code');
  expect([...phone.ports.storage.items.values()].join()).not.toContain(id);
});
