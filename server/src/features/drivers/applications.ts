import {
  type Driver,
  driverRefusals,
  type DriverStatus,
  isSameVehicle,
  type Vehicle,
  type Work,
} from '@island-ride/core/drivers';
import type { Change } from '../../change';
import { lockUser, touchAccount, updateUser } from '../accounts';
import { notify } from '../notifications';
import { announceDriver, lockDriver, updateDriver } from './drivers';
import { driverNotices } from './notices';
import type { DriversTable } from './tables';

/** Rides lie above drivers, so `createServer` hands this in. */
export type ReadWork = (at: Pick<Change, 'db' | 'now'>, driverId: string) => Promise<Work>;

/** A retired driver is off the office's list, and stands as one who was rejected. */
export type Verdict = Exclude<DriverStatus, 'pending'> | 'retired';

function toColumns(
  vehicle: Vehicle,
): Pick<DriversTable, 'vehicle_make' | 'vehicle_plate' | 'seats'> {
  return {
    vehicle_make: vehicle.vehicleMake,
    vehicle_plate: vehicle.vehiclePlate,
    seats: vehicle.seats,
  };
}

/** Returns the locked driver, who is left as they are if they have applied before. */
export async function enrolDriver(tx: Change, userId: string, vehicle: Vehicle): Promise<Driver> {
  await lockUser(tx, userId);
  await tx.db
    .insertInto('drivers')
    .values({ user_id: userId, ...toColumns(vehicle) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  touchAccount(tx, userId);
  announceDriver(tx, userId);
  return lockDriver(tx, userId);
}

export async function changeVehicle(
  tx: Change,
  locked: Driver,
  vehicle: Vehicle,
  readWork: ReadWork,
): Promise<void> {
  if (isSameVehicle(locked, vehicle)) return;
  // The rider is looking out for the plate that they were given.
  if ((await readWork(tx, locked.userId)).rideId) throw driverRefusals.DRIVER_ON_TRIP();
  await updateDriver(tx, locked.userId, toColumns(vehicle));
}

export async function applyToDrive(
  tx: Change,
  userId: string,
  vehicle: Vehicle,
  readWork: ReadWork,
): Promise<Driver> {
  const driver = await enrolDriver(tx, userId, vehicle);
  if (isSameVehicle(driver, vehicle) && driver.status !== 'rejected') return driver;
  await changeVehicle(tx, driver, vehicle, readWork);
  const status = driver.status === 'suspended' ? 'suspended' : 'pending';
  return updateDriver(tx, userId, { status, retired: false, online_since: null });
}

/** Tells the driver, and gives their account the role that goes with the verdict. */
export async function setDriverStatus(
  tx: Change,
  userId: string,
  verdict: Verdict,
): Promise<Driver> {
  const [isApproved, retired] = [verdict === 'approved', verdict === 'retired'];
  const { role } = await lockUser(tx, userId);
  const driver = await lockDriver(tx, userId);
  if (driver.status === verdict) return driver;

  await notify(tx, driverNotices.judged(userId, verdict));
  if (role !== 'operator') await updateUser(tx, userId, { role: isApproved ? 'driver' : 'rider' });
  return updateDriver(tx, userId, {
    status: verdict === 'retired' ? 'rejected' : verdict,
    retired,
    ...(!isApproved && { online_since: null }),
  });
}
