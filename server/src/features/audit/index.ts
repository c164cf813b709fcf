export { differences, logChange } from './log';
export { startAudit } from './routes';
