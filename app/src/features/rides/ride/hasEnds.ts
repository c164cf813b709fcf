import type { Place } from '@island-ride/core/places';
import type { Ride } from '@island-ride/core/rides';

export interface RideWithEnds extends Ride {
  pickup: Place;
  dropoff: Place;
}

/** Only the deletion of its rider's data takes a ride's ends away. */
export function hasEnds(ride: Ride): ride is RideWithEnds {
  return ride.pickup !== null && ride.dropoff !== null;
}
