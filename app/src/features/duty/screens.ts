// One chunk, which a rider's browser never fetches and a driver's has whole before any dead spot.
export { ComingRidesScreen } from './coming/ComingRidesScreen';
export { DriverWatcher } from './DriverWatcher';
export { EarningsScreen } from './earnings/EarningsScreen';
export { DriverHomeScreen } from './home/DriverHomeScreen';
export { DriverTripScreen } from './trip/DriverTripScreen';
