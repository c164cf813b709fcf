export { createMap } from './createMap';
