import { fromCents } from '@island-ride/core/money';
import type { Island } from '@island-ride/core/places';
import type { Page, SearchRequest } from '@island-ride/core/protocol';
import { atIslandTime, iso } from '@island-ride/core/time';
import type { ListedTour, Tour, TourBooking, TourWithSlots } from '@island-ride/core/tours';
import type { Selectable } from 'kysely';
import { type Db, newestFirst, notFound, type Tables } from '../../db';
import { hasWordsIn } from '../../searching';
import { photoUrlOf } from '../photos';
import { toSlot } from './slots';

const SLOTS_SHOWN = 60;

export type TourRow = Selectable<Tables['tours']>;

/** What a booking shows of its tour. */
export const OUTLINE = [
  'title',
  'island',
  'meet_lat',
  'meet_lon',
  'meet_address',
  'duration_min',
  'photo_id',
] as const;
export type OutlineRow = Pick<TourRow, (typeof OUTLINE)[number]>;

export function toOutline(id: string, row: OutlineRow): TourBooking['tour'] {
  return {
    id,
    title: row.title,
    island: row.island,
    meetLat: row.meet_lat,
    meetLon: row.meet_lon,
    meetAddress: row.meet_address,
    durationMin: row.duration_min,
    photoUrl: photoUrlOf(row.photo_id),
  };
}

export function toTour(row: TourRow): Tour {
  return {
    ...toOutline(row.id, row),
    description: row.description,
    pricePerPerson: fromCents(row.price_cents),
    active: row.active,
    retired: row.retired,
  };
}

interface Filter extends SearchRequest {
  island?: Island;
  active?: boolean;
  retired?: boolean;
}

export function listTours(
  db: Db,
  now: Date,
  { island, active, retired = false, ...request }: Filter,
): Promise<Page<ListedTour>> {
  const query = db
    .selectFrom('tours')
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom('tour_slots')
        .select('starts_at')
        .whereRef('tour_id', '=', 'tours.id')
        .where('starts_at', '>', now)
        .where('cancelled', '=', false)
        .whereRef('seats_taken', '<', 'capacity')
        .orderBy('starts_at')
        .limit(1)
        .as('next_starts_at'),
    )
    .where((eb) => eb.and({ island, active, retired }))
    .where(hasWordsIn(['title', 'island', 'meet_address'], request.search));
  return newestFirst(query, 'seq', request, (row) => ({
    ...toTour(row),
    nextStartsAt: iso(row.next_starts_at),
  }));
}

export async function readTour(db: Db, id: string): Promise<Tour> {
  return toTour(
    await db.selectFrom('tours').selectAll().where('id', '=', id).executeTakeFirstOrThrow(notFound),
  );
}

export async function readTourOnOffer(
  db: Db,
  now: Date,
  { id, from }: { id: string; from?: string },
): Promise<TourWithSlots> {
  const tour = await readTour(db, id);
  if (!tour.active) throw notFound();
  const slots = await db
    .selectFrom('tour_slots')
    .selectAll()
    .where('tour_id', '=', id)
    .where('cancelled', '=', false)
    .where('starts_at', '>', now)
    .where('starts_at', '>=', from ? atIslandTime(from) : now)
    .orderBy('starts_at')
    .limit(SLOTS_SHOWN + 1)
    .execute();
  return {
    ...tour,
    slots: slots.slice(0, SLOTS_SHOWN).map(toSlot),
    hasLaterSlots: slots.length > SLOTS_SHOWN,
  };
}
