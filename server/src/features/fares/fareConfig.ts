import type { FareConfig } from '@island-ride/core/fares';
import { fromCents, toCents } from '@island-ride/core/money';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import type { Db } from '../../db';
import { changed } from '../../realtime';
import { differences, logChange } from '../audit';
import type { FareConfigRow } from './tables';

export function toFareConfig(row: FareConfigRow): FareConfig {
  return {
    base: fromCents(row.base_cents),
    perKm: fromCents(row.per_km_cents),
    perMin: fromCents(row.per_min_cents),
    minimum: fromCents(row.minimum_cents),
    airportSurcharge: fromCents(row.airport_surcharge_cents),
    deliveryFee: fromCents(row.delivery_fee_cents),
  };
}

export async function readFareConfig(db: Db): Promise<FareConfig> {
  return toFareConfig(await db.selectFrom('fare_config').selectAll().executeTakeFirstOrThrow());
}

export async function editFareConfig(
  tx: Change,
  operator: Caller,
  edit: Partial<FareConfig>,
): Promise<FareConfig> {
  const before = toFareConfig(
    await tx.db.selectFrom('fare_config').selectAll().forNoKeyUpdate().executeTakeFirstOrThrow(),
  );
  const changes = differences(before, edit);
  if (changes.length === 0) return before;

  const config = { ...before, ...edit };
  await tx.db
    .updateTable('fare_config')
    .set({
      base_cents: toCents(config.base),
      per_km_cents: toCents(config.perKm),
      per_min_cents: toCents(config.perMin),
      minimum_cents: toCents(config.minimum),
      airport_surcharge_cents: toCents(config.airportSurcharge),
      delivery_fee_cents: toCents(config.deliveryFee),
    })
    .execute();
  await logChange(tx, operator, {
    summary: { en: 'Changed the rates', es: 'Cambió las tarifas' },
    changes,
  });
  tx.publish('everyone', changed('fares'));
  return config;
}
