import type { DriverStatus } from '@island-ride/core/drivers';
import type { Island } from '@island-ride/core/places';
import type { Generated, GeneratedAlways } from 'kysely';

export interface DriversTable {
  user_id: string;
  seq: GeneratedAlways<number>;
  status: Generated<DriverStatus>;
  /** Deleted from the office's list. */
  retired: Generated<boolean>;
  vehicle_make: string;
  vehicle_plate: string;
  seats: number;
  /** Null while offline. */
  online_since: Date | null;
  offline_for_silence: Generated<boolean>;
  island: Island | null;
  last_lat: number | null;
  last_lon: number | null;
  last_fix_at: Date | null;
  rating_avg: Generated<number>;
  rating_count: Generated<number>;
}

declare module '../../db/tables' {
  interface Tables {
    drivers: DriversTable;
  }
}
