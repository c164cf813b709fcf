import { rideRefusals, writeReceipt } from '@island-ride/core/rides';
import { earlier, HOUR } from '@island-ride/core/time';
import type { Caller } from '../../caller';
import { type Change, change } from '../../change';
import type { Services } from '../../services';
import { lockUser, mailNow } from '../accounts';
import { lockRideAs } from './members';
import { readRide } from './reading';

const RECEIPTS_AN_HOUR = 20;

/** Counts one more e-mail against the rider's hour, and returns the row that counts it. */
async function allowReceipt(tx: Change, rider: Caller, rideId: string): Promise<{ seq: number }> {
  await lockUser(tx, rider.id);
  const { ride } = await lockRideAs(tx, rider, rideId, ['rider']);
  if (ride.status !== 'completed') throw rideRefusals.WRONG_RIDE_STATUS({ status: ride.status });

  const recent = await tx.db
    .selectFrom('receipt_mails')
    .select('seq')
    .where('user_id', '=', rider.id)
    .where('sent_at', '>', earlier(tx.now, HOUR))
    .execute();
  if (recent.length >= RECEIPTS_AN_HOUR) throw rideRefusals.TOO_MANY_RECEIPTS();
  return tx.db
    .insertInto('receipt_mails')
    .values({ user_id: rider.id, sent_at: tx.now })
    .returning('seq')
    .executeTakeFirstOrThrow();
}

export async function emailReceipt(
  services: Services,
  rider: Caller,
  rideId: string,
): Promise<void> {
  const { seq } = await change(services, (tx) => allowReceipt(tx, rider, rideId));
  const { title, text } = writeReceipt(await readRide(services.db, rider, rideId), rider);
  try {
    await mailNow(services, { to: rider.email, subject: title, text });
  } catch (error) {
    await services.db.deleteFrom('receipt_mails').where('seq', '=', seq).execute();
    throw error;
  }
}

export async function purgeReceiptCounts(tx: Change): Promise<void> {
  await tx.db.deleteFrom('receipt_mails').where('sent_at', '<=', earlier(tx.now, HOUR)).execute();
}
