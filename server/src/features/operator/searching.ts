import type { RawBuilder, SqlBool } from 'kysely';
import { mentions } from '../../db';

/** "(869) 465-2521" and "TA482" come apart, since neither is stored as it is typed. */
const BREAKS = /[()-]|(?<=\p{L})(?=\d)/gu;

export function namesPerson(search = '', alsoIn: string[] = []): RawBuilder<SqlBool> {
  const words = search.includes('@') ? search : search.replace(BREAKS, ' ');
  return mentions(['full_name', 'email', 'phone', ...alsoIn], words);
}
