import { randomUUID } from 'node:crypto';
import {
  type Connection,
  dueAtTour,
  isWalk,
  LONGEST_WAY,
  type NewTourRide,
  type TourRide,
  type TourRideTerms,
} from '@island-ride/core/journeys';
import type { Point } from '@island-ride/core/places';
import { RIDE_MOVES, rideRefusals } from '@island-ride/core/rides';
import { millis } from '@island-ride/core/time';
import { meetingPoint, type TourBooking, tourRefusals } from '@island-ride/core/tours';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import { type Db, notFound, type Tables } from '../../db';
import type { Router } from '../../ports';
import { changed } from '../../realtime';
import { lockUser } from '../accounts';
import { notify } from '../notifications';
import { bookRide, lockRide, readRide } from '../rides';
import { lockTourBooking, readTourBooking } from '../tours';
import { rideInQuestion } from './notices';
import { retimeRide } from './retiming';

type Row = Selectable<Tables['tour_rides']>;

function tourRidesOf(
  db: Db,
  rider: Caller,
): SelectQueryBuilder<Tables, 'tour_rides' | 'rides', Row> {
  return db
    .selectFrom('tour_rides')
    .innerJoin('rides', 'rides.id', 'ride_id')
    .selectAll('tour_rides')
    .where('rider_id', '=', rider.id);
}

function findOwn(db: Db, rider: Caller, id: string): Promise<Row> {
  return tourRidesOf(db, rider).where('tour_rides.id', '=', id).executeTakeFirstOrThrow(notFound);
}

async function toTourRide(db: Db, rider: Caller, row: Row): Promise<TourRide> {
  const passage = await db
    .selectFrom('passages')
    .select('id')
    .where((eb) => eb('to_pier_id', '=', row.ride_id).or('from_pier_id', '=', row.ride_id))
    .executeTakeFirst();
  return {
    id: row.id,
    passageId: passage?.id ?? null,
    booking: await readTourBooking(db, row.booking_id),
    ride: await readRide(db, rider, row.ride_id),
    inQuestion: row.in_question,
  };
}

export async function readTourRide(db: Db, rider: Caller, id: string): Promise<TourRide> {
  return toTourRide(db, rider, await findOwn(db, rider, id));
}

export async function listOpenTourRides(db: Db, rider: Caller): Promise<TourRide[]> {
  const rows = await tourRidesOf(db, rider).where('ended_at', 'is', null).orderBy('seq').execute();
  return Promise.all(rows.map((row) => toTourRide(db, rider, row)));
}

/** Holds the booking still, so that the tour cannot move unnoticed while its ride is timed. */
async function lockTourAsSeen(
  tx: Change,
  rider: Caller,
  bookingId: string,
  startsAt: string,
): Promise<TourBooking> {
  const booking = await lockTourBooking(tx, bookingId);
  if (booking.userId !== rider.id) throw notFound();
  if (booking.status === 'cancelled') throw tourRefusals.TOUR_BOOKING_CANCELLED();
  if (booking.status === 'completed') throw tourRefusals.TOUR_BOOKING_COMPLETED();
  if (booking.startsAt !== startsAt) throw tourRefusals.SLOT_MOVED();
  return booking;
}

export async function bookTourRide(
  tx: Change,
  router: Router,
  rider: Caller,
  { id, bookingId, startsAt, ...wanted }: NewTourRide & { id: string; bookingId: string },
): Promise<void> {
  await lockUser(tx, rider.id);
  const { tour } = await lockTourAsSeen(tx, rider, bookingId, startsAt);
  const ride = await bookRide(tx, router, {
    ...wanted,
    dropoff: meetingPoint(tour),
    riderId: rider.id,
  });
  await tx.db
    .insertInto('tour_rides')
    .values({ id, booking_id: bookingId, ride_id: ride.id })
    .execute();
}

/** A crossing to the meeting point of the rider's coming tour is their ride to it, wherever it was booked from. */
export async function tieToTour(
  tx: Change,
  rider: Caller,
  { leaveAt, arrivesAt, dropoff }: Connection & { dropoff: Point },
  rideIds: string[],
): Promise<void> {
  const coming = await tx.db
    .selectFrom('tour_bookings')
    .innerJoin('tour_slots', 'tour_slots.id', 'slot_id')
    .select('tour_bookings.id')
    .where('user_id', '=', rider.id)
    .where('status', '=', 'confirmed')
    .where('starts_at', '>=', new Date(arrivesAt))
    .orderBy('starts_at')
    .execute();
  for (const { id } of coming) {
    const { tour, startsAt } = await readTourBooking(tx.db, id);
    if (millis(dueAtTour(startsAt)) - millis(leaveAt) > LONGEST_WAY) return;
    if (!isWalk(dropoff, meetingPoint(tour))) continue;

    await lockTourAsSeen(tx, rider, id, startsAt);
    const links = rideIds.map((ride_id) => ({ id: randomUUID(), booking_id: id, ride_id }));
    await tx.db.insertInto('tour_rides').values(links).execute();
    return;
  }
}

export async function keepTourRide(tx: Change, rider: Caller, id: string): Promise<void> {
  await findOwn(tx.db, rider, id);
  await tx.db.updateTable('tour_rides').set('in_question', false).where('id', '=', id).execute();
  tx.publish(`user:${rider.id}`, changed('journeys'));
}

export async function moveTourRide(
  tx: Change,
  router: Router,
  rider: Caller,
  { id, startsAt, ...terms }: TourRideTerms & { id: string },
): Promise<void> {
  await lockUser(tx, rider.id);
  const link = await findOwn(tx.db, rider, id);
  if (!link.in_question) return;
  const ride = await lockRide(tx, link.ride_id);
  if (ride.ended_at) throw rideRefusals.WRONG_RIDE_STATUS({ status: ride.status });
  const { tour } = await lockTourAsSeen(tx, rider, link.booking_id, startsAt);
  await retimeRide(tx, router, rider, ride, { ...terms, dropoff: meetingPoint(tour) });
  await keepTourRide(tx, rider, id);
}

/** Nothing happens to a ride until its rider answers: they may want the taxi all the same. */
export async function askAboutRides(tx: Change, bookings: TourBooking[]): Promise<void> {
  const links = await tx.db
    .updateTable('tour_rides')
    .from('rides')
    .set('in_question', true)
    .whereRef('rides.id', '=', 'ride_id')
    .where('rides.status', 'in', RIDE_MOVES.cancel.from)
    .where((eb) => eb('booking_id', '=', eb.fn.any(eb.val(bookings.map(({ id }) => id)))))
    .returning('booking_id')
    .execute();
  const withRide = new Set(links.map((link) => link.booking_id));
  const asked = bookings.filter(({ id }) => withRide.has(id));
  await notify(tx, ...asked.map(rideInQuestion));
  for (const { userId } of asked) tx.publish(`user:${userId}`, changed('journeys'));
}
