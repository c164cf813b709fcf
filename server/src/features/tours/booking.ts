import { fromCents } from '@island-ride/core/money';
import { refusals } from '@island-ride/core/protocol';
import { iso } from '@island-ride/core/time';
import {
  MAX_OPEN_TOUR_BOOKINGS,
  type NewTourBooking,
  reminderTime,
  type TourBooking,
  tourRefusals,
} from '@island-ride/core/tours';
import { type RawBuilder, sql } from 'kysely';
import { type Change, change } from '../../change';
import { notFound } from '../../db';
import type { Call } from '../../http';
import type { Services } from '../../services';
import { lockUser, once } from '../accounts';
import { closureMessage, refuseIfClosed } from '../closures';
import { notify } from '../notifications';
import { OUTLINE } from './catalogue';
import { tourNotices } from './notices';
import { readBooking, toBooking } from './reading';
import { announceBookings, onViolation } from './writing';

const CLOSURE = closureMessage(sql`tours.island`, sql`tour_slots.starts_at`);

function openBookingsOf(userId: string): RawBuilder<number> {
  return sql`(select count(*) from tour_bookings where user_id = ${userId} and status = 'confirmed')`;
}

/** For a user who is locked. */
async function makeBooking(
  tx: Change,
  { id, userId, slotId, people, ...seen }: NewTourBooking & { id: string; userId: string },
): Promise<TourBooking> {
  const { held, closure, ...slot } = await tx.db
    .selectFrom('tour_slots')
    .innerJoin('tours', 'tours.id', 'tour_id')
    .select(['tour_id', 'starts_at', 'capacity', 'seats_taken', 'cancelled'])
    .select(['active', 'price_cents', ...OUTLINE])
    .select([openBookingsOf(userId).as('held'), CLOSURE.as('closure')])
    .where('tour_slots.id', '=', slotId)
    .forKeyShare('tour_slots')
    .executeTakeFirstOrThrow(notFound);

  const price = fromCents(slot.price_cents * people);
  if (slot.cancelled || !slot.active) throw tourRefusals.SLOT_WITHDRAWN();
  if (slot.starts_at <= tx.now) throw tourRefusals.SLOT_STARTED();
  if (seen.startsAt && seen.startsAt !== iso(slot.starts_at)) throw tourRefusals.SLOT_MOVED();
  if (slot.seats_taken + people > slot.capacity) throw tourRefusals.SLOT_FULL();
  if (seen.total !== price) throw refusals.PRICE_CHANGED({ price });
  if (held >= MAX_OPEN_TOUR_BOOKINGS) {
    throw tourRefusals.TOO_MANY_TOUR_BOOKINGS({ max: MAX_OPEN_TOUR_BOOKINGS });
  }
  refuseIfClosed(slot.island, closure);

  const row = await tx.db
    .insertInto('tour_bookings')
    .values({
      id,
      user_id: userId,
      slot_id: slotId,
      people,
      price_cents: slot.price_cents,
      payment_method: seen.paymentMethod,
      remind_at: reminderTime(slot.starts_at, tx.now),
      created_at: tx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const booking = toBooking({ ...slot, ...row });
  await notify(tx, tourNotices.confirmed(booking));
  announceBookings(tx, [booking]);
  return booking;
}

/** The seats are taken as the transaction commits, so that is where a race for the last is lost. */
export function bookTour(
  services: Services,
  { caller, attempt, input }: Call<NewTourBooking>,
): Promise<TourBooking> {
  return change(services, async (tx) => {
    // Given a key, `once` takes this lock.
    if (!attempt) await lockUser(tx, caller.id);
    let made: TourBooking | undefined;
    const bookingId = await once(tx, attempt, async (id) => {
      made = await makeBooking(tx, { ...input, id, userId: caller.id });
    });
    return made ?? readBooking(tx.db, bookingId);
  }).catch(onViolation('seats_fit', tourRefusals.SLOT_FULL));
}
