import { shownFigures } from '@island-ride/core/fares';
import {
  type ArrivalRequest,
  bestConnections,
  type Connection,
  type DriveTime,
  isWalk,
  meetsBoatAt,
  type PassageQuote,
  type PassageRequest,
  type TimedQuote,
  timeToArrive,
} from '@island-ride/core/journeys';
import { sum, times } from '@island-ride/core/money';
import { islandOfTrip, ISLANDS, type Place } from '@island-ride/core/places';
import { Refusal } from '@island-ride/core/protocol';
import { checkPickupTime } from '@island-ride/core/rides';
import { MINUTE } from '@island-ride/core/time';
import type { Change } from '../../change';
import type { Router } from '../../ports';
import { checkIslandOpen } from '../closures';
import { quoteTrip } from '../fares';
import { listCrossings } from './crossings';

export type Reading = Pick<Change, 'db' | 'now'>;

/** In the whole minutes that a quote shows, so that the times on screen add up. */
export function driveTimeBy(router: Router): DriveTime {
  return (from, to) => shownFigures(router.route(from, to)).durationMin * MINUTE;
}

export async function quoteArrival(
  at: Reading,
  router: Router,
  { arriveBy, ...trip }: ArrivalRequest,
): Promise<TimedQuote> {
  // The router is asked only about trips that a car can make.
  islandOfTrip(trip.pickup, trip.dropoff);
  const timing = timeToArrive(arriveBy, driveTimeBy(router)(trip.pickup, trip.dropoff), at.now);
  if (timing.pickupAt) checkPickupTime(timing.pickupAt, at.now);
  const quote = await quoteTrip(at, router, { ...trip, pickupAt: timing.pickupAt ?? undefined });
  return { ...quote, ...timing };
}

export async function priceConnection(
  at: Reading,
  router: Router,
  trip: PassageRequest,
  connection: Connection,
): Promise<PassageQuote> {
  const { passengers } = trip;
  const { sailing, leaveAt } = connection;

  async function taxi(
    pickup: Place,
    dropoff: Place,
    pickupAt: string,
  ): Promise<PassageQuote['toPier']> {
    if (isWalk(pickup, dropoff)) return null;
    const leg = { pickup, dropoff, pickupAt };
    return { ...leg, ...(await quoteTrip(at, router, { ...leg, passengers })) };
  }

  for (const island of ISLANDS) await checkIslandOpen(at.db, island, sailing.departsAt);
  const toPier = await taxi(trip.pickup, sailing.from, leaveAt);
  const fromPier = await taxi(sailing.to, trip.dropoff, meetsBoatAt(sailing));
  const boatFare = times(sailing.price, passengers);
  const taxiFares = [toPier, fromPier].flatMap((leg) => leg?.fareEstimate ?? []);
  return { ...connection, toPier, fromPier, boatFare, total: sum([boatFare, ...taxiFares]) };
}

/** Leaves out the boats whose taxi is refused, as in a storm. If that is all of them, says why. */
export async function unlessRefused<Offer>(offers: Promise<Offer>[]): Promise<Offer[]> {
  const open: Offer[] = [];
  let refusal: Refusal | undefined;
  for (const result of await Promise.allSettled(offers)) {
    if (result.status === 'fulfilled') open.push(result.value);
    else if (result.reason instanceof Refusal) refusal ??= result.reason;
    else throw result.reason;
  }
  if (refusal && open.length === 0) throw refusal;
  return open;
}

export async function quotePassages(
  at: Reading,
  router: Router,
  trip: PassageRequest,
): Promise<PassageQuote[]> {
  if (trip.pickupAt) checkPickupTime(trip.pickupAt, at.now, 0);
  const best = bestConnections(await listCrossings(at.db), trip, at.now, driveTimeBy(router));
  return unlessRefused(best.map((connection) => priceConnection(at, router, trip, connection)));
}
