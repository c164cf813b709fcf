import { nextPaymentState, type PaymentRecord } from '@island-ride/core/payments';
import type { Page, SearchRequest } from '@island-ride/core/protocol';
import { type Guest, tourRefusals } from '@island-ride/core/tours';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import { type Db, newestFirst, notFound, type Tables } from '../../db';
import { concerns, hasWordsIn, seqIn } from '../../searching';
import { logChange } from '../audit';
import { acknowledgePayment } from '../payments';
import { type BookingRow, bookings, toBooking } from './reading';
import { lockBooking, updateBookings } from './writing';

type GuestRow = BookingRow & { full_name: string; phone: string };

/** Seven digits alone are a phone number, and three are the start of one. */
const MEANT_AS_REFERENCE = /t|^#?\d{4,6}$/i;

function guests(
  db: Db,
): SelectQueryBuilder<Tables, 'tour_bookings' | 'tour_slots' | 'tours' | 'users', GuestRow> {
  return bookings(db).innerJoin('users', 'users.id', 'user_id').select(['full_name', 'phone']);
}

function toGuest(row: GuestRow): Guest {
  return { ...toBooking(row), fullName: row.full_name, phone: row.phone };
}

export async function readGuest(db: Db, id: string): Promise<Guest> {
  return toGuest(
    await guests(db).where('tour_bookings.id', '=', id).executeTakeFirstOrThrow(notFound),
  );
}

export async function guestsOf(db: Db, slotId: string): Promise<Guest[]> {
  const rows = await guests(db)
    .where('slot_id', '=', slotId)
    .where((eb) => eb('status', '<>', 'cancelled').or('payment_state', '<>', 'pending'))
    .orderBy((eb) => eb('status', '=', 'cancelled'))
    .orderBy((eb) => eb.fn('lower', ['full_name']))
    .orderBy('tour_bookings.seq')
    .execute();
  return rows.map(toGuest);
}

/** A plain `false`, where no title has the word, leaves the search to the index of guests. */
async function isInTitle(db: Db, word: string): Promise<RawBuilder<boolean>> {
  const tours = await db
    .selectFrom('tours')
    .select('id')
    .where(hasWordsIn(['title'], word))
    .execute();
  return tours.length > 0 ? sql`tour_id = any(${tours.map(({ id }) => id)})` : sql`false`;
}

export async function findGuests(
  db: Db,
  { search = '', refundDue, ...page }: SearchRequest & { refundDue?: boolean },
): Promise<Page<Guest>> {
  const among = refundDue ? guests(db).where('payment_state', '=', 'refund_due') : guests(db);
  const hasWord = (word: string): Promise<RawBuilder<boolean>> => isInTitle(db, word);
  const seq = MEANT_AS_REFERENCE.test(search) ? seqIn(search, 'T') : null;
  const found =
    seq !== null
      ? among.where('tour_bookings.seq', '=', seq)
      : among.where(await concerns(db, { people: ['tour_bookings.user_id'], hasWord }, search));
  return newestFirst(found, 'tour_bookings.seq', page, toGuest);
}

export async function countTourRefundsDue(db: Db): Promise<number> {
  const { count } = await db
    .selectFrom('tour_bookings')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('payment_state', '=', 'refund_due')
    .executeTakeFirstOrThrow();
  return count;
}

export async function checkIn(
  tx: Change,
  operator: Caller,
  { id, checkedIn }: { id: string; checkedIn: boolean },
): Promise<void> {
  const booking = await lockBooking(tx, id);
  const { reference } = booking;
  if (booking.status === 'cancelled') throw tourRefusals.TOUR_BOOKING_CANCELLED();
  if (booking.checkedIn === checkedIn) return;
  await updateBookings(tx, [booking], { checked_in: checkedIn });
  await logChange(tx, operator, {
    summary: checkedIn
      ? { en: `Checked in ${reference}`, es: `Registró la llegada de ${reference}` }
      : { en: `Undid the check-in of ${reference}`, es: `Anuló la llegada de ${reference}` },
    personId: booking.userId,
  });
}

export async function recordPayment(
  tx: Change,
  operator: Caller,
  { id, paymentState, paymentMethod }: PaymentRecord & { id: string },
): Promise<void> {
  const booking = await lockBooking(tx, id);
  if (booking.paymentState === paymentState) return;
  if (nextPaymentState(booking) !== paymentState) {
    throw paymentState === 'paid'
      ? tourRefusals.TOUR_BOOKING_CANCELLED()
      : tourRefusals.NO_TOUR_REFUND_DUE();
  }
  await updateBookings(tx, [booking], {
    payment_state: paymentState,
    payment_method: paymentMethod,
  });
  await acknowledgePayment(tx, operator, {
    ...booking,
    paymentState,
    targetType: 'tour',
    targetId: id,
  });
}
