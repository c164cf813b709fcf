import { shownFigures, straightLineDrive } from '../fares';
import type { Point } from '../places';
import { DAY, later, millis, MINUTE, type Moment, SECOND } from '../time';
import { rideRefusals } from './refusals';

const MATCHING_TIME = 120 * SECOND;
export const OFFER_TIME = 20 * SECOND;

export const MAX_SCHEDULED_RIDES = 20;
export const MAX_LEAD = 90 * DAY;
/** The least notice for a ride booked ahead, and how long before pickup its matching starts. */
export const MATCHING_LEAD = 30 * MINUTE;
/** From this long before pickup the reserving driver may set off. Both sides are reminded then. */
export const SET_OFF_LEAD = 60 * MINUTE;
export const ASK_AGAIN_AFTER = 2 * MINUTE;
const MATCHING_GRACE = 10 * MINUTE;
/** Left between two trips for luggage, payment and traffic. */
const TURNAROUND = 10 * MINUTE;

export function checkPickupTime(pickupAt: Moment, now: Moment, notice = MATCHING_LEAD): void {
  // Times are picked in whole minutes, so the seconds that have passed of this one don't count.
  const lead = millis(pickupAt) - millis(now);
  if (lead <= notice - MINUTE) throw rideRefusals.PICKUP_TOO_SOON();
  if (lead > MAX_LEAD) throw rideRefusals.PICKUP_TOO_FAR_AHEAD();
}

/** A return trip leaves no sooner than the first arrives, and needs the usual notice. */
export function earliestReturn(
  outward: { pickupAt?: Moment | null; durationMin: number },
  now: Moment,
): Date {
  const arrival = millis(outward.pickupAt ?? now) + outward.durationMin * MINUTE;
  const earliest = Math.max(arrival, millis(now) + MATCHING_LEAD);
  return new Date(earliest - (earliest % MINUTE));
}

export function matchingEnds(pickupAt: Moment | undefined, now: Moment): Date {
  return pickupAt === undefined ? later(now, MATCHING_TIME) : later(pickupAt, MATCHING_GRACE);
}

/** A trip in a driver's day. */
export interface Commitment {
  pickup: Point;
  dropoff: Point;
  pickupAt: Moment;
  durationMin: number;
}

/** Estimated by straight line, since matching weighs every free driver against every ride. */
export function drivingTime(from: Point, to: Point): number {
  return shownFigures(straightLineDrive(from, to)).durationMin * MINUTE;
}

/** A reservation lapses unless its driver is free to set off before matching starts. */
function leavesTimeFor(first: Commitment, second: Commitment): boolean {
  const between = millis(second.pickupAt) - millis(first.pickupAt) - first.durationMin * MINUTE;
  return between >= Math.max(MATCHING_LEAD, TURNAROUND + drivingTime(first.dropoff, second.pickup));
}

export function clash(one: Commitment, other: Commitment): boolean {
  return !leavesTimeFor(one, other) && !leavesTimeFor(other, one);
}
