import { BUNDLED_PLACES, indexPlaces } from '@island-ride/core/places';
import { computed, observable, runInAction } from 'mobx';
import type { Geocoder } from '../ports';

/** Searches on the phone, so it needs no connection. The index is built when it is first needed. */
export function createGeocoder(): Geocoder {
  const places = observable.box(BUNDLED_PLACES, { deep: false });
  const index = computed(() => indexPlaces(places.get()), { keepAlive: true });
  return {
    search: (...request) => index.get()(...request),
    places: () => places.get(),
    load: (newer) => runInAction(() => places.set(newer)),
  };
}
