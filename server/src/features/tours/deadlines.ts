import type { TourBooking } from '@island-ride/core/tours';
import type { Change } from '../../change';
import { notify } from '../notifications';
import { tourNotices } from './notices';
import { type Bookings, toBooking } from './reading';
import { SLOT_ENDS } from './slots';
import { openBookings, updateBookings } from './writing';

const BATCH = 2000;

/** What another process or request holds is left to it, or to the next sweep. */
async function claim(due: Bookings): Promise<TourBooking[]> {
  const rows = await due
    .limit(BATCH)
    .forNoKeyUpdate(['tour_slots', 'tour_bookings'])
    .skipLocked()
    .execute();
  return rows.map(toBooking);
}

export async function completeEndedTours(tx: Change): Promise<void> {
  const ended = await claim(openBookings(tx).where(SLOT_ENDS, '<=', tx.now));
  await updateBookings(tx, ended, { status: 'completed', remind_at: null });
  await notify(tx, ...ended.map(tourNotices.completed));
}

export async function remindGuests(tx: Change): Promise<void> {
  const due = await claim(
    openBookings(tx).where('remind_at', '<=', tx.now).where('starts_at', '>', tx.now),
  );
  await updateBookings(tx, due, { remind_at: null });
  await notify(tx, ...due.map(tourNotices.reminder));
}
