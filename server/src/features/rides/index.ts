export { isOpenTo, readCommitments, toCommitment } from './dispatch/candidates';
export { readWork } from './dispatch/offers';
export { isRideMember } from './members';
export { readRide, rideReference, selectRides, toRide } from './reading';
export { startRides } from './routes';
export type { OpenRideRow, RideRow } from './tables';
