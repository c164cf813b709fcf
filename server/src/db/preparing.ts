import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

/** Each takes memory on every connection. The server has a few hundred. */
const MAX_STATEMENTS = 1000;
/** A statement with more is a batch, whose text differs with its size. */
const MAX_PARAMETERS = 30;
/** The best plan for a search depends on what is searched for. */
const SEARCH = /like\b/;
/** PostgreSQL's answer once a migration has changed the columns that a statement returns. */
const OUTDATED = '0A000';

/**
 * Names the statements that Kysely sends, so that a connection parses each once and can keep its
 * plan. Planning costs more than running for most of them.
 */
export function preparing(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();
  let named = 0;

  function nameFor(text: string, { length }: unknown[]): string | undefined {
    if (length === 0 || length > MAX_PARAMETERS) return undefined;
    if (!names.has(text) && names.size < MAX_STATEMENTS && !SEARCH.test(text)) {
      names.set(text, String(++named));
    }
    return names.get(text);
  }

  function renameIfOutdated(error: unknown): never {
    if ((error as pg.DatabaseError).code === OUTDATED) names.clear();
    throw error;
  }

  return {
    options: pool.options,
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): unknown =>
        client.query({ name: nameFor(text, values), text, values }).catch(renameIfOutdated);
      return {
        query: query as PostgresPoolClient['query'],
        release: (destroy) => client.release(destroy),
      };
    },
  };
}
