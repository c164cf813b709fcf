import { addFerry, bookTourRide } from '../support/journeys';
import { FRIGATE_BAY } from '../support/places';
import { scheduleTour } from '../support/tours';
import { LAPTOP } from './support/tab';
import { test } from './support/test';

async function pickOualie(tab, field) {
  await tab.type(field, 'Oualie Water Taxi');
  await tab.page.getByRole('button', { name: /^Oualie Water Taxi,/ }).click();
}

test('the office adds a ferry, and a visitor from Berlin books a tour ride, a way back and a crossing', async ({
  world,
  open,
}) => {
  const office = await open({
    person: await world.operator(),
    path: '/app/console/crossings',
    viewport: LAPTOP,
  });
  await office.sees('No crossings yet');
  await office.tap('New crossing');
  await office.type('Name', 'Town ferry');
  await office.type('Minutes at sea', '45');
  await office.type('Price per person in EC$', '25');
  await office.tap('Add departures from St Kitts');
  await office.tap('Save');
  await office.sees('This is required');
  await office.tap('Sun');
  for (const time of ['13:00', '11:00']) {
    await office.type('Departure time', time);
    await office.tap(`Add ${time}`);
  }
  await office.check('console-crossing');
  await office.tap('Save');
  await office.tap('Edit');
  await office.type('Price per person in EC$', '30');
  await office.tap('Save');
  await office.sees('45 min · EC$30.00 a person');
  await office.sees('Mon–Sat: 11:00, 13:00');
  await office.check('console-crossings');

  const person = await world.rider();
  const tour = await scheduleTour(world);
  const { id } = await tour.book(person, { people: 2 });
  const rider = await open({ person, at: FRIGATE_BAY, path: `/app/tour-bookings/${id}` });
  await rider.page.getByRole('button', { name: /^Ride to my tour/ }).click();
  await rider.sees('Pickup Thu 14 Jan, 08:37');
  await rider.check('tour-ride');
  await rider.tap('Confirm');
  await rider.sees('No driver reserved yet');
  await tour.office.slots.edit({ ...tour.bySlot, startsAt: '2027-01-14T18:00:00Z' });
  await rider.sees('New pickup: Thu 14 Jan, 13:37');
  await rider.control('Keep it as it is').scrollIntoViewIfNeeded();
  await rider.check('tour-ride-question');
  await rider.tap('Move my ride');
  await rider.sees('Your ride is moved');

  await rider.page.goto(`${world.url}/app`);
  await rider.tap('Here on a cruise?');
  await rider.type('All aboard today', '17:00');
  await rider.check('ship-details');
  await rider.tap('Save');
  await rider.sees('Book for 15:52');
  await rider.check('ship-home');

  await rider.tap('Where to?');
  await pickOualie(rider, 'Search for a place');
  await rider.sees('Arrive 12:04');
  await rider.check('crossing-quote');
  await rider.tap('Confirm');
  await rider.sees('Taxi from the boat, 11:50');
  await rider.check('crossing-booked');
  await rider.tap("I'm on a later boat");
  await rider.sees('Your taxi meets it at 13:50');
  await rider.check('crossing-later-boat');
  await rider.tap('Move my taxi');
  await rider.sees('Taxi from the boat, 13:50');

  await office.tap('Delete');
  await office.tap('Delete crossing');
  await office.sees('No crossings yet');
});

test('the journeys fit a small phone in Spanish, in the dark and in both dollars', async ({
  world,
  open,
}) => {
  const person = await world.rider({ language: 'es', showUsd: true });
  const { book, office, bySlot } = await scheduleTour(world);
  await bookTourRide(person, await book(person));
  await office.slots.edit({ ...bySlot, startsAt: '2027-01-14T18:00:00Z' });
  await addFerry(world);
  const rider = await open({
    person,
    at: FRIGATE_BAY,
    colorScheme: 'dark',
    viewport: { width: 320, height: 700 },
  });
  await rider.sees('Nueva recogida');
  await rider.check('tour-ride-question-small');
  await rider.tap('Dejarlo como está');

  await rider.tap('¿Vienes en crucero?');
  await rider.tap('Guardar');
  await rider.page.getByRole('button', { name: /^Reservar a las 15:22/ }).scrollIntoViewIfNeeded();
  await rider.check('ship-home-small');

  await rider.page.getByRole('button', { name: /dónde/i }).first().click();
  await pickOualie(rider, /^Busca/);
  await rider.page.getByText('Llegada 12:04').scrollIntoViewIfNeeded();
  await rider.check('crossing-quote-small');
});
