import type { RideSearch } from '@island-ride/core/desk';
import type { Page } from '@island-ride/core/protocol';
import type { Ride } from '@island-ride/core/rides';
import { type RawBuilder, sql } from 'kysely';
import type { Caller } from '../../../caller';
import { type Db, newestFirst } from '../../../db';
import { isPerson, pointsToPerson, seqIn } from '../../../searching';
import { selectRides, toRide } from '../../rides';

const FILTERS = {
  all: sql<boolean>`true`,
  scheduled: sql<boolean>`status = 'scheduled'`,
  unpaid: sql<boolean>`status = 'completed' and payment_state <> 'paid'`,
};

const PASSENGER_WORDS = sql`person_words(passenger ->> 'fullName', passenger ->> 'phone')`;

/** A number needs five digits, since nearly everyone's starts with 1869. */
const NAME_OR_NUMBER = /\p{L}|(\d\D*){5}/u;

async function isFound(db: Db, search = ''): Promise<RawBuilder<boolean>> {
  if (!search) return sql`true`;
  const reference = seqIn(search, 'R');
  if (!NAME_OR_NUMBER.test(search)) return sql`seq = ${reference}`;
  return sql`(seq = ${reference}
    or ${await pointsToPerson(db, ['rides.rider_id'], search)}
    or passenger is not null and ${isPerson(PASSENGER_WORDS, search)})`;
}

export async function searchRides(
  db: Db,
  operator: Caller,
  request: RideSearch,
): Promise<Page<Ride>> {
  const rides = selectRides(db, operator)
    .where(FILTERS[request.only ?? 'all'])
    .where(await isFound(db, request.search));
  return newestFirst(rides, 'rides.seq', request, (row) => toRide(row, operator));
}
