import { sql } from 'kysely';
import type { Change } from '../../change';
import type { Db } from '../../db';

const WHEN = ['ride_id as rideId', 'raised_at as raisedAt', 'resolved_at as resolvedAt'] as const;

/** Only what the person raised. What was raised about them would give away who did. */
export async function exportSafety(
  db: Db,
  userId: string,
): Promise<Record<'sharedTrips' | 'emergencies' | 'reports', object[]>> {
  return {
    sharedTrips: await db
      .selectFrom('trip_links')
      .select(['ride_id as rideId', 'created_at as sharedAt'])
      .where('user_id', '=', userId)
      .execute(),
    emergencies: await db
      .selectFrom('emergencies')
      .select([...WHEN, 'whereabouts'])
      .where('user_id', '=', userId)
      .orderBy('seq')
      .execute(),
    reports: await db
      .selectFrom('reports')
      .select([...WHEN, 'subject', 'category', 'details'])
      .where('user_id', '=', userId)
      .orderBy('seq')
      .execute(),
  };
}

/**
 * An account's records go with its row. A caller has none, so theirs are found by the number, which
 * their rides must still hold.
 */
export async function eraseSafetyOfCaller(tx: Change, phone: string): Promise<void> {
  const onTheirRides = sql<boolean>`ride_id in (
    select id from rides where passenger ->> 'phone' = ${phone} and passenger is not null)`;
  await tx.db.deleteFrom('emergencies').where(onTheirRides).execute();
  await tx.db.deleteFrom('reports').where(onTheirRides).execute();
}
