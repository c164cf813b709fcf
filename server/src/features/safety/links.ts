import { randomBytes } from 'node:crypto';
import { refusals } from '@island-ride/core/protocol';
import { safetyRefusals, SharedTrip, type TripLink } from '@island-ride/core/safety';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import type { Db } from '../../db';
import { changed } from '../../realtime';
import type { Services } from '../../services';
import type { Settings } from '../../settings';
import { currentLeg, lockRideAs, readRide, selectRides, toRide } from '../rides';

const Shareable = SharedTrip.get('status');

/** The token follows the `#`, which a browser sends to no server, proxy or referred site. */
export function toLink({ publicUrl }: Settings, token: string | undefined): TripLink {
  return { url: token ? new URL(`/app/follow#token=${token}`, publicUrl).href : null };
}

export async function readToken(db: Db, rider: Caller, id: string): Promise<string | undefined> {
  if ((await readRide(db, rider, id)).riderId !== rider.id) throw refusals.FORBIDDEN();
  const query = db.selectFrom('trip_links').select('token').where('ride_id', '=', id);
  return (await query.executeTakeFirst())?.token;
}

export async function shareTrip(tx: Change, rider: Caller, rideId: string): Promise<string> {
  const { ride } = await lockRideAs(tx, rider, rideId, ['rider']);
  if (!Shareable.allows(ride.status)) throw safetyRefusals.NO_TRIP_TO_SHARE();
  const { token } = await tx.db
    .insertInto('trip_links')
    .values({
      ride_id: rideId,
      user_id: rider.id,
      // Hex, since messaging apps leave a final "-" or "_" out of a link.
      token: randomBytes(16).toString('hex'),
      created_at: tx.now,
    })
    .onConflict((shared) => shared.column('ride_id').doUpdateSet({ user_id: rider.id }))
    .returning('token')
    .executeTakeFirstOrThrow();
  tx.publish(`user:${rider.id}`, changed('safety'));
  return token;
}

export async function withdrawLink(tx: Change, rider: Caller, rideId: string): Promise<void> {
  await lockRideAs(tx, rider, rideId, ['rider']);
  await tx.db.deleteFrom('trip_links').where('ride_id', '=', rideId).execute();
  tx.publish(`user:${rider.id}`, changed('safety'));
}

const firstName = ({ fullName }: { fullName: string }): string => fullName.replace(/\s.*/s, '');

export async function followTrip(
  { db, router }: Services,
  token: string,
): Promise<SharedTrip | null> {
  const query = db.selectFrom('trip_links').selectAll().where('token', '=', token);
  const link = await query.executeTakeFirst();
  if (!link) return null;

  const sharer = { id: link.user_id, role: 'rider' } as const;
  const row = selectRides(db, sharer).where('id', '=', link.ride_id);
  const ride = toRide(await row.executeTakeFirstOrThrow(), sharer);
  const { status, rider, driver, pickup, dropoff } = ride;
  if (!Shareable.allows(status) || !rider || !driver || !pickup || !dropoff) return null;
  return {
    status,
    riderName: firstName(rider),
    driverName: firstName(driver),
    vehicleMake: driver.vehicleMake,
    vehiclePlate: driver.vehiclePlate,
    position: ride.driverPosition,
    pickup,
    dropoff,
    leg: currentLeg(router, ride),
  };
}

export async function purgeLinks(db: Db): Promise<void> {
  await db
    .deleteFrom('trip_links')
    .using('rides')
    .whereRef('rides.id', '=', 'ride_id')
    .where('ended_at', 'is not', null)
    .execute();
}
