export * from './amounts';
export * from './payment';
