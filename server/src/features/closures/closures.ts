import { closureRefusals } from '@island-ride/core/closures';
import type { Island } from '@island-ride/core/places';
import type { Moment } from '@island-ride/core/time';
import type { Db } from '../../db';

export async function checkIslandOpen(db: Db, island: Island, at: Moment): Promise<void> {
  const closure = await db
    .selectFrom('closures')
    .select('message')
    .where((eb) => eb(eb.val(island), '=', eb.fn.any('islands')))
    .where('starts_at', '<=', new Date(at))
    .where('ends_at', '>', new Date(at))
    .executeTakeFirst();
  if (closure) throw closureRefusals.ISLAND_CLOSED({ island, message: closure.message });
}
