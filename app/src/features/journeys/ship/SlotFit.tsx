import { backAtPort, isOnDayOf, punctuality } from '@island-ride/core/journeys';
import { islandAt } from '@island-ride/core/places';
import { iso, MINUTE } from '@island-ride/core/time';
import { slotEnds, type Tour, type TourSlot } from '@island-ride/core/tours';
import Ship from 'lucide-react-native/icons/ship';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useClient, useNow, useRead } from '../../../api';
import { useDates, useText } from '../../../i18n';
import { Icon, Inline, Stack, Text, type Tone } from '../../../ui';
import { type ShoreDay, useShip } from './shoreDay';
import { shipText } from './text';

const TONES = { inTime: 'primary', tight: 'warning', late: 'danger' } as const;

function Verdict({ tone, children }: { tone: Tone; children: string }): ReactNode {
  return (
    <Inline gap="md">
      <Icon glyph={Ship} tone={tone} />
      <Stack grow>
        <Text size="caption" tone={tone}>
          {children}
        </Text>
      </Stack>
    </Inline>
  );
}

interface Props {
  tour: Tour;
  slot: TourSlot;
}

/** By the server's roads. With no signal it goes by the straight line, and says that it is rough. */
const FitOnTheDay = observer(function FitOnTheDay({
  day,
  tour,
  slot,
}: Props & { day: ShoreDay }): ReactNode {
  const text = useText(shipText).slot;
  const { time } = useDates();
  const { isOnline } = useClient().connectivity;
  const from = { lat: tour.meetLat, lon: tour.meetLon };
  const port = { lat: day.port.lat, lon: day.port.lon };
  const leaveAt = iso(slotEnds(slot.startsAt, tour.durationMin));
  const byRoad = useRead('journeys.timeWayBack', { from, port, leaveAt });
  const crossings = useRead('journeys.crossings.list', undefined, {
    enabled: islandAt(port) !== tour.island,
    keep: true,
  });
  if (isOnline && (byRoad.isLoading || crossings.isLoading)) return null;

  const backAt = byRoad.data
    ? byRoad.data.backAt
    : backAtPort(day, from, leaveAt, crossings.data?.items ?? []);
  if (!backAt) return <Verdict tone="warning">{text.noBoat}</Verdict>;
  const verdict = punctuality(day, backAt);
  const words = text[verdict](time(backAt));
  return <Verdict tone={TONES[verdict]}>{byRoad.data ? words : text.rough(words)}</Verdict>;
});

/** Whether a tour slot gets a cruise visitor back in time. */
export const SlotFit = observer(function SlotFit({ tour, slot }: Props): ReactNode {
  const text = useText(shipText).slot;
  const day = useShip().dayAt(useNow(MINUTE));
  if (!day) return null;
  if (!isOnDayOf(day, slot.startsAt)) return <Verdict tone="muted">{text.anotherDay}</Verdict>;
  return <FitOnTheDay day={day} tour={tour} slot={slot} />;
});
