import type { LayerSpecification, SourceSpecification } from 'maplibre-gl';
import { byZoom } from './expressions';
import { collection, spot } from './features';
import type { Palette } from './palettes';

const PIXELS_IN_KM_AT_ZOOM_8 = 3.43;

/** Roughly where the forested hills are. `spread` is a radius in kilometres. */
export const SHADING: SourceSpecification = {
  type: 'geojson',
  // A circle is drawn only while its centre's tile is in view, so these tiles are kept large.
  maxzoom: 8,
  data: collection([
    spot([-62.808, 17.37], { spread: 5 }),
    spot([-62.785, 17.352], { spread: 4 }),
    spot([-62.755, 17.33], { spread: 4.2 }),
    spot([-62.586, 17.152], { spread: 4.8 }),
    spot([-62.585, 17.151], { spread: 2 }),
  ]),
};

export function highlandShading({ highland }: Palette): LayerSpecification {
  return {
    id: 'highlands',
    type: 'circle',
    source: 'shading',
    maxzoom: 14,
    paint: {
      'circle-color': highland,
      'circle-blur': 1,
      'circle-opacity': byZoom({ 13: 0.7, 14: 0 }),
      'circle-radius': [
        'interpolate',
        ['exponential', 2],
        ['zoom'],
        8,
        ['*', ['get', 'spread'], PIXELS_IN_KM_AT_ZOOM_8],
        14,
        ['*', ['get', 'spread'], PIXELS_IN_KM_AT_ZOOM_8 * 2 ** 6],
      ],
    },
  };
}
