import { DAY, MINUTE, SECOND } from '@island-ride/core/time';
import { addFerry, bookPassage, rideTo } from '../../support/journeys';
import { AIRPORT, BRIMSTONE_HILL, FRIGATE_BAY, OUALIE } from '../../support/places';
import { bookAhead, rideAt } from '../../support/rides';
import { dealWith } from '../../support/safety';
import { scheduleTour } from '../../support/tours';
import { buy, openShop, orderOf } from '../store/shop';

const HOME = { lat: 17.29811, lon: -62.72177, address: 'Mango Cottage' };
const WORK = { lat: 17.28533, lon: -62.68711, address: 'Tamarind Clinic' };
const RANK = { lat: 17.30127, lon: -62.71944, address: 'Breadfruit Corner' };
const ON_THE_WAY = { lat: 17.29834, lon: -62.72107 };
const CHAT = ['Blue hat, Winston', 'Coming, Annabel'];
const COMMENTS = { byRider: 'Winston was kind', byDriver: 'Annabel was prompt' };
const REPORTS = { byRider: 'He drove too fast', byDriver: 'She slammed the door' };

const inWords = (...places) => places.flatMap(Object.values).map(String);

async function raiseConcerns(id, { api: { safety } }, details) {
  await safety.emergencies.raise({ id, position: ON_THE_WAY });
  await safety.reports.file({ id, subject: 'ride', category: 'other', details });
}

async function takeRides(world, rider, driver) {
  const trip = { pickup: HOME, dropoff: WORK };
  const cancelled = await rideAt(world, 'accepted', { ...trip, rider, driver });
  await driver.api.rides.cancel({ id: cancelled.id, reason: 'Winston cannot find Annabel' });

  const { id } = await rideAt(world, 'arrived', {
    ...trip,
    rider,
    driver,
    note: 'By the arch',
    flightNumber: 'AA 318',
    passenger: { fullName: 'Granny Liburd', phone: '4651234' },
  });
  await rider.api.rides.messages.send({ id, text: CHAT[0] });
  await driver.api.rides.messages.send({ id, text: CHAT[1] });
  await world.pass(5 * SECOND);
  await driver.api.rides.start({ id });
  await driver.moveTo(ON_THE_WAY);
  await rider.api.safety.link.share({ id });
  await raiseConcerns(id, rider, REPORTS.byRider);
  await raiseConcerns(id, driver, REPORTS.byDriver);
  await driver.api.rides.complete({ id });
  await dealWith(world);
  await driver.api.rides.recordPayment({ id, paymentState: 'paid' });
  await rider.api.rides.rate({ id, stars: 5, comment: COMMENTS.byRider });
  await driver.api.rides.rate({ id, stars: 4, comment: COMMENTS.byDriver });

  // Since the reports, the two are never matched again.
  await bookAhead(world, rider, DAY, trip);
  const ahead = await bookAhead(world, await world.rider(), DAY, { dropoff: AIRPORT });
  await driver.api.rides.reserve({ id: ahead.id });
  return { id, ahead };
}

async function bookTours(world, rider) {
  const tour = await scheduleTour(world);
  const { id } = await tour.book(rider);
  await tour.office.guests.cancel({ id, reason: 'Annabel is seasick' });
  const booking = await tour.book(rider, { people: 3, idempotencyKey: 'second try' });
  await rider.api.journeys.tourRides.book(await rideTo(rider, booking));
  await addFerry(world);
  await bookPassage(rider, { pickupAt: '2027-01-13T13:00:00Z' });
  return tour;
}

async function goShopping(world, rider) {
  const shop = await openShop(world);
  const honey = await shop.add();
  const delivery = { ...orderOf([honey, 1]), fulfilment: 'delivery', total: '43.50' };
  const delivered = await rider.api.store.orders.place({ ...delivery, address: '7 Guava Lane' });
  await shop.moveThrough(delivered, 'preparing', 'ready', 'out_for_delivery', 'completed');
  await buy(rider, [honey, 2]);
  const caller = { fullName: 'Miss Liburd', phone: rider.phone };
  await shop.orders.take({ ...delivery, address: '9 Soursop Road', caller });
  return () => shop.stockOf(honey);
}

/** A rider and a driver with every kind of record, and the traces that each has left. */
export async function liveALife(world) {
  const { api: office } = await world.operator();
  const rider = await world.rider({ fullName: 'Annabel Liburd' });
  const driver = await world.driver({ fullName: 'Winston Brown', vehiclePlate: 'TX 76', at: HOME });
  await office.operator.drivers.edit({
    userId: driver.id,
    fullName: 'Winston Browne',
    vehiclePlate: 'TX 77',
  });
  await rider.api.accounts.places.save({ ...BRIMSTONE_HILL, label: 'Auntie', note: 'Green gate' });
  await driver.api.accounts.places.save({ ...RANK, label: 'My rank' });
  await rider.api.accounts.setPushToken({ pushToken: 'ExponentPushToken[hers]' });
  await driver.api.accounts.setPushToken({ pushToken: 'ExponentPushToken[his]' });
  const rides = await takeRides(world, rider, driver);
  const tour = await bookTours(world, rider);
  const honeyInStock = await goShopping(world, rider);
  await world.pass(MINUTE);

  const identity = ({ id, email, phone }) => [id, email, phone.slice(-7)];
  /** `own` must be in their download. What `others` said or booked need only be erased. */
  const traces = {
    rider: {
      own: [
        ...identity(rider),
        ...['Annabel', 'Liburd', 'Granny', '4651234', 'By the arch', 'AA 318', '[hers]'],
        ...['Auntie', 'Green gate', 'Guava', 'seasick', COMMENTS.byRider, REPORTS.byRider, ...CHAT],
        ...inWords(HOME, WORK, BRIMSTONE_HILL, FRIGATE_BAY, OUALIE),
      ],
      others: ['Soursop', 'liburd', COMMENTS.byDriver, REPORTS.byDriver],
    },
    driver: {
      own: [
        ...identity(driver),
        ...['Winston', 'Brown', 'TX 76', 'TX 77', 'HiAce', '[his]', 'My rank'],
        ...[COMMENTS.byDriver, REPORTS.byDriver, ...CHAT, ...inWords(RANK, ON_THE_WAY)],
      ],
      others: [COMMENTS.byRider, REPORTS.byRider],
    },
  };
  return { rider, driver, traces, tour, honeyInStock, ...rides };
}
