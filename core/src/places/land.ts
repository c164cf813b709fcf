import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { pointToPolygonDistance } from '@turf/point-to-polygon-distance';
import type { FeatureCollection, Polygon } from 'geojson';
import airportZones from './data/airport-zones.geo.json';
import coastline from './data/land.geo.json';
import { toPosition } from './geometry';
import type { Island, Point } from './schemas';

export const LAND = coastline as FeatureCollection<Polygon, { island: Island }>;
export const AIRPORT_ZONES = airportZones as FeatureCollection<Polygon>;

export const ISLANDS_BOX = { west: -62.9, south: 17.05, east: -62.5, north: 17.44 };

/** Piers and beach bars lie outside the simplified coastline. */
const SHORE_TOLERANCE_KM = 0.1;

export function isNearIslands({ lat, lon }: Point): boolean {
  const { west, south, east, north } = ISLANDS_BOX;
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

/** The island that a point is on, or null at sea and abroad. */
export function islandAt(point: Point): Island | null {
  if (!isNearIslands(point)) return null;
  const position = toPosition(point);
  const land =
    LAND.features.find((island) => booleanPointInPolygon(position, island)) ??
    LAND.features.find((island) => pointToPolygonDistance(position, island) <= SHORE_TOLERANCE_KM);
  return land?.properties.island ?? null;
}

export function isAtAirport(point: Point): boolean {
  return AIRPORT_ZONES.features.some((zone) => booleanPointInPolygon(toPosition(point), zone));
}
