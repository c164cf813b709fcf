export { PaymentActions } from './PaymentActions';
export { PaymentDialog } from './PaymentDialog';
export { PaymentStatus } from './PaymentStatus';
