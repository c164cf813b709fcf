import { type ApiClient, isRefusal } from '@island-ride/core/api';
import { MATCHING_LEAD } from '@island-ride/core/rides';
import { DAY, millis, MINUTE } from '@island-ride/core/time';

/** Rides further ahead are left for a person to reserve. */
const RESERVES_WITHIN = 2 * DAY;
/** Just before the ride would go to matching. */
const SETS_OFF_WITHIN = MATCHING_LEAD + 5 * MINUTE;

/** Sets off for a reserved ride that is due, or else reserves one that fits the driver's day. */
export async function planAhead({ duty, rides }: ApiClient, now: number): Promise<void> {
  const [next] = (await duty.reserved({})).items;
  if (next && millis(next.pickupAt) - now <= SETS_OFF_WITHIN) {
    await rides.accept({ id: next.id });
    return;
  }

  for (const { id, pickupAt } of (await duty.coming({})).items) {
    if (millis(pickupAt) - now > RESERVES_WITHIN) return;
    try {
      return await rides.reserve({ id });
    } catch (error) {
      if (!isRefusal(error, 'RESERVATION_CLASH', 'ALREADY_RESERVED')) throw error;
    }
  }
}
