import { MINUTE } from '@island-ride/core/time';
import { announcementsMissed } from '../../../realtime';
import type { Services } from '../../../services';
import { type Trip, tripBegan, tripEnded } from '../signals';
import { readTrips } from './fixes';

/** Keeps the rides under way in memory, by driver, so that relaying a fix needs no query. */
export async function followTrips({ db, bus, jobs }: Services): Promise<ReadonlyMap<string, Trip>> {
  const trips = new Map<string, Trip>();
  /** Drivers heard of since the database was last asked. Its answer is older than that news. */
  const fresher = new Set<string>();
  /** By driver. News from another process that a ride began can come after it has ended here. */
  const lastEnded = new Map<string, string>();

  bus.on(tripBegan, (trip) => {
    if (lastEnded.get(trip.driverId) === trip.rideId) return;
    fresher.add(trip.driverId);
    trips.set(trip.driverId, trip);
  });
  bus.on(tripEnded, ({ rideId, driverId }) => {
    fresher.add(driverId);
    lastEnded.set(driverId, rideId);
    if (trips.get(driverId)?.rideId === rideId) trips.delete(driverId);
  });

  async function reconcile(): Promise<void> {
    fresher.clear();
    const stored = new Map((await readTrips(db)).map((trip) => [trip.driverId, trip]));
    for (const driverId of [...trips.keys(), ...stored.keys()]) {
      const trip = stored.get(driverId);
      if (fresher.has(driverId) || trip?.rideId === trips.get(driverId)?.rideId) continue;
      if (trip) trips.set(driverId, trip);
      else trips.delete(driverId);
    }
  }

  await reconcile();
  bus.on(announcementsMissed, jobs.repeat('reconcile trips', MINUTE, reconcile));
  return trips;
}
