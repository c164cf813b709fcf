export { acknowledgePayment } from './acknowledging';
