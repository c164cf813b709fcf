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

export const Address = requiredText(200);

/** A place as a person gives it. */
export const ChosenPlace = Point.merge({ address: Address });

/** GeoJSON positions: longitude, then latitude. */
export const Line = type(['number', 'number']).array();
export type Line = typeof Line.infer;
