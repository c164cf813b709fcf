import { type RawBuilder, sql } from 'kysely';
import { isPerson } from '../../searching';

/** Finds rows of `users` by name, by number or by the start of their e-mail address. */
export function isUser(search = ''): RawBuilder<boolean> {
  if (!search) return sql`true`;
  return sql`(${isPerson(sql`found_by`, search)} or starts_with(email, ${search.toLowerCase()}))`;
}
