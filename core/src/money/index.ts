export * from './amounts';
export * from './cash';
export * from './currencies';
export * from './payment';
