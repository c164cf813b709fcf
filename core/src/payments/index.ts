export * from './officePayment';
export * from './words';
