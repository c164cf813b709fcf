export { ConsoleTourScreen } from './catalogue/ConsoleTourScreen';
export { ConsoleToursScreen } from './ConsoleToursScreen';
export { GuestListScreen } from './guests/GuestListScreen';
export { GuestScreen } from './guests/GuestScreen';
export { NewSlotsScreen } from './slots/NewSlotsScreen';
export { EditTourScreen, NewTourScreen } from './catalogue/TourFormScreens';
