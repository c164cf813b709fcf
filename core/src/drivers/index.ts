export * from './contract';
export * from './fixes';
export * from './refusals';
export * from './schemas';
