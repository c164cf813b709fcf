export { setDriverStatus } from './applications';
export { availabilityChanged, lockDriver, toDriver } from './drivers';
export { startDrivers } from './routes';
