import {
  type Concern,
  concernAbout,
  MISSED_UNTIL,
  UNPAID_AFTER,
  UNPAID_UNTIL,
  UNRESERVED_WITHIN,
  type WatchedRide,
} from '@island-ride/core/rides';
import { earlier, later } from '@island-ride/core/time';
import { sql } from 'kysely';
import type { Change } from '../../change';
import { PICKUP_TIME } from './reading';

interface Watched extends WatchedRide {
  id: string;
  seq: number;
  concern: Concern | null;
}

/** Live rides, those due within a day, and ended ones that are still a concern. Oldest first. */
export async function watchRides({ db, now }: Pick<Change, 'db' | 'now'>): Promise<Watched[]> {
  // Each arm has a partial index of its own, so none of them reads the rides of the past.
  const { rows } = await sql<Omit<Watched, 'concern'>>`
    select id, rides.seq, rides.status, rider_id as "riderId", coalesce(driver_id, reserved_by) as "driverId",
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
    order by ${PICKUP_TIME}, rides.seq`.execute(db);
  return rows
    .map((ride) => ({ ...ride, concern: concernAbout(ride, now) }))
    .filter(({ endedAt, concern }) => !endedAt || concern);
}
