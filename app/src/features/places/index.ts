import { consolePages, type Feature, lazyScreen } from '../../navigation';
import { PlaceSearchScreen } from './PlaceSearchScreen';
import { PlacesWatcher } from './PlacesWatcher';
import { SavedPlacesSection } from './saved/SavedPlacesSection';

export { Car } from './Car';
export { useGeocoder } from './gazetteer';
export { useHere, useIsAway } from './here';
export { savedPlaceIcon } from './icons';
export { InlineMap } from './InlineMap';
export { LocationBanner } from './LocationBanner';
export { DropoffMarker, MeMarker, PickupMarker, PlaceMarker } from './markers';
export { type PickedPlace, usePickPlace } from './picking';
export { useAsSaved, useSavedPlaces, useSavedPlacesRead, useSavePlace } from './saved/savedPlaces';

declare module '../../navigation/feature' {
  interface Screens {
    PlaceSearch: undefined;
    PlaceOnMap: undefined;
    NewSavedPlace: { lat: string; lon: string; address: string } | undefined;
    EditSavedPlace: { id: string };
    ConsolePlaces: undefined;
    ConsoleNewPlace: undefined;
    ConsolePlace: { id: string };
  }
}

const consolePage = consolePages(() => import('./console'));

const loadEveryday = (): Promise<typeof import('./everyday')> => import('./everyday');

export const places: Feature = {
  screens: {
    PlaceSearch: { component: PlaceSearchScreen, path: 'places/search', audience: 'visitor' },
    PlaceOnMap: {
      component: lazyScreen(loadEveryday, 'PlaceOnMapScreen'),
      path: 'places/map',
      audience: 'visitor',
    },
    NewSavedPlace: {
      component: lazyScreen(loadEveryday, 'NewSavedPlaceScreen'),
      path: 'profile/places/new',
      audience: 'account',
    },
    EditSavedPlace: {
      component: lazyScreen(loadEveryday, 'EditSavedPlaceScreen'),
      path: 'profile/places/:id',
      audience: 'account',
    },
    ConsolePlaces: consolePage('PlacesScreen', 'places'),
    ConsoleNewPlace: consolePage('NewPlaceScreen', 'places/new'),
    ConsolePlace: consolePage('EditPlaceScreen', 'places/:id'),
  },
  fills: { profile: SavedPlacesSection },
  Watcher: PlacesWatcher,
};
