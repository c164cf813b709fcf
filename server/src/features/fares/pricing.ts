import { type FareConfig, type FixedFares, fixedFares } from '@island-ride/core/fares';
import type { Db } from '../../db';
import { toFareConfig } from './fareConfig';

/** A tariff is large and seldom changes, so a quote reads only its id unless that is new. */
let prepared: { id: string; fixedFare: FixedFares } | undefined;

/** What a trip is priced by at this moment. */
export async function readPricing(db: Db): Promise<{ config: FareConfig; fixedFare: FixedFares }> {
  const row = await db
    .selectFrom(['fare_config', 'tariffs'])
    .selectAll('fare_config')
    .select('live_id')
    .executeTakeFirstOrThrow();
  if (prepared?.id !== row.live_id) {
    const { live, live_id: id } = await db
      .selectFrom('tariffs')
      .select(['live', 'live_id'])
      .executeTakeFirstOrThrow();
    prepared = { id, fixedFare: fixedFares(live) };
  }
  return { config: toFareConfig(row), fixedFare: prepared.fixedFare };
}
