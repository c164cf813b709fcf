import { SECOND } from '@island-ride/core/time';
import { launch, newPhone, startWorld } from './support/phone';

test("a field's error follows a change of language", async () => {
  const phone = newPhone(await startWorld());
  await launch(phone);
  await phone.type('E-mail address', 'ana');
  await phone.tap('Send code');
  await phone.sees(/^Enter an e-mail address/);

  await phone.tap('Español');

  expect(await phone.sees(/^Escribe un correo/)).toBeOnTheScreen();
});

test('signing out leaves nothing of the account on the phone', async () => {
  const world = await startWorld();
  const phone = newPhone(world, { person: await world.rider({ fullName: 'Ann Liburd' }) });
  await launch(phone);

  await phone.tap('Profile');
  await phone.sees('Ann Liburd');
  await phone.tap('Sign out');
  await phone.tap('Yes, sign out');

  await phone.sees('Send code');
  expect(await phone.ports.tokenStore.read()).toBeNull();
  expect([...phone.ports.storage.items.values()].join()).not.toContain('Liburd');
  expect(phone.ports.push.dismissAll).toHaveBeenCalled();
  expect(phone.ports.files.clear).toHaveBeenCalled();
});

test('a refused token returns to Sign in', async () => {
  const world = await startWorld();
  const person = await world.rider();
  const phone = newPhone(world, { person });
  await launch(phone);
  await phone.tap('Profile');

  await person.api.accounts.signOut();

  expect(await phone.sees('Send code')).toBeOnTheScreen();
});

test('a locked keychain is read again later, and signs nobody out', async () => {
  const world = await startWorld();
  const phone = newPhone(world, { person: await world.rider({ fullName: 'Ann Liburd' }) });
  phone.ports.tokenStore.isLocked = true;
  await launch(phone);
  await world.clock.advance(5 * SECOND);
  expect(phone.screen.queryByText('Send code')).toBeNull();

  phone.ports.tokenStore.isLocked = false;
  await world.clock.advance(SECOND);

  await phone.tap('Profile');
  await phone.sees('Ann Liburd');
});
