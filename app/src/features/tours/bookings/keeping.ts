import type { TourBooking } from '@island-ride/core/tours';
import { type Client, type Pages, putAnswer, useClient, usePages } from '../../../api';

/** Its screen then opens at once, and offline. */
export function putTourBooking(client: Client, booking: TourBooking): void {
  putAnswer(client, ['tours.bookings.get', { id: booking.id }], booking, { keep: true });
}

export function useTourBookings(): Pages<TourBooking> {
  const client = useClient();
  return usePages(
    'tours.bookings.list',
    {},
    { keep: true, onItem: (booking) => putTourBooking(client, booking) },
  );
}

/** Saves the bookings on the phone even if their tab is never opened while there is signal. */
export function TourBookingsWatcher(): null {
  useTourBookings();
  return null;
}
