export { checkIslandOpen } from './closures';
export { startClosures } from './routes';
