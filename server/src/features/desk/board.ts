import type { Board, DeskAttention } from '@island-ride/core/desk';
import { PAGE_SIZE } from '@island-ride/core/protocol';
import { type Concern, CONCERNS, STUCK } from '@island-ride/core/rides';
import { sql } from 'kysely';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import { rideReference, selectRides, toRide, watchRides } from '../rides';
import { countCalls } from './storm/calls';

function rank({ concern }: { concern: Concern | null }): number {
  return concern ? CONCERNS.indexOf(concern) : CONCERNS.length;
}

export async function readBoard(
  reader: Pick<Change, 'db' | 'now'>,
  operator: Caller,
  limit = PAGE_SIZE,
): Promise<Board> {
  const watched = (await watchRides(reader)).sort((a, b) => rank(a) - rank(b));
  const shown = watched.slice(0, limit);
  const rows = await selectRides(reader.db, operator)
    .where(sql<boolean>`id = any(${shown.map(({ id }) => id)})`)
    .execute();
  const rides = new Map(rows.map((row) => [row.id, toRide(row, operator)]));
  const ofConcern = watched.filter(({ concern }) => concern).length;
  return {
    rides: shown.flatMap(({ id, concern }) => {
      const ride = rides.get(id);
      return ride ? { ...ride, concern } : [];
    }),
    ofConcern,
    inHand: watched.length - ofConcern,
  };
}

export async function readAttention(reader: Pick<Change, 'db' | 'now'>): Promise<DeskAttention> {
  const stuck = (await watchRides(reader)).flatMap(({ id, concern, seq }) =>
    concern && STUCK.includes(concern) ? { id, concern, reference: rideReference({ seq }) } : [],
  );
  return { stuck, callersToTell: await countCalls(reader.db) };
}
