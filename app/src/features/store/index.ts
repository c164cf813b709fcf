import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { consolePages, type Feature, lazyScreen } from '../../navigation';
import { OrdersWatcher } from './orders/keeping';

export { useOrders } from './orders/keeping';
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

const loadEveryday = (): Promise<typeof import('./everyday')> => import('./everyday');

export const store: Feature = {
  tab: {
    name: 'Store',
    path: 'store',
    audience: 'visitor',
    icon: ShoppingBag,
    label: { en: 'Store', es: 'Tienda' },
    component: lazyScreen(loadEveryday, 'StoreScreen'),
  },
  screens: {
    Product: {
      component: lazyScreen(loadEveryday, 'ProductScreen'),
      path: 'products/:id',
      over: 'Store',
      audience: 'visitor',
    },
    Cart: {
      component: lazyScreen(loadEveryday, 'CartScreen'),
      path: 'cart',
      over: 'Store',
      audience: 'visitor',
    },
    Order: {
      component: lazyScreen(loadEveryday, 'OrderScreen'),
      path: 'orders/:id',
      over: 'Bookings',
      audience: 'account',
    },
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
