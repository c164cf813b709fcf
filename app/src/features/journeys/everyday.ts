export { TourRideScreen } from './tour/TourRideScreen';
