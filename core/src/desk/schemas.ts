import { type } from 'arktype';
import { Money } from '../money';
import { Point } from '../places';
import { Day, SearchRequest } from '../protocol';
import { CONCERNS, NewRide, Passenger, Ride } from '../rides';
import { TitledSlot } from '../tours';

const ConcernOrNone = type.enumerated(...CONCERNS, null);

export const BoardRide = Ride.merge({ concern: ConcernOrNone });
export type BoardRide = typeof BoardRide.infer;

export const MAX_BOARD_RIDES = 200;

export const Board = type({
  /** The most pressing of them, up to the limit that was asked for. */
  rides: BoardRide.array(),
  ofConcern: 'number',
  inHand: 'number',
});
export type Board = typeof Board.infer;

export const DeskAttention = type({
  stuck: type({ id: 'string', reference: 'string', concern: type.enumerated(...CONCERNS) }).array(),
  /** Callers whose rides a closure cancelled. */
  callersToTell: 'number',
});
export type DeskAttention = typeof DeskAttention.infer;

/** A `busy` driver holds an offer or a ride. A `silent` one's position is too old to match on. */
export const CarState = type("'free' | 'busy' | 'silent'");
export type CarState = typeof CarState.infer;

/** Only what a dot needs, since this is read every few seconds. */
export const Fleet = type({
  cars: Point.merge({ id: 'string', state: CarState }).array(),
  /** The pickups of rides that have no driver yet. */
  waiting: Point.merge({ id: 'string' }).array(),
});
export type Fleet = typeof Fleet.infer;

const DriverOnDuty = type({
  id: 'string',
  fullName: 'string',
  phone: 'string',
  vehicleMake: 'string',
  vehiclePlate: 'string',
  seats: 'number',
});

export const DeskDriver = DriverOnDuty.merge({
  state: CarState,
  lastFixAt: 'string | null',
  /** The ride that they are driving or being offered. */
  rideId: 'string | null',
});
export type DeskDriver = typeof DeskDriver.infer;

export const NearDriver = DriverOnDuty.merge({ distanceKm: 'number' });
export type NearDriver = typeof NearDriver.infer;

export const RideStanding = type({
  concern: ConcernOrNone,
  offeredTo: DriverOnDuty.or('null'),
  /** Those who could take it, nearest first. */
  freeDrivers: NearDriver.array(),
});
export type RideStanding = typeof RideStanding.infer;

export const CallerRide = NewRide.omit('replaces', 'returnTrip').merge({ passenger: Passenger });
export type CallerRide = typeof CallerRide.infer;

export const RideSearch = SearchRequest.merge({ 'only?': "'scheduled' | 'unpaid'" });
export type RideSearch = typeof RideSearch.infer;

/** Both days count. */
export const Days = type({ from: Day, to: Day });
export type Days = typeof Days.infer;

/** A ride belongs to the island day of its pickup. `takings` are the completed rides' fares. */
export const DayFigures = type({
  day: 'string',
  completed: 'number',
  unmatched: 'number',
  takings: Money,
});
export type DayFigures = typeof DayFigures.infer;

export const ClosurePreview = type({
  /** The soonest of the `rideCount` rides that would be cancelled. */
  rides: Ride.array(),
  rideCount: 'number',
  /** How many of those are for callers, who have no app to tell them. */
  callerCount: 'number',
  underWayCount: 'number',
  slots: TitledSlot.array(),
});
export type ClosurePreview = typeof ClosurePreview.infer;
