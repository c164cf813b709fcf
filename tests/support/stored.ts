import { sql } from 'kysely';

/** Every row of every table, as text. */
export async function everythingStored({ db }) {
  const { rows: tables } = await sql`
    select tablename as name from pg_tables where schemaname = 'public' and tablename !~ '^kysely'
    order by 1`.execute(db);
  const columns = tables.map(
    ({ name }) => sql`array(select t::text from ${sql.id(name)} t order by 1) as ${sql.id(name)}`,
  );
  return (await sql`select ${sql.join(columns)}`.execute(db)).rows[0];
}

/** Where any of `traces` is still stored: `['rides: Port Zante']`. */
export async function findStored(world, traces) {
  return Object.entries(await everythingStored(world)).flatMap(([table, rows]) =>
    traces.filter((trace) => rows.join().includes(trace)).map((trace) => `${table}: ${trace}`),
  );
}
