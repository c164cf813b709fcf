import type { Refusal } from '@island-ride/core/protocol';
import { checkPickupTime, MATCHING_LEAD, MAX_LEAD, rideRefusals } from '@island-ride/core/rides';
import { iso, later, millis, MINUTE, SECOND } from '@island-ride/core/time';
import { useState } from 'react';
import { useNow } from '../../../api';
import { refusalBy } from '../quote/useQuote';

const QUARTER_HOUR = 15 * MINUTE;

export interface PickupTime {
  pickupAt: string;
  choose: (pickupAt: string) => void;
  earliest: Date;
  latest: Date;
  /** Why the server would refuse this time. */
  problem: Refusal | null;
}

/** A round time, late enough to be still allowed when the rider gets to Confirm. */
function suggestedAfter(earliest: Date): string {
  return iso((Math.ceil(millis(earliest) / QUARTER_HOUR) + 1) * QUARTER_HOUR);
}

export function usePickupTime(
  initial: string | undefined,
  returnFrom?: (now: number) => Date,
): PickupTime {
  const now = useNow(15 * SECOND);
  const earliest = returnFrom?.(now) ?? later(now, MATCHING_LEAD);
  const [pickupAt, choose] = useState(() => initial ?? suggestedAfter(earliest));
  const problem = refusalBy(() => {
    checkPickupTime(pickupAt, now);
    if (returnFrom && millis(pickupAt) < millis(earliest)) throw rideRefusals.RETURN_TOO_SOON();
  });
  return { pickupAt, choose, earliest, latest: later(now, MAX_LEAD), problem };
}
