import type { CarState, DeskDriver, Fleet, RideStanding } from '@island-ride/core/desk';
import { FIX_STALE_AFTER } from '@island-ride/core/drivers';
import { concernAbout } from '@island-ride/core/rides';
import { earlier, iso } from '@island-ride/core/time';
import { type NotNull, type RawBuilder, sql } from 'kysely';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import { mentions, notFound } from '../../db';
import { isPerson } from '../../searching';
import { driversFor, readRide } from '../rides';

type Reader = Pick<Change, 'db' | 'now'>;

/** Any other is found by name or plate. */
const NEAREST = 8;

const IDENTITY = [
  'users.id',
  'full_name as fullName',
  'phone',
  'vehicle_make as vehicleMake',
  'vehicle_plate as vehiclePlate',
  'seats',
] as const;

const RIDE_IN_HAND = sql<string | null>`(
  select ride_id from assignments where open and driver_id = drivers.user_id)`;

function carState(now: Date): RawBuilder<CarState> {
  return sql`case
    when last_fix_at is null or last_fix_at <= ${earlier(now, FIX_STALE_AFTER)} then 'silent'
    when ${RIDE_IN_HAND} is null then 'free' else 'busy' end`;
}

export async function readFleet({ db, now }: Reader): Promise<Fleet> {
  const cars = await db
    .selectFrom('drivers')
    .select(['user_id as id', 'last_lat as lat', 'last_lon as lon', carState(now).as('state')])
    .where('last_fix_at', 'is not', null)
    // A suspended driver is offline, yet finishes the trip.
    .where(
      sql<boolean>`(online_since is not null
        or user_id in (select driver_id from assignments where open))`,
    )
    .orderBy('seq')
    .$narrowType<{ lat: NotNull; lon: NotNull }>()
    .execute();
  const waiting = await db
    .selectFrom('rides')
    .select(['id', 'pickup'])
    .where('ended_at', 'is', null)
    .where('status', '=', 'requested')
    .$narrowType<{ pickup: NotNull }>()
    .execute();
  return { cars, waiting: waiting.map(({ id, pickup: { lat, lon } }) => ({ id, lat, lon })) };
}

export async function readDeskDriver({ db, now }: Reader, id: string): Promise<DeskDriver> {
  const { last_fix_at, ...driver } = await db
    .selectFrom('drivers')
    .innerJoin('users', 'users.id', 'user_id')
    .select([...IDENTITY, 'last_fix_at', carState(now).as('state'), RIDE_IN_HAND.as('rideId')])
    .where('user_id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  return { ...driver, lastFixAt: iso(last_fix_at) };
}

export async function readStanding(
  reader: Reader,
  operator: Caller,
  { id, search }: { id: string; search?: string },
): Promise<RideStanding> {
  const { db, now } = reader;
  const ride = await readRide(db, operator, id);
  const concern = concernAbout({ ...ride, lastFixAt: ride.driverPosition?.at ?? null }, now);
  if (ride.driverId || ride.endedAt) return { concern, offeredTo: null, freeDrivers: [] };

  const drivers = db
    .selectFrom('drivers')
    .innerJoin('users', 'users.id', 'user_id')
    .select(IDENTITY);
  const [offeredTo = null] = await drivers
    .where(
      sql<boolean>`user_id = (select driver_id from assignments where open and ride_id = ${id})`,
    )
    .execute();
  const metres = await driversFor(reader, id);
  const named = await drivers
    .where(sql<boolean>`user_id = any(${[...metres.keys()]})`)
    .where((eb) =>
      eb.or([
        mentions(['full_name', 'vehicle_plate'], search),
        isPerson(sql`found_by`, search ?? ''),
      ]),
    )
    .execute();
  const freeDrivers = named
    .map((driver) => ({ ...driver, distanceKm: Math.round(metres.get(driver.id) ?? 0) / 1000 }))
    .sort((a, b) => a.distanceKm - b.distanceKm);
  return { concern, offeredTo, freeDrivers: freeDrivers.slice(0, NEAREST) };
}
