import { bearing } from '@turf/bearing';
import { distance } from '@turf/distance';
import type { Point } from './schemas';

export function toPosition({ lat, lon }: Point): [lon: number, lat: number] {
  return [lon, lat];
}

/** Straight-line distance. */
export function metresBetween(from: Point, to: Point): number {
  return distance(toPosition(from), toPosition(to)) * 1000;
}

/** Degrees clockwise from north. */
export function bearingBetween(from: Point, to: Point): number {
  return bearing(toPosition(from), toPosition(to));
}

/** Orders points by their distance from one. The islands are small enough to be taken as flat. */
export function nearestFirst(to: Point): (a: Point, b: Point) => number {
  const narrowing = Math.cos((to.lat * Math.PI) / 180);
  const squared = ({ lat, lon }: Point): number =>
    (lat - to.lat) ** 2 + ((lon - to.lon) * narrowing) ** 2;
  return (a, b) => squared(a) - squared(b);
}
