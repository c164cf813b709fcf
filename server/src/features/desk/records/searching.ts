import type { RideSearch } from '@island-ride/core/desk';
import { type Page, PAGE_SIZE } from '@island-ride/core/protocol';
import type { Ride } from '@island-ride/core/rides';
import { type RawBuilder, sql } from 'kysely';
import type { Caller } from '../../../caller';
import { type Db, newestFirst } from '../../../db';
import { isPerson } from '../../accounts';
import { selectRides, toRide } from '../../rides';

type Condition = RawBuilder<boolean>;

const FILTERS = {
  all: sql<boolean>`true`,
  scheduled: sql<boolean>`status = 'scheduled'`,
  unpaid: sql<boolean>`status = 'completed' and payment_state <> 'paid'`,
};

/** A letter or five digits. Nearly everyone's number starts with 1869. */
const NAMES_SOMEONE = /\p{L}|(\d\D*){5}/u;

/** A page's worth of rides from each way of matching, so that none is read in full. */
function isFound(
  { search = '', cursor, limit = PAGE_SIZE }: RideSearch,
  filter: Condition,
): Condition {
  const [, reference = null] = /^#?r?[ -]?(\d{1,15})$/i.exec(search) ?? [];
  if (!NAMES_SOMEONE.test(search)) return sql`${filter} and seq = ${reference}`;

  const page = sql`order by seq desc limit ${limit + 1}`;
  const rest = sql`${filter} ${cursor ? sql`and rides.seq < ${cursor}` : sql``} ${page}`;
  return sql`${filter} and seq = any(array(
    select ${reference}::bigint
    union all (
      select seq from rides where passenger is not null
        and ${isPerson(sql`passenger ->> 'fullName'`, sql`passenger ->> 'phone'`, search)} and ${rest})
    union all (
      select theirs.seq from users, lateral (select seq from rides where rider_id = users.id and ${rest}) theirs
      where ${isPerson(sql`full_name`, sql`phone`, search)} ${page})))`;
}

export function searchRides(db: Db, operator: Caller, request: RideSearch): Promise<Page<Ride>> {
  const filter = FILTERS[request.only ?? 'all'];
  const rides = selectRides(db, operator).where(request.search ? isFound(request, filter) : filter);
  return newestFirst(rides, 'rides.seq', request, (row) => toRide(row, operator));
}
