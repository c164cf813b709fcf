import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Db } from './db';

type Condition = RawBuilder<SqlBool>;

/** With more people of a name than this, the newest rows soon hold a page of theirs. */
const FEW_PEOPLE = 200;

// These two are as in SQL's `plain_words`: a search must split where the stored words did.
const APOSTROPHES = /['`´‘’ʼ]/g;
const BETWEEN_WORDS =
  /[\ufe0f\s!-/:-@[-`{-\u00bf\u2000-\u2bff\u3000-\u3003\u30fb\u{1f000}-\u{1faff}]+/u;

/** A range is read from the index alone, where a test for a prefix is repeated on each entry. */
const LAST_CHARACTER = '\u{10ffff}';

const isWord = (typed: string): boolean => /[\p{L}\p{N}]/u.test(typed);

const allOf = (tests: Condition[]): Condition => sql`(${sql.join(tests, sql` and `)})`;

/** "(869) 465-2521" becomes one run of digits. Any other search is left as it is. */
function joinPhoneDigits(search: string): string {
  return /^(?=.*\d)[\d\s()+.-]+$/.test(search) ? search.replace(/\D/g, '') : search;
}

/** Each word, as SQL's `plain_words` spells it: after a space, without case or accents. */
function plainWordsOf(search: string): RawBuilder<string>[] {
  const words = search.replace(APOSTROPHES, '').normalize('NFKD').split(BETWEEN_WORDS);
  return words.filter(isWord).map((word) => sql`plain_words(${word})`);
}

/** The counter that a reference stands for, typed as `R1042`, `#r 1042` or only `1042`. */
export function seqIn(search: string, letter: 'R' | 'S' | 'T'): number | null {
  const [, digits] = new RegExp(`^#?${letter}?[\\s-]*(\\d{1,15})$`, 'i').exec(search) ?? [];
  return digits ? Number(digits) : null;
}

/** True where each word of the search starts one of `words`, which `plain_words` made. */
export function hasWords(words: RawBuilder<unknown>, search = ''): Condition {
  const tests = plainWordsOf(search).map(
    (word): Condition => sql`${words} like '%' || ${word} || '%'`,
  );
  return tests.length > 0 ? allOf(tests) : sql.lit(search === '');
}

/** The same for ordinary columns. No index serves it, so it is for tables that stay small. */
export function hasWordsIn(columns: string[], search?: string): Condition {
  const references = sql.join(columns.map((column) => sql.ref(column)));
  return hasWords(sql`plain_words(concat_ws(' ', ${references}))`, search);
}

/** The same for what `person_words` made, which holds a phone number. */
export function isPerson(personWords: RawBuilder<unknown>, search: string): Condition {
  return hasWords(personWords, joinPhoneDigits(search));
}

/** A query for the ids of the users for whom `isPerson` holds. */
function peopleNamed(search: string): RawBuilder<unknown> {
  const bearers = plainWordsOf(joinPhoneDigits(search)).map(
    (word) => sql`select user_id from user_words
      where word between trim(${word}) and trim(${word}) || ${LAST_CHARACTER}`,
  );
  return bearers.length > 0
    ? sql.join(bearers, sql` intersect `)
    : sql`select null::uuid where false`;
}

async function firstPeopleNamed(db: Db, search: string, count: number): Promise<string[]> {
  const { rows } = await sql<{ ids: string[] }>`
    select to_json(array(${peopleNamed(search)} limit ${count})) as ids`.execute(db);
  return rows.flatMap(({ ids }) => ids);
}

/**
 * True where one of the columns holds a user with this name or number. A few people are listed, so
 * that an index leads to their rows. With many, the newest rows are read until a page is full:
 * `is true` makes PostgreSQL gather the people once, and not look each row's person up.
 */
export async function pointsToPerson(
  db: Db,
  columns: string[],
  search: string,
): Promise<Condition> {
  const found = await firstPeopleNamed(db, search, FEW_PEOPLE + 1);
  const tests = columns.map((column) =>
    found.length > FEW_PEOPLE
      ? sql`(${sql.ref(column)} in (${peopleNamed(search)})) is true`
      : sql`${sql.ref(column)} = any(${found})`,
  );
  return sql`(${sql.join(tests, sql` or `)})`;
}

interface Searched {
  /** The columns that hold a user. */
  people: string[];
  hasWord: (word: string) => Condition | Promise<Condition>;
}

/** True where each word is in a row's own text, or in the name or number of one of its people. */
export async function concerns(
  db: Db,
  { people, hasWord }: Searched,
  search = '',
): Promise<Condition> {
  if (!isWord(search)) return sql.lit(search === '');
  const eachOf = (words: string): string[] => words.split(/\s+/).filter(isWord);
  async function test(words: string): Promise<Condition> {
    const inText = await Promise.all(eachOf(words).map(async (word) => hasWord(word)));
    return sql`(${allOf(inText)} or ${await pointsToPerson(db, people, words)})`;
  }
  const words = eachOf(joinPhoneDigits(search));
  // Somebody's full name is kept whole, since it is far rarer than any of its words.
  if (words.length === 1 || (await firstPeopleNamed(db, search, 1)).length > 0) return test(search);
  return allOf(await Promise.all(words.map(test)));
}
