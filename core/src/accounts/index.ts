export * from './contact';
export * from './contract';
export * from './refusals';
export * from './reviewers';
export * from './schemas';
