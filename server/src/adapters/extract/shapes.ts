import { toPosition } from '@island-ride/core/places';
import type { LineString, MultiPolygon, Polygon } from 'geojson';
import osm2geojson from 'osm2geojson-lite';
import { type OsmMultipolygon, type OsmWay, pointsOf } from './osmFile';

export function wayAsLine(way: OsmWay): LineString {
  return { type: 'LineString', coordinates: pointsOf(way).map(toPosition) };
}

/** Undefined for a way or a multipolygon that does not close. */
export function asArea(shape: OsmWay | OsmMultipolygon): Polygon | MultiPolygon | undefined {
  if ('nodes' in shape) {
    const isClosed = shape.nodes.length > 3 && shape.nodes[0] === shape.nodes.at(-1);
    return isClosed ? { type: 'Polygon', coordinates: [wayAsLine(shape).coordinates] } : undefined;
  }
  const members = shape.members.map(({ role, way }, ref) => ({
    type: 'way',
    ref,
    role: role || 'outer',
    geometry: pointsOf(way),
  }));
  const relation = { type: 'relation', id: 0, tags: shape.tags, members };
  return osm2geojson({ elements: [relation] }, { completeFeature: true })
    .features.map(({ geometry }) => geometry)
    .find((geometry) => geometry.type === 'Polygon' || geometry.type === 'MultiPolygon');
}
