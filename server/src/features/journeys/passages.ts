import {
  canMeetLaterBoat,
  connections,
  isSameSailing,
  journeyRefusals,
  type NewPassage,
  type Passage,
  type PassageQuote,
} from '@island-ride/core/journeys';
import { refusals } from '@island-ride/core/protocol';
import type { NewRide } from '@island-ride/core/rides';
import { DAY, earlier, iso, millis } from '@island-ride/core/time';
import { type Selectable, sql } from 'kysely';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import { type Db, notFound, type Tables } from '../../db';
import type { Router } from '../../ports';
import { bookRide, readRide } from '../rides';
import { listCrossings } from './crossings';
import { driveTimeBy, priceConnection, type Reading } from './quotes';
import { tieToTour } from './tourRides';

type Row = Selectable<Tables['passages']>;

async function toPassage(db: Db, rider: Caller, row: Row): Promise<Passage> {
  return {
    id: row.id,
    toPier: row.to_pier_id ? await readRide(db, rider, row.to_pier_id) : null,
    sailing: row.sailing,
    fromPier: row.from_pier_id ? await readRide(db, rider, row.from_pier_id) : null,
  };
}

export async function readPassage(db: Db, rider: Caller, id: string): Promise<Passage> {
  const row = await db
    .selectFrom('passages')
    .selectAll()
    .where('id', '=', id)
    .where('user_id', '=', rider.id)
    .executeTakeFirstOrThrow(notFound);
  return toPassage(db, rider, row);
}

/** Those with a taxi to come and, for a day, those whose rider may yet land with none to meet them. */
export async function listOpenPassages({ db, now }: Reading, rider: Caller): Promise<Passage[]> {
  const openRides = db
    .selectFrom('rides')
    .select('rides.id')
    .where('rider_id', '=', rider.id)
    .where('ended_at', 'is', null);
  const rows = await db
    .selectFrom('passages')
    .selectAll()
    .where('user_id', '=', rider.id)
    .where((eb) =>
      eb('to_pier_id', 'in', openRides)
        .or('from_pier_id', 'in', openRides)
        .or(sql`sailing ->> 'departsAt'`, '>', iso(earlier(now, DAY))),
    )
    .execute();
  const passages = await Promise.all(rows.map((row) => toPassage(db, rider, row)));
  return passages.filter(
    ({ toPier, fromPier }) =>
      toPier?.endedAt === null || (fromPier && (!fromPier.endedAt || canMeetLaterBoat(fromPier))),
  );
}

export async function bookPassage(
  tx: Change,
  router: Router,
  rider: Caller,
  { id, ...wanted }: NewPassage & { id: string },
): Promise<void> {
  const from = Math.max(millis(tx.now), millis(wanted.departsAt) - DAY);
  const connection = (await listCrossings(tx.db))
    .filter((crossing) => crossing.id === wanted.crossingId)
    .flatMap((crossing) => connections(crossing, wanted, from, driveTimeBy(router)))
    .find(({ sailing }) => isSameSailing(sailing, wanted));
  if (!connection) throw journeyRefusals.BOAT_GONE();

  const { toPier, sailing, fromPier, total } = await priceConnection(
    tx,
    router,
    wanted,
    connection,
  );
  if (!toPier && !fromPier) throw journeyRefusals.NO_TAXI_NEEDED();
  if (total !== wanted.total) throw refusals.PRICE_CHANGED({ price: total });

  const { passengers, passenger, paymentMethod, note, flightNumber } = wanted;
  const party = {
    riderId: rider.id,
    passengers,
    passenger,
    paymentMethod,
    note,
    shortNotice: true,
  };
  const book = async (
    taxi: PassageQuote['toPier'],
    more?: Partial<NewRide>,
  ): Promise<string | null> =>
    taxi && (await bookRide(tx, router, { ...taxi, ...party, ...more })).id;

  const taxis = {
    to_pier_id: await book(toPier, { flightNumber }),
    from_pier_id: await book(fromPier),
  };
  await tx.db
    .insertInto('passages')
    .values({ id, user_id: rider.id, sailing, ...taxis })
    .execute();
  const rideIds = Object.values(taxis).filter((rideId) => rideId !== null);
  await tieToTour(tx, rider, { ...connection, dropoff: wanted.dropoff }, rideIds);
}
