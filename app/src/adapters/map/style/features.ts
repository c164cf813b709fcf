import type { Feature, FeatureCollection, Geometry, Position } from 'geojson';

export function shape(geometry: Geometry, properties: object = {}): Feature {
  return { type: 'Feature', geometry, properties };
}

export function spot(coordinates: Position, properties?: object): Feature {
  return shape({ type: 'Point', coordinates }, properties);
}

export function collection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}
