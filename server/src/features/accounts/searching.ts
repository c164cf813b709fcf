import { type RawBuilder, sql } from 'kysely';

type Condition = RawBuilder<boolean>;

/** True where each word of the search starts a word of the person's name, or their number. */
export function isPerson(
  name: RawBuilder<unknown>,
  phone: RawBuilder<unknown>,
  search: string,
): Condition {
  const isNumber = /^[\d\s()+.-]+$/.test(search);
  const words = isNumber ? [search.replace(/\D/g, '')] : search.split(/\s+/);
  const tests = words.map(
    (word) => sql`person_words(${name}, ${phone}) like '%' || plain_words(${word}) || '%'`,
  );
  return /[\p{L}\p{N}]/u.test(search) ? sql`${sql.join(tests, sql` and `)}` : sql`false`;
}

/** Finds rows of `users` by name, by number or by the start of their e-mail address. */
export function isUser(search = ''): Condition {
  if (!search) return sql`true`;
  const byNameOrNumber = isPerson(sql`full_name`, sql`phone`, search);
  return sql`(${byNameOrNumber} or starts_with(email, ${search.toLowerCase()}))`;
}
