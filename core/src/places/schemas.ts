import { type } from 'arktype';
import { requiredText } from '../protocol';

export const ISLANDS = ['St Kitts', 'Nevis'] as const;

export const Island = type.enumerated(...ISLANDS);
export type Island = typeof Island.infer;

export const Point = type({ lat: '-90 <= number <= 90', lon: '-180 <= number <= 180' });
export type Point = typeof Point.infer;

/** A place as the server sends it. */
export const Place = Point.merge({ address: 'string' });
export type Place = typeof Place.infer;

const Address = requiredText(200);

/** A place as a person gives it. */
export const ChosenPlace = Point.merge({ address: Address });

/** GeoJSON positions: longitude, then latitude. */
export const Line = type(['number', 'number']).array();
export type Line = typeof Line.infer;

export const PLACE_KINDS = [
  'town',
  'village',
  'neighbourhood',
  'street',
  'airport',
  'port',
  'hotel',
  'beach',
  'sight',
  'restaurant',
  'shop',
  'hospital',
  'school',
  'church',
  'other',
] as const;

export const PlaceKind = type.enumerated(...PLACE_KINDS);
export type PlaceKind = typeof PlaceKind.infer;

/** A place that search can find. */
export const KnownPlace = Point.merge({
  id: 'string',
  name: 'string',
  aliases: 'string[]',
  kind: PlaceKind,
  locality: 'string',
  island: Island,
  /** Its pin may be about a kilometre out. */
  approximate: 'boolean',
});
export type KnownPlace = typeof KnownPlace.infer;

/** A place as the operator sees it. */
export const ManagedPlace = KnownPlace.merge({
  origin: "'bundled' | 'extract' | 'operator'",
  hidden: 'boolean',
});
export type ManagedPlace = typeof ManagedPlace.infer;

/** Every phone keeps a copy of the operator's places. */
export const MAX_PLACE_EDITS = 3000;

export const Aliases = requiredText(100).array().atMostLength(10);

export const PlaceDetails = Point.merge({
  name: requiredText(100),
  kind: PlaceKind,
  'aliases?': Aliases,
  'approximate?': 'boolean',
  'hidden?': 'boolean',
});
export type PlaceDetails = typeof PlaceDetails.infer;

/** How the server's places differ from those that the app was released with. */
export const PlaceUpdates = type({
  revision: 'string',
  places: KnownPlace.array(),
  hiddenIds: 'string[]',
});
export type PlaceUpdates = typeof PlaceUpdates.infer;

export const MapSource = type({
  /** An outside tile source, in place of the built-in map. */
  styleUrl: 'string | null',
  /** Whether the server has street tiles of its own. */
  hasStreets: 'boolean',
});
export type MapSource = typeof MapSource.infer;
