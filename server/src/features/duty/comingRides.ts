import { driverRefusals } from '@island-ride/core/drivers';
import type { ComingRide } from '@island-ride/core/duty';
import { fromCents } from '@island-ride/core/money';
import { localityOf } from '@island-ride/core/places';
import { type Page, PAGE_SIZE, type PageRequest, refusals } from '@island-ride/core/protocol';
import { iso, millis } from '@island-ride/core/time';
import { type NotNull, type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Caller } from '../../caller';
import type { Db } from '../../db';
import { readDriver } from '../drivers';
import { isOpenTo } from '../rides';

/** Many rides can share a pickup time, so a cursor holds the time and the ride's counter. */
function comesAfter(cursor: string | undefined): RawBuilder<SqlBool> {
  if (!cursor) return sql`true`;
  const [, time, seq] = /^(\d{1,13})-(\d{1,15})$/.exec(cursor) ?? [];
  if (!time) throw refusals.INVALID_INPUT({ cause: 'cursor must come from the previous page' });
  return sql`(pickup_at, seq) > (${new Date(Number(time))}, ${seq})`;
}

async function soonestFirst(
  db: Db,
  only: RawBuilder<SqlBool>,
  { cursor, limit = PAGE_SIZE }: PageRequest,
): Promise<Page<ComingRide>> {
  const rows = await db
    .selectFrom('rides')
    .select(['id', 'seq', 'pickup', 'dropoff', 'pickup_at', 'passengers', 'fare_estimate_cents'])
    .where('status', '=', 'scheduled')
    .where(only)
    .where(comesAfter(cursor))
    .orderBy('pickup_at')
    .orderBy('seq')
    .limit(limit + 1)
    .$narrowType<{ pickup: NotNull; dropoff: NotNull; pickup_at: NotNull }>()
    .execute();
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((ride) => ({
      id: ride.id,
      pickupLocality: localityOf(ride.pickup),
      dropoffLocality: localityOf(ride.dropoff),
      pickupAt: iso(ride.pickup_at),
      passengers: ride.passengers,
      fare: fromCents(ride.fare_estimate_cents),
    })),
    nextCursor: last ? `${millis(last.pickup_at)}-${last.seq}` : null,
  };
}

export async function listComingRides(
  db: Db,
  caller: Caller,
  page: PageRequest,
): Promise<Page<ComingRide>> {
  const { approved, island, seats } = await readDriver(db, caller.id);
  if (!approved || caller.suspended) throw driverRefusals.DRIVER_NOT_APPROVED();
  const suitable = sql<SqlBool>`reserved_by is null and island = ${island}
    and passengers <= ${seats} and ${isOpenTo(caller.id)}`;
  return soonestFirst(db, suitable, page);
}

export function listReservations(
  db: Db,
  caller: Caller,
  page: PageRequest,
): Promise<Page<ComingRide>> {
  return soonestFirst(db, sql`reserved_by = ${caller.id}`, page);
}
