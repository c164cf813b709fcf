import type { storeRefusals } from '@island-ride/core/store';
import type { Wordings } from './wordings';

export const store: Wordings<typeof storeRefusals> = {
  en: {
    PRODUCT_UNAVAILABLE: 'Something in this order is no longer on sale.',
    NOT_ENOUGH_STOCK: 'There is not enough {name}: {available} available.',
    ADDRESS_REQUIRED: 'Delivery requires an address.',
    TOO_MANY_OPEN_ORDERS: 'An account can have at most {max} open orders.',
    WRONG_ORDER_STATUS: 'The order has moved on, so that can no longer be done.',
    ORDER_ALREADY_PAID:
      'This order is paid, so its total and payment method cannot change.\nTake a second order, or cancel and refund this one.',
    ORDER_REFUND_OUTSTANDING: 'This order was paid. Cancel it and record its refund first.',
    STOCK_CHANGED:
      'The stock changed to {stock} while you were editing.\nCheck your figure and save again.',
    IMPORT_HAS_PROBLEMS: 'The file has problems, so nothing was imported.',
    IMPORT_OUTDATED:
      'Products were sold or edited since the preview, so nothing was imported.\nCheck the new preview and import again.',
  },
  es: {
    PRODUCT_UNAVAILABLE: 'Algo de este pedido ya no está a la venta.',
    NOT_ENOUGH_STOCK: 'No hay suficientes existencias de {name}. Disponibles: {available}.',
    ADDRESS_REQUIRED: 'Para la entrega hace falta una dirección.',
    TOO_MANY_OPEN_ORDERS: 'Una cuenta puede tener como máximo {max} pedidos abiertos.',
    WRONG_ORDER_STATUS: 'El pedido cambió de estado y eso ya no se puede hacer.',
    ORDER_ALREADY_PAID:
      'Este pedido está pagado: su total y su forma de pago no pueden cambiar.\nToma otro pedido, o cancela y reembolsa este.',
    ORDER_REFUND_OUTSTANDING: 'Este pedido se pagó. Primero cancélalo y registra su reembolso.',
    STOCK_CHANGED:
      'Las existencias cambiaron a {stock} mientras editabas.\nRevisa tu cifra y guarda de nuevo.',
    IMPORT_HAS_PROBLEMS: 'El archivo tiene problemas, así que no se importó nada.',
    IMPORT_OUTDATED:
      'Hubo ventas o cambios desde la vista previa, así que no se importó nada.\nRevisa la nueva vista previa e importa de nuevo.',
  },
};
