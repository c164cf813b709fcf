export { consolePages, type Feature, lazyScreen, type ScreenProps } from './feature';
export { Slot } from './slots';
export { useNavigator, useRequireAccount } from './useNavigator';
export { type Remove, useRemoval } from './useRemoval';
