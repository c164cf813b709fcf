import { type Obstacle, refusalFor } from '@island-ride/core/privacy';
import { LIVE } from '@island-ride/core/rides';
import type { TourBooking } from '@island-ride/core/tours';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../../db';
import { isLastOperator } from '../operator';
import { rideReference } from '../rides';
import { hasOpenIncident } from '../safety';
import { ordersBlockingDeletion } from '../store';
import { tourBookingsBlockingDeletion } from '../tours';

/** Refuses the deletion for the first obstacle, if there is one. */
export function waitFor([first]: Obstacle[]): void {
  if (first) throw refusalFor(first);
}

async function unfinishedRides(db: Db, theirs: RawBuilder<boolean>): Promise<Obstacle[]> {
  const rides = db.selectFrom('rides').select(['id', 'seq']).where(theirs).orderBy('seq');
  const waitingFor = async (why: Obstacle['why'], which: typeof rides): Promise<Obstacle[]> =>
    (await which.execute()).map((ride) => ({ why, id: ride.id, reference: rideReference(ride) }));
  const live = rides.where('ended_at', 'is', null).where('status', 'in', LIVE);
  return [
    ...(await waitingFor('WAITS_FOR_RIDE', live)),
    ...(await waitingFor('WAITS_FOR_INCIDENT', rides.where(hasOpenIncident()))),
  ];
}

async function unfinishedOrders(
  ...whose: Parameters<typeof ordersBlockingDeletion>
): Promise<Obstacle[]> {
  return (await ordersBlockingDeletion(...whose)).map(({ why, order: { id, reference } }) => ({
    why: why === 'under_way' ? 'WAITS_FOR_ORDER' : 'WAITS_FOR_ORDER_REFUND',
    id,
    reference,
  }));
}

export function tourObstacle({ id, reference }: TourBooking): Obstacle {
  return { why: 'WAITS_FOR_TOUR_REFUND', id, reference };
}

export async function accountObstacles(db: Db, userId: string): Promise<Obstacle[]> {
  return [
    ...((await isLastOperator(db, userId)) ? [{ why: 'LAST_OPERATOR', id: userId } as const] : []),
    ...(await unfinishedRides(db, sql`${userId} in (rider_id, driver_id)`)),
    ...(await unfinishedOrders(db, { userId })),
    ...(await tourBookingsBlockingDeletion(db, userId)).map(tourObstacle),
  ];
}

export async function callerObstacles(db: Db, phone: string): Promise<Obstacle[]> {
  return [
    ...(await unfinishedRides(db, sql`passenger ->> 'phone' = ${phone}`)),
    ...(await unfinishedOrders(db, { phone })),
  ];
}

/** For when a person's rides are locked and no longer name them, so that no more can be raised. */
export function raisedMeanwhile(db: Db, userId: string): Promise<Obstacle[]> {
  return unfinishedRides(db, hasOpenIncident(userId));
}
