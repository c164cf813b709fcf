export { FulfilScreen } from './orders/FulfilScreen';
export { EditOrderScreen, NewOrderScreen } from './orders/OrderFormScreens';
export { OrdersScreen } from './orders/OrdersScreen';
export { ImportScreen } from './products/ImportScreen';
export { EditProductScreen, NewProductScreen } from './products/ProductFormScreens';
export { ProductsScreen } from './products/ProductsScreen';
