import { expect } from 'vitest';
import { AIRPORT } from '../support/places';
import { rideAt } from '../support/rides';
import { LAPTOP } from './support/tab';
import { test } from './support/test';

const mapIsDrawn = ({ page }) =>
  page.locator('[aria-busy=false] canvas').filter({ visible: true }).first().waitFor();

test('a trip is shared, an emergency raised and the ride reported, and the office deals with both', async ({
  world,
  open,
}) => {
  const rider = await world.rider({ fullName: 'Ann Liburd' });
  const driver = await world.driver({ fullName: 'Calvin Browne' });
  const { id } = await rideAt(world, 'in_progress', { rider, driver });
  const ann = await open({ person: rider, path: `/app/rides/${id}`, at: AIRPORT });
  await ann.control('Share trip').waitFor();
  await ann.check('safety-live');
  await ann.tap('Share trip');
  const { pathname, hash } = new URL(await ann.page.getByText(/#token=/).innerText());
  await ann.check('safety-share');

  const mother = await open({ path: pathname + hash, colorScheme: 'dark', hasWebGl: true });
  await mother.sees('Ann’s trip');
  const asked = [];
  mother.page.on('request', (request) => asked.push(request.url(), request.headers().referer));
  await mother.page.reload();
  await mother.sees('Calvin is driving');
  await mapIsDrawn(mother);
  await mother.check('safety-follow');
  expect(asked.join()).toContain('/shared-trip');
  expect(asked.join()).not.toContain(hash.slice(-32));
  await ann.tap('Stop sharing');
  await ann.sees('The link no longer works');
  await mother.sees('This trip is no longer shared');
  await mother.check('safety-follow-over');

  const office = await open({
    person: await world.operator(),
    path: '/app/console',
    viewport: LAPTOP,
  });
  await ann.tap('SOS, emergency');
  await ann.sees('Position of the phone');
  await ann.tap('Only alert the office');
  await ann.sees('The office has been alerted');
  await ann.check('safety-emergency');
  await ann.tap('Back');
  await driver.api.rides.complete({ id });
  await ann.sees('Rate & pay');
  await ann.check('safety-ended');
  await ann.tap('Report this ride');
  await ann.tap('Unsafe behaviour');
  await ann.type('What happened? (optional)', 'He overtook on a bend and would not slow down.');
  await ann.check('safety-report');
  await ann.tap('Send report');

  await office.control(/^1 report to read/).waitFor();
  await office.check('safety-console');
  await office.tap('Emergency, Help needed: Ann Liburd');
  await office.control('Mark as dealt with').waitFor();
  await office.check('safety-emergencies');
  await office.tap('Mark as dealt with');
  await office.type('What was done? (optional)', 'Phoned her. She is safe.');
  await office.tap('Mark as dealt with');
  await office.sees('Nothing is waiting for you');
  await office.tap('Back');
  await office.tap(/^1 report to read/);
  await office.sees(/overtook on a bend/);
  await office.check('safety-reports');
  await office.tap('Open the ride');
  await office.sees('Phoned her. She is safe.');
  await office.check('safety-ride');

  const person = { ...driver, ...(await driver.api.accounts.editProfile({ language: 'es' })) };
  const calvin = await open({
    person,
    path: `/app/drive/trips/${id}`,
    viewport: { width: 320, height: 568 },
  });
  await calvin.control('Reportar este viaje').waitFor();
  await calvin.check('safety-driver-small');
  await calvin.tap('SOS, emergencia');
  await calvin.sees('Lee esto en voz alta');
  await calvin.check('safety-emergency-small');
});
