import { hash } from 'node:crypto';
import {
  BUNDLED_PLACES,
  indexPlaces,
  type KnownPlace,
  type ManagedPlace,
  type PlaceSearch,
  placesFromExtract,
  type PlaceUpdates,
} from '@island-ride/core/places';
import { type Page, PAGE_SIZE, refusals, type SearchRequest } from '@island-ride/core/protocol';
import type { Db } from '../../db';
import type { Ports } from '../../ports';
import { kindOf } from './tags';

/** Every place at one revision: the operator's, over the extract's, over the bundled ones. */
export interface Directory {
  /** The operator's latest edits first, and then by name. */
  byId: Map<string, ManagedPlace>;
  search: PlaceSearch<ManagedPlace>;
  updates: PlaceUpdates;
  lastEdit: number;
}

function from(origin: ManagedPlace['origin'], places: readonly KnownPlace[]): ManagedPlace[] {
  return places.map((place) => ({ hidden: false, ...place, origin }));
}

/** Puts `upper` first, in place of any of `lower` with the same ids. */
function over(upper: ManagedPlace[], lower: ManagedPlace[]): ManagedPlace[] {
  const replaced = new Set(upper.map(({ id }) => id));
  return [...upper, ...lower.filter(({ id }) => !replaced.has(id))];
}

export async function readLastEdit(db: Db): Promise<number> {
  const last = await db
    .selectFrom('place_edits')
    .select('revision')
    .orderBy('revision', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last?.revision ?? 0;
}

/** The directory stays in memory. A read costs one index lookup, to see that it is still current. */
export function openDirectory(db: Db, streetMap: Ports['streetMap']): () => Promise<Directory> {
  const tagged = streetMap?.places ?? [];
  const extract = placesFromExtract(tagged.map((place) => ({ ...place, kind: kindOf(place) })));
  const extractRevision =
    extract.length > 0 && hash('sha256', JSON.stringify(extract)).slice(0, 12);
  const unedited = over(from('extract', extract), from('bundled', BUNDLED_PLACES)).sort((a, b) =>
    a.name.localeCompare(b.name),
  );
  let current: Directory | undefined;

  async function build(): Promise<Directory> {
    const rows = await db
      .selectFrom('place_edits')
      .selectAll()
      .orderBy('revision', 'desc')
      .execute();
    const lastEdit = rows[0]?.revision ?? 0;
    const edits = rows.map(({ revision: _revision, ...place }) => place);
    const all = over(from('operator', edits), unedited);
    let search: Directory['search'] | undefined;
    return {
      byId: new Map(all.map((place) => [place.id, place])),
      search: (...request) => (search ??= indexPlaces(all))(...request),
      updates: {
        // Empty while the bundled places are all there is, so that an app has nothing to fetch.
        revision: [extractRevision, lastEdit].filter(Boolean).join('-'),
        places: all.filter(({ origin, hidden }) => origin !== 'bundled' && !hidden),
        hiddenIds: all.filter(({ hidden }) => hidden).map(({ id }) => id),
      },
      lastEdit,
    };
  }

  return async () => {
    const lastEdit = await readLastEdit(db);
    if (current?.lastEdit !== lastEdit) current = await build();
    return current;
  };
}

export function findPlace({ byId }: Directory, id: string): ManagedPlace {
  const place = byId.get(id);
  if (!place) throw refusals.NOT_FOUND();
  return place;
}

export function listPlaces(
  directory: Directory,
  { search, cursor = '0', limit = PAGE_SIZE }: SearchRequest,
): Page<ManagedPlace> {
  if (!/^\d{0,9}$/.test(cursor))
    throw refusals.INVALID_INPUT({ cause: 'the cursor is not one of ours' });
  const start = Number(cursor);
  const end = start + limit;
  const places = search ? directory.search(search, null, end + 1) : [...directory.byId.values()];
  return { items: places.slice(start, end), nextCursor: places.length > end ? String(end) : null };
}
