import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { unreachableDatabase } from '@island-ride/server/db/index';
import pg from 'pg';

/** Development and tests take only the host and credentials from `DATABASE_URL`. */
function databaseUrl(name: string): string {
  const given = process.env.DATABASE_URL ?? '';
  const url = new URL(given === '' ? 'postgres://localhost:5432' : given);
  url.username ||= userInfo().username;
  url.pathname = name;
  return url.href;
}

async function administer(work: (client: pg.Client) => Promise<unknown>): Promise<void> {
  const connectionString = databaseUrl('postgres');
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await work(client);
  } catch (cause) {
    throw unreachableDatabase(connectionString, cause);
  } finally {
    await client.end();
  }
}

/** Returns its address. */
export async function ensureDatabase(name: string): Promise<string> {
  await administer(async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (!rowCount)
      await client.query(
        `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`,
      );
  });
  return databaseUrl(name);
}

export interface ScratchDatabase {
  url: string;
  drop: () => Promise<void>;
}

export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `island_ride_test_${randomBytes(6).toString('hex')}`;
  return {
    url: await ensureDatabase(name),
    drop: () => administer((client) => client.query(`drop database ${name} with (force)`)),
  };
}
