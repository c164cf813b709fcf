export * from './contract';
export * from './geometry';
export * from './land';
export * from './refusals';
export * from './schemas';
export * from './tripEnds';
