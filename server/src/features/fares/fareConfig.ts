import type { FareConfig } from '@island-ride/core/fares';
import { fromCents } from '@island-ride/core/money';
import type { Db } from '../../db';

export async function readFareConfig(db: Db): Promise<FareConfig> {
  const row = await db.selectFrom('fare_config').selectAll().executeTakeFirstOrThrow();
  return {
    base: fromCents(row.base_cents),
    perKm: fromCents(row.per_km_cents),
    perMin: fromCents(row.per_min_cents),
    minimum: fromCents(row.minimum_cents),
    airportSurcharge: fromCents(row.airport_surcharge_cents),
    deliveryFee: fromCents(row.delivery_fee_cents),
  };
}
