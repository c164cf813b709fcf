import { createScratchDatabase } from '@island-ride/dev/server/databases';
import { createLog } from '@island-ride/server/adapters/log';
import { openDatabase } from '@island-ride/server/db/index';
import { expect, onTestFinished, test } from 'vitest';

async function onOneConnection(work) {
  const scratch = await createScratchDatabase();
  const db = await openDatabase(scratch.url, createLog('silent'));
  onTestFinished(() => db.destroy().then(scratch.drop));
  await db.connection().execute(work);
}

const usersWhere = (db, operator, email) =>
  db.selectFrom('users').selectAll().where('email', operator, email).execute();

test('a statement is prepared once, but a search or a large batch is not', () =>
  onOneConnection(async (db) => {
    await usersWhere(db, '=', 'ann@example.com');
    await usersWhere(db, '=', 'ben@example.com');
    await usersWhere(db, 'ilike', '%ann%');
    await usersWhere(db, 'in', Array(100).fill('ann@example.com'));

    const prepared = await db.selectFrom('pg_prepared_statements').select('statement').execute();
    expect(prepared.filter(({ statement }) => statement.includes('"users"'))).toEqual([
      { statement: 'select * from "users" where "email" = $1' },
    ]);
  }));

test('a server recovers unaided when a newer one adds a column', () =>
  onOneConnection(async (db) => {
    const read = () => usersWhere(db, '=', 'ann@example.com');
    await read();
    await db.schema.alterTable('users').addColumn('nickname', 'text').execute();

    await expect(read()).rejects.toMatchObject({ code: '0A000' });
    expect(await read()).toEqual([]);
  }));
