import { addDemoTours, topUpDemoSlots } from '@island-ride/dev/demo/tours';
import sharp from 'sharp';
import { expect } from 'vitest';
import { LAPTOP } from './support/tab';
import { test } from './support/test';

const photosShown = ({ page }) =>
  page.waitForFunction(() => {
    const inView = [...document.images].filter(
      (image) => image.checkVisibility() && image.y < innerHeight,
    );
    return inView.length > 0 && inView.every((image) => image.naturalWidth > 0);
  });

test('an operator in Los Angeles runs a 09:00 tour that a rider in Berlin books', async ({
  world,
  open,
}) => {
  const rider = await open({ person: await world.rider({ fullName: 'Ann Liburd' }) });
  await rider.tap('Tours');
  await rider.sees('No tours scheduled');

  const office = await open({
    person: await world.operator(),
    path: '/app/console/tours',
    viewport: LAPTOP,
    timezoneId: 'America/Los_Angeles',
  });
  await office.tap('Add a tour');
  await office.tap('Save');
  await office.sees('This is required');
  await office.type('Title', 'Reef sail');
  await office.type('Description', 'Out to the reef and back.');
  await office.type('Duration in minutes', '150');
  await office.type('Price per person in EC$', '135');
  await office.tap('Choose the meeting point');
  await office.type('Search for a place', 'Port Zante');
  await office.page
    .getByRole('button', { name: /^Port Zante,/ })
    .first()
    .click();
  const choosing = office.page.waitForEvent('filechooser');
  await office.tap('Add a photo');
  const buffer = await sharp({ create: { width: 90, height: 60, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  await (await choosing).setFiles({ name: 'reef.png', mimeType: 'image/png', buffer });
  await office.sees('Change photo');
  await office.check('console-tour-form');
  await office.tap('Save');

  await office.tap('Add slots');
  for (const choice of ['Every week', 'Mon', 'Wed', 'Fri']) await office.tap(choice);
  await office.type('Last day', '2027-04-30');
  await office.sees('and 42 more, until Fri 30 Apr 2027');
  await office.check('console-tour-series');
  await office.tap('Add 47 slots');

  await rider.tap(/^Reef sail, St Kitts, 2 h 30 min, Next: Wed 13 Jan, 09:00/);
  await rider.tap('Wed 13 Jan, 09:00, 12 seats left');
  await rider.tap('Confirm');
  await rider.sees('T1001');
  await rider.sees('You can cancel until Tue 12 Jan, 09:00.');
  await photosShown(rider);

  await office.sees('1 of 12 seats');
  await office.check('console-tour');
  await office.tap(/^Wed 13 Jan, 09:00/);
  await office.tap('Edit slot');
  expect(await office.page.getByLabel('Island time').inputValue()).toBe('09:00');
  await office.type('Day', '2027-01-14');
  await office.check('console-slot-edit');
  await office.tap('Save');
  await rider.sees('Thu 14 Jan, 09:00–11:30');

  for (const step of ['Check in', 'Record payment', 'Payment received']) await office.tap(step);
  await rider.sees('Checked in');
  await rider.sees(/^Paid$/);
  const downloading = office.page.waitForEvent('download');
  await office.tap(/^Export/);
  expect((await downloading).suggestedFilename()).toBe('guests-2027-01-14-0900.csv');
  await office.check('console-guest-list');

  await rider.tap('Cancel booking');
  await rider.tap('Yes, cancel it');
  await rider.sees('We owe you EC$135.00');
  await office.tap('Record refund');
  await office.tap('Refund made');
  await rider.sees('Refunded');
  await rider.check('tour-booking-cancelled');
});

test('the demo tours can be booked and run on a small phone, in Spanish and in the dark', async ({
  world,
  open,
}) => {
  const person = await world.newOperator({
    language: 'es',
    fullName: 'María Fernández de la Cruz',
  });
  for (const _start of [1, 2]) {
    await addDemoTours(person.api);
    await topUpDemoSlots(person.api, world.clock.now());
  }
  expect((await person.api.tours.list({})).items.filter((tour) => tour.nextStartsAt)).toHaveLength(
    9,
  );

  const tab = await open({
    person,
    path: '/app/tours',
    colorScheme: 'dark',
    viewport: { width: 320, height: 640 },
  });
  await tab.tap('Nevis');
  await photosShown(tab);
  await tab.check('tours-small');
  await tab.tap(/^Snorkel with turtles/);
  await tab.tap('Más fechas');
  await tab.tap(/^mié 20 ene, 10:00/);
  await tab.tap('Personas: más');
  await tab.check('tour-small');
  await tab.tap('Confirmar');
  await tab.sees('2 × EC$175.50');
  await tab.check('tour-booking-small');

  await tab.page.goto(`${world.url}/app/console/tours?view=slots`);
  await tab.sees('0 de 8 plazas');
  await tab.check('console-slots-small');
  await tab.tap(/^lun 11 ene, 11:00/);
  await tab.tap('Eliminar salida');
  await tab.tap('Sí, eliminarla');
  await tab.tap('Reservas');
  await tab.type('Nombre o referencia', 't1001');
  await tab.tap(/T1001$/);
  await tab.sees('Recibo');
  await tab.check('console-guest-small');
  await tab.tap(/^Snorkel with turtles/);
  await tab.sees('2 de 10 plazas');
  await tab.check('console-guest-list-small');
  await tab.tap('Cancelar salida');
  await tab.type('Motivo que se comunica (opcional)', 'Mar agitado');
  await tab.tap('Sí, cancelarla');
  await tab.sees('Nadie tiene reserva en esta salida');

  await tab.page.goto(`${world.url}/app/console/tours`);
  await photosShown(tab);
  await tab.check('console-tours-small');
  await tab.tap('Sugar train along the coast');
  await tab.tap('Editar');
  await tab.type('Título', 'Tren del azúcar');
  await tab.tap('Guardar');
  await tab.sees('Tren del azúcar');
  for (const step of ['Eliminar tour', 'Sí, eliminarlo']) await tab.tap(step);
  await tab.sees('Añadir un tour');
  await expect.poll(async () => (await person.api.tours.list({})).items).toHaveLength(8);
});
