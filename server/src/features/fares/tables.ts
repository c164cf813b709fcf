export {};

declare module '../../db/tables' {
  interface Tables {
    /** Always exactly one row. */
    fare_config: {
      base_cents: number;
      per_km_cents: number;
      per_min_cents: number;
      minimum_cents: number;
      airport_surcharge_cents: number;
      delivery_fee_cents: number;
    };
  }
}
