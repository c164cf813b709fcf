import { paymentAfterCancelling } from '@island-ride/core/payments';
import { type Canceller, type TourBooking, whyNotCancellable } from '@island-ride/core/tours';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import { notFound } from '../../db';
import { changed } from '../../realtime';
import { logChange } from '../audit';
import { notify } from '../notifications';
import { tourNotices } from './notices';
import { lockBooking, lockBookings, openBookings, type TourHooks, updateBookings } from './writing';

interface Cause {
  by: Canceller;
  reason?: string;
}

/** Cancels open bookings that are locked. The database releases their seats. */
async function cancelBookings(
  tx: Change,
  hooks: TourHooks,
  open: TourBooking[],
  { by, reason = '' }: Cause,
): Promise<void> {
  if (open.length === 0) return;
  const cancelled = open.map((booking) => ({
    ...booking,
    status: 'cancelled' as const,
    paymentState: paymentAfterCancelling(booking.paymentState),
    cancelledBy: by,
    cancelReason: reason,
  }));
  for (const state of new Set(cancelled.map(({ paymentState }) => paymentState))) {
    await updateBookings(
      tx,
      cancelled.filter(({ paymentState }) => paymentState === state),
      {
        status: 'cancelled',
        payment_state: state,
        cancelled_by: by,
        cancel_reason: reason,
        checked_in: false,
        remind_at: null,
      },
    );
  }
  await notify(tx, ...cancelled.map(tourNotices.cancelled));
  await hooks.onPlansChanged(tx, cancelled);
}

export async function cancelBooking(
  tx: Change,
  hooks: TourHooks,
  caller: Caller,
  { id, ...cause }: Cause & { id: string },
): Promise<void> {
  const booking = await lockBooking(tx, id);
  if (cause.by === 'rider' && booking.userId !== caller.id) throw notFound();
  if (booking.status === 'cancelled') return;
  const refusal = whyNotCancellable(booking, cause.by, tx.now);
  if (refusal) throw refusal;

  await cancelBookings(tx, hooks, [booking], cause);
  if (cause.by === 'rider') return;
  await logChange(tx, caller, {
    summary: {
      en: `Cancelled booking ${booking.reference}`,
      es: `Canceló la reserva ${booking.reference}`,
    },
    personId: booking.userId,
  });
}

/** Cancels slots that are locked `forUpdate`, with every booking on them. */
export async function cancelSlots(
  tx: Change,
  hooks: TourHooks,
  slotIds: string[],
  reason?: string,
): Promise<void> {
  if (slotIds.length === 0) return;
  const open = await lockBookings(openBookings(tx).where('slot_id', 'in', slotIds));
  await cancelBookings(tx, hooks, open, { by: 'operator', reason });
  await tx.db
    .updateTable('tour_slots')
    .set({ cancelled: true })
    .where('id', 'in', slotIds)
    .execute();
  tx.publish('everyone', changed('tours'));
}
