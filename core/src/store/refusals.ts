import { defineRefusals } from '../protocol';

export const storeRefusals = defineRefusals({
  PRODUCT_UNAVAILABLE: [409, 'A product in this order is no longer on sale'],
  NOT_ENOUGH_STOCK: [409, 'Not enough {name} in stock: {available} available'],
  ADDRESS_REQUIRED: [422, 'Delivery requires an address'],
  TOO_MANY_OPEN_ORDERS: [409, 'An account can have at most {max} open orders'],
  WRONG_ORDER_STATUS: [409, 'That cannot be done while the order is {status}'],
  ORDER_ALREADY_PAID: [409, 'This order is paid, so its total and payment method cannot change'],
  ORDER_REFUND_OUTSTANDING: [
    409,
    'Cancel this paid order and record its refund before deleting it',
  ],
  STOCK_CHANGED: [409, 'The stock is now {stock}. Nothing was saved'],
  IMPORT_HAS_PROBLEMS: [422, 'The file has problems, so nothing was imported'],
  IMPORT_OUTDATED: [409, 'Products have changed since the preview, so nothing was imported'],
});
