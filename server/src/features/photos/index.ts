export { startPhotos } from './routes';
