export { startOffice } from './routes';
