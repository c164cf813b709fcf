export * from './appLinks';
export * from './createHttp';
export type * from './handlers';
export * from './registerRoutes';
export * from './serviceRoutes';
export * from './webClient';
