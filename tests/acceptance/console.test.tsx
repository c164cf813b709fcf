import { PAGE_SIZE } from '@island-ride/core/protocol';
import { waitFor } from '@testing-library/react-native';
import { CALLER, openShop, orderOf } from '../api/store/shop';
import { rideAt } from '../support/rides';
import { launch, newPhone, startWorld } from './support/phone';

test('the console chimes for what arrives, and not for a backlog being worked through', async () => {
  const world = await startWorld();
  const shop = await openShop(world);
  const honey = await shop.add({ stock: 100 });
  const takeOrder = () => shop.orders.take({ ...orderOf([honey, 1]), caller: CALLER });
  const oldest = await takeOrder();
  await Promise.all(Array.from({ length: PAGE_SIZE }, takeOrder));
  const phone = newPhone(world, { person: shop.operator });
  const badgeShows = (count) => phone.screen.findByLabelText(`${count} Console`);
  await shop.operator.api.office.edit({ phone: '555-0100' });
  await launch(phone);

  await badgeShows(PAGE_SIZE + 1);
  await shop.moveThrough(oldest, 'preparing');
  await badgeShows(PAGE_SIZE);
  expect(phone.ports.alarm.chime).not.toHaveBeenCalled();

  await takeOrder();
  await badgeShows(PAGE_SIZE + 1);
  expect(phone.ports.alarm.chime).toHaveBeenCalledTimes(1);
});

test('the console offers pushes to an operator who has never booked anything', async () => {
  const world = await startWorld();
  const phone = newPhone(world, { person: await world.operator(), push: 'undetermined' });
  await launch(phone);

  await phone.tap(/Console$/);
  await phone.tap('Turn on notifications');

  await waitFor(() => expect(phone.ports.push.requestPermission).toHaveBeenCalled());
});

test('the office reads what a rider said of a driver', async () => {
  const world = await startWorld();
  const driver = await world.driver({ fullName: 'Winston Browne' });
  const { rider, id } = await rideAt(world, 'completed', { driver });
  await rider.api.rides.rate({ id, stars: 2, comment: 'He took the long way' });
  const phone = newPhone(world, { person: await world.operator() });
  await launch(phone);

  for (const step of [/Console$/, /^Drivers/, /Winston Browne/, 'Ratings and comments'])
    await phone.tap(step);

  expect(await phone.sees('He took the long way')).toBeOnTheScreen();
  await phone.sees('2 stars');
});

test('a rider saves their data and asks for deletion, which then empties the phone', async () => {
  const world = await startWorld();
  const person = await world.rider({ fullName: 'Ann Liburd' });
  const phone = newPhone(world, { person });
  await launch(phone);

  await phone.sees('Bookings');
  expect(phone.screen.queryByText('Console')).toBeNull();
  await phone.tap('Profile');
  await phone.tap('Download my data');
  await waitFor(() => expect(phone.ports.files.save).toHaveBeenCalled());
  await phone.tap('Delete my data');
  await phone.sees('What happens');
  await phone.tap('Delete my data');
  await phone.tap('Yes, ask for deletion');
  await phone.sees(/Your data will be deleted by/);

  await (await world.operator()).api.privacy.requests.complete({ userId: person.id });
  await phone.sees('Send code');
  expect([...phone.ports.storage.items.values()].join()).not.toContain('Liburd');
});
