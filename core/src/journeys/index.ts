export * from './contract';
export * from './crossings';
export * from './passages';
export * from './refusals';
export * from './schemas';
export * from './ship';
export * from './timing';
