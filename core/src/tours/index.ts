export * from './bookings';
export * from './contract';
export * from './refusals';
export * from './schemas';
export * from './series';
