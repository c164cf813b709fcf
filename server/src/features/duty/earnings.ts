import type { Takings } from '@island-ride/core/duty';
import { fromCents } from '@island-ride/core/money';
import type { Page, PageRequest } from '@island-ride/core/protocol';
import type { Ride } from '@island-ride/core/rides';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Caller } from '../../caller';
import { type Db, newestFirst } from '../../db';
import { selectRides, toRide } from '../rides';

type Condition = RawBuilder<SqlBool>;

const completedBy = (driver: Caller): Condition =>
  sql`driver_id = ${driver.id} and status = 'completed'`;

const centsWhere = (condition: Condition): RawBuilder<number> =>
  sql`coalesce(sum(fare_final_cents) filter (where ${condition}), 0)::bigint`;

const UNPAID: Condition = sql`payment_state <> 'paid'`;

export async function readTakings(db: Db, driver: Caller, since: Date): Promise<Takings> {
  const { trips, cash, card, unpaid } = await db
    .selectFrom('rides')
    .select([
      sql<number>`count(*)`.as('trips'),
      centsWhere(sql`payment_state = 'paid' and payment_method = 'cash'`).as('cash'),
      centsWhere(sql`payment_state = 'paid' and payment_method = 'card'`).as('card'),
      centsWhere(UNPAID).as('unpaid'),
    ])
    .where(completedBy(driver))
    .where('ended_at', '>=', since)
    .executeTakeFirstOrThrow();
  return {
    trips,
    total: fromCents(cash + card),
    cash: fromCents(cash),
    card: fromCents(card),
    unpaid: fromCents(unpaid),
  };
}

function listCompleted(
  db: Db,
  driver: Caller,
  only: Condition,
  page: PageRequest,
): Promise<Page<Ride>> {
  const trips = selectRides(db, driver).where(completedBy(driver)).where(only);
  return newestFirst(trips, 'rides.seq', page, (row) => toRide(row, driver));
}

export function listTrips(
  db: Db,
  driver: Caller,
  since: Date,
  page: PageRequest,
): Promise<Page<Ride>> {
  return listCompleted(db, driver, sql`ended_at >= ${since}`, page);
}

export function listUnpaidTrips(db: Db, driver: Caller, page: PageRequest): Promise<Page<Ride>> {
  return listCompleted(db, driver, UNPAID, page);
}
