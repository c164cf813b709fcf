export { newOrders, orderRefundsDue } from './orders/attention';
export { eraseOrders, exportOrders, ordersBlockingDeletion } from './orders/personalData';
export { startStore } from './routes';
