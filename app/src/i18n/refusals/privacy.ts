import type { privacyRefusals } from '@island-ride/core/privacy';
import type { Wordings } from './wordings';

export const privacy: Wordings<typeof privacyRefusals> = {
  en: {
    DELETION_NOT_REQUESTED: 'This request has been withdrawn. Nothing was deleted.',
    NUMBER_UNCHECKED: 'Say whose the bookings under this number are.',
    WAITS_FOR_INCIDENT: 'Ride {reference} has a report or an emergency to deal with first.',
    WAITS_FOR_RIDE: 'Ride {reference} is live and must end first.',
    WAITS_FOR_ORDER: 'Order {reference} is under way and must end first.',
    WAITS_FOR_ORDER_REFUND: 'Order {reference} was paid for and must be refunded first.',
    WAITS_FOR_TOUR_REFUND: 'Tour booking {reference} was paid for and must be refunded first.',
  },
  es: {
    DELETION_NOT_REQUESTED: 'Esta solicitud se retiró. No se eliminó nada.',
    NUMBER_UNCHECKED: 'Indica de quién son las reservas con este número.',
    WAITS_FOR_INCIDENT: 'El viaje {reference} tiene un reporte o una emergencia sin atender.',
    WAITS_FOR_RIDE: 'El viaje {reference} está en curso y debe terminar primero.',
    WAITS_FOR_ORDER: 'El pedido {reference} está en curso y debe terminar primero.',
    WAITS_FOR_ORDER_REFUND: 'El pedido {reference} se pagó y debe reembolsarse primero.',
    WAITS_FOR_TOUR_REFUND: 'La reserva {reference} se pagó y debe reembolsarse primero.',
  },
};
