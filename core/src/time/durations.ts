export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A point in time as the wire (ISO 8601), a clock (milliseconds) or the database gives it. */
export type Moment = string | number | Date;

export function millis(moment: Moment): number {
  return typeof moment === 'string' ? Date.parse(moment) : moment.valueOf();
}

export function later(moment: Moment, duration: number): Date {
  return new Date(millis(moment) + duration);
}

export function earlier(moment: Moment, duration: number): Date {
  return later(moment, -duration);
}

export function iso(moment: Moment): string;
export function iso(moment: Moment | null): string | null;
export function iso(moment: Moment | null): string | null {
  if (moment === null) return null;
  return (moment instanceof Date ? moment : new Date(moment)).toISOString();
}
