import type { KnownPlace, PlaceSearch } from '@island-ride/core/places';

export interface Geocoder {
  search: PlaceSearch<KnownPlace>;
  /** Searches these from now on, in place of the bundled places. */
  load: (places: readonly KnownPlace[]) => void;
}
