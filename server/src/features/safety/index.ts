export { eraseSafetyOfCaller, exportSafety } from './personalData';
export { startSafety } from './routes';
