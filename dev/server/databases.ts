import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { unreachableDatabase } from '@island-ride/server/db/index';
import pg from 'pg';

/** Development and tests take only the host and credentials from `DATABASE_URL`. */
export function databaseUrl(name: string): string {
  const given = process.env.DATABASE_URL ?? '';
  const url = URL.parse(given === '' ? 'postgres://localhost:5432' : given);
  if (!url) throw unreachableDatabase(given, new Error('that is not a valid address'));
  url.username ||= userInfo().username;
  url.pathname = name;
  return url.href;
}

export async function administer(statement: string, values?: string[]): Promise<pg.QueryResult> {
  const connectionString = databaseUrl('postgres');
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return await client.query(statement, values);
  } catch (cause) {
    throw unreachableDatabase(connectionString, cause);
  } finally {
    await client.end();
  }
}

const quoted = pg.escapeIdentifier;

/** Returns its address. */
async function createDatabase(name: string): Promise<string> {
  await administer(`create database ${quoted(name)} encoding 'UTF8' template template0`);
  return databaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await administer(`drop database if exists ${quoted(name)} with (force)`);
}

export async function hasDatabase(name: string): Promise<boolean> {
  const { rowCount } = await administer('select from pg_database where datname = $1', [name]);
  return rowCount === 1;
}

/** It gets its name only when it is full, so an interrupted attempt is simply begun again. */
export async function createFilledDatabase(
  name: string,
  fill: (url: string) => Promise<void>,
): Promise<void> {
  const draft = `${name}_draft`;
  await dropDatabase(draft);
  await fill(await createDatabase(draft));
  await administer(`alter database ${quoted(draft)} rename to ${quoted(name)}`);
}

export interface ScratchDatabase {
  url: string;
  drop: () => Promise<void>;
}

export function scratchName(): string {
  return `island_ride_test_${randomBytes(6).toString('hex')}`;
}

export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = scratchName();
  return { url: await createDatabase(name), drop: () => dropDatabase(name) };
}
