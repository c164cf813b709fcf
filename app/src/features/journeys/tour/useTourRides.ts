import type { TourRide } from '@island-ride/core/journeys';
import type { TourBooking } from '@island-ride/core/tours';
import { useJourneys } from '../reading';

/** One taxi, or the two on either side of a boat. */
export type WayToTour = [TourRide, ...TourRide[]];

export function waysToTour(tourRides: TourRide[] = []): WayToTour[] {
  const ways = new Map<string, WayToTour>();
  for (const taxi of tourRides) {
    const key = taxi.passageId ?? taxi.id;
    const before = ways.get(key);
    ways.set(key, before ? [...before, taxi] : [taxi]);
  }
  return [...ways.values()];
}

/** A booking's open rides, once they are known, and how many of its party have no seat in one. */
export function useTourRides({ id, people }: TourBooking): {
  booked: TourRide[] | undefined;
  unseated: number;
} {
  const booked = useJourneys().data?.tourRides.filter(({ booking }) => booking.id === id);
  const seats = waysToTour(booked).reduce((total, [{ ride }]) => total + ride.passengers, 0);
  return { booked, unseated: people - seats };
}
