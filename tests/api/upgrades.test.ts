import { createScratchDatabase } from '@island-ride/dev/server/databases';
import { migrate } from '@island-ride/server/db/migrate';
import { MIGRATIONS } from '@island-ride/server/db/migrations/index';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { expect, test } from 'vitest';
import { worldForTest } from '../support/test';

/** Today's server, started on a database that ends at the migration `last` and holds `rows`. */
async function upgradedFrom(last, rows) {
  const database = await createScratchDatabase();
  const pool = new pg.Pool({ connectionString: database.url });
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  await migrate(
    db,
    Object.fromEntries(Object.entries(MIGRATIONS).filter(([name]) => name <= last)),
  );
  await sql.raw(rows).execute(db);
  await db.destroy();
  return worldForTest({ database });
}

test('what was stored before the word list and the daily totals is found and counted', async () => {
  const world = await upgradedFrom(
    '015-duty',
    `insert into users (email, full_name, phone, created_at)
     values ('ivy@example.com', 'Ivy Ørsted', '+18694652521', now());
     insert into products (name, category, description, price_cents, stock, active, search_words)
     values ('Nevis honey', 'Pantry', '', 2500, 3, true, ' nevis honey pantry');
     insert into rides (status, rider_id, island, passengers, distance_km, duration_min, approximate,
       fare_lines, fare_estimate_cents, fare_final_cents, payment_method, requested_at, match_until, ended_at)
     select status, id, 'Nevis', 1, 5, 8, true, '[]', 3850, cents, 'cash', at, at, at
     from users, (values
       ('completed', 3850, timestamptz '2027-01-10 03:59Z'),
       ('completed', 4000, '2027-01-09 04:00Z'),
       ('expired', null, '2027-01-10 04:00Z'),
       ('cancelled', null, '2027-01-10 12:00Z')) ride (status, cents, at)`,
  );
  const { desk } = (await world.operator()).api;

  expect((await desk.rides.list({ search: 'orst' })).items).toHaveLength(4);
  expect((await world.visitor.store.products.list({ search: 'pantry hon' })).items).toMatchObject([
    { name: 'Nevis honey', price: '25.00', stock: 3 },
  ]);
  expect((await desk.figures({ days: 3 })).items).toEqual([
    { day: '2027-01-09', completed: 2, unmatched: 0, takings: '78.50' },
    { day: '2027-01-10', completed: 0, unmatched: 1, takings: '0.00' },
    { day: '2027-01-11', completed: 0, unmatched: 0, takings: '0.00' },
  ]);
});
