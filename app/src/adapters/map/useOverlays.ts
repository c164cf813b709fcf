import { type Line, type Point, toPosition } from '@island-ride/core/places';
import type { Feature, FeatureCollection } from 'geojson';
import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import { useMemo } from 'react';
import type { MapArea, MapContent, MapDot } from '../../ports';
import { useColors } from '../../ui';
import { byZoom } from './style/expressions';
import { collection, shape, spot } from './style/features';

type Colors = ReturnType<typeof useColors>;

/** A source with its layers, drawn over whichever style is showing. */
export interface Overlay {
  id: string;
  data: FeatureCollection;
  layers: (
    | CircleLayerSpecification
    | FillLayerSpecification
    | LineLayerSpecification
    | SymbolLayerSpecification
  )[];
}

/** The id of both the dots' source and their layer. */
export const DOTS = 'overlay-dots';

const ROUNDED = { 'line-cap': 'round', 'line-join': 'round' } as const;

function partsOf({ ring, isSelected = false }: MapArea): Feature[] {
  const closed = [...ring, ...ring.slice(0, 1)];
  const part = (name: string): object => ({ part: name, isSelected });
  return [
    ...(ring.length > 2 ? [shape({ type: 'Polygon', coordinates: [closed] }, part('fill'))] : []),
    ...(ring.length > 1 ? [shape({ type: 'LineString', coordinates: closed }, part('edge'))] : []),
    ...(isSelected ? ring.map((corner) => spot(corner, part('corner'))) : []),
  ];
}

function areasOverlay(colors: Colors, areas: MapArea[] = []): Overlay {
  const source = 'overlay-areas';
  const part = (name: string): Pick<FillLayerSpecification, 'id' | 'source' | 'filter'> => ({
    id: `${source}-${name}`,
    source,
    filter: ['==', ['get', 'part'], name],
  });
  return {
    id: source,
    data: collection(areas.flatMap(partsOf)),
    layers: [
      {
        ...part('fill'),
        type: 'fill',
        paint: {
          'fill-color': colors.primary,
          'fill-opacity': ['case', ['==', ['get', 'isSelected'], true], 0.3, 0.12],
        },
      },
      {
        ...part('edge'),
        type: 'line',
        layout: ROUNDED,
        paint: { 'line-color': colors.primary, 'line-width': 2 },
      },
      {
        ...part('corner'),
        type: 'circle',
        paint: {
          'circle-radius': 5,
          'circle-color': colors.surface,
          'circle-stroke-color': colors.primary,
          'circle-stroke-width': 3,
        },
      },
    ],
  };
}

function lineOverlay(colors: Colors, coordinates: Line = []): Overlay {
  const source = 'overlay-line';
  const stroke = (colour: keyof Colors, width: number): LineLayerSpecification => ({
    id: `${source}-${colour}`,
    source,
    type: 'line',
    layout: ROUNDED,
    paint: { 'line-color': colors[colour], 'line-width': width },
  });
  return {
    id: source,
    data: collection(coordinates.length > 1 ? [shape({ type: 'LineString', coordinates })] : []),
    layers: [stroke('surface', 9), stroke('primary', 5)],
  };
}

function dotsOverlay(colors: Colors, dots: MapDot[] = []): Overlay {
  return {
    id: DOTS,
    data: collection(dots.map((dot) => spot(toPosition(dot), { id: dot.id, tone: dot.tone }))),
    layers: [
      {
        id: DOTS,
        source: DOTS,
        type: 'circle',
        paint: {
          'circle-radius': byZoom({ 9: 4, 14: 8 }),
          'circle-color': [
            'match',
            ['get', 'tone'],
            ...(['muted', colors.muted] as const),
            ...(['warning', colors.surface] as const),
            ...(['danger', colors.danger] as const),
            colors.primary,
          ],
          // A ring, since its brown is hard to tell from the red and the grey.
          'circle-stroke-color': [
            'match',
            ['get', 'tone'],
            'warning',
            colors.warning,
            colors.surface,
          ],
          'circle-stroke-width': 2.5,
        },
      },
    ],
  };
}

/** Pins are views above the map, so an unseen icon holds each one's room against the names. */
function pinsOverlay(pins: Point[]): Overlay {
  const source = 'overlay-pins';
  return {
    id: source,
    data: collection(pins.map((pin) => spot(toPosition(pin), {}))),
    layers: [
      {
        id: source,
        source,
        type: 'symbol',
        layout: {
          'icon-image': 'port',
          'icon-size': 0.65,
          'icon-anchor': 'bottom',
          'icon-offset': [0, -20],
          'icon-allow-overlap': true,
        },
        paint: { 'icon-opacity': 0 },
      },
    ],
  };
}

/** Lowest first. Each is a new object only when what it shows has changed. */
export function useOverlays({ areas, line, dots }: MapContent, pins: Point[]): Overlay[] {
  const colors = useColors();
  return [
    useMemo(() => areasOverlay(colors, areas), [colors, areas]),
    useMemo(() => lineOverlay(colors, line), [colors, line]),
    useMemo(() => dotsOverlay(colors, dots), [colors, dots]),
    useMemo(() => pinsOverlay(pins), [pins]),
  ];
}
