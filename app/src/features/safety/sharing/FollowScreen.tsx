import { FIX_INTERVAL } from '@island-ride/core/drivers';
import type { SharedTrip } from '@island-ride/core/safety';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import { type ReactNode, useEffect } from 'react';
import { every, useClient, useRead } from '../../../api';
import { useText } from '../../../i18n';
import { type ScreenProps, useNavigator } from '../../../navigation';
import {
  Avatar,
  Button,
  Card,
  EmptyState,
  Inline,
  Loaded,
  MapScreen,
  Row,
  Screen,
} from '../../../ui';
import {
  CarMarker,
  DelayBanner,
  EndMarkers,
  Eta,
  Plate,
  RideStatusBadge,
  rideText,
  TripEnds,
} from '../../rides';
import { sharingText } from './text';
import { useLinkToken } from './useLinkToken';

function FollowedTrip({ trip }: { trip: SharedTrip }): ReactNode {
  const text = useText(sharingText);
  const { map } = useText(rideText);
  const { status, leg, pickup, dropoff, position } = trip;
  const focus = [position ?? pickup, dropoff, ...(status === 'in_progress' ? [] : [pickup])];
  return (
    <MapScreen
      title={text.tripOf(trip.riderName)}
      map={{ label: map, focus, line: status === 'arrived' ? undefined : leg.line }}
      markers={
        <>
          <EndMarkers trip={trip} />
          <CarMarker car={trip} />
        </>
      }
    >
      <Inline aria-live="polite">
        <RideStatusBadge status={status} />
      </Inline>
      <Inline wrap align="stretch">
        <Plate plate={trip.vehiclePlate} />
        <Eta car={trip} leg={leg} status={status} />
      </Inline>
      <DelayBanner car={trip} />
      <Card padding="rows">
        <Row
          leading={<Avatar name={trip.driverName} />}
          title={text.drivenBy(trip.driverName)}
          detail={trip.vehicleMake}
        />
      </Card>
      <TripEnds pickup={pickup} dropoff={dropoff} />
    </MapScreen>
  );
}

/** For someone with no account, and so no socket. It asks as often as the taxi reports. */
export function FollowScreen(props: ScreenProps<'Follow'>): ReactNode {
  const text = useText(sharingText);
  const navigator = useNavigator();
  const { clock } = useClient().ports;
  const read = useRead('safety.link.follow', { token: useLinkToken(props) });
  const { data, refetch } = read;
  const isOver = data?.trip === null;
  useEffect(() => {
    if (!isOver) return every(clock, FIX_INTERVAL, () => void refetch({ cancelRefetch: false }));
  }, [clock, isOver, refetch]);

  if (data?.trip) return <FollowedTrip trip={data.trip} />;
  return (
    <Screen title={text.follow}>
      <Loaded read={read}>
        {() => (
          <EmptyState icon={Link2Off} tone="muted" {...text.over}>
            <Button kind="secondary" label={text.aboutUs} onPress={() => navigator.popTo('Tabs')} />
          </EmptyState>
        )}
      </Loaded>
    </Screen>
  );
}
