import type { KnownPlace, PlaceSearch } from '@island-ride/core/places';

export interface Geocoder {
  search: PlaceSearch<KnownPlace>;
  /** All that it can find. A MobX observer that reads it, or searches, follows `load`. */
  places: () => readonly KnownPlace[];
  /** Searches these from now on, in place of the bundled places. */
  load: (places: readonly KnownPlace[]) => void;
}
