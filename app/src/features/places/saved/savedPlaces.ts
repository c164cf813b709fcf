import type { SavedPlace } from '@island-ride/core/accounts';
import type { Place } from '@island-ride/core/places';
import type { Page } from '@island-ride/core/protocol';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRead, useUser } from '../../../api';
import { useNavigator } from '../../../navigation';

const NONE: SavedPlace[] = [];

export function useSavedPlacesRead(): UseQueryResult<Page<SavedPlace>> {
  const enabled = useUser() !== null;
  return useRead('accounts.places.list', undefined, { keep: true, steady: true, enabled });
}

/** Kept on the phone, so they are there offline. A visitor has none. */
export function useSavedPlaces(): SavedPlace[] {
  return useSavedPlacesRead().data?.items ?? NONE;
}

/** Opens the form that saves a place under a label. */
export function useSavePlace(): (place: Place) => void {
  const navigator = useNavigator();
  return ({ lat, lon, address }) =>
    navigator.navigate('NewSavedPlace', { lat: String(lat), lon: String(lon), address });
}
