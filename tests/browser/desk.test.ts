import { DAY, HOUR, iso, later, MINUTE } from '@island-ride/core/time';
import { expect } from 'vitest';
import { bookForCaller } from '../support/desk';
import { AIRPORT, BRIMSTONE_HILL, CHARLESTOWN, FRIGATE_BAY } from '../support/places';
import { rideAt } from '../support/rides';
import { scheduleTour } from '../support/tours';
import { LAPTOP } from './support/tab';
import { test } from './support/test';

/** Three days of takings, a silent driver, a caller left waiting, and two bookings for later. */
async function busyDay(world) {
  const driver = await world.driver();
  for (const dropoffs of [
    [AIRPORT, BRIMSTONE_HILL],
    [FRIGATE_BAY],
    [AIRPORT, AIRPORT, FRIGATE_BAY],
  ]) {
    await driver.goOnline();
    for (const dropoff of dropoffs) {
      const { id } = await rideAt(world, 'completed', { driver, dropoff });
      await driver.api.rides.recordPayment({ id, paymentState: 'paid' });
    }
    await world.pass(DAY);
  }
  await rideAt(world, 'in_progress', { pickup: AIRPORT });
  await bookForCaller(world);
  await world.pass(6 * MINUTE);
  const pickupAt = iso(later(world.clock.now(), 5 * HOUR));
  await bookForCaller(world, {
    pickupAt,
    passenger: { fullName: 'Cuthbert Mills', phone: '4698000' },
  });
  await (
    await scheduleTour(world, { startsAt: pickupAt })
  ).book(await world.rider(), { people: 4 });
}

test('an operator runs the desk by keyboard, reads the figures and closes for a storm', async ({
  world,
  open,
}) => {
  await busyDay(world);
  const person = await world.operator();
  const tab = await open({ person, path: '/app/console/desk', viewport: LAPTOP });
  const { keyboard } = tab.page;
  await tab.sees('Needs attention (3)');
  const nearest = await world.driver({ at: FRIGATE_BAY });
  for (const at of [BRIMSTONE_HILL, CHARLESTOWN]) await world.driver({ at });
  await tab.sees('Free: 3');
  await tab.check('desk');

  await tab.tap('Book for a caller');
  await tab.sees('Caller’s phone');
  for (const typed of ['6621234\n', 'Ann Liburd\n', 'port zante\n', 'marriott']) {
    await keyboard.type(typed);
    if (typed.endsWith('\n'))
      await tab.page.waitForFunction(() => document.activeElement.value === '');
  }
  await tab.check('desk-booking');
  await keyboard.press('Enter');
  await tab.sees('Book the ride · EC$');
  await tab.check('desk-booking-priced');
  await nearest.moveTo(FRIGATE_BAY);
  await keyboard.press('Enter');
  await tab.sees('Waiting for an answer');
  await tab.check('desk-ride');
  await tab.tap('Cancel the ride');
  await tab.type('Reason', 'She found a lift');
  await tab.check('desk-cancel');
  await keyboard.press('Enter');
  await tab.sees('Book it again');
  await tab.tap('Back');

  await tab.tap('All rides');
  await tab.sees('R1001');
  await tab.check('desk-rides');
  await tab.tap('Export rides');
  const download = tab.page.waitForEvent('download');
  await tab.page.getByRole('dialog').getByRole('button').last().click();
  expect((await download).suggestedFilename()).toBe('rides-2027-01-01-to-2027-01-14.csv');
  await tab.tap('Close');
  await tab.tap('Back');
  await tab.tap('Rides by day');
  await tab.sees('Takings');
  await tab.check('desk-figures');
  await tab.tap('Back');

  await tab.tap('Storm switch');
  await tab.tap('Close an island');
  await tab.type('Message for everyone', 'A hurricane warning is in force. Stay indoors.');
  await tab.tap('See what it cancels');
  await tab.sees('Catamaran sail');
  await tab.check('storm-preview');
  await tab.tap('Close and cancel');
  await tab.sees('+1 869 469 8000');
  await tab.check('storm');
  await tab.page.close();

  const operator = await world.newOperator({ language: 'es' });
  const small = await open({
    person: operator,
    path: '/app/console/desk',
    viewport: { width: 320, height: 640 },
    colorScheme: 'dark',
  });
  await small.sees('Requieren atención');
  await small.check('desk-small');
  await small.tap('Viajes por día');
  await small.tap('7 días');
  await small.sees('Ingresos');
  await small.page.getByRole('img', { name: /^Gráfico/ }).scrollIntoViewIfNeeded();
  await small.check('desk-figures-small');
  await small.tap('Atrás');
  await small.tap('Cierre por tormenta');
  await small.sees('Ya le avisé');
  await small.check('storm-small');
  await small.tap('Cerrar una isla');
  await small.sees('Dónde');
  await small.check('storm-form-small');
  await small.tap('Atrás');
  await small.tap('Reabrir ahora');
  await small.tap('Reabrir ahora');
  await small.sees('Hay servicio en las dos islas');
  await small.tap('Atrás');
  await small.tap('Reservar por teléfono');
  await small.type('Teléfono del cliente', '4652521');
  await small.sees('Ya había llamado');
  await small.check('desk-booking-small');
});
