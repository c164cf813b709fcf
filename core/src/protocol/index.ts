export * from './fields';
export * from './paging';
export * from './refusal';
export * from './route';
