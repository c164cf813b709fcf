import { hasProfile } from '@island-ride/core/accounts';
import { isSameVehicle } from '@island-ride/core/drivers';
import type { Translated } from '@island-ride/core/language';
import {
  type DriverDetails,
  type ListedDriver,
  type NewDriver,
  operatorRefusals,
} from '@island-ride/core/operator';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import { editProfile, findOrCreateUser, lockUser } from '../accounts';
import { differences, logChange } from '../audit';
import { changeVehicle, enrolDriver, lockDriver, setDriverStatus, type Verdict } from '../drivers';
import { readWork } from '../rides';
import { findListedDriver, readListedDriver } from './driverList';

const DEEDS: Record<Verdict, Translated<string>> = {
  approved: { en: 'Approved a driver', es: 'Aprobó a un conductor' },
  rejected: { en: 'Rejected a driver', es: 'Rechazó a un conductor' },
  suspended: { en: 'Suspended a driver', es: 'Suspendió a un conductor' },
  retired: { en: 'Deleted a driver', es: 'Eliminó a un conductor' },
};

export async function judgeDriver(
  tx: Change,
  operator: Caller,
  userId: string,
  verdict: Verdict,
): Promise<ListedDriver> {
  await lockUser(tx, userId);
  const driver = await readListedDriver(tx.db, userId);
  if (driver.status === verdict) return driver;
  await logChange(tx, operator, { summary: DEEDS[verdict], personId: userId });
  return { ...driver, ...(await setDriverStatus(tx, userId, verdict)) };
}

export async function addDriver(
  tx: Change,
  operator: Caller,
  { email, fullName, phone, ...vehicle }: NewDriver,
): Promise<ListedDriver> {
  const user = await findOrCreateUser(tx, email);
  const listed = await findListedDriver(tx.db, user.id);
  if (listed?.approved && isSameVehicle(listed, vehicle)) return listed;
  if (listed) throw operatorRefusals.ALREADY_A_DRIVER();

  if (!hasProfile(user)) await editProfile(tx, user.id, { fullName, phone });
  // Someone who was deleted and comes back still has their old vehicle.
  await changeVehicle(tx, await enrolDriver(tx, user.id, vehicle), vehicle, readWork);
  await setDriverStatus(tx, user.id, 'approved');
  await logChange(tx, operator, {
    summary: { en: 'Added a driver', es: 'Añadió a un conductor' },
    personId: user.id,
  });
  return readListedDriver(tx.db, user.id);
}

export async function editDriver(
  tx: Change,
  operator: Caller,
  { userId, ...edit }: Partial<DriverDetails> & { userId: string },
): Promise<ListedDriver> {
  await lockUser(tx, userId);
  const before = await readListedDriver(tx.db, userId);
  const changes = differences(before, edit);
  if (changes.length === 0) return before;

  const driver = { ...before, ...edit };
  await editProfile(tx, userId, edit);
  await changeVehicle(tx, await lockDriver(tx, userId), driver, readWork);
  await logChange(tx, operator, {
    summary: { en: 'Edited a driver', es: 'Editó a un conductor' },
    personId: userId,
    changes,
  });
  return driver;
}
