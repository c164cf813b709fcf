export { readWork } from './dispatch/offers';
export { isRideMember } from './members';
export { startRides } from './routes';
