import { canMeetLaterBoat, type Passage } from '@island-ride/core/journeys';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Ship from 'lucide-react-native/icons/ship';
import { type ReactNode, useState } from 'react';
import { useDates, useText } from '../../../i18n';
import { useNavigator } from '../../../navigation';
import { Button, Card, Row } from '../../../ui';
import { rideText } from '../../rides';
import { StrandedTaxi } from '../storm/StrandedTaxi';
import { LaterBoatDialog } from './LaterBoatDialog';
import { narrowsText } from './text';

/** The boat, and the taxi on its other side, on the screen of either taxi. */
export function PassageCard({
  passage,
  shownRideId,
}: {
  passage: Passage;
  shownRideId: string;
}): ReactNode {
  const navigator = useNavigator();
  const text = useText(narrowsText);
  const { status } = useText(rideText);
  const { time, dayAndTime } = useDates();
  const [isChoosing, setChoosing] = useState(false);
  const { toPier, sailing, fromPier } = passage;

  const otherTaxi = (ride: Passage['toPier'], title: (time: string) => string): ReactNode =>
    ride &&
    ride.id !== shownRideId && (
      <Row
        icon={CarTaxiFront}
        title={title(time(ride.pickupAt ?? ride.requestedAt))}
        detail={status[ride.status]}
        onPress={() => navigator.replace('Ride', { id: ride.id })}
      />
    );

  function onChanged({ fromPier: moved }: Passage): void {
    setChoosing(false);
    const wasReplaced = moved && fromPier?.id === shownRideId && moved.id !== shownRideId;
    if (wasReplaced) navigator.replace('Ride', { id: moved.id });
  }

  return (
    <Card>
      <StrandedTaxi passage={passage} rideId={shownRideId} />
      {otherTaxi(toPier, text.taxiToBoat)}
      <Row
        icon={Ship}
        title={sailing.name}
        detail={text.sails(
          dayAndTime(sailing.departsAt),
          sailing.from.address,
          time(sailing.landsAt),
        )}
      />
      {otherTaxi(fromPier, text.taxiFromBoat)}
      {fromPier && canMeetLaterBoat(fromPier) && (
        <Button
          kind="secondary"
          size="compact"
          label={text.laterBoat}
          onPress={() => setChoosing(true)}
        />
      )}
      {isChoosing && (
        <LaterBoatDialog
          passage={passage}
          onChanged={onChanged}
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  );
}
