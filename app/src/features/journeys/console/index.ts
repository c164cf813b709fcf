export { EditCrossingScreen, NewCrossingScreen } from './CrossingScreen';
export { CrossingsRow, CrossingsScreen } from './CrossingsScreen';
