import type { Money } from '@island-ride/core/money';
import { rideRefusals } from '@island-ride/core/rides';
import { iso } from '@island-ride/core/time';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import type { Router } from '../../ports';
import { notify } from '../notifications';
import { closeAssignments } from './dispatch/offers';
import { lockRideAs } from './members';
import { scheduleNotices } from './notices/schedule';
import { logDeed } from './operatorLog';
import type { OpenRideRow } from './tables';
import { agreeTerms } from './terms';
import { checkMove, moveRide, updateRide } from './writing';

interface NewTime {
  id: string;
  pickupAt: string;
  fareEstimate: Money;
  flightNumber?: string;
  shortNotice?: boolean;
}

/** A driver who reserved or was offered the ride saw the old time, so it is open to all again. */
export async function rescheduleRide(
  tx: Change,
  router: Router,
  caller: Caller,
  { id, flightNumber, ...wanted }: NewTime,
): Promise<void> {
  const { ride, party } = await lockRideAs(tx, caller, id, ['rider', 'operator']);
  const moving = { move: 'reschedule', by: party } as const;
  checkMove(ride, moving);
  if (!ride.pickup_at) throw rideRefusals.WRONG_RIDE_STATUS({ status: ride.status });
  const flight = { flight_number: flightNumber ?? ride.flight_number };
  if (iso(ride.pickup_at) === wanted.pickupAt) {
    if (flight.flight_number === ride.flight_number) return;
    await notify(tx, scheduleNotices.newFlight(await updateRide(tx, ride, flight)));
    if (party === 'operator') await logDeed(tx, caller, ride, 'newFlight');
    return;
  }

  const terms = await agreeTerms(tx, router, { ...(ride as OpenRideRow), ...wanted });
  const moved = await moveRide(tx, ride, moving, { ...terms, ...flight });
  await closeAssignments(tx, [id], 'withdrawn');
  await notify(tx, scheduleNotices.moved(moved), scheduleNotices.reservationLost(ride));
  if (party === 'operator') await logDeed(tx, caller, ride, 'moved');
}
