import type { ApiClient, CallContext } from '@island-ride/core/api';
import { Money, PaymentMethod } from '@island-ride/core/money';
import { isDefinite } from '@island-ride/core/protocol';
import {
  Fulfilment,
  MAX_ORDER_LINES,
  mostAvailable,
  NewOrder,
  type Order,
  type Product,
} from '@island-ride/core/store';
import { type } from 'arktype';
import { makeAutoObservable, observableRef } from 'mobx';
import { defineStore } from '../../../api';
import type { Storage } from '../../../ports';

const STORAGE_KEY = 'cart';

/** The product as it was when added, which is shown offline and compared with today's price. */
const CartLine = type({
  productId: 'string',
  qty: 'number',
  name: 'string',
  unitPrice: Money,
  photoUrl: 'string',
});
type CartLine = typeof CartLine.infer;

const Contents = type({
  lines: CartLine.array(),
  fulfilment: Fulfilment,
  address: 'string',
  /** Null follows the profile. */
  paymentMethod: PaymentMethod.or('null'),
  /** An order that may or may not have been placed. It is sent again unchanged, also after a restart. */
  unanswered: type({ order: NewOrder, context: { 'idempotencyKey?': 'string' } }).or('null'),
});
type Contents = typeof Contents.infer;

const StoredContents = type('string.json.parse').to(Contents);

class Cart {
  isRestored = false;
  /** The app was closed while an order was unanswered, so its owner must be told of the doubt. */
  wasInterrupted = false;
  contents: Contents = {
    lines: [],
    fulfilment: 'delivery',
    address: '',
    paymentMethod: null,
    unanswered: null,
  };

  constructor(
    private readonly storage: Storage,
    private readonly api: ApiClient,
  ) {
    makeAutoObservable<this, 'storage' | 'api'>(this, {
      storage: false,
      api: false,
      contents: observableRef,
    });
    storage.getItem(STORAGE_KEY).then(
      (stored) => this.restore(stored),
      () => this.restore(null),
    );
  }

  get count(): number {
    return this.contents.lines.reduce((count, { qty }) => count + qty, 0);
  }

  quantityOf(productId: string): number {
    return this.contents.lines.find((line) => line.productId === productId)?.qty ?? 0;
  }

  hasRoomFor(productId: string): boolean {
    return this.contents.lines.length < MAX_ORDER_LINES || this.quantityOf(productId) > 0;
  }

  add({ id, name, price, photoUrl }: Product, more: number): void {
    const qty = this.quantityOf(id) + more;
    const others = this.contents.lines.filter(({ productId }) => productId !== id);
    this.change({ lines: [...others, { productId: id, qty, name, unitPrice: price, photoUrl }] });
  }

  setQuantity(productId: string, qty: number): void {
    this.recount((line) => (line.productId === productId ? qty : line.qty));
  }

  fitToStock(products: Product[]): void {
    this.recount(({ productId, qty }) =>
      Math.min(qty, mostAvailable(products.find(({ id }) => id === productId))),
    );
  }

  /** Any change makes it another order than the one that went unanswered. */
  change(edit: Partial<Contents>): void {
    this.contents = { ...this.contents, unanswered: null, ...edit };
    this.wasInterrupted = false;
    void this.storage.setItem(STORAGE_KEY, JSON.stringify(this.contents));
  }

  async place(order: NewOrder, context: CallContext): Promise<Order> {
    const sent = this.contents.unanswered ?? { order, context };
    this.change({ unanswered: sent });
    try {
      return await this.api.store.orders.place(sent.order, { context: sent.context });
    } catch (error) {
      if (isDefinite(error)) this.change({ unanswered: null });
      throw error;
    }
  }

  /** The address stays, for next time. */
  empty(): void {
    this.change({ lines: [], paymentMethod: null });
  }

  private recount(quantityOf: (line: CartLine) => number): void {
    const lines = this.contents.lines.map((line) => ({ ...line, qty: quantityOf(line) }));
    this.change({ lines: lines.filter(({ qty }) => qty > 0) });
  }

  private restore(stored: string | null): void {
    const contents = StoredContents(stored);
    if (!(contents instanceof type.errors)) this.contents = contents;
    this.wasInterrupted = this.contents.unanswered !== null;
    this.isRestored = true;
  }
}

export const useCart = defineStore(({ storage, api }) => new Cart(storage, api));
