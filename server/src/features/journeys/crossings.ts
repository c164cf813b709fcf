import type { Crossing } from '@island-ride/core/journeys';
import { fromCents } from '@island-ride/core/money';
import type { Selectable } from 'kysely';
import { type Db, notFound, type Tables } from '../../db';

function toCrossing(row: Selectable<Tables['crossings']>): Crossing {
  const { id, name, minutes, nevis } = row;
  return { id, name, minutes, price: fromCents(row.price_cents), stKitts: row.st_kitts, nevis };
}

export async function listCrossings(db: Db): Promise<Crossing[]> {
  return (await db.selectFrom('crossings').selectAll().orderBy('seq').execute()).map(toCrossing);
}

export async function lockCrossing(db: Db, id: string): Promise<Crossing> {
  return toCrossing(
    await db
      .selectFrom('crossings')
      .selectAll()
      .where('id', '=', id)
      .forUpdate()
      .executeTakeFirstOrThrow(notFound),
  );
}
