export { TourBookingScreen } from './TourBookingScreen';
export { TourScreen } from './TourScreen';
export { ToursScreen } from './ToursScreen';
