export * from './client';
export * from './contract';
export * from './refusalCodes';
export * from './socket';
