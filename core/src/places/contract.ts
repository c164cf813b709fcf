import { type } from 'arktype';
import { pageOf, requiredText, route, SearchRequest } from '../protocol';
import { ManagedPlace, MapSource, PlaceDetails, PlaceUpdates } from './schemas';

/** Beyond the last, a map enlarges that zoom's tiles. */
export const STREET_ZOOMS = { first: 8, last: 14 };

const FOR_GOOD = 'public, max-age=31536000, immutable';

const ByPlaceId = type({ id: requiredText(100) });
const TileIndex = type('number.integer >= 0').lessThan(2 ** STREET_ZOOMS.last);

export const placesContract = {
  map: route('anyone', 'GET /map', {
    summary: 'What the map is drawn from, and the revision of the places',
    output: MapSource.merge({ placesRevision: 'string' }),
  }),
  updates: route('anyone', 'GET /places', {
    summary: 'Places that are new, corrected or hidden, compared with those bundled in the app',
    output: PlaceUpdates,
  }),
  tile: route('anyone', 'GET /map/tiles/{z}/{x}/{y}', {
    summary: "A vector tile of the extract's streets",
    input: type({
      z: type('number.integer').atLeast(STREET_ZOOMS.first).atMost(STREET_ZOOMS.last),
      x: TileIndex,
      y: TileIndex,
    }),
    output: type('Blob'),
    cache: 'public, max-age=86400',
  }),
  glyphs: route('anyone', 'GET /map/glyphs/{font}/{range}', {
    summary: "Letters for the phone map's labels",
    input: type({ font: requiredText(100), range: /^\d{1,6}-\d{1,6}$/ }),
    output: type('Blob'),
    cache: FOR_GOOD,
  }),
  worker: route('anyone', 'GET /map/worker.mjs', {
    summary: "The browser map's worker script",
    output: type('Blob'),
    cache: FOR_GOOD,
  }),
  list: route('operator', 'GET /operator/places', {
    summary: 'Every place: the latest edits first, or the best matches of a search',
    input: SearchRequest,
    output: pageOf(ManagedPlace),
  }),
  get: route('operator', 'GET /operator/places/{id}', {
    summary: 'One place',
    input: ByPlaceId,
    output: ManagedPlace,
  }),
  add: route('operator', 'POST /operator/places', {
    summary: 'Add a missing place',
    input: PlaceDetails,
    output: ManagedPlace,
  }),
  edit: route('operator', 'PATCH /operator/places/{id}', {
    summary: 'Correct a place, hide it from search or show it again',
    input: PlaceDetails.partial().merge(ByPlaceId),
    output: ManagedPlace,
  }),
};
