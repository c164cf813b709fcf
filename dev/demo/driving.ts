import {
  islandAt,
  LAND,
  type Line,
  metresBetween,
  type Point,
  toPosition,
} from '@island-ride/core/places';
import { along } from '@turf/along';
import { lineString } from '@turf/helpers';
import { length } from '@turf/length';

/** The rider's marker refuses a jump of over 1 km, and this leaves room for one lost fix. */
const LONGEST_STEP_KM = 0.5;
const SEA_CHECKS = 200;

function toPoint([lon = 0, lat = 0]: number[]): Point {
  return { lat, lon };
}

/** Points that lead along a line to its end in `steps` even steps, or more where it is very long. */
export function* stepsAlong(line: Line, steps: number): Generator<Point, undefined> {
  const way = lineString(line);
  const km = length(way);
  const count = Math.ceil(Math.max(steps, km / LONGEST_STEP_KM));
  for (let step = 1; step <= count; step += 1) {
    yield toPoint(along(way, (km * step) / count).geometry.coordinates);
  }
}

/** The shorter way round the coast between two points near it. */
function coastBetween(from: Point, to: Point): Point[] {
  const island = LAND.features.find(({ properties }) => properties.island === islandAt(from));
  const coast = island?.geometry.coordinates[0]?.map(toPoint) ?? [];
  function nearest(point: Point): number {
    const distances = coast.map((corner) => metresBetween(corner, point));
    return distances.indexOf(Math.min(...distances));
  }
  function onwards(first: number, last: number): Point[] {
    return [...coast, ...coast].slice(first, last + 1 + (last < first ? coast.length : 0));
  }
  const [start, end] = [nearest(from), nearest(to)];
  const [oneWay, otherWay] = [onwards(start, end), onwards(end, start).reverse()];
  return oneWay.length < otherWay.length ? oneWay : otherWay;
}

/**
 * With no roads loaded a leg is a straight line, which can cross a bay. The marker follows no fix
 * at sea, so the car goes round by the shore.
 */
export function overLand(line: Line): Line {
  if (line.length > 2) return line;
  const way = line.slice(0, 1).map(toPoint);
  let shore: Point | undefined;
  for (const point of stepsAlong(line, SEA_CHECKS)) {
    if (islandAt(point)) {
      way.push(...(shore ? coastBetween(shore, point) : []), point);
      shore = undefined;
    } else shore = way.at(-1);
  }
  return way.map(toPosition);
}
