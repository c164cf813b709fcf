import type { ApiClient } from '@island-ride/core/api';
import { DAY, islandDay, later, type Moment } from '@island-ride/core/time';
import type { Tour } from '@island-ride/core/tours';
import { uploadDrawing } from './pictures';
import { DEMO_TOURS } from './tourCatalogue';

const SCHEDULED_AHEAD = 28 * DAY;

async function findTour(api: ApiClient, title: string): Promise<Tour | undefined> {
  const { items } = await api.tours.console.list({ search: title });
  return items.find((tour) => tour.title === title);
}

/** Adds those that are missing. `api` is an operator's. */
export async function addDemoTours(api: ApiClient): Promise<void> {
  const missing = await Promise.all(
    DEMO_TOURS.map(async ({ draw, runs: _runs, ...tour }) =>
      (await findTour(api, tour.title))
        ? []
        : [{ ...tour, photoUrl: await uploadDrawing(api, draw()) }],
    ),
  );
  // The newest is listed first.
  for (const tour of missing.flat().reverse()) await api.tours.console.create(tour);
}

/** Gives each demo tour slots for the coming weeks. A series skips the slots that exist. */
export async function topUpDemoSlots(api: ApiClient, now: Moment): Promise<void> {
  const days = { firstDay: islandDay(now), lastDay: islandDay(later(now, SCHEDULED_AHEAD)) };
  for (const { title, runs } of DEMO_TOURS) {
    const tour = await findTour(api, title);
    if (!tour) continue;
    for (const run of runs) await api.tours.slots.addSeries({ id: tour.id, ...days, ...run });
  }
}
