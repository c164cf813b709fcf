import type { SavedPlace } from '@island-ride/core/accounts';
import { AT_PLACE_METRES, metresBetween, nearestFirst, type Place } from '@island-ride/core/places';
import type { Page } from '@island-ride/core/protocol';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRead, useUser } from '../../../api';
import { useNavigator } from '../../../navigation';
import type { PickedPlace } from '../picking';

const NONE: SavedPlace[] = [];

export function useSavedPlacesRead(): UseQueryResult<Page<SavedPlace>> {
  const enabled = useUser() !== null;
  return useRead('accounts.places.list', undefined, { keep: true, steady: true, enabled });
}

/** Kept on the phone, so they are there offline. A visitor has none. */
export function useSavedPlaces(): SavedPlace[] {
  return useSavedPlacesRead().data?.items ?? NONE;
}

export function asPicked({ lat, lon, address, note }: SavedPlace): PickedPlace {
  return { lat, lon, address, note };
}

/** A rider who stands at a saved place is found by its address and its note for the driver. */
export function useAsSaved(): (located: Place) => PickedPlace {
  const places = useSavedPlaces();
  return (located) => {
    const [saved] = places
      .filter((place) => metresBetween(place, located) <= AT_PLACE_METRES)
      .sort(nearestFirst(located));
    return saved ? { ...located, address: saved.address, note: saved.note } : located;
  };
}

/** Opens the form that saves a place under a label. */
export function useSavePlace(): (place: Place) => void {
  const navigator = useNavigator();
  return ({ lat, lon, address }) =>
    navigator.navigate('NewSavedPlace', { lat: String(lat), lon: String(lon), address });
}
