import { LIVE, rideRefusals } from '@island-ride/core/rides';
import { type RawBuilder, sql, type UpdateObject } from 'kysely';
import type { Change } from '../../../change';
import type { Tables } from '../../../db';
import { changed } from '../../../realtime';
import { deleteQuotingNotifications } from '../../notifications';
import { endAsCancelled } from '../cancelling';
import { takeDispatchTurn } from '../dispatch/step';
import { rideReference } from '../reading';
import { dropReservation } from '../reservations';
import { dispatchDue } from '../signals';

/** A condition on `rides`. */
type Which = RawBuilder<boolean>;

const takenBy = (userId: string): Which => sql`rider_id = ${userId}`;
const drivenBy = (userId: string): Which => sql`driver_id = ${userId}`;
const involving = (userId: string): Which => sql`(${takenBy(userId)} or ${drivenBy(userId)})`;

/** What is left is a ride's amounts, distance and date. */
const NOBODY_NOWHERE = {
  passenger: null,
  pickup: null,
  dropoff: null,
  note: '',
  flight_number: '',
  skipped_drivers: [],
};

/** Cancels the rides booked ahead, and refuses while one is live. */
async function closeRides(tx: Change, which: Which): Promise<void> {
  await takeDispatchTurn(tx);
  const open = await tx.db
    .selectFrom('rides')
    .selectAll()
    .where(which)
    .where('ended_at', 'is', null)
    .orderBy('seq')
    .forNoKeyUpdate()
    .execute();
  const live = open.find((ride) => LIVE.includes(ride.status));
  if (live) throw rideRefusals.RIDE_IS_LIVE({ reference: rideReference(live) });
  for (const ride of open) await endAsCancelled(tx, ride, 'operator', null);
}

/** Both sides' words go, since each side names the other. Returns how many rides there were. */
async function anonymise(
  tx: Change,
  which: Which,
  fields: UpdateObject<Tables, 'rides'>,
): Promise<number> {
  const rides = await tx.db
    .selectFrom('rides')
    .select(['id', 'rider_id', 'driver_id'])
    .where(which)
    .where('ended_at', 'is not', null)
    .orderBy('seq')
    .forNoKeyUpdate()
    .execute();
  if (rides.length === 0) return 0;
  const ids = rides.map((ride) => ride.id);
  const ofThese = sql<boolean>`ride_id = any(${ids})`;

  await tx.db.deleteFrom('fixes').where(ofThese).execute();
  await tx.db.deleteFrom('chat_messages').where(ofThese).execute();
  await tx.db.updateTable('ratings').set({ comment: '' }).where(ofThese).execute();
  await deleteQuotingNotifications(tx, ids);
  await tx.db
    .updateTable('rides')
    .set({ ...fields, cancel_reason: null, version: sql`version + 1` })
    .where(sql<boolean>`id = any(${ids})`)
    .execute();

  tx.publish('operator', changed('rides'));
  for (const member of new Set(rides.flatMap((ride) => [ride.rider_id, ride.driver_id]))) {
    if (member) tx.publish(`user:${member}`, changed('rides'));
  }
  return rides.length;
}

/**
 * Takes a person out of every ride that they took or drove. Their user row must be locked already,
 * and deleted afterwards, which takes their offers, blocks and notifications with it.
 */
export async function eraseRidesOf(tx: Change, userId: string): Promise<void> {
  await takeDispatchTurn(tx);
  // Locked before the check for live rides, so that none of them can be accepted after it.
  const heldForThem = await tx.db
    .selectFrom('rides')
    .selectAll()
    .where('ended_at', 'is', null)
    .where(
      sql<boolean>`(reserved_by = ${userId}
        or id = (select ride_id from assignments where open and assignments.driver_id = ${userId}))`,
    )
    .orderBy('seq')
    .forNoKeyUpdate()
    .execute();
  await closeRides(tx, involving(userId));
  for (const ride of heldForThem) if (ride.reserved_by) await dropReservation(tx, ride);
  tx.signal(dispatchDue, null);

  await anonymise(tx, takenBy(userId), { ...NOBODY_NOWHERE, rider_id: null });
  await anonymise(tx, drivenBy(userId), { driver_id: null });
  await sql`
    update rides set skipped_drivers = array_remove(skipped_drivers, ${userId})
    where skipped_drivers <> '{}' and skipped_drivers @> array[${userId}::uuid]`.execute(tx.db);
}

/**
 * Erases someone with no account, whom the desk or a rider booked for, by their number in E.164.
 * Returns how many rides named them.
 */
export async function eraseRidesOfCaller(tx: Change, phone: string): Promise<number> {
  const theirs: Which = sql`passenger ->> 'phone' = ${phone} and passenger is not null`;
  await closeRides(tx, theirs);
  return anonymise(tx, theirs, NOBODY_NOWHERE);
}
