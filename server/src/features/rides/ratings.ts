import type { Page, PageRequest } from '@island-ride/core/protocol';
import { type NewRating, type Rating, rideRefusals } from '@island-ride/core/rides';
import { iso } from '@island-ride/core/time';
import { sql } from 'kysely';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import { type Db, newestFirst } from '../../db';
import { changed } from '../../realtime';
import { lockDriver } from '../drivers';
import { lockRideAs, otherSide } from './members';
import { updateRide } from './writing';

async function recountStars(tx: Change, driverId: string): Promise<void> {
  // Locked first, so that the count below sees a rating that another rider has just given.
  await lockDriver(tx, driverId);
  await sql`
    update drivers set (rating_avg, rating_count) = (
      select avg(stars), count(*) from ratings where to_user_id = ${driverId} and given_by = 'rider')
    where user_id = ${driverId}`.execute(tx.db);
  tx.publish(`user:${driverId}`, changed('drivers'));
}

export async function rateRide(
  tx: Change,
  caller: Caller,
  { id, stars, comment = '' }: NewRating & { id: string },
): Promise<void> {
  const { ride, party } = await lockRideAs(tx, caller, id, ['rider', 'driver']);
  if (ride.status !== 'completed') throw rideRefusals.WRONG_RIDE_STATUS({ status: ride.status });

  const given = await tx.db
    .selectFrom('ratings')
    .select(['stars', 'comment'])
    .where('ride_id', '=', id)
    .where('given_by', '=', party)
    .executeTakeFirst();
  if (given?.stars === stars && given.comment === comment) return;
  if (given) throw rideRefusals.ALREADY_RATED();

  await tx.db
    .insertInto('ratings')
    .values({
      ride_id: id,
      given_by: party,
      from_user_id: caller.id,
      to_user_id: otherSide(ride, party),
      stars,
      comment,
      created_at: tx.now,
    })
    .execute();
  if (party === 'rider' && ride.driver_id) await recountStars(tx, ride.driver_id);
  await updateRide(tx, ride, {});
}

export function listRatingsOf(
  db: Db,
  { userId, ...page }: PageRequest & { userId: string },
): Promise<Page<Rating>> {
  const given = db.selectFrom('ratings').selectAll().where('to_user_id', '=', userId);
  return newestFirst(given, 'seq', page, (row) => ({
    id: row.id,
    rideId: row.ride_id,
    fromUserId: row.from_user_id,
    stars: row.stars,
    comment: row.comment,
    createdAt: iso(row.created_at),
  }));
}
