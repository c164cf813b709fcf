export * from './dates';
export * from './languages';
