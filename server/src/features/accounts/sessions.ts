import { DAY, earlier, HOUR } from '@island-ride/core/time';
import { type RawBuilder, sql } from 'kysely';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import { accountChanged } from '../../realtime';
import type { Services } from '../../services';
import type { Settings } from '../../settings';
import { signToken } from './tokens';
import { toUser } from './users';

const IDLE_LIFETIME = 90 * DAY;
const OPERATOR_IDLE_LIFETIME = 7 * DAY;

/** For a query that joins `sessions` and `users`. */
function hasLapsed(now: Date): RawBuilder<boolean> {
  return sql`(coalesce(users.review_ends_at <= ${now}, false)
    or sessions.last_seen_at <= case users.role
    when 'operator' then ${earlier(now, OPERATOR_IDLE_LIFETIME)}::timestamptz
    else ${earlier(now, IDLE_LIFETIME)} end)`;
}

/** Returns the token. */
export async function openSession(tx: Change, settings: Settings, userId: string): Promise<string> {
  const session = await tx.db
    .insertInto('sessions')
    .values({ user_id: userId, last_seen_at: tx.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return signToken(settings, session.id);
}

export async function readSession(
  { db, clock }: Services,
  sessionId: string,
): Promise<Caller | null> {
  const now = clock.now();
  const row = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .leftJoin('drivers', 'drivers.user_id', 'users.id')
    .selectAll('users')
    .select(['sessions.last_seen_at', 'drivers.user_id as driver_id'])
    .where('sessions.id', '=', sessionId)
    .where((eb) => eb.not(hasLapsed(now)))
    .executeTakeFirst();
  if (!row) return null;

  if (row.last_seen_at < earlier(now, HOUR)) {
    await db
      .updateTable('sessions')
      .set({ last_seen_at: now })
      .where('id', '=', sessionId)
      .execute();
  }
  return { ...toUser(row), sessionId, hasAppliedToDrive: row.driver_id !== null };
}

export async function endSession(tx: Change, caller: Caller): Promise<void> {
  await tx.db.deleteFrom('sessions').where('id', '=', caller.sessionId).execute();
  tx.signal(accountChanged, { userId: caller.id });
}

/** Phones change hands, so a token leaves whichever session had it before. */
export async function setPushToken(
  tx: Change,
  caller: Caller,
  token: string | null,
): Promise<void> {
  // Sessions that claim one token take turns. The seed keeps these apart from other turns.
  await sql`select pg_advisory_xact_lock(hashtextextended(${token}, 1))`.execute(tx.db);
  await tx.db
    .updateTable('sessions')
    .set({ push_token: null })
    .where('push_token', '=', token)
    .execute();
  await tx.db
    .updateTable('sessions')
    .set({ push_token: token })
    .where('id', '=', caller.sessionId)
    .execute();
}

export async function purgeSessions(tx: Change): Promise<void> {
  const lapsed = await tx.db
    .deleteFrom('sessions')
    .using('users')
    .whereRef('users.id', '=', 'sessions.user_id')
    .where(hasLapsed(tx.now))
    .returning('sessions.user_id as userId')
    .execute();
  for (const session of lapsed) tx.signal(accountChanged, session);
}
