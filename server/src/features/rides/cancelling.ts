import { NO_SHOW, noShowAllowedFrom, type Party, rideRefusals } from '@island-ride/core/rides';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import { notify } from '../notifications';
import { lockRide, lockRideAs } from './members';
import { tripNotices } from './notices/trip';
import { logDeed } from './operatorLog';
import type { RideRow } from './tables';
import { checkMove, moveRide } from './writing';

interface Cancellation {
  id: string;
  reason?: string;
}

/**
 * Cancels a locked ride, and tells each member but the one who did it. A notice outlives an
 * erasure, so it quotes the reason only where that `isPublic`.
 */
export async function endAsCancelled(
  tx: Change,
  ride: RideRow,
  by: Party,
  reason: string | null,
  { isPublic = false } = {},
): Promise<void> {
  const moving = { move: by === 'operator' ? 'callOff' : 'cancel', by } as const;
  await moveRide(tx, ride, moving, { ended_at: tx.now, ended_by: by, cancel_reason: reason });
  await notify(tx, ...tripNotices.cancelled(ride, by, isPublic ? reason : null));
}

/** The office may cancel at any stage. The check of role is left to the route. */
async function callOffRide(
  tx: Change,
  operator: Pick<Caller, 'id'>,
  { id, reason }: Cancellation,
): Promise<void> {
  const ride = await lockRide(tx, id);
  if (ride.status === 'cancelled' && ride.ended_by === 'operator') return;
  if (!reason) throw rideRefusals.REASON_REQUIRED();
  await endAsCancelled(tx, ride, 'operator', reason);
  await logDeed(tx, operator, ride, 'cancelled');
}

export async function cancelRide(
  tx: Change,
  caller: Caller,
  { id, reason = '' }: Cancellation,
): Promise<void> {
  const { ride, party: by } = await lockRideAs(tx, caller, id, ['rider', 'driver', 'operator']);
  if (by === 'operator') return callOffRide(tx, caller, { id, reason });
  if (ride.status === 'cancelled' && ride.ended_by === by) return;

  checkMove(ride, { move: 'cancel', by });
  if (!reason && ride.accepted_at) throw rideRefusals.REASON_REQUIRED();
  const hasWaited = ride.arrived_at && tx.now >= noShowAllowedFrom(ride.arrived_at, ride.pickup_at);
  if (by === 'driver' && reason === NO_SHOW && !hasWaited) throw rideRefusals.NO_SHOW_TOO_EARLY();
  await endAsCancelled(tx, ride, by, reason || null);
}
