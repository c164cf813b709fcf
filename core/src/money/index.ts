export * from './amounts';
export * from './cash';
export * from './payment';
