import { accountRefusals } from '@island-ride/core/accounts';
import { type Driver, driverRefusals } from '@island-ride/core/drivers';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import { announceDriver, lockDriver, updateDriver } from './drivers';

export async function setOnline(tx: Change, caller: Caller, online: boolean): Promise<Driver> {
  const driver = await lockDriver(tx, caller.id);
  if (online && caller.suspended) throw accountRefusals.ACCOUNT_SUSPENDED();
  if (online && !driver.approved) throw driverRefusals.DRIVER_NOT_APPROVED();
  if (online === driver.online) return driver;
  return updateDriver(tx, caller.id, { online_since: online ? tx.now : null });
}

/** A driver who is signed in nowhere could not answer an offer. */
export async function setSignedOutOffline(tx: Change): Promise<void> {
  const signedOut = await tx.db
    .updateTable('drivers')
    .set({ online_since: null })
    .where('online_since', 'is not', null)
    .where((eb) =>
      eb.not(
        eb.exists(eb.selectFrom('sessions').whereRef('sessions.user_id', '=', 'drivers.user_id')),
      ),
    )
    .returning('user_id')
    .execute();
  for (const { user_id } of signedOut) announceDriver(tx, user_id);
}
