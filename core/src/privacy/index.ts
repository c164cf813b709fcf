export * from './contract';
export * from './deadline';
export * from './refusals';
export * from './schemas';
