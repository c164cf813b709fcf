export * from './contract';
export * from './finalFare';
export * from './formula';
export * from './refusals';
export * from './routing';
export * from './schemas';
export * from './wording';
