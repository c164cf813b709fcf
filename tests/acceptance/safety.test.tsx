import { MINUTE, SECOND } from '@island-ride/core/time';
import { waitFor } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { AIRPORT, BRIMSTONE_HILL } from '../support/places';
import { bookRide, offersTo, rideAt } from '../support/rides';
import { signIn } from './rides/steps';
import { launch, newPhone, startWorld } from './support/phone';

afterEach(() => jest.clearAllMocks());

async function annRidesWithCalvin(status = 'in_progress') {
  const world = await startWorld();
  const rider = await world.rider({ fullName: 'Ann Liburd' });
  const driver = await world.driver({ fullName: 'Calvin Browne' });
  return { world, ...(await rideAt(world, status, { rider, driver })) };
}

test('family follow a shared trip with no account, until the rider withdraws the link', async () => {
  const { world, rider, driver, id } = await annRidesWithCalvin('arrived');
  const shareSheet = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const [ann, mother] = [newPhone(world, { person: rider }), newPhone(world)];
  await launch(ann, mother);
  await ann.tap('Share trip');
  await ann.tap('Send the link');

  const link = /\/app\/follow\S+/.exec(shareSheet.mock.lastCall[0].message)[0];
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(world.url + link);
  await launch(mother);
  for (const text of ['Ann’s trip', 'TA 482', 'Calvin is driving', 'Driver has arrived']) {
    await mother.sees(text);
  }
  await driver.api.rides.start({ id });
  await world.clock.advance(5 * SECOND);
  await mother.sees('On the trip');
  await mother.sees(/^\d+ min$/);

  await rider.api.safety.link.withdraw({ id });
  await world.clock.advance(5 * SECOND);
  await mother.sees('This trip is no longer shared');
  expect(mother.screen.queryByText('TA 482')).toBeNull();
});

test('SOS dials 911 with no signal, and its alert outlives a restart and rings until dealt with', async () => {
  const { world, rider } = await annRidesWithCalvin();
  const dialler = jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  const ann = newPhone(world, { person: rider, at: BRIMSTONE_HILL });
  const office = newPhone(world, { person: await world.operator() });
  const rings = (isRinging) => waitFor(() => expect(office.ports.alarm.isRinging).toBe(isRinging));
  await launch(ann);
  await ann.sees('TA 482');
  ann.line.cut();

  await ann.tap('SOS, emergency');
  await ann.sees(/Brimstone Hill/);
  await ann.sees(`${BRIMSTONE_HILL.lat.toFixed(4)}, ${BRIMSTONE_HILL.lon.toFixed(4)}`);
  await ann.sees('Toyota HiAce · Calvin Browne');
  expect(dialler).not.toHaveBeenCalled();
  await ann.tap('Call 911');
  expect(dialler).toHaveBeenCalledWith('tel:911');
  await ann.sees('The office has not been alerted yet');

  await launch(ann, office);
  await office.tap(/Console$/);
  ann.line.restore();
  await office.tap('Emergency, Help needed: Ann Liburd');
  await office.sees(/Brimstone Hill/);
  await rings(true);
  await office.tap('Silence for 5 minutes');
  await rings(false);
  await world.clock.advance(5 * MINUTE);
  await rings(true);

  await office.tap('Mark as dealt with');
  await office.type('What was done? (optional)', 'Police are with her');
  await office.tap('Mark as dealt with');
  await office.sees('Nothing is waiting for you');
  await rings(false);
});

test('an unsent alert outlives a session that the server ends', async () => {
  const { world, rider } = await annRidesWithCalvin();
  const ann = newPhone(world, { person: rider });
  const office = newPhone(world, { person: await world.operator() });
  await launch(ann, office);
  await ann.sees('TA 482');
  ann.line.cut();
  await ann.tap('SOS, emergency');
  await ann.tap('Only alert the office');
  await ann.sees('The office has not been alerted yet');

  await rider.api.accounts.signOut();
  ann.line.restore();
  await ann.sees('Send code');
  expect(office.ports.alarm.isRinging).toBe(false);

  await signIn(ann, world, rider.email);
  await waitFor(() => expect(office.ports.alarm.isRinging).toBe(true));
});

test('a driver alerts the office without a call, and reports the ride', async () => {
  const { world, driver } = await annRidesWithCalvin();
  const { safety } = (await world.operator()).api;
  const calvin = newPhone(world, { person: driver });
  await launch(calvin);
  await calvin.tap('SOS, emergency');
  await calvin.tap('Only alert the office');
  await calvin.sees('The office has been alerted');
  expect(Linking.openURL).not.toHaveBeenCalled();
  expect((await safety.emergencies.list({})).items).toMatchObject([{ raisedBy: 'driver' }]);

  await calvin.tap('Back');
  await calvin.tap('Report this ride');
  await calvin.sees('You will not be matched with Ann Liburd again');
  await calvin.tap('Unsafe behaviour');
  await calvin.tap('Send report');
  await calvin.stopsSeeing('What went wrong?');
  expect((await safety.reports.list({})).items).toMatchObject([{ category: 'danger' }]);
});

test('a rider reports a chat, the office reads it, and the two are not matched again', async () => {
  const { world, rider, driver, id } = await annRidesWithCalvin();
  await driver.api.rides.messages.send({ id, text: 'Pay double or walk' });
  const ann = newPhone(world, { person: rider });
  const office = newPhone(world, { person: await world.operator() });
  await launch(ann, office);

  await ann.tap(/^Chat/);
  await ann.tap('Report this chat');
  await ann.tap('Send report');
  await ann.sees('This is required');
  await ann.tap('Rude or threatening');
  await ann.type('What happened? (optional)', 'He wants more money');
  await ann.tap('Send report');
  await ann.stopsSeeing('What went wrong?');

  await office.tap(/Console$/);
  await office.tap(/^1 report to read/);
  await office.sees('He wants more money');
  await office.tap('Read the chat');
  await office.sees('Pay double or walk');

  await driver.api.rides.complete({ id });
  const farther = await world.driver({ at: AIRPORT });
  const next = await bookRide(rider);
  expect(await offersTo(world, driver, farther)).toEqual([null, next.id]);
});
