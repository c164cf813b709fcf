export { CartScreen } from './cart/CartScreen';
export { OrderScreen } from './orders/OrderScreen';
export { ProductScreen } from './products/ProductScreen';
export { StoreScreen } from './products/StoreScreen';
