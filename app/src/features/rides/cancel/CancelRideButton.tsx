import { canMoveRide, type Ride } from '@island-ride/core/rides';
import { type ReactNode, useState } from 'react';
import { useUser } from '../../../api';
import { useText } from '../../../i18n';
import { Button } from '../../../ui';
import { partyTo } from '../ride/useRide';
import { CancelDialog } from './CancelDialog';
import { cancelText } from './text';

interface Props {
  ride: Ride;
  label?: string;
}

/** Shown for as long as the status table lets the reader cancel. */
export function CancelRideButton({ ride, label }: Props): ReactNode {
  const text = useText(cancelText);
  const party = partyTo(ride, useUser());
  const [isAsking, setAsking] = useState(false);
  if (!canMoveRide(ride.status, 'cancel', party)) return null;
  return (
    <>
      <Button kind="danger" label={label ?? text.cancelRide} onPress={() => setAsking(true)} />
      {isAsking && <CancelDialog ride={ride} onClose={() => setAsking(false)} />}
    </>
  );
}
