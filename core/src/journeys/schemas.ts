import { type } from 'arktype';
import { Quote, QuoteRequest } from '../fares';
import { Money, Price } from '../money';
import { Place, Point } from '../places';
import { Id, Instant } from '../protocol';
import { NewRide, Ride } from '../rides';
import { TourBooking } from '../tours';
import { Sailing } from './crossings';

export const ArrivalRequest = QuoteRequest.omit('pickupAt').merge({ arriveBy: Instant });
export type ArrivalRequest = typeof ArrivalRequest.infer;

/** With no `pickupAt` it is too late to book ahead, and the quote is for now. */
export const TimedQuote = Quote.merge({
  leaveBy: 'string',
  pickupAt: 'string | null',
  arrivesAt: 'string',
});
export type TimedQuote = typeof TimedQuote.infer;

export const WayBackRequest = type({ from: Point, port: Point, leaveAt: Instant });

/** Null where it takes a boat, and none is known. */
export const WayBack = type({ backAt: 'string | null' });

/** The time and price that the rider saw, and the tour's start that they were worked out from. */
export const TourRideTerms = NewRide.pick('pickupAt', 'fareEstimate').merge({ startsAt: Instant });
export type TourRideTerms = typeof TourRideTerms.infer;

export const NewTourRide = NewRide.pick('pickup', 'passengers', 'paymentMethod', 'note').merge(
  TourRideTerms,
);
export type NewTourRide = typeof NewTourRide.infer;

export const TourRide = type({
  id: 'string',
  booking: TourBooking,
  ride: Ride,
  /** Shared by the taxis on either side of a boat. */
  passageId: 'string | null',
  /** The tour has moved or been cancelled, and the rider has not said what becomes of the ride. */
  inQuestion: 'boolean',
});
export type TourRide = typeof TourRide.infer;

/** `pickupAt` is the earliest that the rider can leave. */
export const PassageRequest = QuoteRequest.merge({ 'arriveBy?': Instant });
export type PassageRequest = typeof PassageRequest.infer;

const Taxi = Quote.merge({ pickup: Place, dropoff: Place, pickupAt: 'string' });

/** Taxi, boat, taxi. An end that is a short walk from its pier has no taxi. */
export const PassageQuote = type({
  toPier: Taxi.or('null'),
  sailing: Sailing,
  fromPier: Taxi.or('null'),
  leaveAt: 'string',
  arrivesAt: 'string',
  /** For the whole party, paid at the pier. The total includes it. */
  boatFare: Money,
  total: Money,
});
export type PassageQuote = typeof PassageQuote.infer;

const ChosenSailing = type({ crossingId: Id, departsAt: Instant });

export const NewPassage = NewRide.omit('pickupAt', 'fareEstimate', 'replaces', 'returnTrip')
  .merge(ChosenSailing)
  .merge({ total: Price });
export type NewPassage = typeof NewPassage.infer;

/** A booked trip between the islands. */
export const Passage = type({
  id: 'string',
  toPier: Ride.or('null'),
  sailing: Sailing,
  fromPier: Ride.or('null'),
});
export type Passage = typeof Passage.infer;

/** With the time and price of the taxi that would meet it. */
export const LaterBoat = Sailing.merge({ pickupAt: 'string', fareEstimate: Money });
export type LaterBoat = typeof LaterBoat.infer;

export const BoatChange = ChosenSailing.merge({ fareEstimate: Price });
export type BoatChange = typeof BoatChange.infer;

export const OpenJourneys = type({ tourRides: TourRide.array(), passages: Passage.array() });
export type OpenJourneys = typeof OpenJourneys.infer;
