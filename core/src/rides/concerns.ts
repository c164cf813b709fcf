import { DAY, HOUR, millis, MINUTE, type Moment } from '../time';
import type { Ride } from './schemas';
import { UNDER_WAY } from './status';

/** Why the office should look at a ride, most pressing first. */
export const CONCERNS = [
  'unmatched',
  'missed',
  'silent',
  'overdue',
  'unreserved',
  'disputed',
  'unpaid',
] as const;
export type Concern = (typeof CONCERNS)[number];

/** Matching may yet see to the other two. These will not come right unless the office acts. */
export const STUCK: readonly Concern[] = ['missed', 'silent', 'overdue', 'disputed', 'unpaid'];

/** Longer than a drive through a dead spot. */
const SILENT_AFTER = 5 * MINUTE;
const STEP_ALLOWANCE = 30 * MINUTE;
/** No pickup on either island is further than this from a car. */
const LONGEST_APPROACH = 45 * MINUTE;
export const UNRESERVED_WITHIN = DAY;
export const UNPAID_AFTER = HOUR;
/** A fare that nobody will ever pay must not nag for ever. */
export const UNPAID_UNTIL = 7 * DAY;
/** How long a caller who was left without a taxi is still worth ringing back. */
export const MISSED_UNTIL = 30 * MINUTE;

type Times = 'pickupAt' | 'acceptedAt' | 'arrivedAt' | 'startedAt' | 'endedAt' | 'lastFixAt';

export interface WatchedRide
  extends
    Pick<Ride, 'status' | 'riderId' | 'driverId' | 'durationMin' | 'paymentState'>,
    Pick<Ride, 'endedBy' | 'disputed'>,
    Record<Times, Moment | null> {}

const latest = (...times: (Moment | null)[]): number =>
  Math.max(...times.map((time) => millis(time ?? 0)));

function nextStepDue(ride: WatchedRide): number {
  if (ride.startedAt)
    return millis(ride.startedAt) + 2 * ride.durationMin * MINUTE + STEP_ALLOWANCE;
  if (ride.arrivedAt) return latest(ride.arrivedAt, ride.pickupAt) + STEP_ALLOWANCE;
  return Math.max(latest(ride.acceptedAt) + LONGEST_APPROACH, latest(ride.pickupAt) + 15 * MINUTE);
}

function concernAfterEnd(ride: WatchedRide, sinceEnd: number): Concern | null {
  if (ride.disputed) return 'disputed';
  if (ride.status === 'completed') {
    const isOwed = ride.paymentState !== 'paid' && sinceEnd >= UNPAID_AFTER;
    return isOwed && sinceEnd < UNPAID_UNTIL ? 'unpaid' : null;
  }
  // A rider's app says that no taxi is coming. A caller hears it only from the office.
  const wasLetDown = ride.status === 'expired' || ride.endedBy === 'driver';
  return wasLetDown && !ride.riderId && sinceEnd < MISSED_UNTIL ? 'missed' : null;
}

export function concernAbout(ride: WatchedRide, at: Moment): Concern | null {
  const now = millis(at);
  if (ride.endedAt) return concernAfterEnd(ride, now - millis(ride.endedAt));
  if (ride.status === 'requested') return 'unmatched';
  if (!UNDER_WAY.includes(ride.status)) {
    return !ride.driverId && latest(ride.pickupAt) - now <= UNRESERVED_WITHIN ? 'unreserved' : null;
  }
  if (now - latest(ride.acceptedAt, ride.lastFixAt) >= SILENT_AFTER) return 'silent';
  return now >= nextStepDue(ride) ? 'overdue' : null;
}
