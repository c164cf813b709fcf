import type { User } from '@island-ride/core/accounts';
import type { Change } from '../../change';
import type { Db } from '../../db';
import { deleteAccount, exportAccount } from '../accounts';
import { exportChangesTo, forgetChangesTo } from '../audit';
import { findDriver } from '../drivers';
import { exportJourneys } from '../journeys';
import { exportNotifications } from '../notifications';
import { eraseRidesOf, eraseRidesOfCaller, exportRides } from '../rides';
import { eraseSafetyOfCaller, exportSafety } from '../safety';
import { eraseOrders, exportOrders } from '../store';
import { eraseTourBookings, exportTourBookings } from '../tours';
import {
  accountObstacles,
  callerObstacles,
  raisedMeanwhile,
  tourObstacle,
  waitFor,
} from './obstacles';

// Whatever a feature stores about a person is exported and erased from this file.

/** It leaves out what was booked under their phone number, which anybody could claim as theirs. */
export async function exportPerson(db: Db, { id, language }: User): Promise<object> {
  return {
    ...(await exportAccount(db, id)),
    driver: await findDriver(db, id),
    ...(await exportRides(db, id)),
    ...(await exportJourneys(db, id)),
    ...(await exportSafety(db, id)),
    tourBookings: await exportTourBookings(db, id),
    orders: await exportOrders(db, { userId: id }),
    notifications: await exportNotifications(db, id),
    changesByTheOffice: await exportChangesTo(db, id, language),
  };
}

/** The user is locked, so they can book nothing meanwhile. The rest goes with their row. */
export async function erasePerson(tx: Change, userId: string): Promise<void> {
  waitFor(await accountObstacles(tx.db, userId));
  await eraseRidesOf(tx, userId);
  waitFor(await raisedMeanwhile(tx.db, userId));
  const paidMeanwhile = await eraseTourBookings(tx, userId);
  waitFor(paidMeanwhile.map(tourObstacle));
  await eraseOrders(tx, { userId });
  await forgetChangesTo(tx, userId);
  await deleteAccount(tx, userId);
}

/** Returns how many bookings were under the number. */
export async function eraseCaller(tx: Change, phone: string): Promise<number> {
  waitFor(await callerObstacles(tx.db, phone));
  // First, since it finds its rides by the number.
  await eraseSafetyOfCaller(tx, phone);
  return (await eraseRidesOfCaller(tx, phone)) + (await eraseOrders(tx, { phone }));
}
