import {
  type BoatChange,
  canMeetLaterBoat,
  isSameSailing,
  isWalk,
  journeyRefusals,
  type LaterBoat,
  meetsBoatAt,
  type Sailing,
  sailingsFrom,
} from '@island-ride/core/journeys';
import { rideRefusals } from '@island-ride/core/rides';
import { millis } from '@island-ride/core/time';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import { notFound } from '../../db';
import type { Router } from '../../ports';
import { lockUser } from '../accounts';
import { quoteTrip } from '../fares';
import { lockRide, readRide } from '../rides';
import { listCrossings } from './crossings';
import { readPassage } from './passages';
import { type Reading, unlessRefused } from './quotes';
import { retimeRide } from './retiming';

const BOATS_OFFERED = 5;

/** By any crossing to the same pier. One that is at sea counts, since the rider may be on it. */
async function boatsAfter({ db, now }: Reading, booked: Sailing): Promise<Sailing[]> {
  return (await listCrossings(db))
    .flatMap((crossing) => sailingsFrom(crossing, booked.island, booked.departsAt))
    .filter((boat) => isWalk(boat.to, booked.to) && boat.landsAt > booked.landsAt)
    .filter((boat) => millis(meetsBoatAt(boat)) >= millis(now))
    .sort((a, b) => millis(a.departsAt) - millis(b.departsAt));
}

export async function listLaterBoats(
  at: Reading,
  router: Router,
  rider: Caller,
  id: string,
): Promise<LaterBoat[]> {
  const { sailing, fromPier } = await readPassage(at.db, rider, id);
  if (!fromPier?.pickup || !fromPier.dropoff) return [];
  const { pickup, dropoff, passengers } = fromPier;
  const boats = (await boatsAfter(at, sailing)).slice(0, BOATS_OFFERED);
  return unlessRefused(
    boats.map(async (boat) => {
      const pickupAt = meetsBoatAt(boat);
      const quote = await quoteTrip(at, router, { pickup, dropoff, passengers, pickupAt });
      return { ...boat, pickupAt, fareEstimate: quote.fareEstimate };
    }),
  );
}

export async function changeBoat(
  tx: Change,
  router: Router,
  rider: Caller,
  { id, fareEstimate, ...chosen }: BoatChange & { id: string },
): Promise<void> {
  await lockUser(tx, rider.id);
  const { sailing: booked, fromPier } = await readPassage(tx.db, rider, id);
  if (!fromPier) throw notFound();
  const sailing = (await boatsAfter(tx, booked)).find((boat) => isSameSailing(boat, chosen));
  if (!sailing && isSameSailing(booked, chosen)) return;
  if (!sailing) throw journeyRefusals.BOAT_GONE();

  const ride = await lockRide(tx, fromPier.id);
  if (!canMeetLaterBoat(await readRide(tx.db, rider, ride.id))) {
    throw rideRefusals.WRONG_RIDE_STATUS({ status: ride.status });
  }
  await retimeRide(tx, router, rider, ride, { pickupAt: meetsBoatAt(sailing), fareEstimate });
  await tx.db.updateTable('passages').set({ sailing }).where('id', '=', id).execute();
}
