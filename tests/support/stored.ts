import { sql } from 'kysely';

/** Every row of every table, as text. */
export async function everythingStored({ db }) {
  const stored = {};
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select t::text from ${sql.table(name)} t order by 1`.execute(db);
    stored[name] = rows.map(({ t }) => t);
  }
  return stored;
}

/** Where any of `traces` is still stored: `['rides: Port Zante']`. */
export async function findStored(world, traces) {
  return Object.entries(await everythingStored(world)).flatMap(([table, rows]) =>
    traces.filter((trace) => rows.join().includes(trace)).map((trace) => `${table}: ${trace}`),
  );
}
