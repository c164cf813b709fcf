import { DAY } from '@island-ride/core/time';
import { addFerry, bookPassage, bookTourRide } from '../../support/journeys';
import { AIRPORT, FRIGATE_BAY } from '../../support/places';
import { bookAhead, bookRide, rideAt } from '../../support/rides';
import { scheduleTour } from '../../support/tours';
import { buy, openShop } from '../store/shop';

/** Paths whose parameter names something that anybody may see. */
export const PUBLIC_RECORDS = [
  '/map/glyphs/{font}',
  '/map/tiles/{z}',
  '/photos/{id}',
  '/products/{id}',
  '/tours/{id}',
];

/** Paths whose records not even an operator may touch. */
export const PRIVATE_RECORDS = ['/me/places/{id}', '/notifications/{id}'];

/**
 * For each path up to its first parameter, makes records that belong to `owner`, in every state
 * that a route acts on. Each is called with the fields that its parameters name.
 */
export const OWNED_RECORDS = {
  '/me/places/{id}': async (_world, owner) => [
    await owner.api.accounts.places.save({ ...FRIGATE_BAY, label: 'Home' }),
  ],

  async '/rides/{id}'(world, owner) {
    const rides = [];
    for (const status of ['accepted', 'arrived', 'in_progress']) {
      rides.push(await rideAt(world, status, { rider: owner, paymentMethod: 'card' }));
    }
    // The owner is at the limit of three live rides, so a friend owns the others.
    const {
      rider: friend,
      driver,
      ride,
    } = await rideAt(world, 'completed', { paymentMethod: 'card' });
    const reserved = await bookAhead(world, owner, DAY);
    await driver.api.rides.reserve({ id: reserved.id });
    // Any driver may ask for a scheduled ride, so they may learn that it is taken.
    reserved.refusedAs = { 'POST /rides/{id}/reservation': 'ALREADY_RESERVED' };
    return [...rides, ride, reserved, await bookRide(friend, { pickup: AIRPORT })];
  },

  async '/tour-bookings/{id}'(world, owner) {
    return [await (await scheduleTour(world)).book(owner)];
  },

  async '/tour-rides/{id}'(world, owner) {
    return [await bookTourRide(owner, await (await scheduleTour(world)).book(owner))];
  },

  async '/passages/{id}'(world, owner) {
    await addFerry(world);
    return [await bookPassage(owner, { pickupAt: '2027-01-13T14:00:00Z' })];
  },

  async '/orders/{id}'(world, owner) {
    return [await buy(owner, [await (await openShop(world)).add(), 1])];
  },

  '/notifications/{id}': async (_world, owner) =>
    (await owner.api.notifications.list({ limit: 1 })).items,
};

/** Valid for every route on an owned record, so that none is refused only for its input. */
export const VALID_FIELDS = {
  category: 'other',
  crossingId: '00000000-0000-4000-8000-000000000000',
  departsAt: '2027-01-13T17:00:00Z',
  fareEstimate: '39.54',
  label: 'Mine now',
  passengers: 1,
  paymentMethod: 'cash',
  paymentState: 'paid',
  pickup: AIRPORT,
  pickupAt: '2027-01-20T14:00:00Z',
  reason: 'My plans changed',
  stars: 1,
  startsAt: '2027-01-14T13:00:00Z',
  subject: 'ride',
  text: 'Hello',
};
