export { differences, logChange } from './log';
export { exportChangesTo, forgetChangesTo } from './personalData';
export { startAudit } from './routes';
