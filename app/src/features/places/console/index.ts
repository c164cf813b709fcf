export { EditPlaceScreen, NewPlaceScreen } from './PlaceScreen';
export { PlacesScreen } from './PlacesScreen';
