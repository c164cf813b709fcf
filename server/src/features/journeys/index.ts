export { exportJourneys } from './personalData';
export { followReplacement } from './retiming';
export { startJourneys } from './routes';
export { askAboutStrandedTaxis } from './storms';
export { askAboutRides } from './tourRides';
