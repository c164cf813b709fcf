import { fromCents } from '@island-ride/core/money';
import type { Page, PageRequest } from '@island-ride/core/protocol';
import { iso } from '@island-ride/core/time';
import { cancelDeadline, type TourBooking } from '@island-ride/core/tours';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import { type Db, newestFirst, notFound, type Tables } from '../../db';
import { OUTLINE, type OutlineRow, toOutline } from './catalogue';
import type { SlotRow } from './slots';

export type BookingRow = Selectable<Tables['tour_bookings']> &
  Pick<SlotRow, 'tour_id' | 'starts_at'> &
  OutlineRow;

export type Bookings = SelectQueryBuilder<
  Tables,
  'tour_bookings' | 'tour_slots' | 'tours',
  BookingRow
>;

export function toBooking(row: BookingRow): TourBooking {
  return {
    id: row.id,
    reference: `T${row.seq}`,
    userId: row.user_id,
    slotId: row.slot_id,
    tour: toOutline(row.tour_id, row),
    startsAt: iso(row.starts_at),
    people: row.people,
    pricePerPerson: fromCents(row.price_cents),
    total: fromCents(row.price_cents * row.people),
    status: row.status,
    paymentMethod: row.payment_method,
    paymentState: row.payment_state,
    cancelUntil: iso(cancelDeadline(row.starts_at, row.was_moved)),
    cancelledBy: row.cancelled_by,
    cancelReason: row.cancel_reason,
    checkedIn: row.checked_in,
    createdAt: iso(row.created_at),
  };
}

export function bookings(db: Db): Bookings {
  return db
    .selectFrom('tour_bookings')
    .innerJoin('tour_slots', 'tour_slots.id', 'slot_id')
    .innerJoin('tours', 'tours.id', 'tour_id')
    .selectAll('tour_bookings')
    .select(['tour_id', 'starts_at', ...OUTLINE]);
}

export function listBookings(
  all: Bookings,
  userId: string,
  request: PageRequest,
): Promise<Page<TourBooking>> {
  return newestFirst(all.where('user_id', '=', userId), 'tour_bookings.seq', request, toBooking);
}

/** With `userId`, somebody else's booking is not found. */
export async function readBooking(db: Db, id: string, userId?: string): Promise<TourBooking> {
  const row = await bookings(db)
    .where((eb) => eb.and({ 'tour_bookings.id': id, user_id: userId }))
    .executeTakeFirstOrThrow(notFound);
  return toBooking(row);
}
