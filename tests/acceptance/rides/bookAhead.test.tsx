import { atIslandTime, iso, millis } from '@island-ride/core/time';
import { cleanup, fireEvent, waitFor } from '@testing-library/react-native';
import { launch } from '../support/phone';
import { bothSides, quoteTo } from './steps';

const tuesdayAt = (time) => atIslandTime('2027-01-12', time);

async function pick(phone, moment) {
  for (const field of ['Day', 'Pickup time'])
    await fireEvent(await phone.screen.findByLabelText(field), 'valueChange', {}, moment);
}

test('Book ahead', async () => {
  const { world, rider, phone, taxi } = await bothSides();
  await quoteTo(phone);
  await phone.tap('When: Now');
  await pick(phone, atIslandTime('2027-01-11', '10:10'));
  await phone.sees('Choose a pickup time at least 30 minutes from now.');
  await pick(phone, tuesdayAt('08:00'));
  await phone.type('Flight number (optional)', 'ba 2157');
  await phone.tap('Done');
  await phone.tap('Return: One way');
  await pick(phone, tuesdayAt('17:00'));
  await phone.tap('Done');
  await phone.sees('Both ways');
  await phone.tap('Confirm');

  await phone.sees('No driver reserved yet');
  await phone.tap('Change the time');
  await pick(phone, tuesdayAt('09:00'));
  await phone.type('Flight number (optional)', 'ba 2159');
  await phone.tap('Save the change');
  await phone.sees(/we start looking at 08:30/);
  expect((await rider.api.rides.open()).items).toMatchObject([
    { status: 'scheduled', pickupAt: iso(tuesdayAt('09:00')), flightNumber: 'BA 2159' },
    { status: 'scheduled', pickupAt: iso(tuesdayAt('17:00')), pickup: { address: 'Frigate Bay' } },
  ]);

  for (const control of ['Back', /^Tue 12 Jan, 17:00/, 'Cancel ride', 'Yes, cancel it'])
    await phone.tap(control);
  await phone.sees('You cancelled this ride');
  await phone.tap('Back');

  await taxi.tap(/^Coming rides/);
  await taxi.tap('Reserve');
  await phone.sees(/Reserved by Desmond Hanley/);

  const copiesKept = () => phone.ports.storage.items.get('cache').match(/Desmond Hanley/g);
  await waitFor(() => expect(copiesKept()).toHaveLength(3));
  phone.line.cut();
  await cleanup();
  const { items } = phone.ports.storage;
  const lastHeard = millis(atIslandTime('2027-01-10', '09:00'));
  items.set('cache', items.get('cache').replace(/(?<="dataUpdatedAt":)\d+/g, lastHeard));
  await launch(phone, taxi);
  await phone.tap(/^Tue 12 Jan, 09:00/);
  await phone.sees('Desmond Hanley');
  await phone.sees('As of Sun 10 Jan, 09:00. It may have changed since.');

  phone.line.restore();
  await world.clock.advance(millis(tuesdayAt('08:05')) - millis(world.clock.now()));
  await taxi.tap('On my way');
  await phone.sees('Driver on the way');
  await phone.sees('TA 482');
});
