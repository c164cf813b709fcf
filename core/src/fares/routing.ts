import Big from 'big.js';
import { type Line, metresBetween, type Point, toPosition } from '../places';

/** How much longer than the straight line a drive is taken to be where no road is known. */
export const DETOUR_FACTOR = 1.3;
export const DEFAULT_SPEED_KMH = 40;

/** A way between two points, before any rounding. */
export interface Drive {
  distanceKm: number;
  speedKmh: number;
  line: Line;
  approximate: boolean;
}

export function straightLineDrive(from: Point, to: Point): Drive {
  return {
    distanceKm: (metresBetween(from, to) / 1000) * DETOUR_FACTOR,
    speedKmh: DEFAULT_SPEED_KMH,
    line: [toPosition(from), toPosition(to)],
    approximate: true,
  };
}

export interface ShownFigures {
  distanceKm: number;
  durationMin: number;
}

/** A fare comes from these two figures as shown, so that a receipt can be checked by hand. */
export function shownFigures(drive: Pick<Drive, 'distanceKm' | 'speedKmh'>): ShownFigures {
  const distance = Big(drive.distanceKm).round(2, Big.roundHalfUp);
  return {
    distanceKm: distance.toNumber(),
    durationMin: distance.times(60).div(drive.speedKmh).round(0, Big.roundUp).toNumber(),
  };
}
