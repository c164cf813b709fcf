export { startPlaces } from './routes';
