import { type } from 'arktype';
import { DriverNote, FullName, Phone } from '../accounts';
import { Position } from '../drivers';
import { FareBasis, Quote, QuoteRequest } from '../fares';
import { Money, PaymentMethod, PaymentState, Price } from '../money';
import { Line, Place } from '../places';
import { Id, Instant, requiredText, text } from '../protocol';
import { Party, RideStatus } from './status';

/** A party of eight needs two taxis. */
export const MAX_LIVE_RIDES = 3;

/** `phone` is given only while the ride is under way, except to operators. */
const Person = type({ fullName: 'string', phone: 'string | null' });

export const RideDriver = Person.merge({
  vehicleMake: 'string',
  vehiclePlate: 'string',
  ratingAvg: 'number',
  ratingCount: 'number',
});
export type RideDriver = typeof RideDriver.infer;

export const Ride = Quote.omit('line').merge({
  id: 'string',
  /** Short enough to read out on the phone. */
  reference: 'string',
  /** Grows with every change. A client drops anything older than what it has. */
  version: 'number',
  status: RideStatus,
  riderId: 'string | null',
  /** Whoever travels, who is not the account's owner when `forSomeoneElse`. */
  rider: Person.or('null'),
  forSomeoneElse: 'boolean',
  /** On a scheduled ride, the driver who reserved it. */
  driverId: 'string | null',
  driver: RideDriver.or('null'),
  driverPosition: Position.or('null'),
  /** Both ends are null once the rider's data has been deleted. */
  pickup: Place.or('null'),
  dropoff: Place.or('null'),
  pickupAt: 'string | null',
  flightNumber: 'string',
  passengers: 'number',
  note: 'string',
  trackedKm: 'number | null',
  fareFinal: Money.or('null'),
  fareBasis: FareBasis.or('null'),
  paymentMethod: PaymentMethod,
  paymentState: PaymentState,
  /** The stars that the reader gave. */
  myStars: 'number | null',
  requestedAt: 'string',
  matchUntil: 'string',
  acceptedAt: 'string | null',
  arrivedAt: 'string | null',
  startedAt: 'string | null',
  endedAt: 'string | null',
  endedBy: Party.or('null'),
  /** Why it was cancelled, or why the office completed it. */
  cancelReason: 'string | null',
  /** The rider cancelled, yet the driver's phone later reported the trip as started. */
  disputed: 'boolean',
});
export type Ride = typeof Ride.infer;

export const Passenger = type({ fullName: FullName, phone: Phone });
export const FlightNumber = text(10).pipe((flight) => flight.toUpperCase());

export const NewRide = QuoteRequest.merge({
  paymentMethod: PaymentMethod,
  /** The price that the rider saw. */
  fareEstimate: Price,
  'note?': DriverNote,
  'flightNumber?': FlightNumber,
  /** Who travels, when that is not whoever books. */
  'passenger?': Passenger,
  /** A ride that its driver cancelled. That driver is not asked again. */
  'replaces?': Id,
  /** The way back, at the price that the rider saw for it. Both rides are booked, or neither. */
  'returnTrip?': { pickupAt: Instant, fareEstimate: Price, 'flightNumber?': FlightNumber },
});
export type NewRide = typeof NewRide.infer;

/** The way from the car to its next stop, or from pickup to drop-off when no car is on its way. */
export const Leg = type({ line: Line, distanceKm: 'number', durationMin: 'number' });
export type Leg = typeof Leg.infer;

export const NewRating = type({ stars: '1 <= number.integer <= 5', 'comment?': text(300) });
export type NewRating = typeof NewRating.infer;

export const Rating = type({
  id: 'string',
  rideId: 'string',
  /** Null once that person's data has been deleted. */
  fromUserId: 'string | null',
  stars: 'number',
  comment: 'string',
  createdAt: 'string',
});
export type Rating = typeof Rating.infer;

export const MAX_MESSAGE_CHARACTERS = 500;
export const MAX_MESSAGES_PER_RIDE = 1000;
export const MessageText = requiredText(MAX_MESSAGE_CHARACTERS);

export const ChatMessage = type({
  id: 'string',
  rideId: 'string',
  senderId: 'string',
  text: 'string',
  sentAt: 'string',
});
export type ChatMessage = typeof ChatMessage.infer;
