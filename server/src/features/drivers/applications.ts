import {
  type Driver,
  driverRefusals,
  type DriverStatus,
  type Vehicle,
  type Work,
} from '@island-ride/core/drivers';
import type { Change } from '../../change';
import { lockUser, touchAccount, updateUser } from '../accounts';
import { notify } from '../notifications';
import { announceDriver, lockDriver, updateDriver } from './drivers';
import { driverNotices } from './notices';

/** Rides lie above drivers, so `createServer` hands this in. */
export type ReadWork = (at: Pick<Change, 'db' | 'now'>, driverId: string) => Promise<Work>;

function isSameVehicle(one: Vehicle, other: Vehicle): boolean {
  return (
    one.vehicleMake === other.vehicleMake &&
    one.vehiclePlate === other.vehiclePlate &&
    one.seats === other.seats
  );
}

export async function applyToDrive(
  tx: Change,
  userId: string,
  vehicle: Vehicle,
  readWork: ReadWork,
): Promise<Driver> {
  const fields = {
    vehicle_make: vehicle.vehicleMake,
    vehicle_plate: vehicle.vehiclePlate,
    seats: vehicle.seats,
  };
  await tx.db
    .insertInto('drivers')
    .values({ user_id: userId, ...fields })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  touchAccount(tx, userId);
  announceDriver(tx, userId);

  const driver = await lockDriver(tx, userId);
  if (isSameVehicle(driver, vehicle) && driver.status !== 'rejected') return driver;
  // The rider is looking out for the plate that they were given.
  if ((await readWork(tx, userId)).rideId) throw driverRefusals.DRIVER_ON_TRIP();
  const status = driver.status === 'suspended' ? 'suspended' : 'pending';
  return updateDriver(tx, userId, { ...fields, status, online_since: null });
}

export async function setDriverStatus(
  tx: Change,
  userId: string,
  status: DriverStatus,
): Promise<Driver> {
  const isApproved = status === 'approved';
  const { role } = await lockUser(tx, userId);
  const driver = await lockDriver(tx, userId);
  if (driver.status === status) return driver;

  if (status !== 'pending') await notify(tx, driverNotices.judged(userId, status));
  if (role !== 'operator') await updateUser(tx, userId, { role: isApproved ? 'driver' : 'rider' });
  return updateDriver(tx, userId, isApproved ? { status } : { status, online_since: null });
}
