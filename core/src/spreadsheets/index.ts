export * from './cells';
export * from './numbers';
export * from './problems';
export * from './words';
