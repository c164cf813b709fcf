export { startTours } from './routes';
