import { randomUUID } from 'node:crypto';
import type { ApiClient } from '@island-ride/core/api';
import type { Ride } from '@island-ride/core/rides';
import { MINUTE } from '@island-ride/core/time';
import { at, firstOf, ofFirst, type Shot, type Shots } from '../shot';
import { stageRide, type Step } from '../stagedRide';
import { turning } from './states';

const tour = ofFirst('tours/:id', (api) => api.tours.list({}));
const product = ofFirst('products/:id', (api) => api.store.products.list({}));
const tourBooking = ofFirst('tour-bookings/:id', (api) => api.tours.bookings.list({}));

function pastRide(wanted: Ride['status'], page = ''): (api: ApiClient) => Promise<string> {
  return async (api) => {
    const { id } = await firstOf(api.rides.list({}), ({ status }) => status === wanted);
    return `rides/${id}${page}`;
  };
}

function quoteTo(place: string): Shot {
  return async ({ page, go, tap }) => {
    await go('ride');
    await tap('Where to?');
    await page.getByRole('textbox').fill(place);
    await page
      .getByRole('button', { name: `${place},` })
      .first()
      .click();
  };
}

function rideAfter(step: Step, ...taps: (string | RegExp)[]): Shot {
  return async (scene) => at(`rides/${(await stageRide(scene, step)).id}`, ...taps)(scene);
}

export const rider: Shots = {
  Home: at('ride'),
  'Home.ship': at('ride', 'Here on a cruise?'),
  PlaceSearch: at('ride', 'Where to?'),
  PlaceOnMap: at('ride', 'Where to?', /^Choose on map/),
  Quote: quoteTo('Frigate Bay'),
  'Quote.when': at('ride', 'Work', 'When: Now'),
  'Quote.crossing': quoteTo('Gingerland'),
  Tours: at('tours'),
  Tour: at(tour),
  TourBooking: at(tourBooking),
  'TourBooking.cancel': at(tourBooking, 'Cancel booking'),
  async TourRide(scene) {
    await at(`${await tourBooking(scene.api)}/ride`, /^Pickup: /, /^Home, /)(scene);
  },
  Store: at('store'),
  Product: at(product),
  async 'Product.offline'(scene) {
    await turning('offline', at('store'))(scene);
    await scene.go(`products/${randomUUID()}`);
  },
  async Cart(scene) {
    await at(product, 'Add to cart')(scene);
    await scene.go('cart');
  },
  Order: at(ofFirst('orders/:id', (api) => api.store.orders.list({}))),
  Bookings: at('bookings', 'Rides'),
  async 'Bookings.tours'({ page, go }) {
    await go('bookings');
    await page.getByRole('radio', { name: 'Tours' }).click();
  },
  'Bookings.orders': at('bookings', 'Orders'),
  Notifications: at('notifications'),
  Profile: at('profile'),
  EditProfile: at('profile/edit'),
  NewSavedPlace: at('profile/places/new?lat=17.35&lon=-62.735&address=Cayon'),
  EditSavedPlace: at(ofFirst('profile/places/:id', (api) => api.accounts.places.list())),
  Vehicle: at('profile/vehicle'),
  Privacy: at('privacy'),
  DeleteAccount: at('delete-account'),
  'Ride.scheduled': at(pastRide('scheduled')),
  'Ride.receipt': at(pastRide('completed')),
  'Ride.cancelled': at(pastRide('cancelled')),
  Report: at(pastRide('completed', '/report')),
  'Ride.matching': rideAfter('book'),
  'Ride.accepted': rideAfter('accept'),
  'Ride.cancel': rideAfter('accept', 'Cancel ride'),
  'Ride.arrived': rideAfter('arrive'),
  'Ride.under-way': rideAfter('start'),
  'Ride.rate': rideAfter('complete'),
  async 'Ride.card-failed'(scene) {
    const { id, driver } = await stageRide(scene, 'complete', { paymentMethod: 'card' });
    await driver.rides.recordPayment({ id, paymentState: 'failed' });
    await scene.go(`rides/${id}`);
  },
  async 'Ride.driver-cancelled'(scene) {
    const { id, driver } = await stageRide(scene, 'accept');
    await driver.rides.cancel({ id, reason: 'Flat tyre' });
    await scene.go(`rides/${id}`);
  },
  async 'Ride.expired'(scene) {
    const { id } = await stageRide(scene, 'book');
    await scene.island.pass(2.5 * MINUTE);
    await scene.go(`rides/${id}`);
  },
  async Chat(scene) {
    const { id, driver } = await stageRide(scene, 'accept');
    await scene.api.rides.messages.send({ id, text: 'We are by the arch, with two bags' });
    await driver.rides.messages.send({ id, text: 'On my way, about three minutes' });
    await scene.go(`rides/${id}/chat`);
  },
  async Emergency(scene) {
    await scene.go(`rides/${(await stageRide(scene, 'start')).id}/emergency`);
  },
  async Follow(scene) {
    const { url } = await scene.api.safety.link.share({
      id: (await stageRide(scene, 'accept')).id,
    });
    await scene.go(`follow${new URL(String(url)).hash}`);
  },
};
