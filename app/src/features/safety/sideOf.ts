import type { User } from '@island-ride/core/accounts';
import type { Ride } from '@island-ride/core/rides';
import type { Side } from '@island-ride/core/safety';

export function sideOf(ride: Ride, user: User): Side {
  return ride.driverId === user.id ? 'driver' : 'rider';
}
