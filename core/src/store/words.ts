import { translated } from '../language';
import type { OrderLine } from './orders';
import type { Fulfilment, OrderStatus } from './status';

/** Screens, the operators' log and exports all use these. */
export const ORDER_WORDS = translated<{
  statuses: Record<OrderStatus, string>;
  fulfilments: Record<Fulfilment, string>;
}>({
  en: {
    statuses: {
      placed: 'Placed',
      preparing: 'Preparing',
      ready: 'Ready',
      out_for_delivery: 'Out for delivery',
      completed: 'Completed',
      cancelled: 'Cancelled',
    },
    fulfilments: { delivery: 'Delivery', pickup: 'Pickup' },
  },
  es: {
    statuses: {
      placed: 'Recibido',
      preparing: 'En preparación',
      ready: 'Listo',
      out_for_delivery: 'En reparto',
      completed: 'Completado',
      cancelled: 'Cancelado',
    },
    fulfilments: { delivery: 'Entrega', pickup: 'Recogida' },
  },
});

/** "2 × Nevis honey, 1 × Guava cheese" */
export function listLines(lines: OrderLine[]): string {
  return lines.map(({ qty, name }) => `${qty} × ${name}`).join(', ');
}
