import { metresBetween } from './geometry';
import { islandAt } from './land';
import { placeRefusals } from './refusals';
import type { Island, Point } from './schemas';

export const MIN_TRIP_METRES = 200;

/** The island on which a car can drive between two points. Refuses a trip that no car can make. */
export function islandOfTrip(pickup: Point, dropoff: Point): Island {
  const from = islandAt(pickup);
  const to = islandAt(dropoff);
  if (!from || !to) throw placeRefusals.OFF_ISLAND({ end: from ? 'dropoff' : 'pickup' });
  if (from !== to) throw placeRefusals.DIFFERENT_ISLANDS({ from, to });
  if (metresBetween(pickup, dropoff) < MIN_TRIP_METRES) throw placeRefusals.TOO_CLOSE();
  return from;
}
