import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { every, POLL_INTERVAL, useClient } from '../../api';
import { useText } from '../../i18n';
import { Choice, Screen, space, Stack } from '../../ui';
import { usePushes } from '../notifications';
import { RideList } from '../rides';
import { OrderList } from '../store';
import { TourBookingList } from '../tours';
import { bookingsText } from './text';
import { type Segment, SEGMENTS, useSegment } from './useSegment';

const LISTS = { rides: RideList, tours: TourBookingList, store: OrderList };

function usePollingWithoutPush(segment: Segment): void {
  const { ports, cache, connectivity } = useClient();
  const pushes = usePushes();
  useFocusEffect(
    useCallback(
      () =>
        every(ports.clock, POLL_INTERVAL, () => {
          if (!pushes.isRegistered && connectivity.isOnline) void cache.refresh(segment);
        }),
      [ports, cache, connectivity, pushes, segment],
    ),
  );
}

export function BookingsScreen(): ReactNode {
  const text = useText(bookingsText);
  const [segment, setSegment] = useSegment();
  const List = LISTS[segment];
  usePollingWithoutPush(segment);
  return (
    <Screen title={text.title} scroll={false}>
      <Stack style={{ paddingBottom: space.sm }}>
        <Choice
          fill
          hideLabel
          label={text.kind}
          options={SEGMENTS.map((value) => ({ value, label: text.segments[value] }))}
          value={segment}
          onChange={setSegment}
        />
      </Stack>
      <List />
    </Screen>
  );
}
