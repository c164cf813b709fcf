import { ORDER_STEPS, type OrderStatus, totalsOf } from '@island-ride/core/store';
import { earlier, later, MINUTE } from '@island-ride/core/time';
import type { Person } from '../../server/people';
import { addDemoProducts } from '../products';
import { HISTORY_DAYS, pick, type Stage, type Story } from '../story';

const STEP_TIME = 25 * MINUTE;
const ADDRESSES = [
  'Bird Rock, yellow house above the church',
  undefined,
  'St Kitts Marriott Resort, front desk',
];

/** The office moves the order on step by step, so a recent one is still under way. */
async function placeOrder(
  stage: Stage,
  { api, defaultPayment }: Person,
  turn: number,
): Promise<void> {
  const plentiful = (await api.store.products.list({})).items.filter(({ stock }) => stock >= 10);
  const lines = [1, pick([2, 1], turn)].map((qty, index) => {
    const { id, name, price } = pick(plentiful, turn + index);
    return { productId: id, name, unitPrice: price, qty };
  });
  const address = pick(ADDRESSES, turn);
  const fulfilment = address ? 'delivery' : 'pickup';
  const { deliveryFee } = await api.store.checkCart({ productIds: [] });
  const { id } = await api.store.orders.place({
    lines,
    fulfilment,
    address,
    paymentMethod: defaultPayment,
    total: totalsOf(lines, fulfilment, deliveryFee).total,
  });

  const { orders } = stage.operator.api.store.console;
  async function moveTo(status: OrderStatus): Promise<void> {
    if (status === 'completed') await orders.recordPayment({ id, paymentState: 'paid' });
    await orders.move({ id, status });
  }
  for (const [step, status] of ORDER_STEPS[fulfilment].entries()) {
    if (step > 0) stage.at(later(stage.now(), step * STEP_TIME), () => moveTo(status));
  }
}

export const store: Story = async (stage) => {
  const { at, day, present, operator, rider, customers } = stage;
  await addDemoProducts(operator.api);

  for (let ago = HISTORY_DAYS - 1; ago > 0; ago -= 2) {
    at(day(-ago, '14:10'), () => placeOrder(stage, pick(customers, (ago - 1) / 2), ago));
  }
  at(day(-4, '09:30'), () => placeOrder(stage, rider, 0));
  at(earlier(present, 35 * MINUTE), () => placeOrder(stage, rider, 6));
  at(earlier(present, 5 * MINUTE), () => placeOrder(stage, pick(customers, 2), 2));
};
