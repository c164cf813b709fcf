import { type Page, PAGE_SIZE, type PageRequest, refusals } from '@island-ride/core/protocol';
import { type SelectQueryBuilder, sql, type StringReference } from 'kysely';

/** Reads one page, newest first. `seq` names the table's counter, which the query must select. */
export async function newestFirst<DB, Table extends keyof DB, Row extends { seq: number }, Item>(
  query: SelectQueryBuilder<DB, Table, Row>,
  seq: StringReference<DB, Table>,
  { cursor, limit = PAGE_SIZE }: PageRequest,
  toItem: (row: Row) => Item,
): Promise<Page<Item>> {
  if (cursor && !/^\d{1,15}$/.test(cursor)) {
    throw refusals.INVALID_INPUT({ cause: 'cursor must come from the previous page' });
  }
  const rest = cursor ? query.where(sql.ref(seq), '<', cursor) : query;
  const rows = (await rest
    .orderBy(seq, 'desc')
    .limit(limit + 1)
    .execute()) as Row[];
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: rows.length > limit ? String(rows[limit - 1]?.seq) : null,
  };
}

/** A list that a rule keeps short enough to send whole. */
export function wholeList<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
