import type { PaymentMethod } from '@island-ride/core/money';
import { checkLine, type Fulfilment, type Totals, totalsOf } from '@island-ride/core/store';
import { type Attempt, useClient, useRead, useUser } from '../../../api';
import { useNavigator } from '../../../navigation';
import { usePushes } from '../../notifications';
import { putOrder } from '../orders/keeping';
import type { EditableLine } from '../orders/LineEditor';
import { useCart } from './cart';

export interface Checkout {
  lines: EditableLine[];
  choices: { fulfilment: Fulfilment; address: string; paymentMethod: PaymentMethod };
  /** Unknown until the cart has been checked. */
  totals: Totals | undefined;
  check: { error: Error | null; refetch: () => unknown };
  /** Set where the cart holds more than the store now has. */
  fitToStock: (() => void) | undefined;
  place: (attempt: Attempt) => Promise<void>;
}

/** The cart at today's prices and stock. Call it from an observer. */
export function useCheckout(): Checkout {
  const client = useClient();
  const navigator = useNavigator();
  const usualPayment = useUser()?.defaultPayment ?? 'cash';
  const cart = useCart();
  const pushes = usePushes();
  const { lines: added, fulfilment, address, paymentMethod, unanswered } = cart.contents;
  const choices = { fulfilment, address, paymentMethod: paymentMethod ?? usualPayment };

  const productIds = added.map(({ productId }) => productId);
  const check = useRead(
    'store.checkCart',
    { productIds },
    { enabled: cart.count > 0, smooth: true },
  );
  const today = check.data;

  const lines = added.map((line): EditableLine => {
    const unchecked = { ...line, available: line.qty };
    if (!today) return unchecked;
    const now = checkLine(line, today.products) ?? { available: 0 };
    const checked = { ...line, ...now, formerPrice: line.unitPrice };
    // An unanswered order may itself have taken the stock, which must not stop it being sent again.
    return unanswered ? { ...checked, available: Math.max(line.qty, now.available) } : checked;
  });
  const totals = today && totalsOf(lines, fulfilment, today.deliveryFee);
  const exceedsStock = lines.some(({ qty, available }) => qty > available);

  async function place({ context }: Attempt): Promise<void> {
    if (!totals) return;
    const wanted = lines.map(({ productId, qty }) => ({ productId, qty }));
    try {
      const order = await cart.place({ ...choices, lines: wanted, total: totals.total }, context);
      putOrder(client, order);
      navigator.replace('Order', { id: order.id });
      cart.empty();
      pushes.ask();
    } finally {
      void client.cache.refresh('store');
    }
  }

  const fitToStock = today && exceedsStock ? () => cart.fitToStock(today.products) : undefined;
  return { lines, choices, totals, check, fitToStock, place };
}
