export { addClosure, checkIslandOpen, readClosure, removeClosure } from './closures';
export { startClosures } from './routes';
