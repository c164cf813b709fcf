import { NO_SHOW, noShowAllowedFrom, type Party, rideRefusals } from '@island-ride/core/rides';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import { logChange } from '../audit';
import { notify } from '../notifications';
import { lockRideAs } from './members';
import { tripNotices } from './notices/trip';
import { rideReference } from './reading';
import type { RideRow } from './tables';
import { checkMove, moveRide } from './writing';

/** Cancels a locked ride, and tells each member but the one who did it. */
export async function endAsCancelled(
  tx: Change,
  ride: RideRow,
  by: Party,
  reason = '',
): Promise<void> {
  const moving = { move: by === 'operator' ? 'callOff' : 'cancel', by } as const;
  checkMove(ride, moving);
  if (!reason && (ride.accepted_at || by === 'operator')) throw rideRefusals.REASON_REQUIRED();
  const hasWaited = ride.arrived_at !== null && tx.now >= noShowAllowedFrom(ride.arrived_at);
  if (by === 'driver' && reason === NO_SHOW && !hasWaited) throw rideRefusals.NO_SHOW_TOO_EARLY();

  await moveRide(tx, ride, moving, {
    ended_at: tx.now,
    ended_by: by,
    cancel_reason: reason || null,
  });
  await notify(tx, ...tripNotices.cancelled(ride, by));
}

export async function cancelRide(
  tx: Change,
  caller: Caller,
  { id, reason }: { id: string; reason?: string },
): Promise<void> {
  const { ride, party } = await lockRideAs(tx, caller, id, ['rider', 'driver', 'operator']);
  if (ride.status === 'cancelled' && ride.ended_by === party) return;
  await endAsCancelled(tx, ride, party, reason);
  if (party === 'operator') {
    const reference = rideReference(ride);
    await logChange(tx, caller, {
      summary: { en: `Cancelled ride ${reference}`, es: `Canceló el viaje ${reference}` },
      personId: ride.rider_id,
    });
  }
}
