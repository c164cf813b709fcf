import type { DayFigures } from '@island-ride/core/desk';
import { fromCents } from '@island-ride/core/money';
import { DAY, earlier, islandDay, later, startOfIslandDay } from '@island-ride/core/time';
import type { Change } from '../../../change';

export async function readFigures(
  { db, now }: Pick<Change, 'db' | 'now'>,
  days: number,
): Promise<DayFigures[]> {
  const first = earlier(startOfIslandDay(now), (days - 1) * DAY);
  const rows = await db
    .selectFrom('ride_days')
    .selectAll()
    .where('midnight', '>=', first)
    .execute();
  const busyDays = new Map(rows.map((row) => [islandDay(row.midnight), row]));
  return Array.from({ length: days }, (_, index) => {
    const day = islandDay(later(first, index * DAY));
    const { completed = 0, unmatched = 0, takings_cents = 0 } = busyDays.get(day) ?? {};
    return { day, completed, unmatched, takings: fromCents(takings_cents) };
  });
}
