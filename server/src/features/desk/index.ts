export { startDesk } from './routes';
