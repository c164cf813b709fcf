import { bundledPlace, FERRY_TERMINALS, islandAt, type Place, type Point } from '../places';
import { drivingTime, type Ride } from '../rides';
import { earlier, islandDay, iso, later, millis, MINUTE, type Moment } from '../time';
import type { Crossing } from './crossings';
import { bestConnections } from './passages';
import { isWalk } from './timing';

const SHIP_MARGIN = 60 * MINUTE;

/** Ships berth at Port Zante. Off Nevis they anchor, and tenders land at Charlestown. */
export const CRUISE_PORTS = [bundledPlace('Port Zante'), FERRY_TERMINALS.Nevis] as const;

/** A ship's day in port. */
export interface ShipCall {
  port: Place;
  allAboardAt: string;
}

export function isOnDayOf({ allAboardAt }: ShipCall, moment: Moment): boolean {
  return islandDay(allAboardAt) === islandDay(moment);
}

export function dueAtPort({ allAboardAt }: ShipCall): string {
  return iso(earlier(allAboardAt, SHIP_MARGIN));
}

/** `tight` is before all aboard, but inside the margin. */
export type Punctuality = 'inTime' | 'tight' | 'late';

export function punctuality(call: ShipCall, backAt: Moment): Punctuality {
  if (millis(backAt) <= millis(dueAtPort(call))) return 'inTime';
  return millis(backAt) < millis(call.allAboardAt) ? 'tight' : 'late';
}

/**
 * About when someone who sets off at a time reaches the port. It needs no server, since visitors
 * often have no roaming. Null where that takes a boat, and none is known.
 */
export function backAtPort(
  { port }: ShipCall,
  from: Point,
  at: Moment,
  crossings: readonly Crossing[],
): string | null {
  if (islandAt(from) === islandAt(port)) {
    return iso(later(at, isWalk(from, port) ? 0 : drivingTime(from, port)));
  }
  const [best] = bestConnections(crossings, { pickup: from, dropoff: port }, at, drivingTime);
  return best?.arrivesAt ?? null;
}

/** Any ride of the rider's own to the port on that day counts, however it was booked. */
export function goesToShip(call: ShipCall, ride: Ride): boolean {
  return (
    !ride.forSomeoneElse &&
    ride.dropoff !== null &&
    isWalk(ride.dropoff, call.port) &&
    isOnDayOf(call, ride.pickupAt ?? ride.requestedAt)
  );
}
