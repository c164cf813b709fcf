import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { consolePages, type Feature } from '../../navigation';
import { CartScreen } from './cart/CartScreen';
import { OrdersWatcher } from './orders/keeping';
import { OrderScreen } from './orders/OrderScreen';
import { ProductScreen } from './products/ProductScreen';
import { StoreScreen } from './products/StoreScreen';

export { OrderList } from './orders/OrderList';

declare module '../../navigation/feature' {
  interface Screens {
    Product: { id: string };
    Cart: undefined;
    Order: { id: string };
    ConsoleProducts: undefined;
    ConsoleNewProduct: undefined;
    ConsoleProduct: { id: string };
    ConsoleProductImport: undefined;
    ConsoleOrders: undefined;
    ConsoleNewOrder: undefined;
    ConsoleOrder: { id: string };
    ConsoleEditOrder: { id: string };
  }
}

const consolePage = consolePages(() => import('./console'));

export const store: Feature = {
  tab: {
    name: 'Store',
    path: 'store',
    audience: 'visitor',
    icon: ShoppingBag,
    label: { en: 'Store', es: 'Tienda' },
    component: StoreScreen,
  },
  screens: {
    Product: { component: ProductScreen, path: 'products/:id', audience: 'visitor' },
    Cart: { component: CartScreen, path: 'cart', audience: 'visitor' },
    Order: { component: OrderScreen, path: 'orders/:id', audience: 'account' },
    ConsoleProducts: consolePage('ProductsScreen', 'products'),
    ConsoleNewProduct: consolePage('NewProductScreen', 'products/new'),
    ConsoleProductImport: consolePage('ImportScreen', 'products/import'),
    ConsoleProduct: consolePage('EditProductScreen', 'products/:id'),
    ConsoleOrders: consolePage('OrdersScreen', 'orders'),
    ConsoleNewOrder: consolePage('NewOrderScreen', 'orders/new'),
    ConsoleOrder: consolePage('FulfilScreen', 'orders/:id'),
    ConsoleEditOrder: consolePage('EditOrderScreen', 'orders/:id/edit'),
  },
  Watcher: OrdersWatcher,
};
