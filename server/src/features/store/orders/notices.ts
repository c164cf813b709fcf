import type { PriceText } from '@island-ride/core/money';
import type { Order, OrderStatus } from '@island-ride/core/store';
import type { Notice, Wording } from '../../notifications';

function sentences(...parts: (string | false)[]): string {
  return parts.filter(Boolean).join(' ');
}

const WORDINGS: Record<OrderStatus, (order: Order, price: PriceText) => Wording> = {
  placed: ({ reference, total }, price) => ({
    en: {
      title: 'We have your order',
      body: `Order ${reference} comes to ${price(total)}. You pay when you get it.`,
    },
    es: {
      title: 'Recibimos tu pedido',
      body: `El pedido ${reference} suma ${price(total)}. Pagas al recibirlo.`,
    },
  }),

  preparing: ({ reference }) => ({
    en: { title: 'Your order is being prepared', body: `We are packing order ${reference}.` },
    es: {
      title: 'Tu pedido se está preparando',
      body: `Estamos empacando el pedido ${reference}.`,
    },
  }),

  ready: ({ reference, fulfilment }) => ({
    en: {
      title: 'Your order is ready',
      body: {
        pickup: `You can collect order ${reference} at the office.`,
        delivery: `Order ${reference} is packed and will leave soon.`,
      }[fulfilment],
    },
    es: {
      title: 'Tu pedido está listo',
      body: {
        pickup: `Ya puedes recoger el pedido ${reference} en la oficina.`,
        delivery: `El pedido ${reference} está empacado y saldrá pronto.`,
      }[fulfilment],
    },
  }),

  out_for_delivery: ({ reference }) => ({
    en: { title: 'Your order is on its way', body: `Order ${reference} has left the office.` },
    es: { title: 'Tu pedido va en camino', body: `El pedido ${reference} salió de la oficina.` },
  }),

  completed: ({ reference }) => ({
    en: { title: 'Your order is complete', body: `Thank you for order ${reference}. Enjoy!` },
    es: { title: 'Pedido completado', body: `Gracias por el pedido ${reference}. ¡Disfrútalo!` },
  }),

  cancelled: ({ reference, total, paymentState, cancelReason }, price) => ({
    en: {
      title: 'Your order was cancelled',
      body: sentences(
        `Order ${reference} is cancelled.`,
        paymentState === 'refund_due' && `We will refund ${price(total)}.`,
        cancelReason,
      ),
    },
    es: {
      title: 'Tu pedido se canceló',
      body: sentences(
        `El pedido ${reference} está cancelado.`,
        paymentState === 'refund_due' && `Te reembolsaremos ${price(total)}.`,
        cancelReason,
      ),
    },
  }),
};

function orderNotice(
  { id, userId }: Order,
  wording: Notice['wording'],
  important: boolean,
): Notice {
  return { userId, wording, important, targetType: 'order', targetId: id };
}

export const orderNotices = {
  newStatus(order: Order): Notice {
    const { status, fulfilment } = order;
    const awaitsCustomer = status === 'ready' && fulfilment === 'pickup';
    const important = status === 'placed' || status === 'cancelled' || awaitsCustomer;
    return orderNotice(order, (price) => WORDINGS[status](order, price), important);
  },

  edited(order: Order): Notice {
    const { reference, total } = order;
    const wording = (price: PriceText): Wording => ({
      en: { title: 'Your order was changed', body: `Order ${reference} comes to ${price(total)}.` },
      es: { title: 'Tu pedido cambió', body: `El pedido ${reference} suma ${price(total)}.` },
    });
    return orderNotice(order, wording, true);
  },
};
