export * from './officePayment';
