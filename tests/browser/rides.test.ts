import { SECOND } from '@island-ride/core/time';
import { expect } from 'vitest';
import { AIRPORT, FRIGATE_BAY, northOf, PORT_ZANTE } from '../support/places';
import { LAPTOP } from './support/tab';
import { test } from './support/test';

/** Pixels between the taxi and the pickup pin, which a move of the camera alone does not change. */
async function pixelsToPickup({ page }) {
  const boxOf = (name) => page.getByRole('img', { name, exact: true }).boundingBox();
  const [car, pin] = [await boxOf('Taxi'), await boxOf('Pickup pin')];
  return Math.hypot(car.x - pin.x, car.y - pin.y);
}

/** Without scrolling, and with nothing over it. */
function isInView({ page }, label) {
  return page.getByLabel(label, { exact: true }).evaluate((control) => {
    const { x, y, width, height } = control.getBoundingClientRect();
    return control.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });
}

test('a rider and a driver complete a cash ride, and then one whose card fails', async ({
  world,
  open,
}) => {
  const person = await world.rider({ fullName: 'Ann Liburd' });
  await person.api.accounts.places.save({ ...AIRPORT, label: 'Work', note: 'Staff gate' });
  const rank = northOf(PORT_ZANTE, 1200);
  const driver = await world.driver({ fullName: 'Desmond Hanley', at: rank });
  const [rider, taxi] = await Promise.all([
    open({ person, hasWebGl: true }),
    open({ person: driver, at: rank }),
  ]);
  await rider.sees('No rides yet – where to?');
  await rider.page.getByRole('img', { name: 'You are here' }).waitFor();
  await rider.check('ride-home');

  // A new destination takes three taps.
  await rider.tap('Where to?');
  await rider.page.keyboard.type('frigate');
  await rider.tap(/^Frigate Bay,/);
  await rider.sees('How the fare adds up');
  await rider.check('ride-quote');
  for (const label of ['Passengers: more', 'Card', 'Note for the driver'])
    expect(await isInView(rider, label), label).toBe(true);
  await rider.tap('Confirm');
  await rider.sees('Asking the nearest drivers');
  await rider.check('ride-matching');

  await taxi.tap('Accept');
  await rider.sees('3 min');
  await rider.check('ride-live');
  const before = await pixelsToPickup(rider);
  await taxi.moveTo(northOf(rank, -500));
  await rider.sees('2 min');
  await expect
    .poll(() => pixelsToPickup(rider), { timeout: 10 * SECOND })
    .toBeLessThan(before * 0.8);

  await rider.tap('Chat');
  await rider.type('Message', 'At gate 2');
  await rider.page.keyboard.press('Enter');
  for (const control of ['Chat (1)', 'On my way', 'Send', 'Back']) await taxi.tap(control);
  await rider.sees('On my way');
  await rider.check('ride-chat');
  await rider.page.goBack();
  await rider.tap('Cancel ride');
  await rider.check('ride-cancel');
  await rider.tap('No, keep it');

  for (const step of ['Arrived', 'Start', 'Complete', 'Cash received']) await taxi.tap(step);
  await rider.sees(/^Paid$/);
  await rider.tap('4 stars');
  await rider.check('ride-rate');
  await rider.tap('Submit');
  await rider.sees('Receipt');
  await rider.check('ride-receipt');
  await rider.tap('Back');
  await taxi.tap('Back');

  // A saved place takes two, and one more to pay another way.
  for (const control of ['Work', 'Card', 'Confirm']) await rider.tap(control);
  for (const step of ['Accept', 'Arrived', 'Start', 'Complete', 'Card failed'])
    await taxi.tap(step);
  await rider.sees('Payment failed – pay cash to driver?');
  await rider.check('ride-card-failed');
  await rider.tap('Pay cash');
  await rider.sees('Pay the driver in cash.');
  await taxi.tap('Cash received');
  await rider.sees(/^Paid$/);

  for (const control of ['Skip', 'Back', 'Bookings']) await rider.tap(control);
  await rider.sees('Book again');
  await rider.check('bookings');
  expect((await person.api.rides.list({})).items).toMatchObject([
    { note: 'Staff gate', paymentMethod: 'cash', paymentState: 'paid', myStars: null },
    { paymentMethod: 'cash', paymentState: 'paid', myStars: 4 },
  ]);
});

async function tabTo({ page }, label) {
  await page.getByLabel(label).filter({ visible: true }).first().waitFor();
  for (let presses = 0; presses < 30; presses += 1) {
    await page.keyboard.press('Tab');
    if (label.test(await page.evaluate(() => document.activeElement.ariaLabel))) return;
  }
  throw new Error(`The Tab key does not reach ${label}`);
}

test('a ride is booked by keyboard alone, through a reload, and the office can read it', async ({
  world,
  open,
}) => {
  const person = await world.rider({ fullName: 'Ann Liburd', phone: '465 2521' });
  const rider = await open({ person, viewport: LAPTOP });
  const { keyboard } = rider.page;
  async function press(label) {
    await tabTo(rider, label);
    await keyboard.press('Enter');
  }

  await press(/^Where to\?$/);
  await keyboard.type('frigate');
  await press(/^Frigate Bay,/);
  await tabTo(rider, /^Card$/);
  const outline = await rider.page.evaluate(() => getComputedStyle(document.activeElement).outline);
  expect(outline).not.toContain('none');
  await keyboard.press('Space');
  await press(/^Passengers: more$/);
  await tabTo(rider, /^Note for the driver$/);
  await keyboard.type('By the arch');
  await rider.page.reload();
  await rider.sees('How the fare adds up');
  await rider.check('ride-quote-laptop');
  await press(/^Confirm$/);

  await rider.sees('Asking the nearest drivers');
  const [ride] = (await person.api.rides.open()).items;
  expect(ride).toMatchObject({ passengers: 2, paymentMethod: 'card', note: 'By the arch' });
  await world.clock.advance(120 * SECOND);
  await rider.sees('No driver found');
  await rider.sees('Estimated fare');
  await rider.check('ride-expired-laptop');

  const office = await open({
    person: await world.operator(),
    path: `/app/rides/${ride.id}`,
    viewport: LAPTOP,
  });
  await office.sees('+1 869 465 2521');
  await office.check('ride-for-operator');
});

test('a ride is booked ahead from Berlin in island time, in Spanish on a small dark screen', async ({
  world,
  open,
}) => {
  const person = await world.rider({ fullName: 'María Pérez', language: 'es', showUsd: true });
  await person.api.accounts.places.save({ ...FRIGATE_BAY, label: 'Hotel' });
  const driver = await world.driver({ fullName: 'Desmond Hanley', at: PORT_ZANTE });
  const rider = await open({
    person,
    at: { lat: 52.52, lon: 13.4 },
    viewport: { width: 320, height: 640 },
    colorScheme: 'dark',
  });

  await rider.tap('Hotel');
  await rider.sees('¿Desde dónde?');
  expect(await rider.control(/^Hotel, /).count()).toBe(0);
  await rider.type('Buscar un lugar', 'SKB');
  await rider.tap(/^Robert L\. Bradshaw/);
  await rider.tap('Confirmar');
  await rider.sees('¿Enviar un taxi ahora?');
  await rider.tap('Cerrar');
  await rider.tap('Cuándo: Ahora');
  await rider.type('Hora de recogida', '10:50');
  await rider.check('ride-when-small');
  await rider.tap('Listo');
  await rider.sees('lun 11 ene, 10:50');
  await rider.check('ride-quote-small');
  expect(await isInView(rider, 'Pasajeros')).toBe(true);
  await rider.tap('Confirmar');

  await rider.sees('Aún sin conductor reservado');
  const [{ id, pickupAt }] = (await person.api.rides.open()).items;
  expect(pickupAt).toBe('2027-01-11T14:50:00.000Z');
  await driver.api.rides.reserve({ id });
  await rider.sees('Desmond Hanley');
  await rider.check('ride-scheduled-small');
  await rider.tap('Cambiar la hora');
  await rider.sees(/llegada/);
  await rider.check('ride-move-small');

  await driver.api.rides.accept({ id });
  await rider.sees('Conductor en camino');
  await rider.check('ride-live-small');
});
