import {
  islandAt,
  localityOf,
  type ManagedPlace,
  MAX_PLACE_EDITS,
  metresBetween,
  type PlaceDetails,
  placeRefusals,
} from '@island-ride/core/places';
import { sql } from 'kysely';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import { changed } from '../../realtime';
import { differences, logChange } from '../audit';
import { readLastEdit } from './directory';

type Edit = Omit<ManagedPlace, 'origin' | 'island'>;

/** A pin that moves further than this may have left its town or parish. */
const SAME_LOCALITY_METRES = 1000;

/** Edits go one at a time, so that revisions are committed in order. Reads carry on meanwhile. */
async function takeTurn({ db }: Change): Promise<void> {
  await sql`lock table place_edits in exclusive mode`.execute(db);
}

async function store(tx: Change, place: Edit): Promise<void> {
  const island = islandAt(place);
  if (!island) throw placeRefusals.OFF_ISLAND();
  const { others } = await tx.db
    .selectFrom('place_edits')
    .select(({ fn }) => fn.countAll<number>().as('others'))
    .where('id', '<>', place.id)
    .executeTakeFirstOrThrow();
  if (others >= MAX_PLACE_EDITS) throw placeRefusals.TOO_MANY_PLACE_EDITS({ max: MAX_PLACE_EDITS });

  const row = { ...place, island, revision: (await readLastEdit(tx.db)) + 1 };
  await tx.db
    .insertInto('place_edits')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  tx.publish('everyone', changed('places'));
}

function loggedFields(place: Edit): Record<string, string | boolean> {
  const { name, aliases, kind, lat, lon, approximate, hidden } = place;
  const pin = `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
  return { name, aliases: aliases.join(', '), kind, pin, approximate, hidden };
}

export async function addPlace(
  tx: Change,
  operator: Caller,
  details: PlaceDetails & { id: string },
): Promise<void> {
  await takeTurn(tx);
  const locality = localityOf(details);
  await store(tx, { aliases: [], approximate: false, hidden: false, ...details, locality });
  await logChange(tx, operator, {
    summary: { en: `Added the place ${details.name}`, es: `Añadió el lugar ${details.name}` },
  });
}

/** `listed` is the place as the directory has it, which another operator may have edited since. */
export async function editPlace(
  tx: Change,
  operator: Caller,
  { origin: _origin, ...listed }: ManagedPlace,
  edit: Partial<PlaceDetails>,
): Promise<void> {
  await takeTurn(tx);
  const edited = tx.db.selectFrom('place_edits').selectAll().where('id', '=', listed.id);
  const before = (await edited.executeTakeFirst()) ?? listed;
  const after = { ...before, ...edit };
  const changes = differences(loggedFields(before), loggedFields(after));
  if (changes.length === 0) return;

  if (metresBetween(before, after) > SAME_LOCALITY_METRES) after.locality = localityOf(after);
  await store(tx, after);
  await logChange(tx, operator, {
    summary:
      after.hidden && !before.hidden
        ? { en: `Hid the place ${after.name}`, es: `Ocultó el lugar ${after.name}` }
        : { en: `Corrected the place ${after.name}`, es: `Corrigió el lugar ${after.name}` },
    changes,
  });
}
