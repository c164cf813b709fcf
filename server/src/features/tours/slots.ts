import type { Page } from '@island-ride/core/protocol';
import { atIslandTime, islandDay, iso } from '@island-ride/core/time';
import {
  slotEnds,
  type SlotsRequest,
  type TitledSlot,
  type TourSlot,
} from '@island-ride/core/tours';
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import { type Db, notFound, soonestFirst, type Tables } from '../../db';
import { hasWordsIn } from '../../searching';

export type SlotRow = Selectable<Tables['tour_slots']>;
export type TitledSlotRow = SlotRow & Pick<Tables['tours'], 'title' | 'island' | 'duration_min'>;

/** For a query that joins a slot to its tour. */
export const SLOT_ENDS = sql<Date>`starts_at + duration_min * interval '1 minute'`;

export function toSlot(row: SlotRow): TourSlot {
  return {
    id: row.id,
    tourId: row.tour_id,
    startsAt: iso(row.starts_at),
    capacity: row.capacity,
    seatsTaken: row.seats_taken,
    seatsLeft: row.capacity - row.seats_taken,
    cancelled: row.cancelled,
  };
}

export function toTitledSlot(row: TitledSlotRow): TitledSlot {
  return {
    ...toSlot(row),
    title: row.title,
    endsAt: iso(slotEnds(row.starts_at, row.duration_min)),
  };
}

export function titledSlots(
  db: Db,
): SelectQueryBuilder<Tables, 'tour_slots' | 'tours', TitledSlotRow> {
  return db
    .selectFrom('tour_slots')
    .innerJoin('tours', 'tours.id', 'tour_id')
    .selectAll('tour_slots')
    .select(['title', 'island', 'duration_min']);
}

export async function readSlot(db: Db, id: string): Promise<TitledSlot> {
  return toTitledSlot(
    await titledSlots(db).where('tour_slots.id', '=', id).executeTakeFirstOrThrow(notFound),
  );
}

export function listSlots(
  db: Db,
  now: Date,
  { id, search, from = islandDay(now), ...page }: SlotsRequest & { id?: string },
): Promise<Page<TitledSlot>> {
  const matching = titledSlots(db)
    .where((eb) => eb.and({ tour_id: id }))
    .where(hasWordsIn(['title', 'island'], search));
  const slots = db.selectFrom(matching.as('slots')).selectAll();
  const coming = page.cursor ? slots : slots.where('starts_at', '>=', atIslandTime(from));
  return soonestFirst(coming, 'starts_at', page, toTitledSlot);
}
