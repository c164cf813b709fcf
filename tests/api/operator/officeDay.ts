import { DAY, iso, later, MINUTE } from '@island-ride/core/time';
import { FERRY } from '../../support/journeys';
import { AIRPORT, FRIGATE_BAY, PORT_ZANTE } from '../../support/places';
import { rideAt } from '../../support/rides';
import { scheduleTour } from '../../support/tours';
import { CALLER, csvFile, openShop, orderOf } from '../store/shop';

async function people(world, { operator, privacy, accounts }) {
  const { id: userId, email } = await world.rider();
  await operator.drivers.create({ email, vehicleMake: 'Noah', vehiclePlate: 'T 1', seats: 4 });
  const details = { ...CALLER, vehicleMake: 'Voxy', vehiclePlate: 'T 2', seats: 6 };
  await operator.drivers.edit({ userId, ...details });
  for (const verdict of ['suspend', 'approve', 'reject', 'delete']) {
    await operator.drivers[verdict]({ userId });
  }
  await operator.accounts.suspend({ userId });
  await operator.accounts.restore({ userId });
  await operator.operators.add({ email });
  await operator.operators.remove({ userId });
  await privacy.requests.record({ userId });
  await privacy.requests.complete({ userId });
  await accounts.reviewers.end(await accounts.reviewers.add({ days: 1 }));
}

async function faresAndPlaces(_world, { office, fares, places, journeys: { crossings } }) {
  await office.edit({ phone: '555-0100', address: 'Bay Road', hours: 'Always' });
  const rates = Object.keys(await fares.rates.get()).map((rate) => [rate, '7.77']);
  await fares.rates.edit(Object.fromEntries(rates));

  const { version, draft } = await fares.tariff.get();
  const corners = [PORT_ZANTE, AIRPORT, FRIGATE_BAY];
  const zones = ['East', 'West'].map((name) => ({ id: name.toLowerCase(), name, corners }));
  await fares.tariff.saveDraft({ version, draft: { ...draft, zones } });
  await fares.tariff.importFares({ file: csvFile('From,To,Fare (EC$)', 'East,West,40') });
  await fares.tariff.publish(await fares.tariff.get());

  const { id } = await places.add({ ...PORT_ZANTE, name: 'Rum shack', kind: 'shop' });
  const flags = { approximate: true, hidden: true };
  await places.edit({ id, ...AIRPORT, ...flags, name: 'Bar', kind: 'other', aliases: ['Shack'] });

  const ferry = await crossings.create(FERRY);
  const departures = [{ weekdays: [7], times: ['10:00'] }];
  const [stKitts, nevis] = [FERRY.stKitts, FERRY.nevis].map((shore) => ({ ...shore, departures }));
  await crossings.edit({ id: ferry.id, name: 'Barge', minutes: 99, price: '9.00', stKitts, nevis });
  await crossings.remove({ id: ferry.id });
}

async function store(world, { privacy }) {
  const { add, products, orders } = await openShop(world);
  const honey = await add();
  const take = () => orders.take({ ...orderOf([honey, 1]), caller: CALLER });
  const { id } = await take();
  const delivery = { fulfilment: 'delivery', address: 'Cayon', total: '72.00' };
  await orders.edit({ id, ...orderOf([honey, 2]), ...delivery, paymentMethod: 'card' });
  await orders.recordPayment({ id, paymentState: 'paid' });
  await orders.move({ id, status: 'cancelled' });
  await orders.recordPayment({ id, paymentState: 'refunded' });
  await orders.delete({ id });
  await privacy.callers.erase(CALLER);

  const file = csvFile('Name,Category,Price,Stock', 'Rum,Drinks,60,5');
  await products.import({
    file,
    fingerprint: (await products.previewImport({ file })).fingerprint,
  });
  const jam = { name: 'Jam', category: 'Jars', description: 'Guava', price: '9.00' };
  await products.edit({ id: honey.id, ...jam, stock: 1, stockWas: 10, active: false });
  await products.delete({ id: honey.id });
}

async function tours(world) {
  const { tour, bySlot, book, office } = await scheduleTour(world);
  const { id } = await book(await world.rider());
  await office.guests.checkIn({ id, checkedIn: true });
  await office.guests.recordPayment({ id, paymentState: 'paid' });
  await office.guests.cancel({ id });
  const days = { weekdays: [1], firstDay: '2027-02-01', lastDay: '2027-02-08' };
  await office.slots.addSeries({ id: tour.id, ...days, time: '09:00', capacity: 8 });
  await office.slots.edit({ ...bySlot, capacity: 3, startsAt: '2027-01-15T13:00:00Z' });
  await office.slots.delete(bySlot);
  const meeting = { meetLat: AIRPORT.lat, meetLon: AIRPORT.lon, meetAddress: 'Arrivals' };
  const hike = { title: 'Hike', description: 'Up', durationMin: 60, pricePerPerson: '9.00' };
  await office.console.edit({ id: tour.id, ...meeting, ...hike });
  await office.console.delete({ id: tour.id });
}

async function rides(world, { desk, fares }) {
  async function bookForCaller(pickupAt) {
    const trip = { pickup: PORT_ZANTE, dropoff: FRIGATE_BAY, passengers: 1, pickupAt };
    const { fareEstimate } = await fares.quote(trip);
    return desk.rides.book({ ...trip, fareEstimate, paymentMethod: 'cash', passenger: CALLER });
  }
  const { rider, driver, id } = await rideAt(world, 'in_progress');
  await desk.rides.settle({ id, reason: 'The phone died' });

  const disputed = await rideAt(world, 'arrived', { rider, driver });
  const at = iso(world.clock.now());
  await world.pass(MINUTE / 2);
  await rider.api.rides.cancel({ id: disputed.id, reason: 'My plans changed' });
  await driver.api.rides.start({ id: disputed.id, at }).catch(() => undefined);
  await desk.rides.dismissDispute({ id: disputed.id });

  const further = await world.driver({ at: AIRPORT });
  await desk.rides.offer({ id: (await bookForCaller()).id, driverId: further.id });

  const tomorrow = await bookForCaller(iso(later(at, DAY)));
  await desk.rides.reserve({ id: tomorrow.id, driverId: driver.id });
  const storm = { islands: ['St Kitts'], endsAt: iso(later(at, 2 * DAY)), message: 'Storm' };
  const closure = await desk.storm.close(storm);
  await world.settle();
  await desk.storm.markTold({ id: tomorrow.id });
  await desk.storm.reopen({ id: closure.id });
}

async function incidents(world, { safety }) {
  const { rider, id } = await rideAt(world, 'in_progress');
  await rider.api.safety.emergencies.raise({ id });
  await rider.api.safety.reports.file({ id, subject: 'ride', category: 'other' });
  for (const kind of [safety.emergencies, safety.reports]) {
    await kind.resolve({ id: (await kind.list({})).items[0].id });
  }
  await safety.reports.unblock({ id: (await safety.reports.list({})).items[0].id });
}

/** Between them, these make every change that only an operator can. */
export const OFFICE_DAY = [people, store, tours, incidents, rides, faresAndPlaces];
