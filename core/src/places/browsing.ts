import { nearestFirst } from './geometry';
import { islandAt } from './land';
import type { KnownPlace, Point } from './schemas';

export const SHELVES = ['popular', 'sight', 'beach'] as const;
export type Shelf = (typeof SHELVES)[number];

const MAX_ON_SHELF = 30;

const POPULAR_IDS = [
  'robert-l-bradshaw-international-airport',
  'port-zante',
  'frigate-bay',
  'basseterre-ferry-terminal',
  'brimstone-hill-fortress',
  'cockleshell-beach',
  'st-kitts-marriott-resort',
  'joseph-n-france-general-hospital',
  'charlestown-ferry-pier',
  'pinneys-beach',
  'vance-w-amory-international-airport',
  'oualie-water-taxi',
  'four-seasons-resort-nevis',
  'alexandra-hospital',
];

/** Places to offer before anything is typed: those on `near`'s island, or without it, on both. */
export function placesToBrowse(
  places: readonly KnownPlace[],
  shelf: Shelf,
  near: Point | null,
): KnownPlace[] {
  const island = near && islandAt(near);
  const reachable = places.filter((place) => !island || place.island === island);
  if (shelf === 'popular') {
    return POPULAR_IDS.flatMap((id) => reachable.find((place) => place.id === id) ?? []);
  }
  const ofKind = reachable.filter(({ kind }) => kind === shelf);
  return (near ? ofKind.sort(nearestFirst(near)) : ofKind).slice(0, MAX_ON_SHELF);
}
