import { atIslandTime, islandDay, islandTime, iso } from '@island-ride/core/time';
import type { ReactNode } from 'react';
import { useDates, useText } from '../../../i18n';
import { useErrorText, WhenPicker } from '../../../ui';
import { scheduledText } from './text';
import type { PickupTime } from './usePickupTime';

export function PickupTimeFields({ time }: { time: PickupTime }): ReactNode {
  const text = useText(scheduledText);
  const dates = useDates();
  const wordError = useErrorText();
  const { pickupAt, choose, earliest, latest, problem } = time;
  return (
    <>
      <WhenPicker
        mode="date"
        label={text.day}
        hint={dates.date(pickupAt)}
        min={islandDay(earliest)}
        max={islandDay(latest)}
        value={islandDay(pickupAt)}
        onChange={(day) => choose(iso(atIslandTime(day, islandTime(pickupAt))))}
      />
      <WhenPicker
        mode="time"
        label={text.time}
        hint={text.islandTime}
        error={problem ? wordError(problem) : undefined}
        value={islandTime(pickupAt)}
        onChange={(timeOfDay) => choose(iso(atIslandTime(islandDay(pickupAt), timeOfDay)))}
      />
    </>
  );
}
