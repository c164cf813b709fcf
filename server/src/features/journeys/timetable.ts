import {
  checkPiers,
  type Crossing,
  isSameSailing,
  isWalk,
  journeyRefusals,
  MAX_CROSSINGS,
  type NewCrossing,
  type Sailing,
  sailingsFrom,
} from '@island-ride/core/journeys';
import { CALENDAR, type Translated } from '@island-ride/core/language';
import { toCents } from '@island-ride/core/money';
import { iso } from '@island-ride/core/time';
import { type Insertable, sql } from 'kysely';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import type { Tables } from '../../db';
import { changed } from '../../realtime';
import { differences, logChange } from '../audit';
import { notify } from '../notifications';
import { listCrossings, lockCrossing } from './crossings';
import { boatChanged } from './notices';

function columnsOf({
  id,
  name,
  minutes,
  price,
  stKitts,
  nevis,
}: Crossing): Insertable<Tables['crossings']> {
  return { id, name, minutes, price_cents: toCents(price), st_kitts: stKitts, nevis };
}

function wordShore({ pier, departures }: Crossing['nevis']): string {
  const lines = departures.map(({ weekdays, times }) =>
    [...weekdays.map((day) => CALENDAR.en.weekdays[day - 1]), ...times].join(' '),
  );
  return [pier.address, ...lines].join('; ');
}

function loggedFields({
  name,
  minutes,
  price,
  stKitts,
  nevis,
}: Crossing): Record<string, string | number> {
  return { name, minutes, price, stKitts: wordShore(stKitts), nevis: wordShore(nevis) };
}

async function record(
  tx: Change,
  operator: Caller,
  verb: Translated<string>,
  crossing: Crossing,
  before = crossing,
): Promise<void> {
  await logChange(tx, operator, {
    summary: {
      en: `${verb.en} the crossing “${crossing.name}”`,
      es: `${verb.es} la travesía «${crossing.name}»`,
    },
    changes: differences(loggedFields(before), loggedFields(crossing)),
  });
  tx.publish('everyone', changed('journeys'));
}

function runs(crossing: Crossing | null, booked: Sailing): boolean {
  const [boat] = crossing ? sailingsFrom(crossing, booked.island, booked.departsAt) : [];
  if (!boat || !isSameSailing(boat, booked) || boat.landsAt !== booked.landsAt) return false;
  return isWalk(boat.from, booked.from) && isWalk(boat.to, booked.to);
}

/** Tells those whose taxis were timed for a boat that this change takes away. */
async function warnRiders(tx: Change, before: Crossing, after: Crossing | null): Promise<void> {
  const coming = await tx.db
    .selectFrom('passages')
    .innerJoin('rides', (join) => join.on(sql<boolean>`rides.id in (to_pier_id, from_pier_id)`))
    .distinctOn('passages.id')
    .select(['user_id', 'sailing', 'rides.id as ride_id'])
    .where(sql`sailing ->> 'departsAt'`, '>', iso(tx.now))
    .where('ended_at', 'is', null)
    .execute();
  const stranded = coming.filter(({ sailing }) => runs(before, sailing) && !runs(after, sailing));
  await notify(tx, ...stranded.map((row) => boatChanged(row.user_id, row.ride_id, row.sailing)));
}

export async function addCrossing(tx: Change, operator: Caller, crossing: Crossing): Promise<void> {
  checkPiers(crossing);
  if ((await listCrossings(tx.db)).length >= MAX_CROSSINGS) {
    throw journeyRefusals.TOO_MANY_CROSSINGS({ max: MAX_CROSSINGS });
  }
  await tx.db.insertInto('crossings').values(columnsOf(crossing)).execute();
  await record(tx, operator, { en: 'Added', es: 'Añadió' }, crossing);
}

export async function editCrossing(
  tx: Change,
  operator: Caller,
  edit: Partial<NewCrossing> & { id: string },
): Promise<Crossing> {
  const before = await lockCrossing(tx.db, edit.id);
  const crossing = { ...before, ...edit };
  checkPiers(crossing);
  await tx.db.updateTable('crossings').set(columnsOf(crossing)).where('id', '=', edit.id).execute();
  await warnRiders(tx, before, crossing);
  await record(tx, operator, { en: 'Edited', es: 'Editó' }, crossing, before);
  return crossing;
}

export async function deleteCrossing(tx: Change, operator: Caller, id: string): Promise<void> {
  const crossing = await lockCrossing(tx.db, id);
  await tx.db.deleteFrom('crossings').where('id', '=', id).execute();
  await warnRiders(tx, crossing, null);
  await record(tx, operator, { en: 'Deleted', es: 'Eliminó' }, crossing);
}
