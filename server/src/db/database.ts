import { MINUTE, SECOND } from '@island-ride/core/time';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { SetupError } from '../settings';
import { closeDeadConnections } from './deadConnections';
import { migrate } from './migrate';
import { preparing } from './preparing';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

// Counts, sums of cents and distances all fit a double exactly enough.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
// V8 reads PostgreSQL's times in half the time of pg's own parser.
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (time) => new Date(time));

export function unreachableDatabase(url: string, cause: unknown): SetupError {
  const { message, code } = cause as NodeJS.ErrnoException;
  const address = url.replace(/(?<=\/\/[^:/]*):.*@/, '@').replace(/\?.*/, '');
  return new SetupError(
    `Could not use PostgreSQL at ${address}: ${message || String(code)}\n` +
      'Start it, or set DATABASE_URL, such as postgres://user:password@localhost:5432/rides',
  );
}

/** Connects, and brings the schema up to date. */
export async function openDatabase(url: string, log: Logger): Promise<Db> {
  const pool = new pg.Pool({
    connectionString: url,
    types,
    keepAlive: true,
    connectionTimeoutMillis: 5 * SECOND,
    // A new connection must plan every statement afresh, which the next burst would wait for.
    idleTimeoutMillis: 10 * MINUTE,
    // A process that hangs or loses its network must not keep its locks.
    idle_in_transaction_session_timeout: 8 * SECOND,
    // Compiling a query takes far longer than any of ours runs, and a join's cache is sized for the
    // whole table even where one page is read. `Date` reads only ISO times rightly.
    options: '-c jit=off -c enable_memoize=off -c datestyle=iso',
  });
  const onLost = (err: Error): void => log.warn({ err }, 'A database connection was lost');
  // The pool listens only to idle connections; an error on a borrowed one would end the process.
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', onLost));
  closeDeadConnections(pool, url);

  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool: preparing(pool) }) });
  await sql`select`.execute(db).catch((cause: unknown) => {
    throw unreachableDatabase(url, cause);
  });
  await migrate(db);
  return db;
}
