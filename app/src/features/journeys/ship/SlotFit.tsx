import { backAtPort, isOnDayOf, punctuality } from '@island-ride/core/journeys';
import { islandAt } from '@island-ride/core/places';
import { MINUTE } from '@island-ride/core/time';
import { meetingPoint, slotEnds, type Tour, type TourSlot } from '@island-ride/core/tours';
import Ship from 'lucide-react-native/icons/ship';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useNow, useRead } from '../../../api';
import { useDates, useText } from '../../../i18n';
import { Icon, Inline, Stack, Text, type Tone } from '../../../ui';
import { useShip } from './shoreDay';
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

/** Whether a tour slot gets a cruise visitor back in time. */
export const SlotFit = observer(function SlotFit({
  tour,
  slot,
}: {
  tour: Tour;
  slot: TourSlot;
}): ReactNode {
  const text = useText(shipText).slot;
  const { time } = useDates();
  const day = useShip().dayAt(useNow(MINUTE));
  const needsBoat = day !== null && islandAt(day.port) !== tour.island;
  const crossings = useRead('journeys.crossings.list', undefined, {
    enabled: needsBoat,
    keep: true,
  });
  if (!day || crossings.isLoading) return null;
  if (!isOnDayOf(day, slot.startsAt)) return <Verdict tone="muted">{text.anotherDay}</Verdict>;

  const ends = slotEnds(slot.startsAt, tour.durationMin);
  const backAt = backAtPort(day, meetingPoint(tour), ends, crossings.data?.items ?? []);
  if (!backAt) return <Verdict tone="warning">{text.noBoat}</Verdict>;
  const verdict = punctuality(day, backAt);
  return <Verdict tone={TONES[verdict]}>{text[verdict](time(backAt))}</Verdict>;
});
