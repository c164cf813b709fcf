import { straightLineDrive } from '@island-ride/core/fares';
import { atIslandTime, DAY, HOUR, islandTime } from '@island-ride/core/time';
import { act, fireEvent } from '@testing-library/react-native';
import { addFerry, bookPassage } from '../support/journeys';
import { BRIMSTONE_HILL, FRIGATE_BAY, OUALIE } from '../support/places';
import { scheduleTour } from '../support/tours';
import { searchFor } from './rides/steps';
import { launch, newPhone, startWorld } from './support/phone';

async function visitorAt(at, options) {
  const world = await startWorld();
  const person = await world.rider();
  const pickups = async () =>
    (await person.api.rides.open()).items.map(({ pickupAt }) => pickupAt && islandTime(pickupAt));
  return { world, person, pickups, phone: newPhone(world, { person, at, ...options }) };
}

async function giveAllAboard(phone, time) {
  await phone.tap('Here on a cruise?');
  const picker = await phone.screen.findByLabelText('All aboard today');
  await fireEvent(picker, 'valueChange', {}, atIslandTime('2027-01-11', time));
  await phone.tap('Save');
}

async function askForTourRide(phone) {
  await launch(phone);
  await phone.tap('Bookings');
  await fireEvent.press(await phone.screen.findByRole('radio', { name: 'Tours' }));
  await phone.tap(/^Catamaran sail/);
  await phone.tap(/^Ride to my tour/);
}

async function askForNevis(phone) {
  await phone.tap('Where to?');
  await searchFor(phone, 'Oualie Water Taxi');
}

test('Ride to my tour: booked 15 minutes early, then moved and cancelled with its tour', async () => {
  const { world, person, phone, pickups } = await visitorAt(FRIGATE_BAY);
  const { book, office, bySlot } = await scheduleTour(world);
  await book(person, { people: 2 });
  await askForTourRide(phone);
  await phone.sees('You arrive at 08:45 for the 09:00 tour.');
  await phone.sees('Base fare');
  await phone.tap('Confirm');
  await phone.sees('Thu 14 Jan, 08:37');

  await office.slots.edit({ ...bySlot, startsAt: '2027-01-14T18:00:00Z' });
  await phone.sees(/^New pickup: Thu 14 Jan, 13:37/);
  await phone.tap('Move my ride');
  await phone.stopsSeeing('Move your ride too?');
  expect(await pickups()).toEqual(['13:37']);

  await office.slots.edit({ ...bySlot, startsAt: '2027-01-14T18:10:00Z' });
  await phone.tap('Keep it as it is');
  await phone.stopsSeeing('Move your ride too?');
  expect(await pickups()).toEqual(['13:37']);

  await office.slots.delete(bySlot);
  await phone.sees('Do you still want your ride?');
  await phone.tap('Cancel my ride');
  await phone.stopsSeeing('Getting there');
  expect(await pickups()).toEqual([]);
});

test('the taxis to a tour on the other island are asked about together when it moves', async () => {
  const { world, person, phone, pickups } = await visitorAt(FRIGATE_BAY);
  await addFerry(world);
  const onNevis = { island: 'Nevis', meetLat: OUALIE.lat, meetLon: OUALIE.lon };
  const { book, office, bySlot } = await scheduleTour(world, onNevis);
  await book(person, { people: 2 });
  await askForTourRide(phone);
  await phone.tap('Plan the crossing');
  await phone.sees('Arrive 08:04');
  await phone.tap('Confirm');
  await phone.sees('Taxi from the boat, 07:50');

  await office.slots.edit({ ...bySlot, startsAt: '2027-01-14T17:00:00Z' });
  await phone.tap('Cancel and plan again');
  await phone.sees(/^Leave by Thu 14 Jan, 10:36/);
  expect(await pickups()).toEqual([]);
});

test('Back to the ship: when to leave, which tours fit, one tap to book, and gone the next day', async () => {
  const { world, phone, pickups } = await visitorAt(BRIMSTONE_HILL);
  const { tour, office } = await scheduleTour(world);
  for (const time of ['12:30', '13:00', '14:00']) {
    await office.slots.add({ id: tour.id, startsAt: `2027-01-11T${time}:00-04:00`, capacity: 5 });
  }
  await launch(phone);
  await giveAllAboard(phone, '16:30');
  await phone.sees('Leave by 15:03');

  await phone.tap('Tours');
  await phone.tap(/^Catamaran sail/);
  await phone.sees('In time for your ship: back by about 15:30');
  await phone.sees('Too tight for your ship: back at about 16:00');
  await phone.sees('Too late for your ship');
  await phone.sees('Not on your ship’s day');

  phone.line.cut();
  await launch(phone);
  await phone.sees('Leave by 15:03');
  await act(() => phone.line.restore());
  await phone.tap('How the fare adds up');
  await phone.sees('Base fare');
  await phone.tap('Close');
  await phone.tap(/^Book for 15:03 · EC\$/);
  await phone.sees('No driver reserved yet');
  expect(await pickups()).toEqual(['15:03']);
  await launch(phone);
  await phone.sees('Your ride back is booked');

  await act(() => world.pass(DAY));
  await phone.sees('Here on a cruise?');
});

test("a slot's verdict goes by the server's roads, and says that it is rough without them", async () => {
  const route = (from, to) => ({ ...straightLineDrive(from, to), distanceKm: 30, speedKmh: 30 });
  const world = await startWorld({ ports: { router: { route } } });
  const atFortress = { meetLat: BRIMSTONE_HILL.lat, meetLon: BRIMSTONE_HILL.lon };
  await scheduleTour(world, { ...atFortress, startsAt: '2027-01-11T12:00:00-04:00' });
  const phone = newPhone(world, { person: await world.rider() });
  const openTour = async () => {
    await phone.tap('Tours');
    await phone.tap(/^Catamaran sail/);
  };
  await launch(phone);
  await giveAllAboard(phone, '16:30');
  await openTour();
  await phone.sees('Too tight for your ship: back at about 16:00');

  const { fetch } = phone.ports;
  phone.ports.fetch = (url, init) => fetch(String(url).replace('way-back', 'nowhere'), init);
  await launch(phone);
  await openTour();
  expect(await phone.sees(/back by about 15:27\. A rough guess/)).toBeOnTheScreen();
});

test('a late visitor with location off says where they are, and gets a taxi now', async () => {
  const { phone, pickups } = await visitorAt(BRIMSTONE_HILL, { location: 'denied' });
  await launch(phone);
  await giveAllAboard(phone, '11:00');
  await phone.tap('Choose where you are');
  await searchFor(phone, 'Port Zante');
  await phone.sees(/^You are at the port/);
  await phone.tap('Plan the ride back');
  await searchFor(phone, 'Brimstone Hill Fortress');

  await phone.sees('Leave now');
  await phone.sees(/with less than an hour to spare/);
  await phone.tap(/^Book now/);
  await phone.sees('Asking the nearest drivers');
  expect(await pickups()).toEqual([null]);
});

test('a visitor on the other island is timed for the last boat that keeps the margin', async () => {
  const { world, phone, pickups } = await visitorAt(OUALIE);
  await launch(phone);
  await giveAllAboard(phone, '16:30');
  await phone.sees('Your ship is at the other island');

  await addFerry(world);
  await phone.sees(/^Town ferry at 14:00/);
  await phone.tap(/^Book for 13:31/);
  await phone.sees(/landing at 14:45/);
  expect(await pickups()).toEqual(['13:31']);
});

test('Across the Narrows: one Confirm books both taxis, and a later boat moves the second', async () => {
  const { world, phone, pickups } = await visitorAt(FRIGATE_BAY);
  await launch(phone);
  await askForNevis(phone);
  await phone.sees('Ride to the ferry');

  await addFerry(world);
  await phone.sees('Arrive 12:04');
  await phone.sees('45 min · EC$30.00, paid at the pier');
  expect(phone.screen.getAllByText('Base fare')).toHaveLength(2);
  await phone.tap('Confirm');
  await phone.tap("I'm on a later boat");
  expect(await pickups()).toEqual(['10:36', '11:50']);
  await phone.tap('Mon 11 Jan, 18:00');
  await phone.tap('Move my taxi');
  await phone.sees('Taxi from the boat, 18:50');
  expect(await pickups()).toEqual(['10:36', '18:50']);

  await act(() => world.pass(8 * HOUR));
  await launch(phone);
  await askForNevis(phone);
  await phone.sees('This is tomorrow’s first, at 07:00.');
});

test('the taxi that a storm leaves of a crossing is cancelled in a tap from its notice', async () => {
  const { world, person, phone, pickups } = await visitorAt(FRIGATE_BAY);
  await addFerry(world);
  await bookPassage(person, { pickupAt: '2027-01-12T14:00:00Z' });
  const storm = { islands: ['Nevis'], endsAt: '2027-01-16T00:00:00Z', message: 'Storm' };
  await (await world.operator()).api.desk.storm.close(storm);
  await launch(phone);
  await phone.tap(/^Notifications/);
  await phone.tap(/Do you still want your taxi/);
  await phone.sees('Your taxi on the other island was cancelled');
  await phone.tap('Cancel this taxi too');
  await phone.stopsSeeing('Your taxi on the other island was cancelled');
  expect(await pickups()).toEqual([]);
});
