import { type } from 'arktype';
import { User } from '../accounts';
import { Money } from '../money';
import { PaymentRecord } from '../payments';
import { ById, Id, pageOf, PageRequest, route, SearchRequest, text } from '../protocol';
import { MAX_SHEET_BYTES } from '../spreadsheets';
import {
  MAX_ORDER_LINES,
  NewOrder,
  Order,
  OrderCancellation,
  OrderEdit,
  OrderFilter,
  TakenOrder,
} from './orders';
import { ImportPreview, NewProduct, Product, ProductEdit, ProductSearch } from './products';
import { OrderStatus } from './status';

const consoleProducts = {
  list: route('operator', 'GET /operator/products', {
    summary: 'Products, hidden ones included, newest first',
    input: ProductSearch,
    output: pageOf(Product),
  }),
  get: route('operator', 'GET /operator/products/{id}', {
    summary: 'One product, on sale or hidden',
    input: ById,
    output: Product,
  }),
  create: route('operator', 'POST /operator/products', {
    summary: 'Add a product. Takes an Idempotency-Key',
    input: NewProduct,
    output: Product,
  }),
  edit: route('operator', 'PATCH /operator/products/{id}', {
    summary: 'Change the given fields of a product',
    input: ById.merge(ProductEdit),
    output: Product,
  }),
  delete: route('operator', 'DELETE /operator/products/{id}', {
    summary: 'Retire a product. Orders keep its name and price',
    input: ById,
  }),
  export: route('operator', 'GET /operator/products/export', {
    summary: 'Every product as CSV, which can be edited and imported',
    output: type('File'),
  }),
  previewImport: route('operator', 'POST /operator/products/import/preview', {
    summary: 'What importing a CSV file would change, or what is wrong with it',
    input: type({ file: 'File' }),
    output: ImportPreview,
    maxBytes: MAX_SHEET_BYTES,
  }),
  import: route('operator', 'POST /operator/products/import', {
    summary: "Make all of a preview's changes, or none",
    input: type({ file: 'File', fingerprint: text(100) }),
    output: ImportPreview.pick('added', 'changed', 'unchanged'),
    maxBytes: MAX_SHEET_BYTES,
  }),
};

const consoleOrders = {
  list: route('operator', 'GET /operator/orders', {
    summary: 'Orders, newest first. Searches references, customers, addresses and products',
    input: PageRequest.merge(OrderFilter),
    output: pageOf(Order),
  }),
  get: route('operator', 'GET /operator/orders/{id}', {
    summary: "Anyone's order",
    input: ById,
    output: Order,
  }),
  take: route('operator', 'POST /operator/orders', {
    summary: 'Take an order for an account (`userId`) or a `caller`. Takes an Idempotency-Key',
    input: TakenOrder,
    output: Order,
  }),
  edit: route('operator', 'PATCH /operator/orders/{id}', {
    summary: 'Change the given fields of an order that is not yet ready',
    input: ById.merge(OrderEdit),
    output: Order,
  }),
  move: route('operator', 'POST /operator/orders/{id}/status', {
    summary: 'Move an order to its next status, or cancel it',
    input: ById.merge(OrderCancellation).merge({ status: OrderStatus }),
    output: Order,
  }),
  recordPayment: route('operator', 'POST /operator/orders/{id}/payment', {
    summary: "Record an order's payment or refund",
    input: ById.merge(PaymentRecord),
    output: Order,
  }),
  delete: route('operator', 'DELETE /operator/orders/{id}', {
    summary: 'Take an order off the console, cancelling it if open. Its customer keeps the receipt',
    input: ById,
  }),
  export: route('operator', 'GET /operator/orders/export', {
    summary: 'Orders as CSV',
    input: OrderFilter,
    output: type('File'),
  }),
  customers: route('operator', 'GET /operator/orders/customers', {
    summary: 'Accounts that an order can be taken for',
    input: SearchRequest,
    output: pageOf(User),
  }),
};

export const storeContract = {
  products: {
    list: route('anyone', 'GET /products', {
      summary: 'Products on sale, newest first',
      input: ProductSearch,
      output: pageOf(Product),
    }),
    get: route('anyone', 'GET /products/{id}', {
      summary: 'One product on sale',
      input: ById,
      output: Product,
    }),
    categories: route('anyone', 'GET /products/categories', {
      summary: 'The categories that have products on sale, fullest first',
      output: pageOf(type({ name: 'string' })),
    }),
  },
  checkCart: route('anyone', 'POST /cart/check', {
    summary: "Today's delivery fee, and those of these products that are still on sale",
    input: type({ productIds: Id.array().atMostLength(MAX_ORDER_LINES) }),
    output: type({ products: Product.array(), deliveryFee: Money }),
  }),
  orders: {
    place: route('customer', 'POST /orders', {
      summary: 'Place an order, which takes its stock. Takes an Idempotency-Key',
      input: NewOrder,
      output: Order,
    }),
    list: route('account', 'GET /orders', {
      summary: "The account's orders, newest first",
      input: PageRequest,
      output: pageOf(Order),
    }),
    get: route('account', 'GET /orders/{id}', { summary: 'One order', input: ById, output: Order }),
    cancel: route('account', 'POST /orders/{id}/cancel', {
      summary: 'Cancel an order that is still `placed`, which gives its stock back',
      input: ById,
      output: Order,
    }),
  },
  console: { products: consoleProducts, orders: consoleOrders },
};
