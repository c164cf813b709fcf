import { islandAt, metresBetween, type Point } from '@island-ride/core/places';
import type { MapPlace } from '../../ports';
import { type OsmData, pointsOf, type Tags } from './osmFile';

/** The first of these that a thing has says what it is. */
const KEYS = 'place aeroway tourism amenity historic shop leisure office natural highway'.split(
  ' ',
);
const ALIAS_KEYS = 'alt_name short_name official_name old_name loc_name name:en name:es'.split(' ');

/** Too large to be an address, or nowhere that a taxi goes. */
const NOT_A_DESTINATION =
  /^(place=(country|state|region|county|island|islet|sea)|natural=(?!beach$).*|aeroway=(runway|taxiway)|highway=(path|footway|steps|track|cycleway|proposed|construction))$/;

/** A street is mapped in many pieces, and a hotel often as both a point and an outline. */
const SAME_PLACE_METRES = 1500;

function middleOf(points: Point[]): Point {
  const halfway = (values: number[]): number =>
    (values.reduce((a, b) => Math.min(a, b)) + values.reduce((a, b) => Math.max(a, b))) / 2;
  return { lat: halfway(points.map(({ lat }) => lat)), lon: halfway(points.map(({ lon }) => lon)) };
}

function asPlace(tags: Tags, points: Point[]): MapPlace | undefined {
  const key = KEYS.find((each) => tags[each]);
  const value = key && tags[key];
  if (!tags.name || !value || NOT_A_DESTINATION.test(`${key}=${value}`)) return undefined;

  // The middle of a bent street is off the street, and that of a curved beach is in the sea.
  const onOutline = points.slice(Math.floor(points.length / 2));
  const pin = (key === 'highway' ? onOutline : [middleOf(points), ...onOutline]).find(islandAt);
  const aliases = ALIAS_KEYS.flatMap((each) => tags[each]?.split(';') ?? []);
  return pin && { name: tags.name, aliases, key, value, lat: pin.lat, lon: pin.lon };
}

export function namedPlaces({ namedNodes, ways, multipolygons }: OsmData): MapPlace[] {
  const candidates = [
    ...namedNodes.map((node) => asPlace(node.tags ?? {}, [node])),
    ...multipolygons.map(({ tags, members }) =>
      asPlace(
        tags,
        members.flatMap(({ way }) => pointsOf(way)),
      ),
    ),
    ...ways.map((way) => asPlace(way.tags, pointsOf(way))),
  ].filter((place) => place !== undefined);

  const namesakes = new Map<string, MapPlace[]>();
  for (const place of candidates) {
    const name = `${place.key} ${place.name}`;
    const kept = namesakes.get(name) ?? [];
    const isNew = kept.every((other) => metresBetween(place, other) > SAME_PLACE_METRES);
    if (isNew) namesakes.set(name, [...kept, place]);
  }
  return [...namesakes.values()].flat();
}
