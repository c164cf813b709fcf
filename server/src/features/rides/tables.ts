import type { FareBasis, FareLine, Meter } from '@island-ride/core/fares';
import type { PaymentMethod, PaymentState } from '@island-ride/core/money';
import type { Island, Place } from '@island-ride/core/places';
import type { Party, RideStatus } from '@island-ride/core/rides';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

interface RidesTable {
  id: Generated<string>;
  seq: GeneratedAlways<number>;
  version: Generated<number>;
  status: RideStatus;
  /** Null for a caller with no account, and after the rider's deletion. */
  rider_id: string | null;
  /** Who travels, when that is not the rider. */
  passenger: { fullName: string; phone: string } | null;
  /** The driver who accepted. */
  driver_id: string | null;
  reserved_by: string | null;
  /** Drivers who cancelled the rides that this one replaces. */
  skipped_drivers: Generated<string[]>;
  island: Island;
  pickup: Place | null;
  dropoff: Place | null;
  pickup_at: Date | null;
  flight_number: Generated<string>;
  passengers: number;
  note: Generated<string>;
  distance_km: number;
  duration_min: number;
  approximate: boolean;
  meter: Meter | null;
  /** The estimate's lines, and once completed the final fare's. */
  fare_lines: FareLine[];
  fare_estimate_cents: number;
  tracked_km: number | null;
  fare_final_cents: number | null;
  fare_basis: FareBasis | null;
  payment_method: PaymentMethod;
  payment_state: Generated<PaymentState>;
  requested_at: Date;
  remind_at: Date | null;
  match_until: Date;
  accepted_at: Date | null;
  arrived_at: Date | null;
  started_at: Date | null;
  ended_at: Date | null;
  ended_by: Party | null;
  cancel_reason: string | null;
  disputed: Generated<boolean>;
}

export type RideRow = Selectable<RidesTable>;

/** A ride that has not ended. A constraint keeps both its ends in place. */
export type OpenRideRow = RideRow & { pickup: Place; dropoff: Place };

type AssignmentState = 'offered' | 'accepted' | 'declined' | 'timed_out' | 'withdrawn' | 'finished';

declare module '../../db/tables' {
  interface Tables {
    rides: RidesTable;
    /** An offer, and the trip that it becomes. A driver and a ride each have at most one open. */
    assignments: {
      seq: GeneratedAlways<number>;
      ride_id: string;
      driver_id: string;
      state: Generated<AssignmentState>;
      open: GeneratedAlways<boolean>;
      pickup_distance_km: number;
      expires_at: Date;
    };
    blocks: { user_id: string; blocked_id: string };
    fixes: {
      driver_id: string;
      at: Date;
      ride_id: string;
      lat: number;
      lon: number;
      accuracy: number;
    };
    ratings: {
      id: Generated<string>;
      seq: GeneratedAlways<number>;
      ride_id: string;
      given_by: 'rider' | 'driver';
      from_user_id: string | null;
      to_user_id: string | null;
      stars: number;
      comment: string;
      created_at: Date;
    };
    /** The last hour's e-mailed receipts, which a limit counts. */
    receipt_mails: { seq: GeneratedAlways<number>; user_id: string; sent_at: Date };
    chat_messages: {
      id: string;
      seq: GeneratedAlways<number>;
      ride_id: string;
      sender_id: string;
      text: string;
      sent_at: Date;
    };
  }
}
