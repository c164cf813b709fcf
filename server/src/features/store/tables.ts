import type { PaymentMethod } from '@island-ride/core/money';
import type { OfficePaymentState } from '@island-ride/core/payments';
import type {
  Fulfilment,
  Order,
  OrderLine,
  OrderStatus,
  PhoneCustomer,
} from '@island-ride/core/store';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

interface ProductsTable {
  id: Generated<string>;
  seq: GeneratedAlways<number>;
  name: string;
  category: string;
  description: string;
  price_cents: number;
  stock: number;
  /** In all orders that were not cancelled. It tells an import what was sold since an export. */
  sold: Generated<number>;
  photo_id: string | null;
  active: boolean;
  retired: Generated<boolean>;
}

interface OrdersTable {
  id: string;
  seq: GeneratedAlways<number>;
  version: Generated<number>;
  user_id: string | null;
  caller: PhoneCustomer | null;
  lines: OrderLine[];
  delivery_fee_cents: number;
  total_cents: number;
  fulfilment: Fulfilment;
  address: string | null;
  status: OrderStatus;
  history: Order['history'];
  cancel_reason: Generated<string>;
  payment_method: PaymentMethod;
  payment_state: Generated<OfficePaymentState>;
  open: GeneratedAlways<boolean>;
  unsettled: GeneratedAlways<boolean>;
  /** False once an operator has deleted it. Its customer still has the receipt. */
  in_console: Generated<boolean>;
  search_words: string;
  created_at: Date;
}

export type ProductRow = Selectable<ProductsTable>;
export type OrderRow = Selectable<OrdersTable>;

declare module '../../db/tables' {
  interface Tables {
    products: ProductsTable;
    orders: OrdersTable;
  }
}
