import type { Passage } from '@island-ride/core/journeys';
import { CANCEL_REASONS, canMoveRide } from '@island-ride/core/rides';
import type { ReactNode } from 'react';
import { useClient, useShown } from '../../../api';
import { useText } from '../../../i18n';
import { ActionButton, Banner } from '../../../ui';
import { stormText } from './text';

/** Offers to cancel a taxi whose partner across the water the office has cancelled. */
export function StrandedTaxi({
  passage: { toPier, fromPier },
  rideId,
}: {
  passage: Passage;
  rideId: string;
}): ReactNode {
  const { api } = useClient();
  const shown = useShown('rides', 'journeys');
  const text = useText(stormText);
  const [taxi, other] = toPier?.id === rideId ? [toPier, fromPier] : [fromPier, toPier];
  const isAlone = other?.status === 'cancelled' && other.endedBy === 'operator';
  if (!taxi || !isAlone || !canMoveRide(taxi.status, 'cancel', 'rider')) return null;

  const cancellation = { id: rideId, reason: CANCEL_REASONS.rider[0] };
  return (
    <>
      <Banner tone="warning" message={text.otherCancelled} />
      <ActionButton
        kind="secondary"
        size="compact"
        label={text.cancelThisToo}
        action={() => shown(api.rides.cancel(cancellation))}
      />
    </>
  );
}
