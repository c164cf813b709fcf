import MiniSearch, { type SearchOptions, type SearchResult } from 'minisearch';
import { nearestFirst } from './geometry';
import { isSettlement } from './naming';
import type { KnownPlace, PlaceKind, Point } from './schemas';
import { keyOf, spellingsOf, wordsOf } from './words';

/** What people type, in English or Spanish, when any place of a kind will do. */
const KIND_WORDS: Partial<Record<PlaceKind, string[]>> = {
  airport: ['airport', 'aeropuerto'],
  port: ['terminal', 'puerto', 'muelle'],
  hotel: ['hotel', 'hotels', 'resort'],
  beach: ['beach', 'beaches', 'playa'],
  restaurant: ['restaurant', 'restaurants', 'restaurante', 'food'],
  shop: ['shop', 'store', 'supermarket', 'grocery', 'tienda', 'supermercado'],
  hospital: ['hospital', 'clinic', 'clinica', 'doctor'],
  school: ['school', 'escuela', 'universidad'],
  church: ['church', 'iglesia'],
};

const FIELDS = ['names', 'kind', 'locality', 'island'];
const MAX_QUERY_WORDS = 10;

/** Tried in turn until one finds something: as typed, then misspelt, then with words to spare. */
const ATTEMPTS: ((wordCount: number) => SearchOptions)[] = [
  () => ({ combineWith: 'AND', prefix: true }),
  () => ({
    combineWith: 'AND',
    prefix: true,
    maxFuzzy: 2,
    fuzzy: (word) => word.length > 3 && 0.3,
  }),
  (wordCount) => ({
    fields: ['names'],
    filter: ({ queryTerms }) => 2 * queryTerms.length >= Math.max(wordCount, 4),
  }),
];

const ARTICLES = new Set(['the', 'el', 'la']);

interface Entry<Found> {
  id: number;
  place: Found;
  /** The words of its name, and of each alias. */
  names: string[][];
  keys: string[];
}

function textOf({ id, place, names }: Entry<KnownPlace>, field: string): string {
  if (field === 'id') return String(id);
  if (field === 'kind') return KIND_WORDS[place.kind]?.join(' ') ?? '';
  if (field === 'locality' || field === 'island') return wordsOf(place[field]).join(' ');
  const runTogether = names.filter((name) => name.length === 2).map((name) => name.join(''));
  return [...names.flat(), ...runTogether].join(' ');
}

/** By itself, an island or the first letters of a locality would match half of all places. */
function fieldsFor([first = '', ...rest]: string[]): string[] {
  if (rest.length > 0) return FIELDS;
  return first.length > 3 ? ['names', 'kind', 'locality'] : ['names'];
}

/** How well a match answers the query. Lower is better, and distance decides among equals. */
function rankOf(
  { place, names, keys }: Entry<KnownPlace>,
  { match, terms }: SearchResult,
  query: { text: string; key: string; wordCount: number },
): number {
  const isMatched = (word = ''): boolean => spellingsOf(word).some((form) => terms.includes(form));
  const isBegun = (name: string[]): boolean =>
    name.length >= query.wordCount && name.slice(0, query.wordCount).every(isMatched);
  const isWhole = (name: string[]): boolean => name.length === query.wordCount && isBegun(name);
  // The list shows no alias, so a place that one put first would seem to have jumped the queue.
  const [shown = [], ...aliases] = names;
  const startsAsTyped = shown.join(' ').startsWith(query.text);
  return [
    keys.includes(query.key) || KIND_WORDS[place.kind]?.includes(query.key),
    startsAsTyped && isWhole(shown),
    startsAsTyped,
    isWhole(shown),
    isBegun(shown),
    aliases.some(isWhole),
    aliases.some(isBegun),
    terms.some((term) => match[term]?.includes('names')),
    true,
  ].indexOf(true);
}

export type PlaceSearch<Found> = (query: string, near: Point | null, limit: number) => Found[];

/** Indexes places for type-ahead. */
export function indexPlaces<Found extends KnownPlace>(
  places: readonly Found[],
): PlaceSearch<Found> {
  const entries = places.map((place, id): Entry<Found> => {
    const names = [place.name, ...place.aliases];
    return { id, place, names: names.map(wordsOf), keys: names.map(keyOf) };
  });
  const index = new MiniSearch<Entry<Found>>({
    fields: FIELDS,
    extractField: textOf,
    processTerm: spellingsOf,
    searchOptions: { processTerm: (word) => word },
  });
  index.addAll(entries);

  function matchesOf(words: string[]): SearchResult[] {
    const fields = fieldsFor(words);
    for (const optionsFor of ATTEMPTS) {
      const matches = index.search(words.join(' '), { fields, ...optionsFor(words.length) });
      if (matches.length > 0) return matches;
    }
    return [];
  }

  /** Few houses and churches are on any map, but "Cayon Methodist church" is in Cayon. */
  function settlementsIn(key: string): Found[] {
    return entries
      .filter(({ place }) => isSettlement(place.kind))
      .filter(({ keys }) => keys.some((name) => `-${key}-`.includes(`-${name}-`)))
      .map(({ place }) => place);
  }

  return (typed, near, limit) => {
    const words = wordsOf(typed)
      .filter((word, at, all) => !ARTICLES.has(word) || at === all.length - 1)
      .slice(0, MAX_QUERY_WORDS);
    const query = { text: wordsOf(typed).join(' '), key: keyOf(typed), wordCount: words.length };
    const byDistance = near ? nearestFirst(near) : () => 0;
    const matches = matchesOf(words);
    if (matches.length === 0) return settlementsIn(query.key).sort(byDistance).slice(0, limit);
    return matches
      .flatMap((match) => {
        const entry = entries[Number(match.id)];
        return entry ? { place: entry.place, rank: rankOf(entry, match, query) } : [];
      })
      .sort((a, b) => a.rank - b.rank || byDistance(a.place, b.place))
      .slice(0, limit)
      .map(({ place }) => place);
  };
}
