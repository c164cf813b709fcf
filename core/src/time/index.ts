export * from './durations';
export * from './islandTime';
