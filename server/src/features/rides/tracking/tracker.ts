import type { Fix } from '@island-ride/core/drivers';
import { islandAt } from '@island-ride/core/places';
import { markerFollows } from '@island-ride/core/rides';
import { iso, millis } from '@island-ride/core/time';
import { coalesce } from '@island-ride/core/tasks';
import type { Services } from '../../../services';
import { type DriverFix, storeTracks, storeWhereabouts, type Whereabouts } from './fixes';
import { followTrips } from './trips';

/** How many fixes wait for a database that is away. Complete brings any that are dropped. */
const MAX_UNSTORED = 100_000;

export interface Tracker {
  /** Relays at once and keeps for the next batch. This is the hot path, and runs no query. */
  record: (driverId: string, fixes: Fix[]) => void;
  /** Resolves once everything recorded so far is stored. */
  flush: () => Promise<void>;
}

export async function startTracker(services: Services): Promise<Tracker> {
  const { db, bus, clock } = services;
  const trips = await followTrips(services);
  let unstored: DriverFix[] = [];
  const moved = new Map<string, Whereabouts>();

  function record(driverId: string, fixes: Fix[]): void {
    const now = clock.now();
    const trip = trips.get(driverId);
    const shown = trip?.marker;

    for (const { lat, lon, accuracy, at: claimed } of fixes) {
      const at = millis(claimed) > millis(now) ? iso(now) : claimed;
      const fix = { driverId, lat, lon, at, accuracy };
      unstored.push(fix);

      const island = islandAt(fix);
      if (!island || at < (moved.get(driverId)?.at ?? at)) continue;
      if (trip && !(island === trip.island && markerFollows(trip.marker, fix))) continue;
      if (trip) trip.marker = { lat, lon, at };
      moved.set(driverId, { driverId, lat, lon, at, island });
    }

    if (trip?.marker && trip.marker !== shown) {
      bus.publish(`ride:${trip.rideId}`, { type: 'location', ...trip.marker });
    }
  }

  const flush = coalesce(async () => {
    const [fixes, positions] = [unstored, [...moved.values()]];
    unstored = [];
    moved.clear();
    try {
      await storeWhereabouts(db, positions);
      await storeTracks({ db, now: clock.now() }, fixes);
    } catch (error) {
      unstored = [...fixes, ...unstored].slice(-MAX_UNSTORED);
      throw error;
    }
  });

  return { record, flush };
}
