import { type } from 'arktype';
import { Money, Price } from '../money';
import { PhotoUrl } from '../photos';
import { Island, Point } from '../places';
import { Instant, requiredText, text } from '../protocol';

export const Tour = type({
  id: 'string',
  title: 'string',
  description: 'string',
  island: Island,
  meetLat: 'number',
  meetLon: 'number',
  meetAddress: 'string',
  durationMin: 'number',
  pricePerPerson: Money,
  photoUrl: 'string',
  active: 'boolean',
  /** Deleted, but kept for those who booked it. Making it active brings it back. */
  retired: 'boolean',
});
export type Tour = typeof Tour.infer;

/** With the start of its next slot that has a seat. */
export const ListedTour = Tour.merge({ nextStartsAt: 'string | null' });
export type ListedTour = typeof ListedTour.infer;

export const NewTour = type({
  title: requiredText(80),
  description: text(2000),
  island: Island,
  meetLat: Point.get('lat'),
  meetLon: Point.get('lon'),
  'meetAddress?': text(200),
  durationMin: '1 <= number.integer <= 1440',
  pricePerPerson: Price,
  'photoUrl?': PhotoUrl,
  'active?': 'boolean',
});
export type NewTour = typeof NewTour.infer;

export const TourSlot = type({
  id: 'string',
  tourId: 'string',
  startsAt: 'string',
  capacity: 'number',
  seatsTaken: 'number',
  seatsLeft: 'number',
  cancelled: 'boolean',
});
export type TourSlot = typeof TourSlot.infer;

export const TourWithSlots = Tour.merge({ slots: TourSlot.array(), hasLaterSlots: 'boolean' });
export type TourWithSlots = typeof TourWithSlots.infer;

/** A slot among those of other tours. */
export const TitledSlot = TourSlot.merge({ title: 'string', endsAt: 'string' });
export type TitledSlot = typeof TitledSlot.infer;

export const Seats = type('1 <= number.integer <= 10000');

export const NewSlot = type({ startsAt: Instant, capacity: Seats });
export type NewSlot = typeof NewSlot.infer;
