import type { NewReport, Side, Whereabouts } from '@island-ride/core/safety';
import type { Generated, GeneratedAlways } from 'kysely';

export interface IncidentColumns {
  id: string;
  seq: GeneratedAlways<number>;
  ride_id: string;
  raised_by: Side;
  user_id: string;
  /** Null for a caller with no account. */
  other_id: string | null;
  raised_at: Date;
  resolved_at: Date | null;
  outcome: Generated<string>;
}

declare module '../../db/tables' {
  interface Tables {
    /** The token is kept as it is, so that it can be sent again. It opens nothing after the ride. */
    trip_links: { ride_id: string; user_id: string; token: string; created_at: Date };
    emergencies: IncidentColumns & { whereabouts: Whereabouts | null };
    reports: IncidentColumns & Required<NewReport>;
  }
}
