export { photoIdFor, photoUrlOf } from './photos';
export { startPhotos } from './routes';
