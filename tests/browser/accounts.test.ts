import { expect } from 'vitest';
import { test } from './support/test';

test('a newcomer follows a link, signs in, sets up a profile and lands on that link', async ({
  world,
  open,
}) => {
  await (await world.operator()).api.office.edit({ phone: '555-0100' });
  const tab = await open({ path: '/app/profile' });
  await tab.sees('Book by phone: +1 869 555 0100');
  await tab.type('E-mail address', ' Ann@Example.com');
  await tab.check('sign-in');
  await tab.page.keyboard.press('Enter');

  await tab.sees('Check your e-mail');
  await tab.type('Code', world.mail.codeFor('ann@example.com'));
  await tab.check('sign-in-code');
  await tab.tap('Sign in');

  await tab.tap('Continue');
  await tab.sees('This is required');
  await tab.check('profile-setup');
  await tab.type('Full name', 'Ann Liburd');
  await tab.page.getByLabel('Phone', { exact: true }).pressSequentially('1 869 465 2521');
  await expect.poll(() => tab.control(/^Show US/).isChecked()).toBe(false);
  await tab.type('Phone', '(310) 555-0142');
  await tab.tap('Continue');

  await tab.sees('+1 310 555 0142');
  await tab.sees('EC$ and US$');
  await tab.check('profile');
  await tab.page.reload();
  await tab.sees('Ann Liburd');
  expect(new URL(tab.page.url()).pathname).toBe('/app/profile');
});

test('leaving an edited profile asks first, and saving a language changes the words', async ({
  world,
  open,
}) => {
  const person = await world.rider();
  const tab = await open({ person, path: '/app/profile' });
  await tab.tap('Edit profile');
  await tab.tap('Español');
  await tab.tap('Back');
  await tab.sees('Leave without saving?');
  await tab.check('profile-unsaved');
  await tab.tap('No, go back');
  await tab.tap('Save');

  await tab.sees('Cerrar sesión');
  expect((await person.api.accounts.me()).language).toBe('es');
});
