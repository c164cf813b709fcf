import { metresBetween, type Point } from '@island-ride/core/places';
import { clash, matchRides } from '@island-ride/core/rides';
import type { NotNull } from 'kysely';
import type { Change } from '../../../change';
import type { OpenRideRow } from '../tables';
import {
  BARRED_DRIVERS,
  readCommitments,
  readFreeDrivers,
  toCommitment,
  toWaitingRide,
} from './candidates';

type Reader = Pick<Change, 'db' | 'now'>;
type Car = Point & { id: string };

async function freeToDrive(reader: Reader, ride: OpenRideRow): Promise<Car[]> {
  const waiting = [toWaitingRide(ride)];
  const free = await readFreeDrivers(reader);
  return free.filter((driver) => matchRides(waiting, [driver], reader.now).length > 0);
}

/** They need not be online today. */
async function freeToReserve(reader: Reader, ride: OpenRideRow): Promise<Car[]> {
  const suited = await reader.db
    .selectFrom('drivers')
    .innerJoin('users', 'users.id', 'drivers.user_id')
    .select(['users.id', 'last_lat as lat', 'last_lon as lon'])
    .where('status', '=', 'approved')
    .where('users.suspended_at', 'is', null)
    .where('island', '=', ride.island)
    .where('seats', '>=', ride.passengers)
    .$narrowType<{ lat: NotNull; lon: NotNull }>()
    .execute();
  const wanted = toCommitment(ride, reader.now);
  const held = await readCommitments(
    reader,
    suited.map(({ id }) => id),
  );
  const taken = new Set(held.filter((trip) => clash(trip, wanted)).map((trip) => trip.driverId));
  return suited.filter(({ id }) => !taken.has(id));
}

/** The drivers whom the office may choose for a ride, each with their metres from its pickup. */
export async function driversFor(reader: Reader, rideId: string): Promise<Map<string, number>> {
  const ride = await reader.db
    .selectFrom('rides')
    .selectAll()
    .select(BARRED_DRIVERS.$castTo<string[]>().as('barred'))
    .where('id', '=', rideId)
    .where('ended_at', 'is', null)
    .$narrowType<{ pickup: NotNull; dropoff: NotNull }>()
    .executeTakeFirst();
  if (!ride) return new Map();
  const free = await (ride.status === 'scheduled' ? freeToReserve : freeToDrive)(reader, ride);
  const allowed = free.filter(({ id }) => !ride.barred.includes(id));
  return new Map(allowed.map((car) => [car.id, metresBetween(car, ride.pickup)]));
}
