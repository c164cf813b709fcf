import type { tourRefusals } from '@island-ride/core/tours';
import type { Wordings } from './wordings';

export const tours: Wordings<typeof tourRefusals> = {
  en: {
    SLOT_FULL: 'Slot just filled\nNothing was booked. Choose another time, or fewer people.',
    SLOT_STARTED: 'This slot has already started. Choose a later one.',
    SLOT_ENDED: 'This slot has already ended.',
    SLOT_WITHDRAWN: 'This slot is no longer on offer.',
    SLOT_MOVED: 'This slot has just moved\nNothing was booked. Check its new time.',
    TOO_MANY_TOUR_BOOKINGS: 'You already have {max} tours booked. Cancel one to book another.',
    TOO_LATE_TO_CANCEL_TOUR: 'A tour can be cancelled up to 24 hours before it starts.',
    TOUR_BOOKING_CANCELLED: 'This booking is cancelled.',
    TOUR_BOOKING_COMPLETED: 'This tour has already taken place.',
    NO_TOUR_REFUND_DUE: 'No refund is due on this booking.',
    MEETING_POINT_ELSEWHERE: 'The meeting point is not on {island}.',
    SLOT_IN_PAST: 'Choose a time that is still to come.',
    SLOT_EXISTS: 'This tour already has a slot at that time.',
    CAPACITY_BELOW_SEATS_TAKEN: 'There cannot be fewer seats than are booked: {seatsTaken}.',
    SERIES_EMPTY: 'No day fits these dates and weekdays.',
    SERIES_TOO_LONG: 'A series can cover at most a year.',
  },
  es: {
    SLOT_FULL: 'La salida acaba de llenarse\nNo se reservó nada. Elige otra hora o menos personas.',
    SLOT_STARTED: 'Esta salida ya empezó. Elige una posterior.',
    SLOT_ENDED: 'Esta salida ya terminó.',
    SLOT_WITHDRAWN: 'Esta salida ya no está disponible.',
    SLOT_MOVED: 'Esta salida acaba de cambiar\nNo se reservó nada. Revisa su nuevo horario.',
    TOO_MANY_TOUR_BOOKINGS:
      'Ya tienes {max} excursiones reservadas. Cancela una para reservar otra.',
    TOO_LATE_TO_CANCEL_TOUR: 'Una excursión se puede cancelar hasta 24 horas antes de la salida.',
    TOUR_BOOKING_CANCELLED: 'Esta reserva está cancelada.',
    TOUR_BOOKING_COMPLETED: 'Esta excursión ya se realizó.',
    NO_TOUR_REFUND_DUE: 'Esta reserva no tiene ningún reembolso pendiente.',
    MEETING_POINT_ELSEWHERE: 'El punto de encuentro no está en {island}.',
    SLOT_IN_PAST: 'Elige una hora que aún no haya pasado.',
    SLOT_EXISTS: 'Esta excursión ya tiene una salida a esa hora.',
    CAPACITY_BELOW_SEATS_TAKEN: 'No puede haber menos plazas que las reservadas: {seatsTaken}.',
    SERIES_EMPTY: 'Ningún día coincide con estas fechas y días de la semana.',
    SERIES_TOO_LONG: 'Una serie puede abarcar como máximo un año.',
  },
};
