import type { Language } from '@island-ride/core/language';
import { PAYMENT_WORDS, wordPayment } from '@island-ride/core/payments';
import { listLines, type Order, ORDER_WORDS, type OrderFilter } from '@island-ride/core/store';
import { islandDay } from '@island-ride/core/time';
import type { Services } from '../../../services';
import { column, type ExportColumn, writeSheet } from '../../../spreadsheets';
import { consoleOrders, listOrders, type OrderQuery } from './reading';

const BATCH_SIZE = 500;

const COLUMNS: ExportColumn<Order>[] = [
  column('Reference', 'Referencia', ({ reference }) => reference),
  column('Placed', 'Fecha', ({ createdAt }) => new Date(createdAt)),
  column('Status', 'Estado', ({ status }, language) => ORDER_WORDS[language].statuses[status]),
  column('Customer', 'Cliente', ({ customer }) => customer.fullName),
  column('Phone', 'Teléfono', ({ customer }) => customer.phone),
  column(
    'Delivery or pickup',
    'Entrega o recogida',
    ({ fulfilment }, language) => ORDER_WORDS[language].fulfilments[fulfilment],
  ),
  column('Address', 'Dirección', ({ address }) => address),
  column('Items', 'Artículos', ({ lines }) => listLines(lines)),
  column('Subtotal (EC$)', 'Subtotal (EC$)', ({ subtotal }) => ({ amount: subtotal })),
  column('Delivery fee (EC$)', 'Envío (EC$)', ({ deliveryFee }) => ({ amount: deliveryFee })),
  column('Total (EC$)', 'Total (EC$)', ({ total }) => ({ amount: total })),
  column(
    'Payment method',
    'Forma de pago',
    ({ paymentMethod }, language) => PAYMENT_WORDS[language][paymentMethod],
  ),
  column('Payment', 'Pago', wordPayment),
];

async function* inBatches(orders: OrderQuery): AsyncGenerator<Order[]> {
  let cursor: string | null = '';
  while (cursor !== null) {
    const page = await listOrders(orders, { cursor, limit: BATCH_SIZE });
    yield page.items;
    cursor = page.nextCursor;
  }
}

export function writeOrderSheet(
  { db, clock }: Services,
  language: Language,
  filter: OrderFilter,
): Promise<File> {
  const name = `orders-${islandDay(clock.now())}`;
  return writeSheet({ name, language }, COLUMNS, inBatches(consoleOrders(db, filter)));
}
