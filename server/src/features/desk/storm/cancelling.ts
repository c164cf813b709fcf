import { type ClosedPeriod, closedPeriod, type ClosurePlan } from '@island-ride/core/closures';
import type { ClosurePreview } from '@island-ride/core/desk';
import { PAGE_SIZE } from '@island-ride/core/protocol';
import { millis } from '@island-ride/core/time';
import { type RawBuilder, sql } from 'kysely';
import type { Caller } from '../../../caller';
import type { Change } from '../../../change';
import { readClosure } from '../../closures';
import { endAsCancelled, PICKUP_TIME, selectRides, takeDispatchTurn, toRide } from '../../rides';
import { cancelSlotsIn, listSlotsIn, type TourHooks } from '../../tours';
import { oweCalls } from './calls';

export interface StormHooks extends TourHooks {
  /** Runs once a closure has cancelled these rides. */
  onClosed: (tx: Change, period: ClosedPeriod, cancelledIds: string[]) => Promise<void>;
}

/** An open ride that no driver has set off for, and whose pickup falls in the period. */
function isCaught({ startsAt, endsAt }: ClosedPeriod, now: Date): RawBuilder<boolean> {
  return sql`driver_id is null
    and greatest(pickup_at, ${now}) <@ tstzrange(${new Date(startsAt)}, ${new Date(endsAt)})`;
}

function isOpenOn({ islands }: ClosedPeriod): RawBuilder<boolean> {
  return sql`ended_at is null and island = any(${islands})`;
}

export async function previewClosure(
  { db, now }: Pick<Change, 'db' | 'now'>,
  operator: Caller,
  plan: ClosurePlan,
): Promise<ClosurePreview> {
  const period = closedPeriod(plan, now);
  const caught = isCaught(period, now);
  const count = (which: RawBuilder<unknown>): RawBuilder<number> =>
    sql`count(*) filter (where ${which})`;
  const counts = await db
    .selectFrom('rides')
    .select([
      count(caught).as('rideCount'),
      count(sql`${caught} and rider_id is null`).as('callerCount'),
      count(sql`driver_id is not null and ${millis(period.startsAt) <= millis(now)}`).as(
        'underWayCount',
      ),
    ])
    .where(isOpenOn(period))
    .executeTakeFirstOrThrow();
  const soonest = await selectRides(db, operator)
    .where(isOpenOn(period))
    .where(caught)
    .orderBy(PICKUP_TIME)
    .limit(PAGE_SIZE)
    .execute();
  const rides = soonest.map((row) => toRide(row, operator));
  return { ...counts, rides, slots: await listSlotsIn({ db, now }, period) };
}

/** Cancels what new closures cover. Rides go first, so that nobody is asked about a ride to a tour. */
export async function enforceClosures(tx: Change, hooks: StormHooks): Promise<void> {
  const due = await tx.db.deleteFrom('closures_to_enforce').returning('closure_id').execute();
  for (const { closure_id } of due) {
    const closure = await readClosure(tx.db, closure_id);
    await takeDispatchTurn(tx);
    const rides = await tx.db
      .selectFrom('rides')
      .selectAll()
      .where(isOpenOn(closure))
      .where(isCaught(closure, tx.now))
      .orderBy('seq')
      .forNoKeyUpdate()
      .execute();
    for (const ride of rides) {
      await endAsCancelled(tx, ride, 'operator', closure.message, { isPublic: true });
    }
    await oweCalls(tx, rides);
    await hooks.onClosed(
      tx,
      closure,
      rides.map(({ id }) => id),
    );
    await cancelSlotsIn(tx, hooks, closure, closure.message);
  }
}
