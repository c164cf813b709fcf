import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { commonText, useDates, useText } from '../../../i18n';
import { Slot } from '../../../navigation';
import { Card, MapScreen, Row, useColors } from '../../../ui';
import { CancelRideButton } from '../cancel/CancelRideButton';
import { EndMarkers } from '../ride/EndMarkers';
import type { RideWithEnds } from '../ride/hasEnds';
import { RideFacts } from '../ride/RideFacts';
import { rideText } from '../ride/text';
import { MoveRideButton } from '../scheduled/MoveRideButton';
import { matchingText } from './text';

export function Matching({ ride }: { ride: RideWithEnds }): ReactNode {
  const text = useText(matchingText);
  const { status, map } = useText(rideText);
  const common = useText(commonText);
  const { time } = useDates();
  const colors = useColors();
  return (
    <MapScreen
      title={status.requested}
      map={{ label: map, focus: [ride.pickup] }}
      markers={<EndMarkers trip={ride} />}
      footer={<CancelRideButton ride={ride} label={common.cancel} />}
    >
      <Row
        leading={
          <ActivityIndicator size="large" aria-label={status.requested} color={colors.primary} />
        }
        title={text.asking}
        detail={
          ride.pickupAt ? text.forTime(time(ride.pickupAt), time(ride.matchUntil)) : text.takes
        }
      />
      <Slot name="matchingRide" with={{ ride }} />
      <Card>
        <RideFacts ride={ride} />
      </Card>
      <MoveRideButton ride={ride} />
    </MapScreen>
  );
}
