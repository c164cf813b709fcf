import type { SavedPlace, User } from '@island-ride/core/accounts';
import type { Change } from '../../change';
import { type Db, notFound } from '../../db';
import { listPlaces } from './savedPlaces';
import { toUser, touchAccount } from './users';

export async function exportAccount(
  db: Db,
  userId: string,
): Promise<{ account: User; savedPlaces: SavedPlace[] }> {
  const query = db.selectFrom('users').selectAll().where('id', '=', userId);
  return {
    account: toUser(await query.executeTakeFirstOrThrow(notFound)),
    savedPlaces: await listPlaces(db, userId),
  };
}

/**
 * The last step of a deletion, once bookings are anonymised. Sessions, saved places, the driver's
 * record and every notification for or about the person go with the row.
 */
export async function deleteAccount(tx: Change, userId: string): Promise<void> {
  const { email } = await tx.db
    .deleteFrom('users')
    .where('id', '=', userId)
    .returning('email')
    .executeTakeFirstOrThrow(notFound);
  await tx.db.deleteFrom('sign_in_codes').where('email', '=', email).execute();
  touchAccount(tx, userId);
}
