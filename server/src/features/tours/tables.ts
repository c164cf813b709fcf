import type { PaymentMethod } from '@island-ride/core/money';
import type { OfficePaymentState } from '@island-ride/core/payments';
import type { Island } from '@island-ride/core/places';
import type { Canceller, TourBooking } from '@island-ride/core/tours';
import type { Generated, GeneratedAlways } from 'kysely';

declare module '../../db/tables' {
  interface Tables {
    tours: {
      id: Generated<string>;
      seq: GeneratedAlways<number>;
      title: string;
      description: string;
      island: Island;
      meet_lat: number;
      meet_lon: number;
      meet_address: string;
      duration_min: number;
      price_cents: number;
      photo_id: string | null;
      active: Generated<boolean>;
      retired: Generated<boolean>;
    };
    tour_slots: {
      id: Generated<string>;
      seq: GeneratedAlways<number>;
      tour_id: string;
      starts_at: Date;
      capacity: number;
      /** Kept by triggers on `tour_bookings`. */
      seats_taken: GeneratedAlways<number>;
      cancelled: Generated<boolean>;
    };
    tour_bookings: {
      id: Generated<string>;
      seq: GeneratedAlways<number>;
      user_id: string;
      slot_id: string;
      people: number;
      /** For each person, as it was when they booked. */
      price_cents: number;
      status: Generated<TourBooking['status']>;
      payment_method: PaymentMethod;
      payment_state: Generated<OfficePaymentState>;
      checked_in: Generated<boolean>;
      was_moved: Generated<boolean>;
      remind_at: Date | null;
      cancelled_by: Canceller | null;
      cancel_reason: Generated<string>;
      created_at: Date;
    };
  }
}
