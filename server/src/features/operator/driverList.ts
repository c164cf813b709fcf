import type { DriverSearch, ListedDriver, Waiting } from '@island-ride/core/operator';
import { type Page, PAGE_SIZE } from '@island-ride/core/protocol';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import { type Db, mentions, newestFirst, notFound, type Tables } from '../../db';
import { isUser } from '../accounts';
import { toDriver } from '../drivers';

/** Where "TA482" and "TA-482" come apart, so that either finds the plate however it is stored. */
const IN_A_PLATE = /-|(?<=\p{L})(?=\d)/gu;

type Row = Selectable<Tables['drivers']> &
  Pick<Selectable<Tables['users']>, 'email' | 'full_name' | 'phone' | 'suspended_at'>;

function listedDrivers(db: Db): SelectQueryBuilder<Tables, 'drivers' | 'users', Row> {
  return db
    .selectFrom('drivers')
    .innerJoin('users', 'users.id', 'drivers.user_id')
    .selectAll('drivers')
    .select(['email', 'full_name', 'phone', 'suspended_at'])
    .where('retired', '=', false);
}

function toListedDriver(row: Row): ListedDriver {
  return {
    ...toDriver(row),
    email: row.email,
    fullName: row.full_name,
    phone: row.phone,
    accountSuspended: row.suspended_at !== null,
  };
}

export function searchDrivers(
  db: Db,
  { search, status, ...page }: DriverSearch,
): Promise<Page<ListedDriver>> {
  const byVehicle = mentions(['vehicle_make', 'vehicle_plate'], search?.replace(IN_A_PLATE, ' '));
  // A subquery, since a test that spans the join would have every account read.
  const people = db.selectFrom('users').select('id').where(isUser(search));
  const found = listedDrivers(db).where((eb) => eb.or([byVehicle, eb('user_id', 'in', people)]));
  const shown = status ? found.where('status', '=', status) : found;
  return newestFirst(shown, 'drivers.seq', page, toListedDriver);
}

export async function findListedDriver(db: Db, userId: string): Promise<ListedDriver | undefined> {
  const row = await listedDrivers(db).where('user_id', '=', userId).executeTakeFirst();
  return row && toListedDriver(row);
}

export async function readListedDriver(db: Db, userId: string): Promise<ListedDriver> {
  const driver = await findListedDriver(db, userId);
  if (!driver) throw notFound();
  return driver;
}

export async function driversWaiting(db: Db): Promise<Waiting['drivers']> {
  const rows = await listedDrivers(db)
    .select((eb) => eb.fn.countAll<number>().over().as('count'))
    .where('status', '=', 'pending')
    .orderBy('drivers.seq')
    .limit(PAGE_SIZE)
    .execute();
  return { count: rows[0]?.count ?? 0, items: rows.map(toListedDriver) };
}
