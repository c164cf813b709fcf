export { startStore } from './routes';
