export { newOrders, orderRefundsDue } from './orders/attention';
export { eraseOrders, ordersBlockingDeletion, ordersForDownload } from './orders/privacy';
export { startStore } from './routes';
