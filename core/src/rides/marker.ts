import type { Position } from '../drivers';
import { metresBetween, type Point } from '../places';
import { millis, SECOND } from '../time';
import type { Leg } from './schemas';

const JUMP_METRES = 1000;
const METRES_PER_SECOND = 40;

/** The marker is more tolerant than the fare: it refuses only an older fix or a wild jump. */
export function markerFollows(last: Position | null, next: Position): boolean {
  if (!last) return true;
  const seconds = (millis(next.at) - millis(last.at)) / SECOND;
  return seconds > 0 && metresBetween(last, next) <= JUMP_METRES + METRES_PER_SECOND * seconds;
}

/** Scales a leg's minutes by how much of it is left, so that a fix needs no new route. */
export function minutesLeft({ line, durationMin }: Leg, car: Point): number {
  const [start, end] = [line.at(0), line.at(-1)].map((at) => at && { lon: at[0], lat: at[1] });
  if (!start || !end) return durationMin;
  const share = metresBetween(car, end) / Math.max(metresBetween(start, end), 1);
  return Math.max(1, Math.ceil(durationMin * Math.min(share, 1)));
}
