import { Refusal } from '@island-ride/core/protocol';
import {
  earliestReturn,
  MAX_LIVE_RIDES,
  MAX_SCHEDULED_RIDES,
  type NewRide,
  rideRefusals,
} from '@island-ride/core/rides';
import { millis } from '@island-ride/core/time';
import type { Change } from '../../change';
import { notFound } from '../../db';
import type { Router } from '../../ports';
import { lockUser } from '../accounts';
import { notify } from '../notifications';
import { scheduleNotices } from './notices/schedule';
import { dispatchDue } from './signals';
import type { RideRow } from './tables';
import { agreeTerms, type Wish } from './terms';
import { announceRides } from './writing';

async function checkRoomForRide(tx: Change, riderId: string, isScheduled: boolean): Promise<void> {
  await lockUser(tx, riderId);
  const alike = await tx.db
    .selectFrom('rides')
    .select('id')
    .where('rider_id', '=', riderId)
    .where('ended_at', 'is', null)
    .where('status', isScheduled ? '=' : '<>', 'scheduled')
    .execute();
  if (isScheduled && alike.length >= MAX_SCHEDULED_RIDES) {
    throw rideRefusals.TOO_MANY_SCHEDULED_RIDES({ max: MAX_SCHEDULED_RIDES });
  }
  if (!isScheduled && alike.length >= MAX_LIVE_RIDES)
    throw rideRefusals.TOO_MANY_LIVE_RIDES({ max: MAX_LIVE_RIDES });
}

async function driversToSkip(
  tx: Change,
  riderId: string | null,
  replaces: string,
): Promise<string[]> {
  const { driver_id, skipped_drivers } = await tx.db
    .selectFrom('rides')
    .select(['driver_id', 'skipped_drivers'])
    .where('id', '=', replaces)
    .where('rider_id', 'is not distinct from', riderId)
    .executeTakeFirstOrThrow(notFound);
  return driver_id ? [...skipped_drivers, driver_id] : skipped_drivers;
}

interface Booking extends NewRide, Wish {
  id?: string;
  /** Null for a caller who has no account. */
  riderId: string | null;
}

async function bookOneWay(tx: Change, router: Router, booking: Booking): Promise<RideRow> {
  const { riderId, replaces } = booking;
  const isScheduled = booking.pickupAt !== undefined;
  if (riderId) await checkRoomForRide(tx, riderId, isScheduled);

  const ride = await tx.db
    .insertInto('rides')
    .values({
      ...(await agreeTerms(tx, router, booking)),
      id: booking.id,
      status: isScheduled ? 'scheduled' : 'requested',
      rider_id: riderId,
      passenger: booking.passenger,
      skipped_drivers: replaces ? await driversToSkip(tx, riderId, replaces) : [],
      pickup: booking.pickup,
      dropoff: booking.dropoff,
      flight_number: booking.flightNumber,
      passengers: booking.passengers,
      note: booking.note,
      payment_method: booking.paymentMethod,
      requested_at: tx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();

  announceRides(tx, [ride]);
  if (isScheduled) await notify(tx, scheduleNotices.booked(ride));
  else tx.signal(dispatchDue, null);
  return ride;
}

/** Lets a form show the refusal beside the trip that it concerns. */
function blameReturnTrip(error: unknown): never {
  if (!(error instanceof Refusal)) throw error;
  throw new Refusal(error.status, error.code, error.message, { ...error.data, returnTrip: true });
}

/** Books the return trip too where there is one, and returns the outward ride. */
export async function bookRide(tx: Change, router: Router, booking: Booking): Promise<RideRow> {
  const ride = await bookOneWay(tx, router, booking);
  const { returnTrip, riderId, passenger, passengers, paymentMethod, pickup, dropoff } = booking;
  if (!returnTrip) return ride;

  const outward = { pickupAt: ride.pickup_at, durationMin: ride.duration_min };
  if (millis(returnTrip.pickupAt) < millis(earliestReturn(outward, tx.now))) {
    blameReturnTrip(rideRefusals.RETURN_TOO_SOON());
  }
  // The note stays behind, since it describes the first pickup.
  const party = { riderId, passenger, passengers, paymentMethod };
  const wayBack = { ...returnTrip, ...party, pickup: dropoff, dropoff: pickup };
  await bookOneWay(tx, router, wayBack).catch(blameReturnTrip);
  return ride;
}
