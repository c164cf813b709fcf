import { type Fix, FIX_DELAYED_AFTER } from '../drivers';
import { DETOUR_FACTOR } from '../fares';
import { isNearIslands, metresBetween, type Point } from '../places';
import { HOUR, millis, type Moment } from '../time';

const WORST_ACCURACY_METRES = 50;
const TOP_SPEED_KMH = 130;
const ARRIVAL_METRES = 100;
/** Two fixes of a parked car can lie this far apart. */
const DRIFT_METRES = 30;
const MIN_COVERAGE = 0.7;
/** How many bad fixes in a row a track can bridge: five minutes of them. */
const LONGEST_BAD_RUN = 60;

interface Trip {
  pickup: Point;
  dropoff: Point;
  startedAt: Moment;
  endedAt: Moment;
}

interface Sample extends Point {
  time: number;
}

const isGap = (from: Sample, to: Sample): boolean => to.time - from.time > FIX_DELAYED_AFTER;

function isDrivable(from: Sample, to: Sample): boolean {
  const hours = (to.time - from.time) / HOUR;
  return hours > 0 && metresBetween(from, to) / 1000 <= TOP_SPEED_KMH * hours;
}

/**
 * The longest chain of samples that a car could have driven. Judging each sample by the one before
 * it would let a wild first fix, or one after a gap, condemn the good ones that follow.
 */
function drivableChain(samples: Sample[]): Sample[] {
  interface Link {
    sample: Sample;
    length: number;
    previous?: Link;
  }
  const links: Link[] = [];
  let longest: Link | undefined;
  for (const sample of samples) {
    let link: Link = { sample, length: 1 };
    for (const previous of links.slice(-LONGEST_BAD_RUN).reverse()) {
      if (previous.length >= link.length && isDrivable(previous.sample, sample)) {
        link = { sample, length: previous.length + 1, previous };
      }
    }
    links.push(link);
    if (link.length > (longest?.length ?? 0)) longest = link;
  }

  const chain: Sample[] = [];
  for (let link = longest; link; link = link.previous) chain.push(link.sample);
  return chain.reverse();
}

function measure([first, ...rest]: Sample[]): { metres: number; coveredTime: number } {
  let metres = 0;
  let coveredTime = 0;
  if (!first) return { metres, coveredTime };

  let previous = first;
  let counted = first;
  for (const sample of rest) {
    const gap = isGap(previous, sample);
    const moved = metresBetween(counted, sample);
    if (moved >= DRIFT_METRES) {
      metres += gap ? moved * DETOUR_FACTOR : moved;
      counted = sample;
    }
    if (!gap) coveredTime += sample.time - previous.time;
    previous = sample;
  }
  return { metres: metres + metresBetween(counted, previous), coveredTime };
}

/** The distance driven, to 0.01 km, or null where usable fixes cover too little of the trip. */
export function trackedKm(trip: Trip, fixes: readonly Fix[]): number | null {
  const start = { ...trip.pickup, time: millis(trip.startedAt) };
  const completion = { ...trip.dropoff, time: millis(trip.endedAt) };
  const usable = drivableChain(
    fixes
      .filter((fix) => (fix.accuracy ?? 0) <= WORST_ACCURACY_METRES && isNearIslands(fix))
      .map(({ lat, lon, at }) => ({ lat, lon, time: millis(at) }))
      .filter(({ time }) => time >= start.time && time <= completion.time)
      .sort((a, b) => a.time - b.time),
  );

  // A driver who taps Complete late must not charge for driving away.
  const arrivals = usable.filter((sample) => metresBetween(sample, trip.dropoff) <= ARRIVAL_METRES);
  const end = arrivals.at(-1) ?? completion;
  const track = usable.filter(({ time }) => time <= end.time);
  const [first, last] = [track.at(0), track.at(-1)];
  if (!first || !last || first === last) return null;

  // A gap at either end has no fix on its far side, so the booked point stands in.
  if (isGap(start, first) && isDrivable(start, first)) track.unshift(start);
  if (isGap(last, end) && isDrivable(last, end)) track.push(end);

  const { metres, coveredTime } = measure(track);
  return coveredTime >= MIN_COVERAGE * (end.time - start.time)
    ? Math.round(metres / 10) / 100
    : null;
}
