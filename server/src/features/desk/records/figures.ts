import type { DayFigures } from '@island-ride/core/desk';
import { fromCents } from '@island-ride/core/money';
import { DAY, earlier, islandDay, startOfIslandDay } from '@island-ride/core/time';
import { sql } from 'kysely';
import type { Change } from '../../../change';
import { PICKUP_TIME } from '../../rides';

interface Totals extends Pick<DayFigures, 'completed' | 'unmatched'> {
  midnight: Date;
  cents: number;
}

export async function readFigures(
  { db, now }: Pick<Change, 'db' | 'now'>,
  days: number,
): Promise<DayFigures[]> {
  const today = startOfIslandDay(now);
  const { rows } = await sql<Totals>`
    select * from
      generate_series(${earlier(today, (days - 1) * DAY)}::timestamptz, ${today}, '24 hours') midnight,
      lateral (
        select count(*) filter (where status = 'completed') as completed,
          count(*) filter (where status = 'expired') as unmatched,
          coalesce(sum(fare_final_cents), 0) as cents
        from rides
        where ${PICKUP_TIME} >= midnight and ${PICKUP_TIME} < midnight + interval '24 hours') totals
    order by midnight`.execute(db);
  return rows.map(({ midnight, cents, ...counts }) => ({
    day: islandDay(midnight),
    ...counts,
    takings: fromCents(cents),
  }));
}
