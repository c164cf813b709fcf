export * from './closures';
export * from './contract';
export * from './refusals';
