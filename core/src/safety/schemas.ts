import { type } from 'arktype';
import { Position } from '../drivers';
import { Place, Point } from '../places';
import { text } from '../protocol';
import { Leg, Party, RideStatus } from '../rides';

/** One of the two people in the taxi. */
export const Side = Party.exclude("'operator'");
export type Side = typeof Side.infer;

/** `url` is null while the trip is not shared. */
export const TripLink = type({ url: 'string | null' });
export type TripLink = typeof TripLink.infer;

/** All that a link shows. People are known by their first names. */
export const SharedTrip = type({
  status: RideStatus.extract("'accepted' | 'arrived' | 'in_progress'"),
  riderName: 'string',
  driverName: 'string',
  vehicleMake: 'string',
  vehiclePlate: 'string',
  position: Position.or('null'),
  pickup: Place,
  dropoff: Place,
  leg: Leg,
});
export type SharedTrip = typeof SharedTrip.infer;

/** Where somebody is, and how that is known. */
export const Whereabouts = Point.merge({ source: "'phone' | 'taxi' | 'pickup' | 'dropoff'" });
export type Whereabouts = typeof Whereabouts.infer;

const Person = type({ fullName: 'string', phone: 'string' });

/** What the office sees of both an emergency and a report. */
const Incident = type({
  id: 'string',
  rideId: 'string',
  reference: 'string',
  raisedBy: Side,
  raisedAt: 'string',
  rider: Person.or('null'),
  driver: Person.merge({ vehicleMake: 'string', vehiclePlate: 'string' }).or('null'),
  resolvedAt: 'string | null',
  /** What the office did. */
  outcome: 'string',
});
export type Incident = typeof Incident.infer;

export const Emergency = Incident.merge({ whereabouts: Whereabouts.or('null') });
export type Emergency = typeof Emergency.infer;

export const REPORT_CATEGORIES = ['abuse', 'danger', 'payment', 'identity', 'other'] as const;

export const NewReport = type({
  subject: "'ride' | 'chat'",
  category: type.enumerated(...REPORT_CATEGORIES),
  'details?': text(1000),
});
export type NewReport = typeof NewReport.infer;

export const Report = Incident.merge(NewReport).merge({
  details: 'string',
  /** Whoever made it is still kept apart from the other side. */
  keptApart: 'boolean',
});
export type Report = typeof Report.infer;

export const Outcome = text(500);

export const Resolution = type({ 'outcome?': Outcome });
export type Resolution = typeof Resolution.infer;
