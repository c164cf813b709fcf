export { eraseSafetyOfCaller, exportSafety, hasOpenIncident } from './personalData';
export { startSafety } from './routes';
