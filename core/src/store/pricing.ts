import { type Money, sum, times } from '../money';
import { MAX_QUANTITY, type Order, type OrderLine, type WantedLine } from './orders';
import type { Product } from './products';
import { storeRefusals } from './refusals';
import type { Fulfilment } from './status';

export type Totals = Pick<Order, 'subtotal' | 'deliveryFee' | 'total'>;

export function totalsOf(lines: OrderLine[], fulfilment: Fulfilment, fee: Money): Totals {
  const subtotal = sum(lines.map(({ unitPrice, qty }) => times(unitPrice, qty)));
  const deliveryFee = fulfilment === 'delivery' ? fee : '0.00';
  return { subtotal, deliveryFee, total: sum([subtotal, deliveryFee]) };
}

/** An order that is edited keeps the fee that was agreed, if one was. */
export function deliveryFeeFor(todaysFee: Money, agreed?: Order): Money {
  return agreed?.fulfilment === 'delivery' ? agreed.deliveryFee : todaysFee;
}

/** How many an order may have, counting the `held` that it has already taken. */
export function mostAvailable(product: Product | undefined, held = 0): number {
  return Math.min(MAX_QUANTITY, held + (product?.active ? product.stock : 0));
}

export function quantitiesOf(lines: WantedLine[]): Map<string, number> {
  const quantities = new Map<string, number>();
  for (const { productId, qty } of lines) {
    quantities.set(productId, qty + (quantities.get(productId) ?? 0));
  }
  return quantities;
}

export interface CheckedLine extends OrderLine {
  available: number;
}

/**
 * A line at today's price, or at the one `agreed` where an order is being edited. Undefined for a
 * product that is unknown.
 */
export function checkLine(
  { productId, qty }: WantedLine,
  products: Product[],
  agreed: OrderLine[] = [],
): CheckedLine | undefined {
  const product = products.find(({ id }) => id === productId);
  const held = agreed.find((line) => line.productId === productId);
  const available = mostAvailable(product, held?.qty);
  if (held) return { ...held, qty, available };
  if (!product?.active) return undefined;
  return { productId, name: product.name, qty, unitPrice: product.price, available };
}

/** Prices what is wanted, or refuses it if the shelves cannot supply all of it. */
export function agreeLines(
  wanted: WantedLine[],
  products: Product[],
  agreed?: OrderLine[],
): OrderLine[] {
  return Array.from(quantitiesOf(wanted), ([productId, qty]) => {
    const checked = checkLine({ productId, qty }, products, agreed);
    if (!checked) throw storeRefusals.PRODUCT_UNAVAILABLE({ productId });
    const { available, ...line } = checked;
    if (qty > available) throw storeRefusals.NOT_ENOUGH_STOCK({ ...line, available });
    return line;
  });
}

export function addressFor(fulfilment: Fulfilment, address?: string | null): string | null {
  if (fulfilment === 'pickup') return null;
  if (!address) throw storeRefusals.ADDRESS_REQUIRED();
  return address;
}
