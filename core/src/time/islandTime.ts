import { DAY, earlier, HOUR, later, type Moment } from './durations';

/** The islands keep UTC−4 all year, so no time-zone database is needed. */
const ISLAND_UTC_OFFSET = -4 * HOUR;

/** A date whose UTC fields read as a clock on the islands does. */
export function islandWallClock(moment: Moment): Date {
  return later(moment, ISLAND_UTC_OFFSET);
}

/** `2027-01-08` */
export function islandDay(moment: Moment): string {
  return islandWallClock(moment).toISOString().slice(0, 10);
}

/** `09:00` */
export function islandTime(moment: Moment): string {
  return islandWallClock(moment).toISOString().slice(11, 16);
}

/** 1 for Monday to 7 for Sunday. */
export function islandWeekday(moment: Moment): number {
  return islandWallClock(moment).getUTCDay() || 7;
}

export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

export function atIslandTime(day: string, time = '00:00'): Date {
  return earlier(`${day}T${time}:00Z`, ISLAND_UTC_OFFSET);
}

export function startOfIslandDay(moment: Moment): Date {
  return atIslandTime(islandDay(moment));
}

export function startOfIslandWeek(moment: Moment): Date {
  return earlier(startOfIslandDay(moment), (islandWeekday(moment) - 1) * DAY);
}
