import type { SavedPlace, User } from '@island-ride/core/accounts';
import type { Change } from '../../change';
import { type Db, notFound } from '../../db';
import { listPlaces } from './savedPlaces';
import { readUser, touchAccount } from './users';

interface AccountData {
  account: User;
  savedPlaces: SavedPlace[];
  devices: { lastSeenAt: Date; pushToken: string | null }[];
}

export async function exportAccount(db: Db, userId: string): Promise<AccountData> {
  return {
    account: await readUser(db, userId),
    savedPlaces: await listPlaces(db, userId),
    devices: await db
      .selectFrom('sessions')
      .select(['last_seen_at as lastSeenAt', 'push_token as pushToken'])
      .where('user_id', '=', userId)
      .execute(),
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
