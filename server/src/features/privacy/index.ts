export { startPrivacy } from './routes';
