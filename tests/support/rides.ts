import { iso, later } from '@island-ride/core/time';
import { FRIGATE_BAY, PORT_ZANTE } from './places';

/** Books at the price of a fresh quote. */
export async function bookRide(rider, details, options) {
  const trip = {
    pickup: PORT_ZANTE,
    dropoff: FRIGATE_BAY,
    passengers: 1,
    paymentMethod: 'cash',
    ...details,
  };
  const { fareEstimate } = await rider.api.fares.quote(trip);
  return rider.api.rides.book({ fareEstimate, ...trip }, options);
}

export function bookAhead(world, rider, lead, details) {
  return bookRide(rider, { pickupAt: iso(later(world.clock.now(), lead)), ...details });
}

/** The id of the ride that each driver is being offered, or null. */
export async function offersTo(world, ...drivers) {
  await world.settle();
  const atWork = await Promise.all(drivers.map(({ api }) => api.drivers.me()));
  return atWork.map(({ offer }) => offer?.rideId ?? null);
}

const STEPS = {
  accepted: 'accept',
  arrived: 'arrive',
  in_progress: 'start',
  completed: 'complete',
};

/** A ride that has reached `status`, with a new rider and driver unless they are given. */
export async function rideAt(world, status, { rider, driver, ...details } = {}) {
  rider ??= await world.rider();
  driver ??= await world.driver({ at: details.pickup });
  let ride = await bookRide(rider, details);
  await world.settle();
  for (const step of Object.values(STEPS)) {
    if (ride.status !== status) ride = await driver.api.rides[step]({ id: ride.id });
  }
  return { rider, driver, ride, id: ride.id };
}
