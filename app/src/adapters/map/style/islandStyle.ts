import {
  BUNDLED_PLACES,
  ISLANDS_BOX,
  LAND,
  STREET_ZOOMS,
  toPosition,
} from '@island-ride/core/places';
import type { LayerSpecification, SourceSpecification, StyleSpecification } from 'maplibre-gl';
import { byZoom } from './expressions';
import { collection, spot } from './features';
import { labelLayers } from './labelLayers';
import type { Palette } from './palettes';
import { landUseLayers, roadLayers } from './streetLayers';

/** Where the rainforest is shaded. `spread` is a radius in kilometres. */
const HIGHLANDS = collection([
  spot([-62.808, 17.37], { spread: 4.6 }),
  spot([-62.785, 17.352], { spread: 3.8 }),
  spot([-62.758, 17.332], { spread: 3.6 }),
  spot([-62.586, 17.152], { spread: 4.6 }),
]);

const NAMES = collection([
  spot([-62.79, 17.235], { kind: 'sea', name: 'Caribbean Sea' }),
  spot([-62.62, 17.345], { kind: 'sea', name: 'Atlantic Ocean' }),
  spot([-62.618, 17.214], { kind: 'strait', name: 'The Narrows' }),
  spot([-62.775, 17.345], { kind: 'island', name: 'St Kitts' }),
  spot([-62.585, 17.16], { kind: 'island', name: 'Nevis' }),
  spot([-62.803, 17.369], { kind: 'peak', name: 'Mount Liamuiga' }),
  spot([-62.584, 17.15], { kind: 'peak', name: 'Nevis Peak' }),
  ...BUNDLED_PLACES.map((place) => spot(toPosition(place), { kind: place.kind, name: place.name })),
]);

function coastLayers(palette: Palette): LayerSpecification[] {
  const outline = { type: 'line', source: 'land', layout: { 'line-join': 'round' } } as const;
  return [
    { id: 'sea', type: 'background', paint: { 'background-color': palette.sea } },
    {
      ...outline,
      id: 'reef',
      paint: { 'line-color': palette.reef, 'line-width': byZoom({ 8: 10, 16: 150 }, 1.3) },
    },
    {
      ...outline,
      id: 'shallows',
      paint: { 'line-color': palette.shallows, 'line-width': byZoom({ 8: 5, 16: 70 }, 1.3) },
    },
    { id: 'land', type: 'fill', source: 'land', paint: { 'fill-color': palette.land } },
    {
      ...outline,
      id: 'shore',
      paint: {
        'line-color': palette.shore,
        'line-width': byZoom({ 8: 1.5, 16: 22 }, 1.5),
        'line-blur': byZoom({ 8: 0.5, 16: 4 }, 1.5),
      },
    },
  ];
}

function highlandLayer({ highland }: Palette): LayerSpecification {
  const pixelsInKmAtZoom8 = 3.43;
  return {
    id: 'highlands',
    type: 'circle',
    source: 'highlands',
    maxzoom: 14,
    paint: {
      'circle-color': highland,
      'circle-blur': 1,
      'circle-opacity': byZoom({ 12: 0.7, 14: 0 }),
      'circle-radius': [
        'interpolate',
        ['exponential', 2],
        ['zoom'],
        8,
        ['*', ['get', 'spread'], pixelsInKmAtZoom8],
        14,
        ['*', ['get', 'spread'], pixelsInKmAtZoom8 * 2 ** 6],
      ],
    },
  };
}

function streetTiles(serverUrl: string): SourceSpecification {
  const { west, south, east, north } = ISLANDS_BOX;
  return {
    type: 'vector',
    tiles: [`${serverUrl}/map/tiles/{z}/{x}/{y}`],
    bounds: [west, south, east, north],
    minzoom: STREET_ZOOMS.first,
    maxzoom: STREET_ZOOMS.last,
  };
}

/** The built-in map. All but its streets, which come from `streetsFrom`, is drawn from bundled data. */
export function islandStyle(palette: Palette, streetsFrom: string | null): StyleSpecification {
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      land: { type: 'geojson', data: LAND },
      // A circle is drawn only while its centre's tile is in view, so these tiles are kept large.
      highlands: { type: 'geojson', data: HIGHLANDS, maxzoom: 8 },
      // Apart from the shapes, since a phone draws nothing of a source whose letters it cannot fetch.
      names: { type: 'geojson', data: NAMES },
      ...(streetsFrom && { streets: streetTiles(streetsFrom) }),
    },
    layers: [
      ...coastLayers(palette),
      ...(streetsFrom ? landUseLayers(palette) : []),
      highlandLayer(palette),
      ...(streetsFrom ? roadLayers(palette) : []),
      ...labelLayers(palette),
    ],
  };
}
