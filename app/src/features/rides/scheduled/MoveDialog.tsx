import type { ReactNode } from 'react';
import { useClient } from '../../../api';
import { useText } from '../../../i18n';
import { ActionButton, Dialog, Loaded, Skeleton, toast } from '../../../ui';
import { FareHeadline } from '../quote/FareHeadline';
import { QuotedLines } from '../quote/QuotedLines';
import { atQuotedPrice, useQuote } from '../quote/useQuote';
import type { RideWithEnds } from '../ride/hasEnds';
import { putRide } from '../ride/useRide';
import { PickupTimeFields } from './PickupTimeFields';
import { scheduledText } from './text';
import { usePickupTime } from './usePickupTime';

/** Moves a ride that was booked ahead, at the price of its new time. */
export function MoveDialog({
  ride,
  onClose,
}: {
  ride: RideWithEnds;
  onClose: () => void;
}): ReactNode {
  const client = useClient();
  const text = useText(scheduledText);
  const time = usePickupTime(ride.pickupAt ?? undefined);
  const { pickupAt, problem } = time;
  const { read, current } = useQuote({ ...ride, pickupAt }, { enabled: !problem });

  async function move(): Promise<void> {
    if (!current) return;
    const moving = client.api.rides.reschedule({
      id: ride.id,
      pickupAt,
      fareEstimate: current.fareEstimate,
    });
    putRide(client, await atQuotedPrice(client, moving));
    toast.success(text.moved);
    onClose();
  }

  return (
    <Dialog title={text.move} onClose={onClose}>
      <PickupTimeFields time={time} />
      {!problem && (
        <Loaded read={read} skeleton={<Skeleton rows={1} />}>
          {(quote) => <FareHeadline quote={quote} pickupAt={pickupAt} />}
        </Loaded>
      )}
      <ActionButton
        label={text.confirmMove}
        blockedBy={pickupAt === ride.pickupAt ? text.sameTime : !current}
        action={move}
      />
      <QuotedLines quote={current} />
    </Dialog>
  );
}
