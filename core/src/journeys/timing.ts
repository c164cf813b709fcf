import { metresBetween, type Point } from '../places';
import { MATCHING_LEAD } from '../rides';
import { earlier, iso, later, millis, MINUTE, type Moment } from '../time';

const EARLY_FOR_TOUR = 15 * MINUTE;

export function dueAtTour(startsAt: Moment): string {
  return iso(earlier(startsAt, EARLY_FOR_TOUR));
}

/** Nobody pays the minimum fare to cross a waterfront. */
const WALK_METRES = 400;

export function isWalk(from: Point, to: Point): boolean {
  return metresBetween(from, to) < WALK_METRES;
}

interface Timing {
  /** The latest time to set off, which may have passed. */
  leaveBy: string;
  /** Null where that is too near to book ahead, so the ride is for now. */
  pickupAt: string | null;
  arrivesAt: string;
}

/** Works back from when a drive must end. */
export function timeToArrive(arriveBy: Moment, drive: number, now: Moment): Timing {
  const leaveBy = earlier(arriveBy, drive);
  const pickupAt = millis(leaveBy) - millis(now) >= MATCHING_LEAD ? leaveBy : null;
  return {
    leaveBy: iso(leaveBy),
    pickupAt: iso(pickupAt),
    arrivesAt: iso(later(pickupAt ?? now, drive)),
  };
}
