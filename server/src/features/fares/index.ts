export { readFareConfig } from './fareConfig';
export { quoteTrip } from './quote';
export { startFares } from './routes';
