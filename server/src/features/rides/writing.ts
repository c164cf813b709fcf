import {
  canMoveRide,
  type Party,
  RIDE_MOVES,
  type RideMove,
  rideRefusals,
} from '@island-ride/core/rides';
import { iso } from '@island-ride/core/time';
import { sql, type UpdateObject } from 'kysely';
import type { Change } from '../../change';
import type { Tables } from '../../db';
import { changed } from '../../realtime';
import { closeAssignments } from './dispatch/offers';
import { dispatchDue, tripEnded } from './signals';
import type { RideRow } from './tables';

type RideFields = UpdateObject<Tables, 'rides'>;

export function announceRides(tx: Change, rides: RideRow[]): void {
  tx.publish('operator', changed('rides'));
  for (const { id, status, version, rider_id, driver_id } of rides) {
    tx.publish(`ride:${id}`, { type: 'status', status, version, at: iso(tx.now) });
    for (const member of [rider_id, driver_id]) {
      if (member) tx.publish(`user:${member}`, changed('rides'));
    }
  }
}

/** Gives each ride a new version, and tells its members. */
async function updateRides<Row extends RideRow>(
  tx: Change,
  locked: Row[],
  fields: RideFields,
): Promise<Row[]> {
  if (locked.length === 0) return [];
  const rides = await tx.db
    .updateTable('rides')
    .set({ ...fields, version: sql`version + 1` })
    .where(
      'id',
      'in',
      locked.map((ride) => ride.id),
    )
    .returningAll()
    .execute();
  announceRides(tx, rides);
  for (const { reserved_by } of [...locked, ...rides]) {
    if (reserved_by) tx.publish(`user:${reserved_by}`, changed('rides'));
  }
  return rides as Row[];
}

export async function updateRide<Row extends RideRow>(
  tx: Change,
  locked: Row,
  fields: RideFields,
): Promise<Row> {
  const [ride = locked] = await updateRides(tx, [locked], fields);
  return ride;
}

interface Moving {
  move: RideMove;
  by: Party | 'dispatch';
}

export function checkMove({ status }: RideRow, { move, by }: Moving): void {
  if (!canMoveRide(status, move, by)) throw rideRefusals.WRONG_RIDE_STATUS({ status });
}

/** Makes a move from the status table. A ride that ends frees whichever driver held it. */
export async function moveRides<Row extends RideRow>(
  tx: Change,
  locked: Row[],
  moving: Moving,
  fields: RideFields = {},
): Promise<Row[]> {
  for (const ride of locked) checkMove(ride, moving);
  const status = RIDE_MOVES[moving.move].to;
  const rides = await updateRides(tx, locked, {
    reserved_by: null,
    remind_at: null,
    ...fields,
    status,
  });

  const ended = rides.filter((ride) => ride.ended_at);
  await closeAssignments(
    tx,
    ended.map((ride) => ride.id),
    'withdrawn',
  );
  for (const { id, driver_id } of ended) {
    if (driver_id) tx.signal(tripEnded, { rideId: id, driverId: driver_id });
    tx.signal(dispatchDue, null);
  }
  return rides;
}

export async function moveRide<Row extends RideRow>(
  tx: Change,
  locked: Row,
  moving: Moving,
  fields: RideFields,
): Promise<Row> {
  const [ride = locked] = await moveRides(tx, [locked], moving, fields);
  return ride;
}
