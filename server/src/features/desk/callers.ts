import type { CallerRide } from '@island-ride/core/desk';
import type { Ride } from '@island-ride/core/rides';
import { sql } from 'kysely';
import type { Caller } from '../../caller';
import { change } from '../../change';
import type { Db } from '../../db';
import type { Call } from '../../http';
import type { Services } from '../../services';
import { once } from '../accounts';
import { bookRide, logDeed, readRide, selectRides, toRide } from '../rides';

export function bookForCaller(
  services: Services,
  { caller: operator, input, attempt }: Call<CallerRide>,
): Promise<Ride> {
  return change(services, async (tx) => {
    const rideId = await once(tx, attempt, async (id) => {
      const ride = await bookRide(tx, services.router, { ...input, id, riderId: null });
      await logDeed(tx, operator, ride, 'booked');
    });
    return readRide(tx.db, operator, rideId);
  });
}

export async function lastRideFor(db: Db, operator: Caller, phone: string): Promise<Ride | null> {
  const row = await selectRides(db, operator)
    .where('passenger', 'is not', null)
    .where(sql`passenger ->> 'phone'`, '=', phone)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row ? toRide(row, operator) : null;
}
