import { type RawBuilder, sql } from 'kysely';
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

/** A condition on `rides`: a report or an emergency, of this person if one is given, is open. */
export function hasOpenIncident(userId?: string): RawBuilder<boolean> {
  const isOpen = sql`resolved_at is null and ${userId ? sql`${userId} in (user_id, other_id)` : true}`;
  return sql`rides.id in (
    select ride_id from emergencies where ${isOpen} union all select ride_id from reports where ${isOpen})`;
}

/**
 * An account's records go with its row. A caller has none, so theirs are found by the number, which
 * their rides must still hold.
 */
export async function eraseSafetyOfCaller(tx: Change, phone: string): Promise<void> {
  // One that is raised while the erasing runs is left for the office.
  const onTheirRides = sql<boolean>`resolved_at is not null and ride_id in (
    select id from rides where passenger ->> 'phone' = ${phone} and passenger is not null)`;
  await tx.db.deleteFrom('emergencies').where(onTheirRides).execute();
  await tx.db.deleteFrom('reports').where(onTheirRides).execute();
}
