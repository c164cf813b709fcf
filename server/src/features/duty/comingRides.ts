import { driverRefusals } from '@island-ride/core/drivers';
import type { ComingRide } from '@island-ride/core/duty';
import { fromCents } from '@island-ride/core/money';
import { localityOf } from '@island-ride/core/places';
import type { Page, PageRequest } from '@island-ride/core/protocol';
import { iso } from '@island-ride/core/time';
import { type NotNull, type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Caller } from '../../caller';
import { type Db, soonestFirst } from '../../db';
import { readDriver } from '../drivers';
import { isOpenTo } from '../rides';

function scheduledRides(
  db: Db,
  only: RawBuilder<SqlBool>,
  page: PageRequest,
): Promise<Page<ComingRide>> {
  const query = db
    .selectFrom('rides')
    .select(['id', 'seq', 'pickup', 'dropoff', 'pickup_at', 'passengers', 'fare_estimate_cents'])
    .where('status', '=', 'scheduled')
    .where(only)
    .$narrowType<{ pickup: NotNull; dropoff: NotNull; pickup_at: NotNull }>();
  return soonestFirst(query, 'pickup_at', page, (ride) => ({
    id: ride.id,
    pickupLocality: localityOf(ride.pickup),
    dropoffLocality: localityOf(ride.dropoff),
    pickupAt: iso(ride.pickup_at),
    passengers: ride.passengers,
    fare: fromCents(ride.fare_estimate_cents),
  }));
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
  return scheduledRides(db, suitable, page);
}

export function listReservations(
  db: Db,
  caller: Caller,
  page: PageRequest,
): Promise<Page<ComingRide>> {
  return scheduledRides(db, sql`reserved_by = ${caller.id}`, page);
}
