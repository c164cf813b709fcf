export * from './bus';
export * from './signals';
export * from './sockets';
