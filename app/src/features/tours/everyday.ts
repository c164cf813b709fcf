export { TourBookingScreen } from './bookings/TourBookingScreen';
export { TourScreen } from './catalogue/TourScreen';
export { ToursScreen } from './catalogue/ToursScreen';
