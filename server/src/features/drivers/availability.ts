import { accountRefusals } from '@island-ride/core/accounts';
import { type Driver, driverRefusals, SILENT_OFFLINE_AFTER } from '@island-ride/core/drivers';
import { earlier } from '@island-ride/core/time';
import { type RawBuilder, sql } from 'kysely';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import { notify } from '../notifications';
import { lockDriver, updateDriver } from './drivers';
import { driverNotices } from './notices';

export function goOnline(tx: Change, userId: string): Promise<Driver> {
  return updateDriver(tx, userId, { online_since: tx.now, offline_for_silence: false });
}

export async function setOnline(tx: Change, caller: Caller, online: boolean): Promise<Driver> {
  const driver = await lockDriver(tx, caller.id);
  if (online && caller.suspended) throw accountRefusals.ACCOUNT_SUSPENDED();
  if (online && !driver.approved) throw driverRefusals.DRIVER_NOT_APPROVED();
  if (online === driver.online) return driver;
  return online ? goOnline(tx, caller.id) : updateDriver(tx, caller.id, { online_since: null });
}

/** Locks in the order that batches of fixes do, so that the two cannot deadlock. */
async function lockOnlineDrivers(tx: Change, which: RawBuilder<boolean>): Promise<string[]> {
  const rows = await tx.db
    .selectFrom('drivers')
    .select('user_id')
    .where('online_since', 'is not', null)
    .where(which)
    .orderBy('user_id')
    .forNoKeyUpdate()
    .execute();
  return rows.map((row) => row.user_id);
}

/** A driver whose account is suspended, or signed in nowhere, could not take an offer. */
export async function setLockedOutDriversOffline(tx: Change): Promise<void> {
  const isLockedOut = sql<boolean>`not exists (
    select from sessions join users on users.id = sessions.user_id
    where users.id = drivers.user_id and suspended_at is null)`;
  for (const userId of await lockOnlineDrivers(tx, isLockedOut)) {
    await updateDriver(tx, userId, { online_since: null });
  }
}

export async function setSilentDriversOffline(tx: Change, onTrips: string[]): Promise<void> {
  const isSilent = sql<boolean>`user_id <> all(${onTrips})
    and greatest(online_since, last_fix_at) <= ${earlier(tx.now, SILENT_OFFLINE_AFTER)}`;
  const silent = await lockOnlineDrivers(tx, isSilent);
  for (const userId of silent) {
    await updateDriver(tx, userId, { online_since: null, offline_for_silence: true });
  }
  await notify(tx, ...silent.map(driverNotices.fellSilent));
}
