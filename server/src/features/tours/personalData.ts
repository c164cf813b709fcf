import type { TourBooking } from '@island-ride/core/tours';
import type { Change } from '../../change';
import type { Db } from '../../db';
import { bookings, toBooking } from './reading';
import { announceBookings, lockBookings } from './writing';

export async function exportTourBookings(db: Db, userId: string): Promise<TourBooking[]> {
  const rows = await bookings(db)
    .where('user_id', '=', userId)
    .orderBy('tour_bookings.seq')
    .execute();
  return rows.map(toBooking);
}

/** Money is owed back, or would be as soon as the booking was cancelled. */
function holdsMoney({ status, paymentState }: TourBooking): boolean {
  return paymentState === 'refund_due' || (paymentState === 'paid' && status === 'confirmed');
}

export async function tourBookingsBlockingDeletion(db: Db, userId: string): Promise<TourBooking[]> {
  return (await exportTourBookings(db, userId)).filter(holdsMoney);
}

/**
 * Deletes the bookings of a user who is locked, which releases their seats. If any holds money,
 * it deletes nothing and returns those.
 */
export async function eraseTourBookings(tx: Change, userId: string): Promise<TourBooking[]> {
  const own = bookings(tx.db).where('user_id', '=', userId);
  // Seats go back to several slots, so those are taken whole and in order first.
  await own.orderBy('slot_id').forUpdate('tour_slots').execute();
  const held = await lockBookings(own);
  const blocking = held.filter(holdsMoney);
  if (blocking.length > 0) return blocking;
  await tx.db.deleteFrom('tour_bookings').where('user_id', '=', userId).execute();
  announceBookings(tx, held);
  return [];
}
