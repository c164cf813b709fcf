import { bookedWayBack, isWalk } from '@island-ride/core/journeys';
import { islandAt } from '@island-ride/core/places';
import { MINUTE } from '@island-ride/core/time';
import { useIsFocused } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useEffect, useState } from 'react';
import { every, useClient, useNow } from '../../../api';
import { useText } from '../../../i18n';
import { Button, Text } from '../../../ui';
import { type PickedPlace, useHere, usePickPlace } from '../../places';
import { useOpenRides } from '../../rides';
import { FixedDestination } from '../FixedDestination';
import { useJourneys } from '../reading';
import { BackAt, ByBoat, ByRoad } from './offers';
import type { ShoreDay } from './shoreDay';
import { shipText } from './text';

/** A visitor moves about with Home open, and the time to leave must follow them. */
function useFollowedPlace(): PickedPlace | null {
  const { clock } = useClient().ports;
  const here = useHere();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return undefined;
    const locate = (): void => void here.locate({ mayAsk: false });
    locate();
    return every(clock, 2 * MINUTE, locate);
  }, [clock, here, isFocused]);
  return here.place;
}

export const WayBack = observer(function WayBack({ day }: { day: ShoreDay }): ReactNode {
  const text = useText(shipText);
  const pick = usePickPlace();
  const located = useFollowedPlace();
  const [picked, setPicked] = useState<PickedPlace>();
  const { rides = [] } = useOpenRides();
  const { tourRides = [], passages = [] } = useJourneys().data ?? {};
  // Many tours meet at the port, and a ride to one of them is not the way back.
  const others = rides.filter(({ id }) => !tourRides.some(({ ride }) => ride.id === id));
  const booked = bookedWayBack(day, others, passages, useNow(MINUTE));
  if (booked) {
    return (
      <>
        <Text bold tone="primary">
          {text.booked}
        </Text>
        <BackAt day={day} time={booked} />
      </>
    );
  }

  const pickup = picked ?? located;
  const choose = (): void => pick({ purpose: 'pickup', near: day.port, onPicked: setPicked });
  if (!pickup || isWalk(pickup, day.port)) {
    return (
      <>
        <Text size="small">{pickup ? text.atPort : text.whereAreYou}</Text>
        <Button
          kind="secondary"
          size="compact"
          label={pickup ? text.planFromElsewhere : text.choosePlace}
          onPress={choose}
        />
      </>
    );
  }

  const Offer = islandAt(pickup) === islandAt(day.port) ? ByRoad : ByBoat;
  return (
    <Offer day={day} pickup={pickup}>
      <FixedDestination pickup={pickup} dropoff={day.port} onChangePickup={choose} />
    </Offer>
  );
});
