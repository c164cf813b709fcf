import { useGeocoder } from './gazetteer';
import { useSavedPlaces } from './saved/savedPlaces';

/** Fetches places while there is signal, so that search has them when there is none. */
export function PlacesWatcher(): null {
  useGeocoder();
  useSavedPlaces();
  return null;
}
