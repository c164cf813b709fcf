import type { Position } from '@island-ride/core/drivers';
import { CURRENCY, fromCents } from '@island-ride/core/money';
import { type Page, type PageRequest, refusals } from '@island-ride/core/protocol';
import { type Ride, type RideDriver, UNDER_WAY } from '@island-ride/core/rides';
import { iso } from '@island-ride/core/time';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Caller } from '../../caller';
import { type Db, newestFirst, type Tables } from '../../db';
import { partyOf } from './members';
import type { RideRow } from './tables';

type Reader = Pick<Caller, 'id' | 'role'>;

interface RideWithPeople extends RideRow {
  rider: { fullName: string; phone: string } | null;
  driver: (RideDriver & { position: Position | null }) | null;
  my_stars: number | null;
}

/** When a ride is or was wanted, whether booked ahead or for now. */
export const PICKUP_TIME = sql<Date>`coalesce(pickup_at, requested_at)`;

export function rideReference(ride: Pick<RideRow, 'seq'>): string {
  return `R${ride.seq}`;
}

/** Subqueries and not joins, so that people are looked up only for the rows of the page. */
export function selectRides(
  db: Db,
  reader: Reader,
): SelectQueryBuilder<Tables, 'rides', RideWithPeople> {
  return db
    .selectFrom('rides')
    .selectAll('rides')
    .select([
      sql<RideWithPeople['rider']>`(
        select json_build_object('fullName', full_name, 'phone', phone)
        from users where users.id = rides.rider_id)`.as('rider'),
      sql<RideWithPeople['driver']>`(
        select json_build_object(
          'fullName', full_name, 'phone', phone, 'vehicleMake', vehicle_make,
          'vehiclePlate', vehicle_plate, 'ratingAvg', rating_avg, 'ratingCount', rating_count,
          'position', case when last_fix_at is not null and rides.ended_at is null
            then json_build_object('lat', last_lat, 'lon', last_lon, 'at', last_fix_at) end)
        from drivers join users on users.id = drivers.user_id
        where drivers.user_id = coalesce(rides.driver_id, rides.reserved_by))`.as('driver'),
      sql<number | null>`(
        select stars from ratings where ride_id = rides.id and given_by = case ${reader.id}::uuid
          when rides.rider_id then 'rider' when rides.driver_id then 'driver' end)`.as('my_stars'),
    ]);
}

/** A ride as one of its members may see it. */
export function toRide(row: RideWithPeople, reader: Reader): Ride {
  const isUnderWay = UNDER_WAY.includes(row.status);
  const mayPhone = isUnderWay || reader.role === 'operator';
  const traveller = row.passenger ?? row.rider;
  const position = isUnderWay ? row.driver?.position : null;
  return {
    id: row.id,
    reference: rideReference(row),
    version: row.version,
    status: row.status,
    riderId: row.rider_id,
    rider: traveller && {
      fullName: traveller.fullName,
      phone: mayPhone || reader.id === row.rider_id ? traveller.phone : null,
    },
    forSomeoneElse: row.passenger !== null,
    driverId: row.driver_id ?? row.reserved_by,
    driver: row.driver && {
      fullName: row.driver.fullName,
      phone: mayPhone ? row.driver.phone : null,
      vehicleMake: row.driver.vehicleMake,
      vehiclePlate: row.driver.vehiclePlate,
      ratingAvg: row.driver.ratingAvg,
      ratingCount: row.driver.ratingCount,
    },
    driverPosition: position ? { ...position, at: iso(position.at) } : null,
    island: row.island,
    pickup: row.pickup,
    dropoff: row.dropoff,
    pickupAt: iso(row.pickup_at),
    flightNumber: row.flight_number,
    passengers: row.passengers,
    note: row.note,
    distanceKm: row.distance_km,
    durationMin: row.duration_min,
    approximate: row.approximate,
    currency: CURRENCY,
    meter: row.meter,
    fareEstimate: fromCents(row.fare_estimate_cents),
    fareLines: row.fare_lines,
    trackedKm: row.tracked_km,
    fareFinal: fromCents(row.fare_final_cents),
    fareBasis: row.fare_basis,
    paymentMethod: row.payment_method,
    paymentState: row.payment_state,
    myStars: row.my_stars,
    requestedAt: iso(row.requested_at),
    matchUntil: iso(row.match_until),
    acceptedAt: iso(row.accepted_at),
    arrivedAt: iso(row.arrived_at),
    startedAt: iso(row.started_at),
    endedAt: iso(row.ended_at),
    endedBy: row.ended_by,
    cancelReason: row.cancel_reason,
    disputed: row.disputed,
  };
}

export async function readRide(db: Db, reader: Caller, rideId: string): Promise<Ride> {
  const row = await selectRides(db, reader).where('id', '=', rideId).executeTakeFirst();
  if (!row || !partyOf(reader, row)) throw refusals.NOT_FOUND();
  return toRide(row, reader);
}

export function listRides(
  db: Db,
  reader: Caller,
  { as = 'rider', ...page }: PageRequest & { as?: 'rider' | 'driver' },
): Promise<Page<Ride>> {
  const query = selectRides(db, reader).where(`${as}_id`, '=', reader.id);
  return newestFirst(query, 'rides.seq', page, (row) => toRide(row, reader));
}

export async function listOpenRides(db: Db, rider: Caller): Promise<Ride[]> {
  const rows = await selectRides(db, rider)
    .where('rider_id', '=', rider.id)
    .where('ended_at', 'is', null)
    .orderBy(PICKUP_TIME)
    .execute();
  return rows.map((row) => toRide(row, rider));
}
