import { type Match, MATCHING_LEAD, matchRides, type WaitingRide } from '@island-ride/core/rides';
import { later } from '@island-ride/core/time';
import { type NotNull, sql } from 'kysely';
import type { Change } from '../../../change';
import { notify } from '../../notifications';
import { scheduleNotices } from '../notices/schedule';
import { tripNotices } from '../notices/trip';
import { sendReminders } from '../reminders';
import type { OpenRideRow } from '../tables';
import { moveRides } from '../writing';
import { readFreeDrivers, readUnwanted, toWaitingRide } from './candidates';
import { closeAssignments, makeOffers } from './offers';

export const FIRST_LOOK = 12;

/**
 * Rides whose matching is due to start, and requested ones with no offer that could still be
 * accepted. One that somebody is changing right now is left to the next step.
 */
function lockRidesNeedingDriver(tx: Change): Promise<OpenRideRow[]> {
  return tx.db
    .selectFrom('rides')
    .selectAll()
    .where('ended_at', 'is', null)
    .where(
      sql<boolean>`(
        status = 'scheduled' and pickup_at <= ${later(tx.now, MATCHING_LEAD)}
        or status = 'requested' and not exists (
          select from assignments join drivers on drivers.user_id = assignments.driver_id
          where open and ride_id = rides.id and expires_at > ${tx.now} and online_since is not null))`,
    )
    .orderBy('match_until')
    .orderBy('seq')
    .forNoKeyUpdate()
    .skipLocked()
    .$narrowType<{ pickup: NotNull; dropoff: NotNull }>()
    .execute();
}

/** Returns the rides with all of them requested. */
async function releaseScheduled(tx: Change, rides: OpenRideRow[]): Promise<OpenRideRow[]> {
  const due = rides.filter((ride) => ride.status === 'scheduled');
  const released = await moveRides(tx, due, { move: 'release', by: 'dispatch' });
  await notify(
    tx,
    ...due.filter((ride) => ride.match_until > tx.now).map(scheduleNotices.matching),
    ...due.map(scheduleNotices.reservationLost),
  );
  return [...rides.filter((ride) => ride.status === 'requested'), ...released];
}

/** Most steps have one ride, and one of the nearest few drivers suits it. The rest are then not read. */
async function findMatches(
  tx: Change,
  rides: (OpenRideRow & WaitingRide)[],
): Promise<Match<OpenRideRow>[]> {
  const [ride] = rides;
  if (ride && rides.length === 1) {
    const nearest = await readFreeDrivers(tx, { to: ride.pickup, count: FIRST_LOOK });
    const matches = matchRides(rides, nearest, tx.now);
    if (matches.length > 0 || nearest.length < FIRST_LOOK) return matches;
  }
  return matchRides(rides, await readFreeDrivers(tx), tx.now);
}

/**
 * Steps take turns across processes, so that two do not choose the same nearest driver. The turn
 * is taken after a user's lock and before a ride's.
 */
export async function takeDispatchTurn(tx: Change): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended('dispatch', 0))`.execute(tx.db);
}

/** The whole of matching. It can run at any time and any number of times. */
export async function dispatch(tx: Change): Promise<void> {
  await takeDispatchTurn(tx);
  // First, so that after an outage a ride is not released with its reminder unsent.
  await sendReminders(tx);
  const rides = await releaseScheduled(tx, await lockRidesNeedingDriver(tx));
  await closeAssignments(
    tx,
    rides.map((ride) => ride.id),
    'timed_out',
  );

  const overdue = rides.filter((ride) => ride.match_until <= tx.now);
  await moveRides(tx, overdue, { move: 'expire', by: 'dispatch' }, { ended_at: tx.now });
  await notify(tx, ...overdue.map(tripNotices.expired));

  const waiting = rides.filter((ride) => ride.match_until > tx.now);
  if (waiting.length === 0) return;
  const unwanted = await readUnwanted(tx, waiting);
  const candidates = waiting.map((ride) => toWaitingRide(ride, unwanted.get(ride.id)));
  await makeOffers(tx, await findMatches(tx, candidates));
}
