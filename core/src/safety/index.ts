export * from './contract';
export * from './refusals';
export * from './rules';
export * from './schemas';
