export { startJourneys } from './routes';
