import { randomBytes } from 'node:crypto';
import {
  administer,
  createFilledDatabase,
  databaseUrl,
  dropDatabase,
  scratchName,
} from '@island-ride/dev/server/databases';
import { createLog } from '@island-ride/server/adapters/log';
import { openDatabase } from '@island-ride/server/db/index';
import pg from 'pg';

/** Before a run: migrates the one database that each of its worlds copies. */
export async function setup() {
  process.env.TEST_TEMPLATE = scratchName();
  await createFilledDatabase(process.env.TEST_TEMPLATE, async (url) => {
    await (await openDatabase(url, createLog('silent'))).destroy();
  }).catch(async (error) => {
    await teardown();
    throw error;
  });
}

/** After a run: drops the template, and whichever of its copies are left. */
export async function teardown() {
  const { rows } = await administer('select datname from pg_database where datname ^@ $1', [
    process.env.TEST_TEMPLATE,
  ]);
  for (const { datname } of rows) await dropDatabase(datname);
}

/** The statements that put a database's rows and counters back as they are now. */
async function wayBack(client) {
  const { rows: tables } = await client.query(`
    select tablename as name from pg_tables where schemaname = 'public' and tablename !~ '^kysely'`);
  const { rows: seeds } = await client.query(
    tables
      .map(({ name }) => `select '${name}' as name, t::text from ${name} t`)
      .join(' union all '),
  );
  return [
    `with ${tables.map(({ name }) => `no_${name} as (delete from ${name})`).join()} select`,
    ...seeds.map(({ name, t }) => `insert into ${name} select (${pg.escapeLiteral(t)}::${name}).*`),
    'select setval(sequencename::text, start_value, false) from pg_sequences',
  ].join(';');
}

async function copyTemplate() {
  const name = `${process.env.TEST_TEMPLATE}_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name} template ${process.env.TEST_TEMPLATE}`);
  // Waiting for the disk guards only against a crash of PostgreSQL, which no test causes.
  await administer(`alter database ${name} set synchronous_commit = off`);
  return name;
}

/** For a test that alters a table or the database itself, so that no other may have it after. */
export async function createOwnDatabase() {
  const name = await copyTemplate();
  return { name, url: databaseUrl(name), drop: () => dropDatabase(name) };
}

async function createLendableDatabase() {
  const url = databaseUrl(await copyTemplate());
  const cleaner = new pg.Pool({ connectionString: url, max: 1, allowExitOnIdle: true });
  // `teardown` drops the database under this connection.
  cleaner.on('error', () => undefined);
  const statements = await wayBack(cleaner);
  return { url, reset: () => cleaner.query(statements) };
}

const spare = [];

/** Copying and dropping a database costs more than most tests, so one is emptied and lent again. */
export async function borrowDatabase() {
  const database = spare.pop() ?? (await createLendableDatabase());
  let returning;
  return {
    url: database.url,
    /** Drops what the test has stored, and keeps the tables. */
    drop: () => (returning ??= database.reset().then(() => spare.push(database))),
  };
}
