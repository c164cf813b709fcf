import {
  AIRPORT_ZONES,
  ISLANDS_BOX,
  type KnownPlace,
  LAND,
  STREET_ZOOMS,
  toPosition,
} from '@island-ride/core/places';
import type { LayerSpecification, SourceSpecification, StyleSpecification } from 'maplibre-gl';
import { byZoom } from './expressions';
import { collection, spot } from './features';
import { labelLayers } from './labelLayers';
import type { Palette } from './palettes';
import { highlandShading, SHADING } from './shading';
import { landUseLayers, roadLayers } from './streetLayers';

const NATURAL_NAMES = [
  spot([-62.79, 17.235], { kind: 'sea', name: 'Caribbean Sea' }),
  spot([-62.62, 17.345], { kind: 'sea', name: 'Atlantic Ocean' }),
  spot([-62.618, 17.214], { kind: 'strait', name: 'The Narrows' }),
  spot([-62.775, 17.345], { kind: 'island', name: 'St Kitts' }),
  spot([-62.585, 17.16], { kind: 'island', name: 'Nevis' }),
  spot([-62.803, 17.369], { kind: 'peak', name: 'Mount Liamuiga' }),
  spot([-62.584, 17.15], { kind: 'peak', name: 'Nevis Peak' }),
];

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

function airfields({ airport }: Palette): LayerSpecification {
  return { id: 'airfields', type: 'fill', source: 'airports', paint: { 'fill-color': airport } };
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
export function islandStyle(
  palette: Palette,
  places: readonly KnownPlace[],
  streetsFrom: string | null,
): StyleSpecification {
  const names = places.map((place) =>
    spot(toPosition(place), { kind: place.kind, name: place.name }),
  );
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      land: { type: 'geojson', data: LAND },
      shading: SHADING,
      airports: { type: 'geojson', data: AIRPORT_ZONES },
      // Apart from the shapes, since a phone draws nothing of a source whose letters it cannot fetch.
      names: { type: 'geojson', data: collection([...NATURAL_NAMES, ...names]) },
      ...(streetsFrom && { streets: streetTiles(streetsFrom) }),
    },
    layers: [
      ...coastLayers(palette),
      ...(streetsFrom ? landUseLayers(palette) : [airfields(palette)]),
      highlandShading(palette),
      ...(streetsFrom ? roadLayers(palette) : []),
      ...labelLayers(palette),
    ],
  };
}
