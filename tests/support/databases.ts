import { randomBytes } from 'node:crypto';
import {
  administer,
  createFilledDatabase,
  createScratchDatabase,
  databaseUrl,
  dropDatabase,
  scratchName,
} from '@island-ride/dev/server/databases';
import { createLog } from '@island-ride/server/adapters/log';
import { openDatabase } from '@island-ride/server/db/index';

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

let dropping;

export const lastDrop = () => dropping;

/** Outside Vitest and Jest there is no template, and the server migrates an empty database. */
export async function createTestDatabase() {
  const template = process.env.TEST_TEMPLATE;
  if (!template) return createScratchDatabase();

  const name = `${template}_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name} template ${template}`);
  // Waiting for the disk guards only against a crash of PostgreSQL, which no test causes.
  await administer(`alter database ${name} set synchronous_commit = off`);
  return {
    url: databaseUrl(name),
    /** A drop waits for a checkpoint, so it runs beside the next test. `teardown` has the last try. */
    async drop() {
      await dropping;
      dropping = dropDatabase(name).catch(() => undefined);
    },
  };
}
