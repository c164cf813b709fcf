import { type } from 'arktype';

export const Fulfilment = type("'delivery' | 'pickup'");
export type Fulfilment = typeof Fulfilment.infer;

export const OrderStatus = type(
  "'placed' | 'preparing' | 'ready' | 'out_for_delivery' | 'completed' | 'cancelled'",
);
export type OrderStatus = typeof OrderStatus.infer;

export type OrderStep = Exclude<OrderStatus, 'placed' | 'cancelled'>;

/** An operator moves an order along these, one at a time. The app draws its progress from them. */
export const ORDER_STEPS: Record<Fulfilment, readonly ['placed', ...OrderStep[]]> = {
  delivery: ['placed', 'preparing', 'ready', 'out_for_delivery', 'completed'],
  pickup: ['placed', 'preparing', 'ready', 'completed'],
};

/** The statuses in which each other thing can be done. */
const ALLOWED_WHILE = {
  cancelAsCustomer: ['placed'],
  cancelAsOperator: ['placed', 'preparing', 'ready', 'out_for_delivery'],
  edit: ['placed', 'preparing'],
} satisfies Record<string, OrderStatus[]>;

export function orderAllows(
  { status }: { status: OrderStatus },
  deed: keyof typeof ALLOWED_WHILE,
): boolean {
  return ALLOWED_WHILE[deed].some((allowed) => allowed === status);
}

export function nextOrderStatus(order: {
  status: OrderStatus;
  fulfilment: Fulfilment;
}): OrderStep | undefined {
  const steps = ORDER_STEPS[order.fulfilment];
  const [, ...following] = steps;
  return following.find((_, index) => steps[index] === order.status);
}
