import type { User } from '@island-ride/core/accounts';
import { type Account, type AccountSearch, operatorRefusals } from '@island-ride/core/operator';
import type { Page } from '@island-ride/core/protocol';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import { type Db, newestFirst } from '../../db';
import { isUser, lockUser, readUser, toUser, updateUser } from '../accounts';
import { logChange } from '../audit';
import { findListedDriver } from './driverList';

export function searchAccounts(
  db: Db,
  { search, only, ...page }: AccountSearch,
): Promise<Page<User>> {
  const found = db
    .selectFrom('users')
    .selectAll()
    .where(isUser(search))
    .$if(only === 'operators', (query) => query.where('role', '=', 'operator'))
    .$if(only === 'suspended', (query) => query.where('suspended_at', 'is not', null));
  return newestFirst(found, 'seq', page, toUser);
}

export async function readAccount(db: Db, userId: string): Promise<Account> {
  const driver = await findListedDriver(db, userId);
  return { ...(await readUser(db, userId)), driverStatus: driver?.status ?? null };
}

/** Rides and drivers hear of it, and give up whatever the account may no longer hold. */
export async function setSuspended(
  tx: Change,
  operator: Caller,
  userId: string,
  suspended: boolean,
): Promise<Account> {
  const user = await lockUser(tx, userId);
  if (user.suspended !== suspended) {
    if (user.role === 'operator') throw operatorRefusals.OPERATOR_CANNOT_BE_SUSPENDED();
    await updateUser(tx, userId, { suspended_at: suspended ? tx.now : null });
    await logChange(tx, operator, {
      summary: suspended
        ? { en: 'Suspended an account', es: 'Suspendió una cuenta' }
        : { en: 'Lifted a suspension', es: 'Levantó una suspensión' },
      personId: userId,
    });
  }
  return readAccount(tx.db, userId);
}
