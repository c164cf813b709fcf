import type { Tariff } from '@island-ride/core/fares';

export interface FareConfigRow {
  base_cents: number;
  per_km_cents: number;
  per_min_cents: number;
  minimum_cents: number;
  airport_surcharge_cents: number;
  delivery_fee_cents: number;
}

declare module '../../db/tables' {
  interface Tables {
    /** Always exactly one row. */
    fare_config: FareConfigRow;
    /** Always exactly one row. A tariff is checked, previewed and published whole. */
    tariffs: {
      /** Counts the draft's changes, so that nobody overwrites or publishes what they have not seen. */
      version: number;
      draft: Tariff;
      live: Tariff;
      /** New with each publication. */
      live_id: string;
    };
  }
}
