import { FIX_STALE_AFTER } from '@island-ride/core/drivers';
import type { Point } from '@island-ride/core/places';
import {
  ASK_AGAIN_AFTER,
  type Commitment,
  type FreeDriver,
  type WaitingRide,
} from '@island-ride/core/rides';
import { earlier } from '@island-ride/core/time';
import { type NotNull, type RawBuilder, sql } from 'kysely';
import type { Change } from '../../../change';
import type { OpenRideRow, RideRow } from '../tables';

export function toCommitment(ride: OpenRideRow, now: Date): Commitment {
  const due = ride.pickup_at && ride.pickup_at > now ? ride.pickup_at : now;
  return {
    pickup: ride.pickup,
    dropoff: ride.dropoff,
    pickupAt: ride.started_at ?? due,
    durationMin: ride.duration_min,
  };
}

/** The rides that these drivers have reserved or are driving. */
export async function readCommitments(
  { db, now }: Pick<Change, 'db' | 'now'>,
  driverIds: string[],
): Promise<(Commitment & { driverId: string | null })[]> {
  const rides = await db
    .selectFrom('rides')
    .selectAll()
    .where('ended_at', 'is', null)
    .where(sql<boolean>`coalesce(driver_id, reserved_by) = any(${driverIds})`)
    .$narrowType<{ pickup: NotNull; dropoff: NotNull }>()
    .execute();
  return rides.map((ride) => ({
    ...toCommitment(ride, now),
    driverId: ride.driver_id ?? ride.reserved_by,
  }));
}

/** Flat geometry, which on islands this small errs by about a part in a thousand. */
function remoteness({ lat, lon }: Point): RawBuilder<number> {
  return sql`point((last_lon - ${lon}) * cosd(${lat}), last_lat - ${lat}) <-> point(0, 0)`;
}

/** All of them, or only so many of the nearest to a point. */
export async function readFreeDrivers(
  tx: Pick<Change, 'db' | 'now'>,
  nearest?: { to: Point; count: number },
): Promise<FreeDriver[]> {
  const free = tx.db
    .selectFrom('drivers')
    .select(['user_id as id', 'island', 'seats', 'last_lat as lat', 'last_lon as lon'])
    .select(
      sql<boolean>`user_id in (select reserved_by from rides where reserved_by is not null)`.as(
        'hasReserved',
      ),
    )
    .where('online_since', 'is not', null)
    .where(sql<boolean>`user_id not in (select id from users where suspended_at is not null)`)
    .where('last_fix_at', '>', earlier(tx.now, FIX_STALE_AFTER))
    .where(
      sql<boolean>`not exists (select from assignments where open and driver_id = drivers.user_id)`,
    )
    .$narrowType<{ island: NotNull; lat: NotNull; lon: NotNull }>();
  const wanted = nearest ? free.orderBy(remoteness(nearest.to)).limit(nearest.count) : free;
  const rows = await wanted.execute();

  const reserving = rows.filter(({ hasReserved }) => hasReserved).map(({ id }) => id);
  const reserved = reserving.length > 0 ? await readCommitments(tx, reserving) : [];
  return rows.map(({ id, island, seats, lat, lon, hasReserved }) => ({
    id,
    island,
    seats,
    lat,
    lon,
    reservations: hasReserved ? reserved.filter(({ driverId }) => driverId === id) : [],
  }));
}

/** The drivers who may never have a ride: its own rider, those it skips, and those blocked. */
export const BARRED_DRIVERS = sql`array_remove(rides.skipped_drivers || rides.rider_id, null) || array(
  select blocked_id from blocks where blocks.user_id = rides.rider_id
  union all select blocks.user_id from blocks where blocked_id = rides.rider_id)`;

/** For a query on `rides`. */
export function isOpenTo(driverId: string): RawBuilder<boolean> {
  return sql`${driverId}::uuid <> all(${BARRED_DRIVERS})`;
}

export async function isBarred(tx: Change, rideId: string, driverId: string): Promise<boolean> {
  const open = tx.db.selectFrom('rides').select('id').where(isOpenTo(driverId));
  return !(await open.where('id', '=', rideId).executeTakeFirst());
}

/**
 * For each ride, the drivers who must not be asked: the specification's `declinedBy`. Only a ride
 * booked ahead goes back to one who let its offer time out.
 */
export async function readUnwanted(tx: Change, rides: RideRow[]): Promise<Map<string, string[]>> {
  const { rows } = await sql<{ id: string; unwanted: string[] }>`
    select id, ${BARRED_DRIVERS} || array(
      select driver_id from assignments
      where ride_id = rides.id and (state = 'declined' or state = 'timed_out'
        and (rides.pickup_at is null or expires_at > ${earlier(tx.now, ASK_AGAIN_AFTER)}))
    ) as unwanted
    from rides where id = any(${rides.map((ride) => ride.id)})`.execute(tx.db);
  return new Map(rows.map(({ id, unwanted }) => [id, unwanted]));
}

export function toWaitingRide(ride: OpenRideRow, notFor: string[] = []): OpenRideRow & WaitingRide {
  return { ...ride, pickupAt: ride.pickup_at, durationMin: ride.duration_min, notFor };
}
