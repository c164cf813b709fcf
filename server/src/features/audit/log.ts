import type { FieldChange, LogEntry } from '@island-ride/core/audit';
import type { Language, Translated } from '@island-ride/core/language';
import type { Page, SearchRequest } from '@island-ride/core/protocol';
import { iso } from '@island-ride/core/time';
import { type RawBuilder, sql } from 'kysely';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import { anywhere, type Db, json, newestFirst, type Tables } from '../../db';
import { changed } from '../../realtime';
import { concerns } from '../../searching';
import type { LoggedChanges } from './tables';

/**
 * The log outlives a deletion, so it names people by `personId` and never in a summary. The
 * `changes` of an entry go with the data of its person.
 */
interface Deed {
  summary: Translated<string>;
  personId?: string | null;
  changes?: LoggedChanges;
}

type Fields = Partial<Record<string, string | number | boolean | null>>;

/** The fields to which `edit` gives a new value. */
export function differences<Edit extends Fields>(
  before: Record<keyof Edit, Fields[string]>,
  edit: Edit,
): FieldChange[] {
  return Object.entries(edit)
    .filter(([field, value]) => value !== undefined && value !== before[field])
    .map(([field, value]) => ({
      field,
      from: String(before[field] ?? ''),
      to: String(value ?? ''),
    }));
}

export async function logChange(
  tx: Change,
  operator: Pick<Caller, 'id'>,
  { summary, personId, changes = [] }: Deed,
): Promise<void> {
  await tx.db
    .insertInto('operator_log')
    .values({
      operator_id: operator.id,
      person_id: personId,
      summary,
      changes: json(changes),
      at: tx.now,
    })
    .execute();
  tx.publish('operator', changed('audit'));
}

export type WordedDeed = Pick<LogEntry, 'summary' | 'changes' | 'at'>;

export function wordDeed(
  { summary, changes, at }: Pick<Tables['operator_log'], keyof WordedDeed>,
  language: Language,
): WordedDeed {
  return {
    summary: summary[language],
    changes: Array.isArray(changes) ? changes : changes[language],
    at: iso(at),
  };
}

function nameOf(user: 'operator' | 'person'): RawBuilder<string | null> {
  return sql`coalesce(nullif(${sql.table(user)}.full_name, ''), ${sql.table(user)}.email)`;
}

const SEARCHED = {
  people: ['log.person_id', 'log.operator_id'],
  hasWord: (word: string): RawBuilder<boolean> => sql`summary::text ilike ${anywhere(word)}`,
};

export async function listLog(
  db: Db,
  language: Language,
  request: SearchRequest,
): Promise<Page<LogEntry>> {
  const query = db
    .selectFrom('operator_log as log')
    .leftJoin('users as operator', 'operator.id', 'log.operator_id')
    .leftJoin('users as person', 'person.id', 'log.person_id')
    .select(['log.seq', 'summary', 'changes', 'at'])
    .select([nameOf('operator').as('operatorName'), nameOf('person').as('personName')])
    .where(await concerns(db, SEARCHED, request.search));
  return newestFirst(query, 'log.seq', request, ({ seq, ...entry }) => ({
    ...entry,
    ...wordDeed(entry, language),
    id: String(seq),
  }));
}
