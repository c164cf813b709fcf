import { spellingKey } from '@island-ride/core/spreadsheets';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

function wordsOf(text: string): string[] {
  return spellingKey(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** The value for a `search_words` column: each word once, after a space, without case or accents. */
export function searchWords(...texts: (string | null | undefined)[]): string {
  return ['', ...new Set(wordsOf(texts.join(' ')))].join(' ');
}

/**
 * True where each word of `search` starts one of a row's `search_words`. With the space before it,
 * even a single letter can be looked up in the trigram index.
 */
export function matches(search = ''): RawBuilder<SqlBool> {
  const tests = wordsOf(search).map((word) => sql`search_words like ${`% ${word}%`}`);
  return tests.length > 0 ? sql`(${sql.join(tests, sql` and `)})` : sql.lit(search === '');
}
