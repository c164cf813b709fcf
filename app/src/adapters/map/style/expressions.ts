import type { ExpressionSpecification } from 'maplibre-gl';

/** Browsers draw labels in the system's typeface, and take only the weight from the first name. */
export const FONTS = {
  regular: ['Noto Sans Regular', 'system-ui'],
  bold: ['Noto Sans Bold', 'system-ui'],
  italic: ['Noto Sans Italic', 'system-ui'],
};

/** A value that changes smoothly between zoom levels. With `base` 2 it keeps its size on the ground. */
export function byZoom(stops: Record<number, number>, base = 1): ExpressionSpecification {
  const pairs = Object.entries(stops).flatMap(([zoom, value]) => [Number(zoom), value]);
  return ['interpolate', ['exponential', base], ['zoom'], ...pairs];
}

export function isOneOf(property: string, values: string[]): ExpressionSpecification {
  return ['in', ['get', property], ['literal', values]];
}
