import type { TourBooking } from '@island-ride/core/tours';
import type { Updateable } from 'kysely';
import pg from 'pg';
import type { Change } from '../../change';
import { notFound, type Tables } from '../../db';
import { changed } from '../../realtime';
import type { TourRow } from './catalogue';
import { type Bookings, bookings, toBooking } from './reading';

/** How features above this one take part in its transactions. */
export interface TourHooks {
  /** Bookings as they now are: cancelled, or with a new start or meeting point. Never empty. */
  onPlansChanged: (tx: Change, bookings: TourBooking[]) => Promise<void>;
}

/** For `catch`: where the database holds a rule, this words its refusal. */
export function onViolation(constraint: string, refuse: () => Error): (error: unknown) => never {
  return (error) => {
    throw error instanceof pg.DatabaseError && error.constraint === constraint ? refuse() : error;
  };
}

export function lockTour(tx: Change, id: string): Promise<TourRow> {
  return tx.db
    .selectFrom('tours')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
}

/**
 * Whatever makes or changes a booking first holds its slot `forKeyShare`. Any number can at once,
 * while moving or cancelling the slot takes it `forUpdate`, and so has all its bookings to itself.
 */
export async function lockBookings(which: Bookings): Promise<TourBooking[]> {
  await which
    .clearSelect()
    .select('slot_id')
    .orderBy('slot_id')
    .forKeyShare('tour_slots')
    .execute();
  const rows = await which.orderBy('tour_bookings.seq').forNoKeyUpdate('tour_bookings').execute();
  return rows.map(toBooking);
}

export async function lockBooking(tx: Change, id: string): Promise<TourBooking> {
  const [booking] = await lockBookings(bookings(tx.db).where('tour_bookings.id', '=', id));
  if (!booking) throw notFound();
  return booking;
}

export function openBookings(tx: Change): Bookings {
  return bookings(tx.db).where('status', '=', 'confirmed');
}

export function announceBookings(tx: Change, touched: TourBooking[]): void {
  tx.publish('operator', changed('tours'));
  for (const { userId } of touched) tx.publish(`user:${userId}`, changed('tours'));
}

/** Writes to bookings that are locked. */
export async function updateBookings(
  tx: Change,
  locked: TourBooking[],
  fields: Updateable<Tables['tour_bookings']>,
): Promise<void> {
  if (locked.length === 0) return;
  const ids = locked.map(({ id }) => id);
  await tx.db
    .updateTable('tour_bookings')
    .set(fields)
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(ids))))
    .execute();
  announceBookings(tx, locked);
}
