import type { SymbolLayerSpecification } from 'maplibre-gl';
import { byZoom, FONTS } from './expressions';
import type { Palette } from './palettes';

type Layout = SymbolLayerSpecification['layout'];
type Zooms = [from: number, until?: number];

/** Where labels collide, a later layer's wins. */
export function labelLayers(palette: Palette): SymbolLayerSpecification[] {
  function names(
    kind: string,
    [minzoom, maxzoom = 24]: Zooms,
    ink: keyof Palette,
    layout: Layout,
  ): SymbolLayerSpecification {
    return {
      id: `${kind}-names`,
      type: 'symbol',
      source: 'names',
      filter: ['==', ['get', 'kind'], kind],
      minzoom,
      maxzoom,
      layout: {
        'text-field': ['get', 'name'],
        'text-font': FONTS.regular,
        'text-size': 12,
        'text-max-width': 8,
        'text-padding': 5,
        ...layout,
      },
      paint: {
        'text-color': palette[ink],
        'text-halo-color': palette.halo,
        'text-halo-width': ink === 'seaLabel' ? 0 : 1.2,
      },
    };
  }

  function icons(kind: string, iconFrom: number, nameFrom: number): SymbolLayerSpecification {
    return names(kind, [iconFrom], 'quietLabel', {
      'icon-image': kind,
      'icon-size': byZoom({ 9: 0.38, 13: 0.5 }),
      'text-field': ['step', ['zoom'], '', nameFrom, ['get', 'name']],
      'text-anchor': 'top',
      'text-offset': [0, 1.25],
      'text-optional': true,
      // A pin on the place takes the icon's room, and leaves the name.
      'icon-optional': true,
    });
  }

  const italic = { 'text-font': FONTS.italic };
  return [
    names('sea', [8], 'seaLabel', { ...italic, 'text-size': 13, 'text-letter-spacing': 0.15 }),
    names('strait', [10.5], 'seaLabel', italic),
    names('peak', [10.5], 'quietLabel', italic),
    ...['other', 'church', 'school', 'shop', 'restaurant'].map((kind) =>
      names(kind, [14], 'quietLabel', italic),
    ),
    icons('sight', 13, 13),
    names('neighbourhood', [11.5], 'quietLabel', { 'text-size': byZoom({ 12: 12, 16: 15 }) }),
    icons('hospital', 12, 12),
    icons('hotel', 11.5, 12),
    icons('beach', 10.5, 12),
    names('village', [10.5], 'label', {
      'text-size': byZoom({ 11: 12, 15: 16 }),
      'text-variable-anchor-offset': ['center', [0, 0], 'top', [0, 0.4]],
    }),
    icons('port', 10, 12),
    icons('airport', 9, 12),
    names('island', [0, 10.5], 'quietLabel', {
      'text-font': FONTS.bold,
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.2,
      'text-padding': 0,
    }),
    names('town', [9], 'label', {
      'text-font': FONTS.bold,
      'text-size': byZoom({ 9: 11, 14: 18 }),
      'text-padding': 1,
      // Close up it stands above the spot, clear of the port's icon. It steps aside for a pin.
      'text-variable-anchor-offset': [
        'step',
        ['zoom'],
        ['literal', ['center', [0, 0], 'top', [0, 0.6]]],
        12,
        ['literal', ['bottom', [0, -0.7], 'right', [-1.2, -1.2]]],
      ],
    }),
  ];
}
