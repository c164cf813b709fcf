export * from './contract';
export * from './refusals';
export * from './schemas';
