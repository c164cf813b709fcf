export { exportJourneys } from './personalData';
export { followReplacement } from './retiming';
export { startJourneys } from './routes';
export { askAboutRides } from './tourRides';
