import { type } from 'arktype';
import { Day, type Refusal, TimeOfDay } from '../protocol';
import { atIslandTime, DAY, islandWeekday, later, millis, type Moment } from '../time';
import { tourRefusals } from './refusals';
import { Seats } from './schemas';

const LONGEST_SERIES = 366 * DAY;

/** "Mon, Wed, Fri at 09:00 until April", in island time. Monday is 1. */
export const Series = type({
  weekdays: type('1 <= number.integer <= 7').array().atMostLength(7),
  time: TimeOfDay,
  firstDay: Day,
  lastDay: Day,
  capacity: Seats,
});
export type Series = typeof Series.infer;

/** When each slot of a series would start, leaving out the past, or why there can be none. */
export function seriesStarts(
  { weekdays, time, firstDay, lastDay }: Omit<Series, 'capacity'>,
  now: Moment,
): Date[] | Refusal {
  const [first, last] = [atIslandTime(firstDay, time), atIslandTime(lastDay, time)];
  if (last > later(first, LONGEST_SERIES)) return tourRefusals.SERIES_TOO_LONG();
  const starts: Date[] = [];
  for (let start = first; start <= last; start = later(start, DAY)) {
    if (weekdays.includes(islandWeekday(start))) starts.push(start);
  }
  if (starts.length === 0) return tourRefusals.SERIES_EMPTY();
  const coming = starts.filter((start) => millis(start) > millis(now));
  return coming.length > 0 ? coming : tourRefusals.SLOT_IN_PAST();
}
