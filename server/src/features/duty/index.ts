export { startDuty } from './routes';
