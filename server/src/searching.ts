import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Db } from './db';

type Condition = RawBuilder<SqlBool>;

/** With more people of a name than this, the newest rows soon hold a page of theirs. */
const FEW_PEOPLE = 200;

const allOf = (tests: Condition[]): Condition => sql`(${sql.join(tests, sql` and `)})`;

/** "(869) 465-2521" becomes one run of digits. Any other search is left as it is. */
export function joinPhoneDigits(search: string): string {
  return /^[\d\s()+.-]+$/.test(search) ? search.replace(/\D/g, '') : search;
}

function wordsOf(search: string): string[] {
  return joinPhoneDigits(search).split(/\s+/);
}

/** The counter that a reference stands for, typed as `R1042`, `#r 1042` or only `1042`. */
export function seqIn(search: string, letter: 'R' | 'S' | 'T'): number | null {
  const [, digits] = new RegExp(`^#?${letter}?[\\s-]*(\\d{1,15})$`, 'i').exec(search) ?? [];
  return digits ? Number(digits) : null;
}

/** True where each word of the search starts one of `personWords`, made by `person_words` in SQL. */
export function isPerson(personWords: RawBuilder<unknown>, search: string): Condition {
  if (!/[\p{L}\p{N}]/u.test(search)) return sql`false`;
  return allOf(
    wordsOf(search).map((word) => sql`${personWords} like '%' || plain_words(${word}) || '%'`),
  );
}

/**
 * True where one of the columns holds a user with this name or number. A few people are listed, so
 * that an index leads to their rows. Many are tested for row by row, so that none is gathered in vain.
 */
export async function pointsToPerson(
  db: Db,
  columns: string[],
  search: string,
): Promise<Condition> {
  const isNamed = isPerson(sql`named.found_by`, search);
  const found = await db
    .selectFrom('users as named')
    .select('id')
    .where(isNamed)
    .limit(FEW_PEOPLE + 1)
    .execute();
  const tests = columns.map((column) =>
    found.length > FEW_PEOPLE
      ? sql`(select ${isNamed} from users named where named.id = ${sql.ref(column)})`
      : sql`${sql.ref(column)} = any(${found.map(({ id }) => id)})`,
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
  if (!search) return sql`true`;
  async function test(words: string): Promise<Condition> {
    const inText = await Promise.all(words.split(/\s+/).map(async (word) => hasWord(word)));
    return sql`(${allOf(inText)} or ${await pointsToPerson(db, people, words)})`;
  }
  const words = wordsOf(search);
  // Somebody's full name is kept whole, since it is far rarer than any of its words.
  const bearer = db
    .selectFrom('users')
    .select('id')
    .where(isPerson(sql`found_by`, search))
    .limit(1);
  if (words.length === 1 || (await bearer.executeTakeFirst())) return test(search);
  return allOf(await Promise.all(words.map(test)));
}
