export { startSafety } from './routes';
