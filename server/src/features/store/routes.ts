import type { Contract } from '@island-ride/core/api';
import { change } from '../../change';
import { wholeList } from '../../db';
import type { Handlers } from '../../http';
import type { Services } from '../../services';
import { once } from '../accounts';
import { readFareConfig } from '../fares';
import { findCustomers } from './orders/customers';
import { cancelOwnOrder, deleteOrder, moveOrder, recordOrderPayment } from './orders/fulfilling';
import { editOrder, placeOrder, takeOrder } from './orders/placing';
import {
  consoleOrders,
  everyOrder,
  listOrders,
  ordersOf,
  ordersVisibleTo,
  readOrder,
} from './orders/reading';
import { writeOrderSheet } from './orders/sheet';
import { addProduct, editProduct, retireProduct } from './products/editing';
import { importProducts, previewImport } from './products/importing';
import {
  catalogue,
  listCategories,
  listProducts,
  onSale,
  readProduct,
  toProduct,
  withIds,
} from './products/reading';
import { readProductSheet, writeProductSheet } from './products/sheet';

type StoreRoutes = Handlers<Contract['store']>;

function consoleProductRoutes(services: Services): StoreRoutes['console']['products'] {
  const { db } = services;
  return {
    list: ({ input }) => listProducts(catalogue(db), input),
    get: ({ input }) => readProduct(catalogue(db), input.id),
    create: ({ caller, input, attempt }) =>
      change(services, async (tx) => {
        const id = await once(tx, attempt, (newId) => addProduct(tx, caller, newId, input));
        return readProduct(catalogue(tx.db), id);
      }),
    edit: ({ caller, input }) => change(services, (tx) => editProduct(tx, caller, input)),
    delete: ({ caller, input }) => change(services, (tx) => retireProduct(tx, caller, input.id)),
    export: ({ caller }) => writeProductSheet(services, caller.language),
    previewImport: async ({ caller, input }) =>
      previewImport(db, caller, await readProductSheet(input.file)),
    async import({ caller, input }) {
      const file = await readProductSheet(input.file);
      return change(services, (tx) => importProducts(tx, caller, file, input.fingerprint));
    },
  };
}

function consoleOrderRoutes(services: Services): StoreRoutes['console']['orders'] {
  const { db } = services;
  return {
    list: ({ input }) => listOrders(consoleOrders(db, input), input),
    get: ({ input }) => readOrder(everyOrder(db), input.id),
    async take({ caller, input, attempt }) {
      const id = await change(services, (tx) =>
        once(tx, attempt, (newId) => takeOrder(tx, caller, newId, input)),
      );
      return readOrder(everyOrder(db), id);
    },
    edit: ({ caller, input }) => change(services, (tx) => editOrder(tx, caller, input)),
    move: ({ caller, input }) => change(services, (tx) => moveOrder(tx, caller, input)),
    recordPayment: ({ caller, input }) =>
      change(services, (tx) => recordOrderPayment(tx, caller, input)),
    delete: ({ caller, input }) => change(services, (tx) => deleteOrder(tx, caller, input.id)),
    export: ({ caller, input }) => writeOrderSheet(services, caller.language, input),
    customers: ({ input }) => findCustomers(db, input),
  };
}

export function startStore(services: Services): StoreRoutes {
  const { db } = services;
  return {
    products: {
      list: ({ input }) => listProducts(onSale(db), input),
      get: ({ input }) => readProduct(onSale(db), input.id),
      categories: async () => wholeList(await listCategories(db)),
    },
    checkCart: async ({ input }) => ({
      products: (await withIds(onSale(db), input.productIds).execute()).map(toProduct),
      deliveryFee: (await readFareConfig(db)).deliveryFee,
    }),
    orders: {
      async place({ caller, input, attempt }) {
        const id = await change(services, (tx) =>
          once(tx, attempt, (newId) => placeOrder(tx, newId, { ...input, userId: caller.id })),
        );
        return readOrder(ordersOf(db, caller.id), id);
      },
      list: ({ caller, input }) => listOrders(ordersOf(db, caller.id), input),
      get: ({ caller, input }) => readOrder(ordersVisibleTo(db, caller), input.id),
      cancel: ({ caller, input }) =>
        change(services, (tx) => cancelOwnOrder(tx, caller.id, input.id)),
    },
    console: { products: consoleProductRoutes(services), orders: consoleOrderRoutes(services) },
  };
}
