import { type Island, islandAt, metresBetween, placeRefusals, type Point } from '../places';
import { canMoveRide, type Ride } from '../rides';
import { DAY, earlier, iso, later, millis, MINUTE, type Moment } from '../time';
import { type Crossing, type Sailing, sailingsFrom } from './crossings';
import { isWalk } from './timing';

/** For a ticket and a seat. */
const BOARDING = 15 * MINUTE;
const LANDING = 5 * MINUTE;
/** A taxi that is asked for now has still to be found, and to come. */
const TAXI_WAIT = 10 * MINUTE;
const WALKED_METRES_A_MINUTE = 60;
/** Somebody who must arrive by a time sets off at most this long before it. */
export const LONGEST_WAY = DAY;

interface Ends {
  pickup: Point;
  dropoff: Point;
}

/** How long a taxi takes, in milliseconds. */
export type DriveTime = (from: Point, to: Point) => number;

/** Door to door on one boat. */
export interface Connection {
  sailing: Sailing;
  leaveAt: string;
  arrivesAt: string;
}

/** When a taxi should be waiting for a boat. */
export function meetsBoatAt({ landsAt }: Sailing): string {
  return iso(later(landsAt, LANDING));
}

/** A rider who is late may find that their taxi never had a driver, or that the driver gave up. */
export function canMeetLaterBoat({ status, endedBy, pickup }: Ride): boolean {
  const isStranded = status === 'expired' || (status === 'cancelled' && endedBy === 'driver');
  return pickup !== null && (isStranded || canMoveRide(status, 'cancel', 'rider'));
}

/** The island that a trip leaves, or null if it stays on one. */
export function islandLeft({ pickup, dropoff }: Ends): Island | null {
  const [from, to] = [islandAt(pickup), islandAt(dropoff)];
  if (!from || !to) throw placeRefusals.OFF_ISLAND({ end: from ? 'dropoff' : 'pickup' });
  return from === to ? null : from;
}

/** The week's connections by one crossing that need no start before `from`, soonest first. */
export function connections(
  crossing: Crossing,
  trip: Ends,
  from: Moment,
  drive: DriveTime,
): Connection[] {
  const island = islandLeft(trip);
  const sailings = island ? sailingsFrom(crossing, island, from) : [];
  if (!sailings[0]) return [];

  const overland: DriveTime = (start, end) =>
    isWalk(start, end)
      ? Math.round(metresBetween(start, end) / WALKED_METRES_A_MINUTE) * MINUTE
      : drive(start, end);
  const before = overland(trip.pickup, sailings[0].from) + BOARDING;
  const after = overland(sailings[0].to, trip.dropoff);
  return sailings
    .map((sailing) => ({
      sailing,
      leaveAt: iso(earlier(sailing.departsAt, before)),
      arrivesAt: iso(later(meetsBoatAt(sailing), after)),
    }))
    .filter(({ leaveAt }) => millis(leaveAt) >= millis(from));
}

interface TimedTrip extends Ends {
  /** The earliest that the rider can leave. */
  pickupAt?: Moment;
  arriveBy?: Moment;
}

/**
 * One connection for each crossing, the best first: the soonest to arrive or, with `arriveBy`, the
 * latest to leave that is still in time.
 */
export function bestConnections(
  crossings: readonly Crossing[],
  trip: TimedTrip,
  now: Moment,
  drive: DriveTime,
): Connection[] {
  const { pickup, pickupAt = now, arriveBy } = trip;
  const canBeReached = ({ sailing, leaveAt }: Connection): boolean =>
    isWalk(pickup, sailing.from) || millis(leaveAt) >= millis(now) + TAXI_WAIT;
  const from = Math.max(
    millis(pickupAt),
    arriveBy === undefined ? 0 : millis(arriveBy) - LONGEST_WAY,
  );
  const each = crossings.map((crossing) =>
    connections(crossing, trip, from, drive).filter(canBeReached),
  );

  if (arriveBy === undefined) {
    return each
      .flatMap((all) => all.slice(0, 1))
      .sort((a, b) => millis(a.arrivesAt) - millis(b.arrivesAt));
  }
  return each
    .flatMap((all) =>
      all.filter(({ arrivesAt }) => millis(arrivesAt) <= millis(arriveBy)).slice(-1),
    )
    .sort((a, b) => millis(b.leaveAt) - millis(a.leaveAt));
}
