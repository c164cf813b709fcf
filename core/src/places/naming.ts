import { type Language, translated } from '../language';
import { BUNDLED_PLACES } from './bundled';
import { metresBetween, nearestFirst } from './geometry';
import { islandAt } from './land';
import type { KnownPlace, PlaceKind, Point } from './schemas';

/** Any closer than this to a place, and a point is at it. */
export const AT_PLACE_METRES = 75;

const wording = translated({
  en: { near: (name: string) => `Near ${name}`, atSea: 'At sea' },
  es: { near: (name) => `Cerca de ${name}`, atSea: 'En el mar' },
});

export function isSettlement(kind: PlaceKind): boolean {
  return kind === 'town' || kind === 'village' || kind === 'neighbourhood';
}

/** A hotel whose pin is a kilometre out would send a driver to the wrong door. */
function isLandmark({ approximate, kind }: KnownPlace): boolean {
  return !approximate || isSettlement(kind) || kind === 'street' || kind === 'beach';
}

export function nearestPlace(point: Point, places = BUNDLED_PLACES): KnownPlace {
  const compare = nearestFirst(point);
  return places
    .filter(isLandmark)
    .reduce((nearest, place) => (compare(place, nearest) < 0 ? place : nearest));
}

/** The town, district or parish that a point lies in. */
export function localityOf(point: Point): string {
  return nearestPlace(point).locality;
}

/** What a pin is called: "Port Zante", or "Near Port Zante". */
export function nameOfPoint(point: Point, language: Language, places = BUNDLED_PLACES): string {
  if (!islandAt(point)) return wording[language].atSea;
  const place = nearestPlace(point, places);
  const isThere = metresBetween(point, place) <= AT_PLACE_METRES;
  return isThere ? place.name : wording[language].near(place.name);
}

/** An address as it reads after "to" or "at", where "Near New Road" would not. */
export function inSentence(address: string): string {
  return address.replace(/^Near /, 'a spot near ').replace(/^Cerca de /, 'un punto cerca de ');
}

/** What stands under a place's name: "Basseterre, St Kitts". */
export function whereabouts({ locality, island }: KnownPlace): string {
  return `${locality}, ${island}`;
}
