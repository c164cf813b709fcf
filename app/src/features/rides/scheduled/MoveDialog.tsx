import { isAtAirport } from '@island-ride/core/places';
import type { ReactNode } from 'react';
import { useClient } from '../../../api';
import { useText } from '../../../i18n';
import { Dialog, Loaded, Skeleton, SubmitButton, toast } from '../../../ui';
import { FareHeadline } from '../quote/FareHeadline';
import { QuotedLines } from '../quote/QuotedLines';
import { atQuotedPrice, useQuote } from '../quote/useQuote';
import type { RideWithEnds } from '../ride/hasEnds';
import { putRide } from '../ride/useRide';
import { type Flight, FlightField, useFlightForm } from './FlightField';
import { PickupTimeFields } from './PickupTimeFields';
import { scheduledText } from './text';
import { usePickupTime } from './usePickupTime';

/** Moves a ride that was booked ahead, at the price of its new time, or changes its flight. */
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
  const form = useFlightForm(ride.flightNumber);
  const isUnchanged = !form.formState.isDirty && pickupAt === ride.pickupAt;
  const { read, current } = useQuote({ ...ride, pickupAt }, { enabled: !problem });

  async function move(flight: Flight): Promise<void> {
    if (!current) return;
    const moving = client.api.rides.reschedule({
      ...flight,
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
      {(ride.flightNumber !== '' || isAtAirport(ride.pickup)) && <FlightField form={form} />}
      {!problem && (
        <Loaded read={read} skeleton={<Skeleton rows={1} />}>
          {(quote) => <FareHeadline quote={quote} pickupAt={pickupAt} />}
        </Loaded>
      )}
      <SubmitButton
        form={form}
        label={text.confirmMove}
        blockedBy={isUnchanged ? text.sameTime : !current}
        action={move}
      />
      <QuotedLines quote={current} />
    </Dialog>
  );
}
