import { DAY, later, millis, type Moment, startOfIslandDay } from '../time';

export const DELETION_DAYS = 30;

export function deletionDeadline(requestedAt: Moment): Date {
  return later(requestedAt, DELETION_DAYS * DAY);
}

/** Counted on the islands' calendar: 0 on the last day, and negative once it has passed. */
export function daysLeftToDelete(requestedAt: Moment, now: Moment): number {
  const waited = millis(startOfIslandDay(now)) - millis(startOfIslandDay(requestedAt));
  return DELETION_DAYS - waited / DAY;
}
