import { BUNDLED_PLACES, indexPlaces } from '@island-ride/core/places';
import type { Geocoder } from '../ports';

/** Searches on the phone, so it needs no connection. The index is built when it is first needed. */
export function createGeocoder(): Geocoder {
  let places = BUNDLED_PLACES;
  let search: Geocoder['search'] | undefined;
  return {
    search: (...request) => (search ??= indexPlaces(places))(...request),
    load(newer) {
      places = newer;
      search = undefined;
    },
  };
}
