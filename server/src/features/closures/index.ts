export {
  addClosure,
  checkIslandOpen,
  closureMessage,
  readClosure,
  refuseIfClosed,
  removeClosure,
} from './closures';
export { startClosures } from './routes';
