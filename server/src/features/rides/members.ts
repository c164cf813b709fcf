import { refusals } from '@island-ride/core/protocol';
import type { Party } from '@island-ride/core/rides';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import { type Db, notFound } from '../../db';
import type { RideRow } from './tables';

/** What an account is to a ride. An operator on their own trip is its rider or its driver. */
export function partyOf(
  caller: Caller,
  ride: Pick<RideRow, 'rider_id' | 'driver_id'>,
): Party | null {
  if (caller.id === ride.rider_id) return 'rider';
  if (caller.id === ride.driver_id) return 'driver';
  return caller.role === 'operator' ? 'operator' : null;
}

export async function isRideMember(db: Db, caller: Caller, rideId: string): Promise<boolean> {
  const ride = await db
    .selectFrom('rides')
    .select(['rider_id', 'driver_id'])
    .where('id', '=', rideId)
    .executeTakeFirst();
  return ride !== undefined && partyOf(caller, ride) !== null;
}

export function lockRide(tx: Change, rideId: string): Promise<RideRow> {
  return tx.db
    .selectFrom('rides')
    .selectAll()
    .where('id', '=', rideId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
}

/** Locks a ride for one of `allowed`. To anyone who is not a member, it does not exist. */
export async function lockRideAs<Allowed extends Party>(
  tx: Change,
  caller: Caller,
  rideId: string,
  allowed: readonly Allowed[],
): Promise<{ ride: RideRow; party: Allowed }> {
  const ride = await lockRide(tx, rideId);
  const member = partyOf(caller, ride);
  if (!member) throw refusals.NOT_FOUND();
  const party = allowed.find((each) => each === member);
  if (!party) throw refusals.FORBIDDEN();
  return { ride, party };
}

export function otherSide(ride: RideRow, party: 'rider' | 'driver'): string | null {
  return party === 'rider' ? ride.driver_id : ride.rider_id;
}
