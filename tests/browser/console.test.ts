import { readFile } from 'node:fs/promises';
import { expect } from 'vitest';
import { buy, CALLER, openShop, orderOf } from '../api/store/shop';
import { toldTo } from '../support/people';
import { findStored } from '../support/stored';
import { LAPTOP } from './support/tab';
import { test } from './support/test';

const VAN = { vehicleMake: 'Nissan Serena', vehiclePlate: 'T 917', seats: 7 };

async function dealWithWhatArrives({ world, tab, check }) {
  await tab.tap(/^Add the office's phone number/);
  await tab.type('Phone', '555-0100');
  await tab.type('Address', 'Bay Road, Basseterre');
  await check('office');
  await tab.tap('Save');
  await tab.sees('Nothing is waiting');
  await check('clear');

  await tab.tap('Store');
  const applicant = await world.rider({ fullName: 'Tyrone Maynard' });
  const chime = tab.page.waitForRequest(/chime.*\.wav/);
  await applicant.api.drivers.register(VAN);
  await chime;
  await buy(applicant, [await (await openShop(world)).add(), 2]);
  await tab.tap('2 Console');
  await tab.sees('Tyrone Maynard · EC$57.00');
  await check('home');

  await tab.tap(/^Tyrone Maynard wants to drive/);
  await tab.sees('Waiting for approval');
  await check('driver');
  await tab.tap('Approve');
  await tab.sees('Right now');
  expect(await toldTo(applicant)).toContain('You are approved to drive');
  await tab.tap('Back');
  await tab.control('1 Console').waitFor();
}

async function manageDrivers({ tab, check }) {
  await tab.tap(/^Drivers, /);
  await tab.tap('Add a driver');
  await tab.type('E-mail address', 'sandra@example.com');
  await tab.type('Full name', 'Sandra Isaac');
  await tab.type('Phone', '555-0132');
  await tab.type('Vehicle', 'Toyota Noah');
  await tab.type('Plate', 't 638');
  await check('new-driver');
  await tab.tap('Save');
  await tab.tap('Edit driver');
  await tab.type('Plate', 'T 639');
  await tab.tap('Save');
  await tab.tap('Suspend');
  await tab.sees('Suspend this driver?');
  await tab.tap('Suspend');
  await tab.control('Approve').waitFor();
  await tab.tap('Back');
  await tab.sees('T 639 · Toyota Noah');
  await check('drivers');
  await tab.tap('Sandra Isaac');
  await tab.tap('Delete driver');
  await tab.sees('Delete this driver?');
  await tab.tap('Delete driver');
  await tab.control('Tyrone Maynard').waitFor();
  await tab.control('Sandra Isaac').waitFor({ state: 'hidden' });
  await tab.tap('Back');
}

async function manageAccounts({ world, tab, check }) {
  await tab.tap(/^Accounts, /);
  await tab.tap('Add an operator');
  await tab.type('E-mail address', 'relief@example.com');
  await check('new-operator');
  await tab.tap('Make operator');
  await tab.tap('Sandra Isaac');
  await tab.sees('Record a deletion request');
  await check('account');
  await tab.tap('Suspend account');
  await tab.sees('Suspend this account?');
  await tab.tap('Suspend account');
  await tab.sees('Lift the suspension');
  await tab.tap('Back');
  await tab.control('relief@example.com').waitFor();
  await check('accounts');
  await tab.tap('Back');

  await tab.tap(/^App store reviewers, /);
  await tab.tap('Make a sign-in');
  await tab.tap('7 days');
  await tab.tap('Make a sign-in');
  const shown = (pattern) => tab.page.getByRole('dialog').getByText(pattern).textContent();
  const [code, email] = [await shown(/^\d{6}$/), await shown(/@review\.invalid/)];
  await check('reviewer-code');
  await world.visitor.accounts.sendCode({ email });
  expect((await world.visitor.accounts.verifyCode({ email, code })).user.role).toBe('rider');
  await tab.tap('Close');
  await check('reviewers');
  await tab.tap('Back');
}

async function eraseData({ world, tab, check }) {
  const [shop, rider] = [await openShop(world), await world.rider({ fullName: 'Annabel Liburd' })];
  const rum = await shop.add({ name: 'Rum' });
  const order = await buy(rider, [rum, 1]);
  await shop.moveThrough(order, 'preparing', 'ready');
  for (const caller of [CALLER, { fullName: 'Miss Liburd', phone: rider.phone }]) {
    await shop.orders.take({ ...orderOf([rum, 1]), caller });
  }
  await rider.api.privacy.requestDeletion();

  await tab.tap(/^Deletion requests, /);
  await tab.sees('Asked on');
  await check('deletions');
  await tab.tap('Annabel Liburd');
  await tab.sees('Order S1002 is under way and must end first.');
  await check('deletion');
  await shop.moveThrough(order, 'completed');
  await tab.sees('Say first whose the bookings under this number are.');
  await tab.tap('Theirs: erase them');
  await tab.tap('Complete deletion');
  await tab.tap('Delete for good');
  await tab.sees('Nobody is waiting to be deleted');

  await tab.tap("Erase a caller's data");
  await tab.type('Phone', CALLER.phone);
  await tab.tap('Find bookings');
  await tab.sees('1 order');
  await check('caller');
  await tab.tap('Erase');
  await tab.tap('Erase for good');
  await tab.sees('Nobody is waiting to be deleted');
  expect(await findStored(world, ['Liburd', 'Eunice'])).toEqual([]);
  await tab.tap('Back');
}

async function readTheLog({ tab, check }) {
  await tab.tap(/^Log of changes, /);
  await tab.sees("Erased a caller's data");
  await tab.type('Person or change', 'edited');
  await tab.page.getByText("Erased a caller's data").waitFor({ state: 'hidden' });
  await tab.sees('Plate: T 638 → T 639');
  await tab.sees('Phone: None → +1 869 555 0100');
  await check('log');
}

const EVERY_PART = [dealWithWhatArrives, manageDrivers, manageAccounts, eraseData, readTheLog];

// A laptop differs in its rail and its tables, and the first two parts use both.
test.for([
  ['phone', {}, EVERY_PART],
  ['laptop', { viewport: LAPTOP, colorScheme: 'dark' }, EVERY_PART.slice(0, 2)],
])('an operator runs the office from a %s', async ([size, options, parts], { world, open }) => {
  const tab = await open({ person: await world.operator(), path: '/app/console', ...options });
  const check = (name) => tab.check(`console-${size}-${name}`);
  for (const part of parts) await part({ world, tab, check });
});

test('with no app, someone reads the privacy page, signs in, downloads and leaves', async ({
  world,
  open,
}) => {
  const rider = await world.rider({ fullName: 'Annabel Liburd' });
  const tab = await open({ path: '/app/privacy' });
  await tab.sees('Data Protection Act 2018');
  await tab.check('privacy');
  await tab.tap('Back');
  await tab.sees('Look around first');
  await tab.check('privacy-links');
  await tab.tap('Delete my data');
  await tab.sees('within 30 days');
  expect(new URL(tab.page.url()).pathname).toBe('/app/delete-account');
  await tab.check('privacy-delete');

  await tab.tap('Sign in to ask');
  await tab.type('E-mail address', rider.email);
  await tab.page.keyboard.press('Enter');
  await tab.sees('Check your e-mail');
  await tab.type('Code', world.mail.codeFor(rider.email));
  await tab.tap('Sign in');
  const download = tab.page.waitForEvent('download');
  await tab.tap('Download my data');
  const { account } = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(account.fullName).toBe('Annabel Liburd');
  await tab.tap('Delete my data');
  await tab.tap('Yes, ask for deletion');
  await tab.sees('Your data will be deleted by');

  await tab.page.goto(`${world.url}/app/profile`);
  await tab.control('Keep my account').scrollIntoViewIfNeeded();
  await tab.check('privacy-profile');
  await tab.tap('Keep my account');
  await tab.control('Delete my data').waitFor();
  expect((await rider.api.accounts.me()).deletionRequestedAt).toBeNull();
});
