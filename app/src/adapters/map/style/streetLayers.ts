import type { LayerSpecification } from 'maplibre-gl';
import { byZoom, FONTS, isOneOf } from './expressions';
import type { Palette } from './palettes';

const from = (layer: string): { source: string; 'source-layer': string } => ({
  source: 'streets',
  'source-layer': layer,
});

/** The colour of each class of land use, from the lowest drawn to the highest. */
const LAND_USES: [keyof Palette, string[]][] = [
  ['farm', ['farm']],
  ['forest', ['forest']],
  ['town', ['town', 'industry']],
  ['grass', ['grass']],
  ['airport', ['airport']],
  ['shore', ['sand']],
];

export function landUseLayers(palette: Palette): LayerSpecification[] {
  return [
    ...LAND_USES.map(([colour, classes]): LayerSpecification => ({
      ...from('landuse'),
      id: `landuse-${colour}`,
      type: 'fill',
      filter: isOneOf('class', classes),
      paint: { 'fill-color': palette[colour] },
    })),
    {
      ...from('waterways'),
      id: 'waterways',
      type: 'line',
      minzoom: 11,
      paint: { 'line-color': palette.reef, 'line-width': byZoom({ 11: 0.5, 16: 2.5 }) },
    },
    { ...from('water'), id: 'water', type: 'fill', paint: { 'fill-color': palette.reef } },
  ];
}

/** `width` is in pixels at zoom 14. */
const ROADS = [
  { kind: 'service', minzoom: 13.5, width: 1.6 },
  { kind: 'street', minzoom: 12, width: 3 },
  { kind: 'secondary', minzoom: 10, width: 4.5 },
  { kind: 'major', minzoom: 8, width: 6 },
];

export function roadLayers(palette: Palette): LayerSpecification[] {
  const strokes = (part: 'edge' | 'surface'): LayerSpecification[] =>
    ROADS.map(({ kind, minzoom, width }) => {
      const edge = part === 'edge' ? 1 : 0;
      const surface = kind === 'major' ? palette.majorRoad : palette.road;
      return {
        ...from('roads'),
        id: `${kind}-road-${part}`,
        type: 'line',
        minzoom,
        filter: isOneOf('class', [kind]),
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: {
          'line-color': edge ? palette.roadEdge : surface,
          'line-width': byZoom(
            { 9: width / 6 + 0.7 * edge, 14: width + 1.6 * edge, 18: 4 * width + 2.5 * edge },
            1.4,
          ),
        },
      };
    });

  return [
    {
      ...from('roads'),
      id: 'paths',
      type: 'line',
      minzoom: 13,
      filter: isOneOf('class', ['path']),
      paint: { 'line-color': palette.road, 'line-width': 1.5, 'line-dasharray': [2, 1.5] },
    },
    ...strokes('edge'),
    ...strokes('surface'),
    {
      ...from('roads'),
      id: 'road-names',
      type: 'symbol',
      minzoom: 13,
      filter: ['has', 'name'],
      layout: {
        'symbol-placement': 'line',
        'text-field': ['get', 'name'],
        'text-font': FONTS.regular,
        'text-size': byZoom({ 13: 11, 17: 14 }),
      },
      paint: {
        'text-color': palette.quietLabel,
        'text-halo-color': palette.halo,
        'text-halo-width': 1.5,
      },
    },
  ];
}
