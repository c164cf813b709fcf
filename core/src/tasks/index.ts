export * from './coalesce';
