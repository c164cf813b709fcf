import { formatDayAndTime, type Translated } from '@island-ride/core/language';
import type { Island } from '@island-ride/core/places';
import { Refusal } from '@island-ride/core/protocol';
import { iso } from '@island-ride/core/time';
import {
  type BySlot,
  type NewSlot,
  reminderTime,
  type Series,
  seriesStarts,
  slotEnds,
  tourRefusals,
  type TourSlot,
} from '@island-ride/core/tours';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import { notFound } from '../../db';
import { changed } from '../../realtime';
import { differences, logChange } from '../audit';
import { checkIslandOpen } from '../closures';
import { notify } from '../notifications';
import { cancelSlots } from './cancelling';
import { tourNotices } from './notices';
import { type TitledSlotRow, titledSlots, toSlot } from './slots';
import {
  lockBookings,
  lockTour,
  onViolation,
  openBookings,
  type TourHooks,
  updateBookings,
} from './writing';

const refuseTwin = onViolation('one_slot_at_a_time', tourRefusals.SLOT_EXISTS);

function deed(
  verb: Translated<string>,
  { title, starts_at }: Pick<TitledSlotRow, 'title' | 'starts_at'>,
): Translated<string> {
  return {
    en: `${verb.en} the slot of “${title}” on ${formatDayAndTime(starts_at, 'en')}`,
    es: `${verb.es} la salida de «${title}» del ${formatDayAndTime(starts_at, 'es')}`,
  };
}

async function checkStart(tx: Change, island: Island, startsAt: string): Promise<void> {
  if (new Date(startsAt) <= tx.now) throw tourRefusals.SLOT_IN_PAST();
  await checkIslandOpen(tx.db, island, startsAt);
}

function lockSlot(tx: Change, { id, slotId }: BySlot): Promise<TitledSlotRow> {
  return titledSlots(tx.db)
    .where((eb) => eb.and({ 'tour_slots.id': slotId, tour_id: id }))
    .forUpdate('tour_slots')
    .executeTakeFirstOrThrow(notFound);
}

function checkNotEnded(slot: TitledSlotRow, now: Date): void {
  if (slotEnds(slot.starts_at, slot.duration_min) <= now) throw tourRefusals.SLOT_ENDED();
}

export async function addSlot(
  tx: Change,
  operator: Caller,
  { id, startsAt, capacity }: NewSlot & { id: string },
): Promise<TourSlot> {
  const { title, island } = await lockTour(tx, id);
  await checkStart(tx, island, startsAt);
  const slot = await tx.db
    .insertInto('tour_slots')
    .values({ tour_id: id, starts_at: new Date(startsAt), capacity })
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(refuseTwin);
  await logChange(tx, operator, {
    summary: deed({ en: 'Added', es: 'Añadió' }, { ...slot, title }),
  });
  tx.publish('everyone', changed('tours'));
  return toSlot(slot);
}

export async function addSeries(
  tx: Change,
  operator: Caller,
  { id, capacity, ...series }: Series & { id: string },
): Promise<{ added: number; skipped: number }> {
  const starts = seriesStarts(series, tx.now);
  if (starts instanceof Refusal) throw starts;
  const { title } = await lockTour(tx, id);
  const { length: added } = await tx.db
    .insertInto('tour_slots')
    .values(starts.map((starts_at) => ({ tour_id: id, starts_at, capacity })))
    .onConflict((twin) => twin.doNothing())
    .returning('id')
    .execute();
  if (added > 0) {
    await logChange(tx, operator, {
      summary: {
        en: `Added a series of slots (${added}) to “${title}”`,
        es: `Añadió una serie de salidas (${added}) a «${title}»`,
      },
    });
    tx.publish('everyone', changed('tours'));
  }
  return { added, skipped: starts.length - added };
}

export async function editSlot(
  tx: Change,
  hooks: TourHooks,
  operator: Caller,
  { id, slotId, ...edit }: Partial<NewSlot> & BySlot,
): Promise<TourSlot> {
  const slot = await lockSlot(tx, { id, slotId });
  const { startsAt = iso(slot.starts_at), capacity = slot.capacity } = edit;
  const isMove = startsAt !== iso(slot.starts_at);
  if (slot.cancelled) throw tourRefusals.SLOT_WITHDRAWN();
  checkNotEnded(slot, tx.now);
  if (capacity < slot.seats_taken) {
    throw tourRefusals.CAPACITY_BELOW_SEATS_TAKEN({ seatsTaken: slot.seats_taken });
  }
  if (isMove) await checkStart(tx, slot.island, startsAt);

  const fields = { starts_at: new Date(startsAt), capacity };
  await tx.db
    .updateTable('tour_slots')
    .set(fields)
    .where('id', '=', slotId)
    .execute()
    .catch(refuseTwin);
  const moved = isMove ? await lockBookings(openBookings(tx).where('slot_id', '=', slotId)) : [];
  if (moved.length > 0) {
    await updateBookings(tx, moved, { was_moved: true, remind_at: reminderTime(startsAt, tx.now) });
    await notify(tx, ...moved.map(tourNotices.moved));
    await hooks.onPlansChanged(tx, moved);
  }
  await logChange(tx, operator, {
    summary: deed({ en: 'Edited', es: 'Editó' }, slot),
    changes: differences(toSlot(slot), edit),
  });
  tx.publish('everyone', changed('tours'));
  return toSlot({ ...slot, ...fields });
}

/** The slots must be locked. Returns how many went. */
export async function deleteUnbookedSlots(
  tx: Change,
  which: { id: string } | { tour_id: string },
): Promise<number> {
  const { numDeletedRows } = await tx.db
    .deleteFrom('tour_slots')
    .where((eb) => eb.and(which))
    .where((eb) =>
      eb.not(eb.exists(eb.selectFrom('tour_bookings').whereRef('slot_id', '=', 'tour_slots.id'))),
    )
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}

/** One that was ever booked is cancelled instead, so that its guests keep their receipts. */
export async function deleteSlot(
  tx: Change,
  hooks: TourHooks,
  operator: Caller,
  { reason, ...which }: BySlot & { reason?: string },
): Promise<void> {
  const slot = await lockSlot(tx, which);
  if (slot.cancelled) return;
  if (await deleteUnbookedSlots(tx, { id: slot.id })) {
    tx.publish('everyone', changed('tours'));
    return logChange(tx, operator, { summary: deed({ en: 'Deleted', es: 'Eliminó' }, slot) });
  }
  checkNotEnded(slot, tx.now);
  await cancelSlots(tx, hooks, [slot.id], reason);
  await logChange(tx, operator, { summary: deed({ en: 'Cancelled', es: 'Canceló' }, slot) });
}
