import type { Page, PageRequest } from '@island-ride/core/protocol';
import type { Ride } from '@island-ride/core/rides';
import { sql } from 'kysely';
import type { Caller } from '../../../caller';
import type { Change } from '../../../change';
import { type Db, newestFirst } from '../../../db';
import { changed } from '../../../realtime';
import { lockRide, logDeed, type RideRow, selectRides, toRide } from '../../rides';

/** A caller has no app, so only the office can tell them that their ride is off. */
export async function oweCalls(tx: Change, cancelled: RideRow[]): Promise<void> {
  const calls = cancelled.filter((ride) => !ride.rider_id).map(({ id }) => ({ ride_id: id }));
  if (calls.length === 0) return;
  await tx.db.insertInto('callers_to_tell').values(calls).execute();
  tx.publish('operator', changed('desk'));
}

/** An erased caller has no number left to phone. */
const IS_OWED_A_CALL = sql<boolean>`
  id = any(array(select ride_id from callers_to_tell)) and passenger is not null`;

export async function countCalls(db: Db): Promise<number> {
  return (await db.selectFrom('rides').select('id').where(IS_OWED_A_CALL).execute()).length;
}

export function listCalls(db: Db, operator: Caller, page: PageRequest): Promise<Page<Ride>> {
  const rides = selectRides(db, operator).where(IS_OWED_A_CALL);
  return newestFirst(rides, 'rides.seq', page, (row) => toRide(row, operator));
}

export async function markTold(tx: Change, operator: Caller, rideId: string): Promise<void> {
  const ride = await lockRide(tx, rideId);
  const call = tx.db.deleteFrom('callers_to_tell').where('ride_id', '=', rideId).returningAll();
  if (!(await call.executeTakeFirst())) return;
  await logDeed(tx, operator, ride, 'told');
  tx.publish('operator', changed('desk'));
}
