import { translated } from '@island-ride/core/language';

export const homeText = translated({
  en: {
    console: 'Console',
    needsAttention: 'Needs attention',
    allClear: { title: 'Nothing is waiting', detail: 'You will hear a chime when something is.' },
    showMore: (count: number) => `Show ${count} more`,
    driverWaiting: (name: string) => `${name} wants to drive`,
    moreDrivers: (count: number) => `More drivers waiting: ${count}`,
    newOrder: (reference: string) => `New order ${reference}`,
    moreOrders: (count: number) => `More new orders: ${count}`,
    orderRefund: (reference: string) => `Refund due on order ${reference}`,
    moreOrderRefunds: (count: number) => `More refunds due on orders: ${count}`,
    tourRefund: (reference: string) => `Refund due on tour booking ${reference}`,
    moreTourRefunds: (count: number) => `More refunds due on tours: ${count}`,
    noOfficePhone: {
      title: "Add the office's phone number",
      detail: 'Riders call it when no driver is found',
    },
  },
  es: {
    console: 'Consola',
    needsAttention: 'Requiere atención',
    allClear: { title: 'No hay nada pendiente', detail: 'Oirás un aviso cuando llegue algo.' },
    showMore: (count) => `Ver ${count} más`,
    driverWaiting: (name) => `${name} quiere conducir`,
    moreDrivers: (count) => `Más conductores en espera: ${count}`,
    newOrder: (reference) => `Nuevo pedido ${reference}`,
    moreOrders: (count) => `Más pedidos nuevos: ${count}`,
    orderRefund: (reference) => `Reembolso pendiente del pedido ${reference}`,
    moreOrderRefunds: (count) => `Más reembolsos de pedidos: ${count}`,
    tourRefund: (reference) => `Reembolso pendiente de la reserva ${reference}`,
    moreTourRefunds: (count) => `Más reembolsos de tours: ${count}`,
    noOfficePhone: {
      title: 'Añade el teléfono de la oficina',
      detail: 'Los pasajeros llaman ahí si no hay conductor',
    },
  },
});
