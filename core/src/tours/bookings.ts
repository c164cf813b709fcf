import { type } from 'arktype';
import { translated } from '../language';
import { Money, PaymentMethod, Price } from '../money';
import { OfficePaymentState } from '../payments';
import type { Place } from '../places';
import { Id, Instant, type Refusal } from '../protocol';
import { atIslandTime, DAY, earlier, islandDay, later, millis, MINUTE, type Moment } from '../time';
import { tourRefusals } from './refusals';
import { Seats, Tour } from './schemas';

/** Nothing is prepaid, so nobody may hold seats without limit. */
export const MAX_OPEN_TOUR_BOOKINGS = 10;

export const TourBooking = type({
  id: 'string',
  /** Short enough to read out on the phone: `T1042`. */
  reference: 'string',
  userId: 'string',
  slotId: 'string',
  tour: Tour.omit('description', 'pricePerPerson', 'active', 'retired'),
  startsAt: 'string',
  people: 'number',
  pricePerPerson: Money,
  total: Money,
  status: "'confirmed' | 'cancelled' | 'completed'",
  paymentMethod: PaymentMethod,
  paymentState: OfficePaymentState,
  /** The last moment at which its rider can cancel it. */
  cancelUntil: 'string',
  cancelledBy: "'rider' | 'operator' | null",
  cancelReason: 'string',
  checkedIn: 'boolean',
  createdAt: 'string',
});
export type TourBooking = typeof TourBooking.infer;

/** Screens and exports both use these. */
export const TOUR_STATUS_WORDS = translated({
  en: { confirmed: 'Confirmed', cancelled: 'Cancelled', completed: 'Completed' },
  es: { confirmed: 'Confirmada', cancelled: 'Cancelada', completed: 'Completada' },
});

/** A booking as the operator sees it. */
export const Guest = TourBooking.merge({ fullName: 'string', phone: 'string' });
export type Guest = typeof Guest.infer;

/** `total` and `startsAt` are what the rider saw. If either has changed, nothing is booked. */
export const NewTourBooking = type({
  slotId: Id,
  people: Seats,
  paymentMethod: PaymentMethod,
  total: Price,
  'startsAt?': Instant,
});
export type NewTourBooking = typeof NewTourBooking.infer;

export type Canceller = NonNullable<TourBooking['cancelledBy']>;

export function meetingPoint(tour: Pick<Tour, 'meetLat' | 'meetLon' | 'meetAddress'>): Place {
  return { lat: tour.meetLat, lon: tour.meetLon, address: tour.meetAddress };
}

export function slotEnds(startsAt: Moment, durationMin: number): Date {
  return later(startsAt, durationMin * MINUTE);
}

/** Nobody is held to a time that they did not choose, so a moved booking has no notice period. */
export function cancelDeadline(startsAt: Moment, wasMoved = false): Date {
  return earlier(startsAt, wasMoved ? 0 : DAY);
}

/** The morning of the day before, or null where that has passed. */
export function reminderTime(startsAt: Moment, now: Moment): Date | null {
  const morningBefore = atIslandTime(islandDay(earlier(startsAt, DAY)), '08:00');
  return millis(morningBefore) > millis(now) ? morningBefore : null;
}

/** The server enforces it, and the app derives its Cancel buttons from it. */
export function whyNotCancellable(
  { status, cancelUntil }: Pick<TourBooking, 'status' | 'cancelUntil'>,
  by: Canceller,
  now: Moment,
): Refusal | null {
  if (status === 'cancelled') return tourRefusals.TOUR_BOOKING_CANCELLED();
  if (status === 'completed') return tourRefusals.TOUR_BOOKING_COMPLETED();
  const isLate = by === 'rider' && millis(now) > millis(cancelUntil);
  return isLate ? tourRefusals.TOO_LATE_TO_CANCEL_TOUR() : null;
}
