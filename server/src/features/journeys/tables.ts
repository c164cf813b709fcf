import type { Crossing, Sailing } from '@island-ride/core/journeys';
import type { Generated, GeneratedAlways } from 'kysely';

declare module '../../db/tables' {
  interface Tables {
    crossings: {
      id: string;
      seq: GeneratedAlways<number>;
      name: string;
      minutes: number;
      price_cents: number;
      st_kitts: Crossing['stKitts'];
      nevis: Crossing['nevis'];
    };
    passages: {
      id: string;
      user_id: string;
      /** As the rider saw it, whatever becomes of the timetable. */
      sailing: Sailing;
      to_pier_id: string | null;
      from_pier_id: string | null;
    };
    tour_rides: {
      id: string;
      booking_id: string;
      ride_id: string;
      in_question: Generated<boolean>;
    };
  }
}
