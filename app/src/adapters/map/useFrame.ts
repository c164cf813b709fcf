import type { Point } from '@island-ride/core/places';
import { useState } from 'react';
import type { MapViewProps } from '../../ports';

export const ZOOMS = { minZoom: 7, maxZoom: 18 };
export const MOVE_DURATION = 450;

const BOTH_ISLANDS: Point[] = [
  { lat: 17.1, lon: -62.85 },
  { lat: 17.4, lon: -62.55 },
];

/** How close the camera comes by itself. One point is shown with enough around it to tell where it is. */
const CLOSEST_ZOOM = { alone: 12.8, together: 15 };

const degreesPerPixel = (zoom: number): number => 360 / (512 * 2 ** zoom);

/** Room for a pin that stands on the edge of the bounds. */
const MARGIN = { top: 56, right: 40, bottom: 44, left: 40 };

const LEAST_FREE_PIXELS = 48;

/** The share of their size by which bounds may shift before the camera follows. */
const SLACK = 0.08;

/** What the camera should show. */
export interface Frame {
  bounds: [west: number, south: number, east: number, north: number];
  padding: MapViewProps['inset'];
  size: MapViewProps['size'];
}

/** The pixel in the middle of the part of the map that nothing covers. */
export function middleOf({ inset, size }: MapViewProps): [x: number, y: number] {
  return [
    (inset.left + size.width - inset.right) / 2,
    (inset.top + size.height - inset.bottom) / 2,
  ];
}

function rangeOf(values: number[], leastSpan: number): [low: number, high: number] {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const lacking = Math.max(0, leastSpan - (high - low));
  return [low - lacking / 2, high + lacking / 2];
}

/** Two opposite paddings, scaled down where they would leave nothing between them. */
function fitted(before: number, after: number, length: number): [number, number] {
  const scale = Math.min(1, Math.max(0, length - LEAST_FREE_PIXELS) / (before + after));
  return [Math.floor(before * scale), Math.floor(after * scale)];
}

function frameOf({ focus, inset, size: { width, height } }: MapViewProps): Frame {
  const points = focus.length > 0 ? focus : BOTH_ISLANDS;
  const [top, bottom] = fitted(inset.top + MARGIN.top, inset.bottom + MARGIN.bottom, height);
  const [left, right] = fitted(inset.left + MARGIN.left, inset.right + MARGIN.right, width);
  const closest = CLOSEST_ZOOM[points.length > 1 ? 'together' : 'alone'];
  const leastSpan =
    Math.min(width - left - right, height - top - bottom) * degreesPerPixel(closest);
  const [lons, lats] = [points.map(({ lon }) => lon), points.map(({ lat }) => lat)];
  const [west, east] = rangeOf(lons, leastSpan);
  const [south, north] = rangeOf(lats, leastSpan);
  return {
    bounds: [west, south, east, north],
    padding: { top, right, bottom, left },
    size: { width, height },
  };
}

function isMuchTheSame({ bounds: held, ...heldView }: Frame, { bounds, ...view }: Frame): boolean {
  const [west, south, east, north] = held;
  const slack = SLACK * Math.max(east - west, north - south);
  return (
    JSON.stringify(heldView) === JSON.stringify(view) &&
    bounds.every((edge, side) => Math.abs(edge - (held[side] ?? 0)) <= slack)
  );
}

/** The same object until the camera has reason to move, so that a creeping car does not shake the map. */
export function useFrame(props: MapViewProps): Frame {
  const wanted = frameOf(props);
  const [frame, setFrame] = useState(wanted);
  if (!isMuchTheSame(frame, wanted)) setFrame(wanted);
  return frame;
}
