import type { Language } from '@island-ride/core/language';
import { PAYMENT_WORDS, wordPayment } from '@island-ride/core/payments';
import { listLines, type Order, ORDER_WORDS, type OrderFilter } from '@island-ride/core/store';
import { islandDay } from '@island-ride/core/time';
import type { Services } from '../../../services';
import { type ExportColumn, writeSheet } from '../../../spreadsheets';
import { consoleOrders, listOrders, type OrderQuery } from './reading';

const BATCH_SIZE = 500;

const COLUMNS: ExportColumn<Order>[] = [
  { heading: { en: 'Reference', es: 'Referencia' }, cell: ({ reference }) => reference },
  { heading: { en: 'Placed', es: 'Fecha' }, cell: ({ createdAt }) => new Date(createdAt) },
  {
    heading: { en: 'Status', es: 'Estado' },
    cell: ({ status }, language) => ORDER_WORDS[language].statuses[status],
  },
  { heading: { en: 'Customer', es: 'Cliente' }, cell: ({ customer }) => customer.fullName },
  { heading: { en: 'Phone', es: 'Teléfono' }, cell: ({ customer }) => customer.phone },
  {
    heading: { en: 'Delivery or pickup', es: 'Entrega o recogida' },
    cell: ({ fulfilment }, language) => ORDER_WORDS[language].fulfilments[fulfilment],
  },
  { heading: { en: 'Address', es: 'Dirección' }, cell: ({ address }) => address },
  { heading: { en: 'Items', es: 'Artículos' }, cell: ({ lines }) => listLines(lines) },
  {
    heading: { en: 'Subtotal (EC$)', es: 'Subtotal (EC$)' },
    cell: ({ subtotal }) => ({ amount: subtotal }),
  },
  {
    heading: { en: 'Delivery fee (EC$)', es: 'Envío (EC$)' },
    cell: ({ deliveryFee }) => ({ amount: deliveryFee }),
  },
  { heading: { en: 'Total (EC$)', es: 'Total (EC$)' }, cell: ({ total }) => ({ amount: total }) },
  {
    heading: { en: 'Payment method', es: 'Forma de pago' },
    cell: ({ paymentMethod }, language) => PAYMENT_WORDS[language][paymentMethod],
  },
  { heading: { en: 'Payment', es: 'Pago' }, cell: wordPayment },
];

async function* inBatches(orders: OrderQuery): AsyncGenerator<Order[]> {
  let cursor: string | null = '';
  while (cursor !== null) {
    const page = await listOrders(orders, { cursor, limit: BATCH_SIZE });
    yield page.items;
    cursor = page.nextCursor;
  }
}

export function exportOrders(
  { db, clock }: Services,
  language: Language,
  filter: OrderFilter,
): Promise<File> {
  const name = `orders-${islandDay(clock.now())}`;
  return writeSheet({ name, language }, COLUMNS, inBatches(consoleOrders(db, filter)));
}
