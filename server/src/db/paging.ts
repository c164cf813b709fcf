import { type Page, PAGE_SIZE, type PageRequest, refusals } from '@island-ride/core/protocol';
import { type SelectQueryBuilder, sql, type StringReference } from 'kysely';

function badCursor(): Error {
  return refusals.INVALID_INPUT({ cause: 'cursor must come from the previous page' });
}

/**
 * Reads one page, newest first. `seq` names the table's counter, which the query must select.
 * The limit stays a parameter: given a constant, PostgreSQL keeps one plan for every filter's value.
 */
export async function newestFirst<DB, Table extends keyof DB, Row extends { seq: number }, Item>(
  query: SelectQueryBuilder<DB, Table, Row>,
  seq: StringReference<DB, Table>,
  { cursor, limit = PAGE_SIZE }: PageRequest,
  toItem: (row: Row) => Item,
): Promise<Page<Item>> {
  if (cursor && !/^\d{1,15}$/.test(cursor)) throw badCursor();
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

/** Reads one page in order of a time. Rows can share one, so a cursor also holds their `seq`. */
export async function soonestFirst<DB, Table extends keyof DB, Row extends { seq: number }, Item>(
  query: SelectQueryBuilder<DB, Table, Row>,
  time: keyof Row & string,
  { cursor, limit = PAGE_SIZE }: PageRequest,
  toItem: (row: Row) => Item,
): Promise<Page<Item>> {
  if (cursor && !/^\d{1,14}-\d{1,15}$/.test(cursor)) throw badCursor();
  const [after = 0, seq = 0] = cursor ? cursor.split('-').map(Number) : [];
  const order = sql`${sql.ref(time)}, seq`;
  const rest = cursor
    ? query.where(sql<boolean>`(${order}) > (${new Date(after)}, ${seq})`)
    : query;
  const rows = (await rest
    .orderBy(order)
    .limit(limit + 1)
    .execute()) as Row[];
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: last ? `${Number(last[time])}-${last.seq}` : null,
  };
}

/** A list that a rule keeps short enough to send whole. */
export function wholeList<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
