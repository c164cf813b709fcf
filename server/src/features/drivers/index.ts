export { setDriverStatus } from './applications';
export { availabilityChanged, lockDriver, readDriver, toDriver } from './drivers';
export { startDrivers } from './routes';
