export { PlaceOnMapScreen } from './PlaceOnMapScreen';
export { EditSavedPlaceScreen, NewSavedPlaceScreen } from './saved/SavedPlaceScreen';
