import { toCents } from '@island-ride/core/money';
import { islandAt, nameOfPoint, placeRefusals } from '@island-ride/core/places';
import { type NewTour, type Tour, tourRefusals } from '@island-ride/core/tours';
import type { Insertable } from 'kysely';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import type { Tables } from '../../db';
import { changed } from '../../realtime';
import { differences, logChange } from '../audit';
import { notify } from '../notifications';
import { photoIdFor } from '../photos';
import { toTour } from './catalogue';
import { tourNotices } from './notices';
import { deleteUnbookedSlots } from './scheduling';
import { lockBookings, lockTour, openBookings, type TourHooks } from './writing';

async function columnsFor(tx: Change, tour: NewTour): Promise<Insertable<Tables['tours']>> {
  const { meetLat: lat, meetLon: lon, meetAddress = '' } = tour;
  const island = islandAt({ lat, lon });
  if (!island) throw placeRefusals.OFF_ISLAND();
  if (island !== tour.island) throw tourRefusals.MEETING_POINT_ELSEWHERE({ island: tour.island });
  return {
    title: tour.title,
    description: tour.description,
    island,
    meet_lat: lat,
    meet_lon: lon,
    meet_address: meetAddress || nameOfPoint({ lat, lon }, 'en'),
    duration_min: tour.durationMin,
    price_cents: toCents(tour.pricePerPerson),
    photo_id: await photoIdFor(tx, tour.photoUrl),
    active: tour.active,
  };
}

export async function createTour(
  tx: Change,
  operator: Caller,
  id: string,
  tour: NewTour,
): Promise<void> {
  const row = await tx.db
    .insertInto('tours')
    .values({ id, ...(await columnsFor(tx, tour)) })
    .returning('title')
    .executeTakeFirstOrThrow();
  await logChange(tx, operator, {
    summary: { en: `Created the tour “${row.title}”`, es: `Creó el tour «${row.title}»` },
  });
  tx.publish('everyone', changed('tours'));
}

export async function editTour(
  tx: Change,
  hooks: TourHooks,
  operator: Caller,
  { id, ...edit }: Partial<NewTour> & { id: string },
): Promise<Tour> {
  const before = toTour(await lockTour(tx, id));
  const tour = { ...before, ...edit };
  const isRelocated = tour.meetLat !== before.meetLat || tour.meetLon !== before.meetLon;
  const row = await tx.db
    .updateTable('tours')
    .set(await columnsFor(tx, isRelocated ? { ...tour, meetAddress: edit.meetAddress } : tour))
    .set({ retired: before.retired && !edit.active })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

  if (isRelocated) {
    const booked = await lockBookings(
      openBookings(tx).where('tour_id', '=', id).where('starts_at', '>', tx.now),
    );
    await notify(tx, ...booked.map(tourNotices.relocated));
    if (booked.length > 0) await hooks.onPlansChanged(tx, booked);
  }
  await logChange(tx, operator, {
    summary: { en: `Edited the tour “${row.title}”`, es: `Editó el tour «${row.title}»` },
    changes: differences(before, edit),
  });
  tx.publish('everyone', changed('tours'));
  return toTour(row);
}

/** One that was ever booked is retired: it takes no more bookings, and those made still stand. */
export async function deleteTour(tx: Change, operator: Caller, id: string): Promise<void> {
  const { title, retired } = await lockTour(tx, id);
  if (retired) return;
  const slots = await tx.db
    .selectFrom('tour_slots')
    .select('id')
    .where('tour_id', '=', id)
    .orderBy('id')
    .forUpdate()
    .execute();
  const wasBooked = (await deleteUnbookedSlots(tx, { tour_id: id })) < slots.length;
  if (wasBooked) {
    await tx.db
      .updateTable('tours')
      .set({ active: false, retired: true })
      .where('id', '=', id)
      .execute();
  } else {
    await tx.db.deleteFrom('tours').where('id', '=', id).execute();
  }
  await logChange(tx, operator, {
    summary: wasBooked
      ? { en: `Retired the tour “${title}”`, es: `Retiró el tour «${title}»` }
      : { en: `Deleted the tour “${title}”`, es: `Eliminó el tour «${title}»` },
  });
  tx.publish('everyone', changed('tours'));
}
