import { BUNDLED_PLACES } from './bundled';
import { metresBetween, nearestFirst } from './geometry';
import { islandAt } from './land';
import { isSettlement, localityOf } from './naming';
import type { KnownPlace, PlaceKind, Point } from './schemas';
import { keyOf } from './words';

/** A named place or street of an OpenStreetMap extract. */
export interface ExtractPlace extends Point {
  name: string;
  aliases?: string[];
  kind: PlaceKind;
}

/** Further apart than this, two places of one name are namesakes. */
const SAME_PLACE_METRES = 3000;

const MAX_ID_LENGTH = 90;

/** A bay, its village and its road often share a name. "Sight" and "other" can be any building. */
function areAlike(a: PlaceKind, b: PlaceKind): boolean {
  if (isSettlement(a) || isSettlement(b)) return isSettlement(a) && isSettlement(b);
  if (a === 'street' || b === 'street') return a === b;
  return a === b || [a, b].some((kind) => kind === 'sight' || kind === 'other');
}

/** What an extract adds to the bundled places: new ones, and true positions for approximate pins. */
export function placesFromExtract(extract: readonly ExtractPlace[]): KnownPlace[] {
  const bundled = BUNDLED_PLACES.map((place) => ({
    place,
    keys: [place.name, ...place.aliases].map(keyOf),
  }));
  const found = new Map<string, KnownPlace>();

  for (const { name, aliases = [], kind, lat, lon } of extract) {
    const point = { lat, lon };
    const island = islandAt(point);
    if (!island) continue;

    const keys = [name, ...aliases].map(keyOf);
    const [twin] = bundled
      .filter((known) => known.keys.some((key) => keys.includes(key)))
      .map(({ place }) => place)
      .filter((place) => areAlike(place.kind, kind))
      .filter((place) => metresBetween(place, point) <= SAME_PLACE_METRES)
      .sort(nearestFirst(point));
    if (twin && !twin.approximate) continue;

    const locality = localityOf(point);
    // Made from the name, so that the operator's corrections outlast a newer extract.
    const id = keyOf(`osm ${kind} ${locality} ${name}`).slice(0, MAX_ID_LENGTH);
    const place = twin
      ? { ...twin, ...point, approximate: false }
      : { id, name, aliases, kind, locality, island, ...point, approximate: kind === 'street' };
    if (!found.has(place.id)) found.set(place.id, place);
  }
  return [...found.values()];
}
