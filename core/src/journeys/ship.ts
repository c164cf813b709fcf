import { bundledPlace, FERRY_TERMINALS, type Place, type Point } from '../places';
import { drivingTime, type Ride } from '../rides';
import { earlier, islandDay, iso, later, millis, MINUTE, type Moment } from '../time';
import type { Crossing } from './crossings';
import { bestConnections, type DriveTime, islandLeft } from './passages';
import type { Passage } from './schemas';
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
type Punctuality = 'inTime' | 'tight' | 'late';

export function punctuality(call: ShipCall, backAt: Moment): Punctuality {
  if (millis(backAt) <= millis(dueAtPort(call))) return 'inTime';
  return millis(backAt) < millis(call.allAboardAt) ? 'tight' : 'late';
}

/**
 * About when someone who sets off at a time reaches the port. Null where that takes a boat, and
 * none is known. Visitors often have no roaming, so it also works without the server's roads.
 */
export function backAtPort(
  { port }: { port: Point },
  from: Point,
  at: Moment,
  crossings: readonly Crossing[],
  drive: DriveTime = drivingTime,
): string | null {
  const trip = { pickup: from, dropoff: port };
  if (!islandLeft(trip)) {
    return iso(later(at, isWalk(from, port) ? 0 : drive(from, port)));
  }
  const [best] = bestConnections(crossings, trip, at, drive);
  return best?.arrivesAt ?? null;
}

/** When the rider's open bookings get them to the port that day, however those were booked. */
export function bookedWayBack(
  call: ShipCall,
  rides: readonly Ride[],
  passages: readonly Passage[],
  now: Moment,
): string | null {
  // The ferry leaves from beside the cruise port, so a taxi to it is not a way back.
  const toFerry = passages.map(({ toPier }) => toPier?.id);
  const taxi = rides
    .filter(({ id }) => !toFerry.includes(id))
    .find(
      ({ forSomeoneElse, dropoff, pickupAt }) =>
        !forSomeoneElse &&
        dropoff &&
        isWalk(dropoff, call.port) &&
        isOnDayOf(call, pickupAt ?? now),
    );
  if (taxi) {
    const start = taxi.startedAt ?? Math.max(millis(taxi.pickupAt ?? now), millis(now));
    return iso(later(start, taxi.durationMin * MINUTE));
  }
  const boat = passages.find(
    ({ sailing }) => isWalk(sailing.to, call.port) && isOnDayOf(call, sailing.departsAt),
  );
  return boat?.sailing.landsAt ?? null;
}
