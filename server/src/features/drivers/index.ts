export { changeVehicle, enrolDriver, setDriverStatus, type Verdict } from './applications';
export { goOnline, setSilentDriversOffline } from './availability';
export { availabilityChanged, findDriver, lockDriver, readDriver, toDriver } from './drivers';
export { startDrivers } from './routes';
