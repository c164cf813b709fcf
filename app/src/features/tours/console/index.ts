export { ConsoleTourScreen } from './ConsoleTourScreen';
export { ConsoleToursScreen } from './ConsoleToursScreen';
export { GuestListScreen } from './GuestListScreen';
export { GuestScreen } from './GuestScreen';
export { NewSlotsScreen } from './NewSlotsScreen';
export { EditTourScreen, NewTourScreen } from './TourFormScreens';
