import { canMoveRide } from '@island-ride/core/rides';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { type ReactNode, useState } from 'react';
import { useText } from '../../../i18n';
import { Button } from '../../../ui';
import type { RideWithEnds } from '../ride/hasEnds';
import { MoveDialog } from './MoveDialog';
import { scheduledText } from './text';

/** Shown on a ride that was booked ahead, until a driver has set off. */
export function MoveRideButton({ ride }: { ride: RideWithEnds }): ReactNode {
  const text = useText(scheduledText);
  const [isMoving, setMoving] = useState(false);
  if (!ride.pickupAt || !canMoveRide(ride.status, 'reschedule', 'rider')) return null;
  return (
    <>
      <Button
        kind="secondary"
        icon={CalendarClock}
        label={text.move}
        onPress={() => setMoving(true)}
      />
      {isMoving && <MoveDialog ride={ride} onClose={() => setMoving(false)} />}
    </>
  );
}
