export * from './database';
export * from './paging';
export * from './queries';
export type * from './tables';
