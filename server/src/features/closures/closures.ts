import {
  type ClosedPeriod,
  type Closure,
  closureRefusals,
  MAX_CLOSURES,
} from '@island-ride/core/closures';
import type { Island } from '@island-ride/core/places';
import { iso, type Moment } from '@island-ride/core/time';
import { type Expression, type RawBuilder, type Selectable, sql } from 'kysely';
import type { Change } from '../../change';
import { type Db, notFound, type Tables } from '../../db';
import { changed } from '../../realtime';

function toClosure({ starts_at, ends_at, ...closure }: Selectable<Tables['closures']>): Closure {
  return { ...closure, startsAt: iso(starts_at), endsAt: iso(ends_at) };
}

/**
 * The message of the closure that covers an island at a time, or null.
 * Even where it finds no row, FOR KEY SHARE holds off `addClosure` until this transaction ends.
 */
export function closureMessage(
  island: Island | Expression<Island>,
  at: Date | Expression<Date>,
): RawBuilder<string | null> {
  return sql`(select message from closures
    where ${island} = any(islands) and closures.starts_at <= ${at} and ends_at > ${at}
    limit 1 for key share)`;
}

export function refuseIfClosed(island: Island, message: string | null): void {
  if (message !== null) throw closureRefusals.ISLAND_CLOSED({ island, message });
}

export async function checkIslandOpen(db: Db, island: Island, at: Moment): Promise<void> {
  const { message } = await db
    .selectNoFrom(closureMessage(island, new Date(at)).as('message'))
    .executeTakeFirstOrThrow();
  refuseIfClosed(island, message);
}

export async function listClosures({ db, now }: Pick<Change, 'db' | 'now'>): Promise<Closure[]> {
  const standing = db.selectFrom('closures').selectAll().where('ends_at', '>', now);
  return (await standing.orderBy('starts_at').execute()).map(toClosure);
}

export async function readClosure(db: Db, id: string): Promise<Closure> {
  const closure = db.selectFrom('closures').selectAll().where('id', '=', id);
  return toClosure(await closure.executeTakeFirstOrThrow(notFound));
}

/**
 * Waits for every booking that has found the island open, and makes later ones wait. Those may
 * hold a slot or a ride already, so this transaction must commit without locking any.
 */
export async function addClosure(
  tx: Change,
  { startsAt, endsAt, ...closure }: ClosedPeriod & Pick<Closure, 'id' | 'message'>,
): Promise<void> {
  await sql`lock table closures in exclusive mode`.execute(tx.db);
  if ((await listClosures(tx)).length >= MAX_CLOSURES) {
    throw closureRefusals.TOO_MANY_CLOSURES({ max: MAX_CLOSURES });
  }
  await tx.db
    .insertInto('closures')
    .values({ ...closure, starts_at: new Date(startsAt), ends_at: new Date(endsAt) })
    .execute();
  tx.publish('everyone', changed('closures'));
}

/** Returns the closure, unless it had gone already. */
export async function removeClosure(tx: Change, id: string): Promise<Closure | undefined> {
  const [row] = await tx.db.deleteFrom('closures').where('id', '=', id).returningAll().execute();
  tx.publish('everyone', changed('closures'));
  return row && toClosure(row);
}
