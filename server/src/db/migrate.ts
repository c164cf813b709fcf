import { type Kysely, sql } from 'kysely';
import { type Migration, Migrator } from 'kysely/migration';
import { MIGRATIONS } from './migrations';
import type { Tables } from './tables';

function toMigration(statements: string): Migration {
  return {
    async up(db) {
      await sql.raw(statements).execute(db);
    },
  };
}

/** Safe when several processes start at once: the migrator takes a lock. */
export async function migrate(db: Kysely<Tables>, wanted = MIGRATIONS): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(wanted).map(([name, statements]) => [name, toMigration(statements)]),
  );
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw new Error('The database could not be migrated', { cause: error });
}
