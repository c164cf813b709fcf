export * from './contract';
export * from './refusals';
