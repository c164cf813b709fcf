import { setSampleTariff } from '@island-ride/dev/demo/sampleTariff';
import { expect } from 'vitest';
import { AIRPORT, FRIGATE_BAY } from '../support/places';
import { LAPTOP } from './support/tab';
import { test } from './support/test';

async function chooseSheet(tab, lines) {
  const [chooser] = await Promise.all([
    tab.page.waitForEvent('filechooser'),
    tab.tap('Choose a CSV file'),
  ]);
  await chooser.setFiles({
    name: 'fares.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });
}

test('an operator changes the rates, then draws, prices and publishes a tariff', async ({
  world,
  open,
}) => {
  const person = await world.operator();
  const { fares } = person.api;
  const tab = await open({ person, path: '/app/console/fares', hasWebGl: true });

  await tab.sees('EC$38.50');
  await tab.type('Per km (EC$)', '5');
  await tab.sees('EC$41.00');
  await tab.check('console-fares');
  await tab.tap('Save');
  await tab.sees('Saved');
  expect((await fares.config()).perKm).toBe('5.00');

  await tab.page.goto(`${world.url}/app/console/tariff`);
  await tab.sees('No tariff yet');
  await tab.check('console-tariff-empty');
  await tab.tap('Draw a zone');
  await tab.type('Name', 'Town');
  const tapMap = (x, y) => tab.page.locator('canvas:visible').click({ position: { x, y } });
  await tapMap(90, 110);
  await tapMap(250, 110);
  await tapMap(250, 250);
  await tapMap(330, 180);
  await tab.sees('The border crosses itself');
  await tab.tap('Undo');
  await tapMap(90, 250);
  await tapMap(250, 110);
  await tab.sees('Tap where this corner should go');
  await tapMap(280, 90);
  await tab.check('console-tariff-zone');
  await tab.tap('Save');

  await tab.tap('Add a fare');
  for (const end of ['From', 'To']) {
    await tab.page.getByRole('radiogroup', { name: end }).getByRole('radio').click();
  }
  await tab.tap('US$');
  await tab.type('Fare', '10');
  const before = tab.page.viewportSize();
  for (const size of [{ width: 600, height: 800 }, { width: 1000, height: 800 }, before]) {
    await tab.page.setViewportSize(size);
    await tab.sees('= EC$27.00');
  }
  await tab.check('console-tariff-fare');
  await tab.tap('Save');
  await tab.sees('EC$27.00 (US$10.00)');

  await tab.tap('Edit rules');
  await tab.type('Night surcharge (%)', '50');
  await tab.check('console-tariff-rules');
  await tab.tap('Save');
  await tab.sees('50%, 22:00–06:00');

  await tab.tap('Import');
  await chooseSheet(tab, ['From,To,Fare', 'Town,Cayon,12']);
  await tab.sees('No zone is called “Cayon”');
  await tab.check('console-tariff-import');
  await chooseSheet(tab, [',Town', 'Town,12']);
  await tab.tap('US$');

  await tab.sees('New: EC$32.40');
  await tab.check('console-tariff-review');
  await tab.tap('Charge fixed fares');
  await tab.sees('Off → On');
  expect((await fares.tariff.get()).live.zones).toEqual([]);
  await tab.tap('Publish');
  await tab.sees(/^In force/);
  expect((await fares.tariff.get()).live).toMatchObject({
    active: true,
    nightPercent: 50,
    zones: [{ name: 'Town', corners: { length: 4 } }],
    fares: [{ amount: '32.40' }],
  });
});

test('on a laptop, an operator changes a fare, and thinks better of deleting a zone', async ({
  world,
  open,
}) => {
  const person = await world.operator();
  await setSampleTariff(person.api, true);
  const tab = await open({ person, path: '/app/console/tariff', viewport: LAPTOP });

  await tab.type('Search by zone', 'frigate air');
  await tab.tap(/^Airport \(sample\) – Frigate Bay/);
  await tab.type('The way back, if it differs', 'less');
  await tab.tap('Save');
  await tab.sees('Enter an amount');
  await tab.type('The way back, if it differs', '60');
  await tab.tap('Save');
  await tab.sees('Changes not published');
  await tab.tap('Clear');
  await tab.check('console-tariff-laptop');
  await tab.tap('Review 1 change');
  await tab.tap('Publish');
  await tab.sees('The tariff is published');
  const back = { pickup: FRIGATE_BAY, dropoff: AIRPORT, passengers: 1 };
  expect((await world.visitor.fares.quote(back)).fareEstimate).toBe('60.00');

  await tab.tap('Airport (sample)');
  await tab.sees('tap a corner to move it');
  await tab.check('console-tariff-zone-laptop');
  await tab.tap('Delete');
  await tab.sees('Its fares go with it');
  await tab.tap('Delete');
  await tab.tap('Review 5 changes');
  await tab.tap('Discard changes');
  await tab.sees('Discard every change?');
  await tab.tap('Discard changes');
  await tab.control('Airport (sample)').waitFor();
  const { live, draft } = await person.api.fares.tariff.get();
  expect(draft).toEqual(live);
});
