import type { ClosedPeriod } from '@island-ride/core/closures';
import { millis } from '@island-ride/core/time';
import { useDates, useText } from '../../i18n';
import { closuresText } from './text';

/** Which islands are closed, and when. */
export function useClosureHeadline(): (period: ClosedPeriod, now: number) => string {
  const text = useText(closuresText);
  const { dayAndTime } = useDates();
  return ({ islands, startsAt, endsAt }, now) =>
    millis(startsAt) <= now
      ? text.closed(islands, dayAndTime(endsAt))
      : text.closing(islands, dayAndTime(startsAt), dayAndTime(endsAt));
}
