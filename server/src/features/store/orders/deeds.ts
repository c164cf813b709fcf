import type { Translated } from '@island-ride/core/language';
import { listLines, type Order, ORDER_WORDS } from '@island-ride/core/store';
import { differences, type logChange } from '../../audit';

type Deed = Parameters<typeof logChange>[2];

function deed({ reference, userId }: Order, { en, es }: Translated<string>): Deed {
  return { personId: userId, summary: { en: `${en} ${reference}`, es: `${es} ${reference}` } };
}

/** The log outlives a deletion, so it leaves out the address and the caller. */
function loggable({ lines, fulfilment, paymentMethod, total }: Order): Record<string, string> {
  return { lines: listLines(lines), fulfilment, paymentMethod, total };
}

export const orderDeeds = {
  took: (order: Order): Deed => deed(order, { en: 'Took order', es: 'Tomó el pedido' }),

  edited: (before: Order, order: Order): Deed => ({
    ...deed(order, { en: 'Edited order', es: 'Editó el pedido' }),
    changes: differences(loggable(before), loggable(order)),
  }),

  moved: ({ reference, status, userId }: Order): Deed => ({
    personId: userId,
    summary: {
      en: `Marked order ${reference} as “${ORDER_WORDS.en.statuses[status]}”`,
      es: `Marcó el pedido ${reference} como «${ORDER_WORDS.es.statuses[status]}»`,
    },
  }),

  deleted: (order: Order): Deed => deed(order, { en: 'Deleted order', es: 'Eliminó el pedido' }),
};
