import {
  accountRefusals,
  MAX_SAVED_PLACES,
  type NewSavedPlace,
  type SavedPlace,
} from '@island-ride/core/accounts';
import { islandAt, placeRefusals } from '@island-ride/core/places';
import type { Change } from '../../change';
import { type Db, notFound } from '../../db';
import type { Call } from '../../http';
import { changed } from '../../realtime';
import { once } from './idempotency';
import { lockUser } from './users';

const FIELDS = ['id', 'user_id as userId', 'label', 'lat', 'lon', 'address', 'note'] as const;

export function listPlaces(db: Db, userId: string): Promise<SavedPlace[]> {
  return db
    .selectFrom('saved_places')
    .select(FIELDS)
    .where('user_id', '=', userId)
    .orderBy('seq')
    .execute();
}

export async function savePlace(
  tx: Change,
  { caller, attempt, input: place }: Call<NewSavedPlace>,
): Promise<SavedPlace> {
  if (!islandAt(place)) throw placeRefusals.OFF_ISLAND();
  await lockUser(tx, caller.id);
  const savedId = await once(tx, attempt, async (id) => {
    if ((await listPlaces(tx.db, caller.id)).length >= MAX_SAVED_PLACES) {
      throw accountRefusals.TOO_MANY_PLACES({ max: MAX_SAVED_PLACES });
    }
    await tx.db
      .insertInto('saved_places')
      .values({ ...place, id, user_id: caller.id })
      .execute();
  });
  tx.publish(`user:${caller.id}`, changed('accounts'));
  return tx.db
    .selectFrom('saved_places')
    .select(FIELDS)
    .where('id', '=', savedId)
    .executeTakeFirstOrThrow(notFound);
}

export async function editPlace(
  tx: Change,
  userId: string,
  edit: Partial<NewSavedPlace> & { id: string },
): Promise<SavedPlace> {
  const place = await tx.db
    .updateTable('saved_places')
    .set(edit)
    .where('id', '=', edit.id)
    .where('user_id', '=', userId)
    .returning(FIELDS)
    .executeTakeFirstOrThrow(notFound);
  if (!islandAt(place)) throw placeRefusals.OFF_ISLAND();
  tx.publish(`user:${userId}`, changed('accounts'));
  return place;
}

export async function removePlace(tx: Change, userId: string, id: string): Promise<void> {
  await tx.db
    .deleteFrom('saved_places')
    .where('id', '=', id)
    .where('user_id', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
  tx.publish(`user:${userId}`, changed('accounts'));
}
