export * from './contract';
export * from './orders';
export * from './pricing';
export * from './products';
export * from './refusals';
export * from './status';
export * from './words';
