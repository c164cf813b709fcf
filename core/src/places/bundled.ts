import gazetteer from './data/places.geo.json';
import type { Island, KnownPlace, Place, PlaceUpdates } from './schemas';

export const BUNDLED_PLACES: readonly KnownPlace[] = gazetteer.features.map(
  ({ properties: { source: _source, ...facts }, geometry: { coordinates } }) =>
    ({ ...facts, lon: coordinates[0], lat: coordinates[1] }) as KnownPlace,
);

export function bundledPlace(name: string): Place {
  const place = BUNDLED_PLACES.find((each) => each.name === name);
  if (!place) throw new Error(`No bundled place is named ${name}`);
  return { lat: place.lat, lon: place.lon, address: name };
}

export const FERRY_TERMINALS: Record<Island, Place> = {
  'St Kitts': bundledPlace('Basseterre Ferry Terminal'),
  Nevis: bundledPlace('Charlestown Ferry Pier'),
};

/** The bundled places, brought up to date with the server's. */
export function updatedPlaces({ places, hiddenIds }: PlaceUpdates): KnownPlace[] {
  const replaced = new Set([...hiddenIds, ...places.map(({ id }) => id)]);
  return [...BUNDLED_PLACES.filter(({ id }) => !replaced.has(id)), ...places];
}
