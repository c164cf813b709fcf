import { distance } from '@turf/distance';
import type { Point } from './schemas';

export function toPosition({ lat, lon }: Point): [lon: number, lat: number] {
  return [lon, lat];
}

/** Straight-line distance. */
export function metresBetween(from: Point, to: Point): number {
  return distance(toPosition(from), toPosition(to)) * 1000;
}
