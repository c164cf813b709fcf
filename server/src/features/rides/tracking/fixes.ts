import type { Fix, Position } from '@island-ride/core/drivers';
import type { Island } from '@island-ride/core/places';
import { DAY, earlier, iso, type Moment } from '@island-ride/core/time';
import { sql } from 'kysely';
import type { Change } from '../../../change';
import { type Db, json } from '../../../db';
import type { Trip } from '../signals';

const TRACK_LIFETIME = 90 * DAY;

export interface DriverFix extends Fix {
  driverId: string;
}

export interface Whereabouts extends DriverFix {
  island: Island;
}

interface LastFix {
  lastLat: number | null;
  lastLon: number | null;
  lastFixAt: Moment | null;
}

export function lastPosition({ lastLat, lastLon, lastFixAt }: LastFix): Position | null {
  if (lastLat === null || lastLon === null || lastFixAt === null) return null;
  return { lat: lastLat, lon: lastLon, at: iso(lastFixAt) };
}

/** Adds fixes to the rides that their drivers have. Where a driver goes between rides is not kept. */
export async function storeTracks(
  { db, now }: Pick<Change, 'db' | 'now'>,
  fixes: DriverFix[],
): Promise<void> {
  if (fixes.length === 0) return;
  await sql`
    insert into fixes (driver_id, at, ride_id, lat, lon, accuracy)
    select rides.driver_id, least(fix.at, ${now}), rides.id, fix.lat, fix.lon, coalesce(fix.accuracy, 0)
    from jsonb_to_recordset(${json(fixes)})
      as fix("driverId" uuid, at timestamptz, lat float8, lon float8, accuracy float8)
    join rides on rides.driver_id = fix."driverId" and rides.ended_at is null
    where fix.at >= rides.accepted_at
    order by 1, 2
    on conflict do nothing`.execute(db);
}

export async function storeWhereabouts(db: Db, positions: Whereabouts[]): Promise<void> {
  if (positions.length === 0) return;
  // Naming the drivers lets a small batch use the index.
  const moved = sql`user_id = any(${positions.map(({ driverId }) => driverId)})`;
  // Rows are locked in order, so that two processes' batches cannot deadlock.
  await sql`
    with fix as materialized (
      select fix.* from jsonb_to_recordset(${json(positions)})
        as fix("driverId" uuid, at timestamptz, lat float8, lon float8, island text)
      join drivers on drivers.user_id = fix."driverId"
      where ${moved} and (last_fix_at is null or last_fix_at <= fix.at)
      order by user_id for no key update of drivers
    )
    update drivers set last_lat = fix.lat, last_lon = fix.lon, last_fix_at = fix.at, island = fix.island
    from fix where ${moved} and user_id = fix."driverId"`.execute(db);
}

export async function readTrack(db: Db, rideId: string): Promise<Fix[]> {
  const rows = await db
    .selectFrom('fixes')
    .select(['lat', 'lon', 'at', 'accuracy'])
    .where('ride_id', '=', rideId)
    .execute();
  return rows.map((row) => ({ ...row, at: iso(row.at) }));
}

export async function purgeTracks(tx: Change): Promise<void> {
  await tx.db.deleteFrom('fixes').where('at', '<=', earlier(tx.now, TRACK_LIFETIME)).execute();
}

export async function readTrips(db: Db): Promise<Trip[]> {
  const rows = await db
    .selectFrom('rides')
    .innerJoin('drivers', 'drivers.user_id', 'rides.driver_id')
    .select(['rides.id as rideId', 'user_id as driverId', 'rides.island'])
    .select(['last_lat as lastLat', 'last_lon as lastLon', 'last_fix_at as lastFixAt'])
    .where('ended_at', 'is', null)
    .execute();
  return rows.map(({ rideId, driverId, island, ...last }) => ({
    rideId,
    driverId,
    island,
    marker: lastPosition(last),
  }));
}
