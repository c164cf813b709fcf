import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import CheapRuler from 'cheap-ruler';
import type { Feature, FeatureCollection, Polygon } from 'geojson';
import airportZones from './data/airport-zones.geo.json';
import coastline from './data/land.geo.json';
import { toPosition } from './geometry';
import type { Island, Point } from './schemas';

export const LAND = coastline as FeatureCollection<Polygon, { island: Island }>;
export const AIRPORT_ZONES = airportZones as FeatureCollection<Polygon>;

export const ISLANDS_BOX = { west: -62.9, south: 17.05, east: -62.5, north: 17.44 };

/** Piers and beach bars lie outside the simplified coastline. */
const SHORE_TOLERANCE_KM = 0.1;

/** Over so few kilometres, flat geometry is right to about a part in a thousand. */
const RULER = new CheapRuler((ISLANDS_BOX.south + ISLANDS_BOX.north) / 2);

function isOnShore(position: [number, number], { geometry }: Feature<Polygon>): boolean {
  const coast = geometry.coordinates[0] as [number, number][];
  return RULER.pointOnLine(coast, position).dist <= SHORE_TOLERANCE_KM;
}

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
    LAND.features.find((island) => isOnShore(position, island));
  return land?.properties.island ?? null;
}

export function isAtAirport(point: Point): boolean {
  return AIRPORT_ZONES.features.some((zone) => booleanPointInPolygon(toPosition(point), zone));
}
