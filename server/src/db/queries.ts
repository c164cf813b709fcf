import { refusals } from '@island-ride/core/protocol';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

/** For `executeTakeFirstOrThrow`. Someone else's record is also "not found", which reveals nothing. */
export function notFound(): Error {
  return refusals.NOT_FOUND();
}

/** pg would send a JavaScript array as a PostgreSQL array. */
export function json<Value>(value: Value): RawBuilder<Value> {
  return sql`${JSON.stringify(value)}::jsonb`;
}

/** A LIKE pattern for any text that holds the word. */
export function anywhere(word: string): string {
  return `%${word.replace(/[\\%_]/g, '\\$&')}%`;
}

/**
 * True where every word of `search` occurs in one of the columns, whatever its letter case. No index
 * serves it, so it is for tables that stay small.
 */
export function mentions(columns: string[], search = ''): RawBuilder<SqlBool> {
  if (!search) return sql`true`;
  const patterns = search.split(/\s+/).map(anywhere);
  const references = sql.join(columns.map((column) => sql.ref(column)));
  return sql`concat_ws(' ', ${references}) ilike all(${patterns})`;
}
