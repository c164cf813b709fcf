import { type Island, metresBetween, type Point } from '../places';
import { millis, type Moment } from '../time';
import { clash, type Commitment, drivingTime } from './schedule';

export interface WaitingRide extends Omit<Commitment, 'pickupAt'> {
  island: Island;
  passengers: number;
  pickupAt: Moment | null;
  /** Its own rider, and the drivers who declined it, let it time out or are blocked. */
  notFor: readonly string[];
}

/** Approved, online, recently heard from, and holding neither an offer nor a ride. */
export interface FreeDriver extends Point {
  id: string;
  island: Island;
  seats: number;
  reservations: readonly Commitment[];
}

export interface Match<Ride> {
  ride: Ride;
  driver: FreeDriver;
  metres: number;
}

function wouldBeLate(driver: FreeDriver, ride: WaitingRide, now: Moment): boolean {
  return driver.reservations.some((reserved) => {
    const reachedAt = millis(now) + drivingTime(driver, ride.pickup);
    return clash(
      { ...ride, pickupAt: Math.max(reachedAt, millis(ride.pickupAt ?? now)) },
      reserved,
    );
  });
}

function suits(driver: FreeDriver, ride: WaitingRide, now: Moment): boolean {
  return (
    driver.island === ride.island &&
    driver.seats >= ride.passengers &&
    !ride.notFor.includes(driver.id) &&
    !wouldBeLate(driver, ride, now)
  );
}

/** Gives each ride in turn the nearest driver who suits it and is not yet taken. */
export function matchRides<Ride extends WaitingRide>(
  rides: readonly Ride[],
  drivers: readonly FreeDriver[],
  now: Moment,
): Match<Ride>[] {
  const free = new Set(drivers);
  return rides.flatMap((ride) => {
    let nearest: Match<Ride> | undefined;
    for (const driver of free) {
      const metres = metresBetween(driver, ride.pickup);
      if (metres < (nearest?.metres ?? Infinity) && suits(driver, ride, now)) {
        nearest = { ride, driver, metres };
      }
    }
    if (nearest) free.delete(nearest.driver);
    return nearest ?? [];
  });
}
