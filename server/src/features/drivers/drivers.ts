import type { Driver } from '@island-ride/core/drivers';
import { iso } from '@island-ride/core/time';
import type { Selectable, Updateable } from 'kysely';
import type { Change } from '../../change';
import { type Db, notFound } from '../../db';
import { changed, type Signal } from '../../realtime';
import type { DriversTable } from './tables';

/** A driver has become able, or unable, to take an offer. */
export const availabilityChanged: Signal<null> = {
  name: 'availabilityChanged',
  reach: 'this process',
};

export function toDriver(row: Selectable<DriversTable>): Driver {
  return {
    userId: row.user_id,
    status: row.status,
    approved: row.status === 'approved',
    vehicleMake: row.vehicle_make,
    vehiclePlate: row.vehicle_plate,
    seats: row.seats,
    online: row.online_since !== null,
    offlineForSilence: row.offline_for_silence,
    island: row.island,
    lastLat: row.last_lat,
    lastLon: row.last_lon,
    lastFixAt: iso(row.last_fix_at),
    ratingAvg: row.rating_avg,
    ratingCount: row.rating_count,
  };
}

/** Null for someone who has never applied. */
export async function findDriver(db: Db, userId: string): Promise<Driver | null> {
  const query = db.selectFrom('drivers').selectAll().where('user_id', '=', userId);
  const row = await query.executeTakeFirst();
  return row ? toDriver(row) : null;
}

export async function readDriver(db: Db, userId: string): Promise<Driver> {
  const driver = await findDriver(db, userId);
  if (!driver) throw notFound();
  return driver;
}

export async function lockDriver(tx: Change, userId: string): Promise<Driver> {
  const query = tx.db.selectFrom('drivers').selectAll().where('user_id', '=', userId);
  return toDriver(await query.forNoKeyUpdate().executeTakeFirstOrThrow(notFound));
}

export function announceDriver(tx: Change, userId: string): void {
  tx.publish(`user:${userId}`, changed('drivers'));
  tx.publish('operator', changed('drivers'));
  tx.signal(availabilityChanged, null);
}

export async function updateDriver(
  tx: Change,
  userId: string,
  fields: Updateable<DriversTable>,
): Promise<Driver> {
  const row = await tx.db
    .updateTable('drivers')
    .set(fields)
    .where('user_id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow(notFound);
  announceDriver(tx, userId);
  return toDriver(row);
}
