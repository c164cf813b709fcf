import type { TourRide } from '@island-ride/core/journeys';
import type { TourBooking } from '@island-ride/core/tours';
import { useJourneys } from '../reading';

/** A booking's open rides, once they are known, and how many of its party have no seat in one. */
export function useTourRides({ id, people }: TourBooking): {
  booked: TourRide[] | undefined;
  unseated: number;
} {
  const booked = useJourneys().data?.tourRides.filter(({ booking }) => booking.id === id);
  const seats = booked?.reduce((total, { ride }) => total + ride.passengers, 0) ?? 0;
  return { booked, unseated: people - seats };
}
