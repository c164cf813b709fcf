import type { ClosedPeriod } from '@island-ride/core/closures';
import { sql } from 'kysely';
import type { Change } from '../../change';
import { notify } from '../notifications';
import { taxiStranded } from './notices';

/**
 * Tells each rider of a taxi that still stands, though a closure has caught its boat or the taxi
 * across the water. It is theirs to cancel, since they may yet cross before the closure or after.
 */
export async function askAboutStrandedTaxis(
  tx: Change,
  { startsAt, endsAt }: ClosedPeriod,
  cancelledIds: string[],
): Promise<void> {
  const taxis = await tx.db
    .selectFrom('rides')
    .innerJoin('passages', (join) =>
      join.on(sql<boolean>`rides.id = to_pier_id or rides.id = from_pier_id`),
    )
    .select(['rides.id', 'passages.user_id', 'sailing'])
    .where('ended_at', 'is', null)
    .where('started_at', 'is', null)
    .where(
      sql<boolean>`(array[to_pier_id, from_pier_id] && ${cancelledIds}::uuid[]
        or (sailing ->> 'departsAt')::timestamptz <@ tstzrange(${new Date(startsAt)}, ${new Date(endsAt)}))`,
    )
    .execute();
  await notify(tx, ...taxis.map(({ user_id, id, sailing }) => taxiStranded(user_id, id, sailing)));
}
