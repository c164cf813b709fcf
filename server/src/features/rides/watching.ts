import {
  type Concern,
  concernAbout,
  MISSED_UNTIL,
  STUCK,
  UNPAID_AFTER,
  UNPAID_UNTIL,
  UNRESERVED_WITHIN,
  type WatchedRide,
} from '@island-ride/core/rides';
import { earlier, later } from '@island-ride/core/time';
import { sql } from 'kysely';
import type { Change } from '../../change';

type Reader = Pick<Change, 'db' | 'now'>;

export interface Watched extends WatchedRide {
  id: string;
  concern: Concern | null;
}

/** Live rides, those due within a day, and ended ones that are still a concern. Oldest first. */
export async function watchRides({ db, now }: Reader): Promise<Watched[]> {
  // Each arm has a partial index of its own, so none of them reads the rides of the past.
  const { rows } = await sql<Omit<Watched, 'concern'>>`
    select id, rides.status, rider_id as "riderId", coalesce(driver_id, reserved_by) as "driverId",
      duration_min as "durationMin", payment_state as "paymentState", ended_by as "endedBy", disputed,
      pickup_at as "pickupAt", accepted_at as "acceptedAt", arrived_at as "arrivedAt",
      started_at as "startedAt", ended_at as "endedAt", last_fix_at as "lastFixAt"
    from (
      select * from rides where ended_at is null
        and (status <> 'scheduled' or pickup_at <= ${later(now, UNRESERVED_WITHIN)})
      union all select * from rides where disputed
      union all select * from rides where status = 'completed' and payment_state <> 'paid'
        and ended_at between ${earlier(now, UNPAID_UNTIL)} and ${earlier(now, UNPAID_AFTER)}
      union all select * from rides where rider_id is null and passenger is not null
        and status <> 'completed' and ended_at > ${earlier(now, MISSED_UNTIL)}
        and not exists (
          select from rides again where again.passenger is not null
            and again.passenger ->> 'phone' = rides.passenger ->> 'phone'
            and again.seq > rides.seq and again.requested_at >= rides.ended_at)
    ) rides
    left join drivers on drivers.user_id = rides.driver_id
    order by coalesce(pickup_at, requested_at), rides.seq`.execute(db);
  return rows
    .map((ride) => ({ ...ride, concern: concernAbout(ride, now) }))
    .filter(({ endedAt, concern }) => !endedAt || concern);
}

/** `stuck` rides need the office. So does a `missed` caller, who has no app to say that no taxi is coming. */
export async function countRidesOfConcern(
  reader: Reader,
): Promise<Record<'stuck' | 'missed' | 'unmatched' | 'unreserved', number>> {
  const concerns = (await watchRides(reader)).flatMap(({ concern }) => concern ?? []);
  const count = (...kinds: Concern[]): number =>
    concerns.filter((concern) => kinds.includes(concern)).length;
  return {
    stuck: count(...STUCK),
    missed: count('missed'),
    unmatched: count('unmatched'),
    unreserved: count('unreserved'),
  };
}
