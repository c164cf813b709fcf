import { type BoardRide, MAX_BOARD_RIDES } from '@island-ride/core/desk';
import { PAGE_SIZE } from '@island-ride/core/protocol';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import { memo, type ReactNode, useState } from 'react';
import { useRead } from '../../../../api';
import { commonText, useDates, useText } from '../../../../i18n';
import { useNavigator } from '../../../../navigation';
import {
  Button,
  Card,
  EmptyState,
  Inline,
  Loaded,
  Section,
  space,
  Status,
  Text,
  Touchable,
} from '../../../../ui';
import { RideStatusBadge, rideText } from '../../../rides';
import { CONCERN_LOOKS } from '../concerns';
import { driverName, rideName, RideSummary } from '../RideSummary';
import { deskText } from '../text';
import { useLiveReading } from '../useLiveReading';
import { boardText } from './text';

const BoardCard = memo(function BoardCard({ ride }: { ride: BoardRide }): ReactNode {
  const navigator = useNavigator();
  const { concerns } = useText(deskText);
  const { status } = useText(rideText);
  const when = useDates().dayAndTime(ride.pickupAt ?? ride.requestedAt);
  const { id, concern } = ride;
  const standing = concern ? concerns[concern] : status[ride.status];
  const ends = [ride.pickup?.address, ride.dropoff?.address];
  const spoken = [standing, when, rideName(ride), ...ends, driverName(ride)];
  return (
    <Card>
      <Touchable
        label={spoken.filter(Boolean).join(', ')}
        onPress={() => navigator.navigate('Ride', { id })}
        style={{ gap: space.sm }}
      >
        <Inline spread wrap>
          {concern ? (
            <Status label={standing} {...CONCERN_LOOKS[concern]} />
          ) : (
            <RideStatusBadge status={ride.status} />
          )}
          <Text size="caption" tone="muted">
            {when}
          </Text>
        </Inline>
        <RideSummary ride={ride} remark={driverName(ride)} />
      </Touchable>
    </Card>
  );
});

function Group({ title, rides }: { title: string; rides: BoardRide[] }): ReactNode {
  if (rides.length === 0) return null;
  return (
    <Section title={title}>
      {rides.map((ride) => (
        <BoardCard key={ride.id} ride={ride} />
      ))}
    </Section>
  );
}

/** Memoised, so that cars moving on the map redraw none of it. */
export const RideBoard = memo(function RideBoard(): ReactNode {
  const navigator = useNavigator();
  const text = useText(boardText);
  const { showMore } = useText(commonText);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const read = useRead('desk.board', { limit }, { ...useLiveReading(), smooth: true });
  return (
    <Loaded read={read}>
      {({ rides, ofConcern, inHand }) => (
        <>
          {rides.length === 0 && (
            <EmptyState icon={CarTaxiFront} title={text.calm} hint={text.calmHint} />
          )}
          <Group title={text.ofConcern(ofConcern)} rides={rides.filter((ride) => ride.concern)} />
          <Group title={text.inHand(inHand)} rides={rides.filter((ride) => !ride.concern)} />
          {limit < Math.min(ofConcern + inHand, MAX_BOARD_RIDES) && (
            <Button
              kind="secondary"
              size="compact"
              label={showMore}
              onPress={() => setLimit(limit + PAGE_SIZE)}
            />
          )}
          <Button
            kind="plain"
            size="compact"
            label={text.later}
            onPress={() => navigator.navigate('ConsoleRides', { only: 'scheduled' })}
          />
        </>
      )}
    </Loaded>
  );
});
