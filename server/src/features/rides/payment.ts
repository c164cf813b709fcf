import { rideRefusals } from '@island-ride/core/rides';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import { notify } from '../notifications';
import { lockRideAs } from './members';
import { paymentNotices } from './notices/payment';
import { logDeed } from './operatorLog';
import { updateRide } from './writing';

export async function recordPayment(
  tx: Change,
  caller: Caller,
  { id, paymentState }: { id: string; paymentState: 'paid' | 'failed' },
): Promise<void> {
  const { ride, party } = await lockRideAs(tx, caller, id, ['driver', 'operator']);
  if (ride.payment_state === paymentState) return;
  if (ride.status !== 'completed') throw rideRefusals.WRONG_RIDE_STATUS({ status: ride.status });
  if (ride.payment_state === 'paid') throw rideRefusals.ALREADY_PAID();
  if (paymentState === 'failed' && ride.payment_method !== 'card')
    throw rideRefusals.NOT_A_CARD_RIDE();

  await updateRide(tx, ride, { payment_state: paymentState });
  await notify(tx, paymentNotices[paymentState](ride));
  if (party === 'operator') await logDeed(tx, caller, ride, paymentState);
}

/** The driver may do this too, since a rider whose card failed may have no signal, or no app. */
export async function switchToCash(
  tx: Change,
  caller: Caller,
  { id }: { id: string },
): Promise<void> {
  const { ride, party } = await lockRideAs(tx, caller, id, ['rider', 'driver']);
  if (ride.payment_method === 'cash') return;
  if (ride.payment_state === 'paid') throw rideRefusals.ALREADY_PAID();
  if (ride.ended_at && ride.status !== 'completed')
    throw rideRefusals.WRONG_RIDE_STATUS({ status: ride.status });

  await updateRide(tx, ride, { payment_method: 'cash', payment_state: 'pending' });
  if (party === 'rider') await notify(tx, paymentNotices.switchedToCash(ride));
}
