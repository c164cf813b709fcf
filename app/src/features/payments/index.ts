export { PaymentActions } from './PaymentActions';
export { PaymentStatus } from './PaymentStatus';
