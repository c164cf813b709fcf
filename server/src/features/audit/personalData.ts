import type { Language } from '@island-ride/core/language';
import type { Change } from '../../change';
import { type Db, json } from '../../db';
import { wordDeed, type WordedDeed } from './log';

export async function exportChangesTo(
  db: Db,
  personId: string,
  language: Language,
): Promise<WordedDeed[]> {
  const entries = await db
    .selectFrom('operator_log')
    .select(['summary', 'changes', 'at'])
    .where('person_id', '=', personId)
    .orderBy('seq')
    .execute();
  return entries.map((entry) => wordDeed(entry, language));
}

/** What was done stays in the log, without the names, numbers and plates that it changed. */
export async function forgetChangesTo(tx: Change, personId: string): Promise<void> {
  await tx.db
    .updateTable('operator_log')
    .set({ changes: json([]) })
    .where('person_id', '=', personId)
    .execute();
}
