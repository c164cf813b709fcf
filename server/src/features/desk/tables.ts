import type { RideRow } from '../rides';

declare module '../../db/tables' {
  interface Tables {
    /** Closures whose rides and slots have yet to be cancelled. */
    closures_to_enforce: { closure_id: string };
    /** Rides that a closure cancelled, whose callers the office has yet to phone. */
    callers_to_tell: { ride_id: RideRow['id'] };
    /** Totals by the island day of pickup, kept by a trigger on `rides`. */
    ride_days: { midnight: Date; completed: number; unmatched: number; takings_cents: number };
  }
}
