import { SECOND } from '@island-ride/core/time';
import { screen, waitFor } from '@testing-library/react-native';
import { scheduleTour } from '../support/tours';
import { launch, newPhone, startWorld } from './support/phone';

test('9. Slot overbooking', async () => {
  const world = await startWorld();
  const { book, seatsTaken } = await scheduleTour(world, { capacity: 3 });
  await book(await world.rider(), { people: 2 });
  const phones = [await world.rider(), await world.rider()].map((person) =>
    newPhone(world, { person }),
  );
  await launch(...phones);
  for (const phone of phones) {
    await phone.tap('Tours');
    await phone.tap(/^Catamaran sail/);
    await phone.tap('Thu 14 Jan, 09:00, 1 seat left');
  }

  for (const phone of phones) await phone.tap('Confirm');

  expect(await screen.findAllByText('Slot just filled')).toHaveLength(1);
  expect(await screen.findAllByText('Confirmed')).toHaveLength(1);
  expect(await seatsTaken()).toBe(3);
});

test('a booking of the last seat whose answer is lost can be sent again, and is booked once', async () => {
  const world = await startWorld();
  const { seatsTaken } = await scheduleTour(world, { capacity: 1 });
  const phone = newPhone(world, { person: await world.rider(), push: 'undetermined' });
  await launch(phone);
  phone.line.loseNextAnswerTo('POST /tour-bookings');
  for (const control of ['Tours', /^Catamaran sail/, /1 seat left/, 'Confirm'])
    await phone.tap(control);
  await waitFor(async () => expect(await seatsTaken()).toBe(1));

  await world.clock.advance(15 * SECOND);
  await phone.sees('Full');
  await phone.tap('Try again');

  await phone.sees('Confirmed');
  await waitFor(() => expect(phone.ports.push.requestPermission).toHaveBeenCalled());
});

async function confirmAfterRestart(phone) {
  await launch(phone);
  for (const control of ['Tours', /^Catamaran sail/, /seats left/, 'Confirm'])
    await phone.tap(control);
}

async function bookWithoutAnswer() {
  const world = await startWorld();
  const { seatsTaken } = await scheduleTour(world, { capacity: 9 });
  const person = await world.rider();
  const phone = newPhone(world, { person });
  phone.line.loseNextAnswerTo('POST /tour-bookings');
  await confirmAfterRestart(phone);
  await waitFor(async () => expect(await seatsTaken()).toBe(1));
  await world.clock.advance(15 * SECOND);
  return { person, phone, seatsTaken };
}

test('the same booking after a restart repeats an unanswered one, but not an answered one', async () => {
  const { phone, seatsTaken } = await bookWithoutAnswer();

  await confirmAfterRestart(phone);
  await phone.sees('T1001');
  expect(await seatsTaken()).toBe(1);

  await confirmAfterRestart(phone);
  await phone.sees('T1002');
  expect(await seatsTaken()).toBe(2);
});

test('an unanswered booking that its owner has since opened is not taken for a second one', async () => {
  const { phone, seatsTaken } = await bookWithoutAnswer();
  for (const control of ['Back', 'Bookings', /^Catamaran sail/]) await phone.tap(control);
  await phone.sees(/You can cancel until/);

  await confirmAfterRestart(phone);

  await phone.sees('T1002');
  expect(await seatsTaken()).toBe(2);
});

test('an unanswered booking that has since been cancelled can be made anew', async () => {
  const { person, phone, seatsTaken } = await bookWithoutAnswer();
  const [{ id }] = (await person.api.tours.bookings.list({})).items;
  await person.api.tours.bookings.cancel({ id });

  await confirmAfterRestart(phone);

  await phone.sees('T1002');
  expect(await seatsTaken()).toBe(1);
});

test('signing out leaves nothing of an unanswered booking', async () => {
  const { phone } = await bookWithoutAnswer();
  expect(phone.ports.storage.items.has('unanswered')).toBe(true);

  for (const control of ['Back', 'Profile', 'Sign out', 'Yes, sign out']) await phone.tap(control);

  await phone.sees('Send code');
  expect(phone.ports.storage.items.has('unanswered')).toBe(false);
});

test('a tour booking that was never opened is there when the app starts offline', async () => {
  const world = await startWorld();
  const person = await world.rider();
  await (await scheduleTour(world)).book(person);
  const phone = newPhone(world, { person });
  await launch(phone);
  await waitFor(() => expect(phone.ports.storage.items.get('cache')).toMatch(/T1001.+T1001/));

  phone.line.cut();
  await launch(phone);
  await phone.tap('Bookings');
  await screen.findByRole('radio', { name: 'Tours', checked: true });
  await phone.tap(/^Catamaran sail/);

  await phone.sees('The marina gate');
  await phone.sees(/You can cancel until Wed 13 Jan, 09:00/);
  expect(screen.getByRole('button', { name: 'Cancel booking' })).toBeDisabled();
});

test('a listed tour opens with no signal, and shows where it meets', async () => {
  const world = await startWorld();
  await scheduleTour(world);
  const phone = newPhone(world, { person: await world.rider() });
  await launch(phone);
  await phone.tap('Tours');
  await phone.sees('Catamaran sail');

  phone.line.cut();
  await phone.tap(/^Catamaran sail/);

  await phone.sees('The marina gate');
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});
