import {
  accountRefusals,
  MAX_SAVED_PLACES,
  type NewSavedPlace,
  type SavedPlace,
} from '@island-ride/core/accounts';
import { islandAt, placeRefusals } from '@island-ride/core/places';
import type { Change } from '../../change';
import { type Db, notFound } from '../../db';
import { changed } from '../../realtime';
import { lockUser } from './users';

const FIELDS = ['id', 'label', 'lat', 'lon', 'address', 'note'] as const;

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
  userId: string,
  place: NewSavedPlace,
): Promise<SavedPlace> {
  if (!islandAt(place)) throw placeRefusals.OFF_ISLAND();
  await lockUser(tx, userId);
  if ((await listPlaces(tx.db, userId)).length >= MAX_SAVED_PLACES) {
    throw accountRefusals.TOO_MANY_PLACES({ max: MAX_SAVED_PLACES });
  }
  tx.publish(`user:${userId}`, changed('accounts'));
  return tx.db
    .insertInto('saved_places')
    .values({ ...place, user_id: userId })
    .returning(FIELDS)
    .executeTakeFirstOrThrow();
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
