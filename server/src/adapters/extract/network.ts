import { ISLANDS_BOX, type Line, toPosition } from '@island-ride/core/places';
import CheapRuler from 'cheap-ruler';
import type { OsmNode } from './osmFile';
import type { Road } from './roads';

/** Measures in kilometres. */
export const ruler = new CheapRuler((ISLANDS_BOX.south + ISLANDS_BOX.north) / 2);

/** Makes an access-only road too dear to be a short cut. */
const ACCESS_ONLY_PENALTY = 20;

/** Where roads meet or end. The bends between junctions cost the search nothing. */
export interface Junction {
  id: number;
  stretches: Stretch[];
}

/** A road from one junction to the next. */
export interface Stretch {
  from: Junction;
  to: Junction;
  road: Road;
  /** Indexes into the road's nodes. */
  first: number;
  last: number;
  km: number;
}

export function costOf({ km, road }: Stretch): number {
  return road.forAccessOnly ? km * ACCESS_ONLY_PENALTY : km;
}

export function lineOf({ road, first, last }: Pick<Stretch, 'road' | 'first' | 'last'>): Line {
  return road.nodes.slice(first, last + 1).map(toPosition);
}

export function stretchBetween(
  from: Junction,
  to: Junction,
  road: Road,
  [first, last] = [0, road.nodes.length - 1],
): Stretch {
  const km = ruler.lineDistance(lineOf({ road, first, last }));
  return { from, to, road, first, last, km };
}

export function otherEnd(stretch: Stretch, junction: Junction): Junction {
  return stretch.from === junction ? stretch.to : stretch.from;
}

export function leadsFrom(stretch: Stretch, junction: Junction): boolean {
  return stretch.from === junction || (stretch.to === junction && !stretch.road.oneWay);
}

function leadsTo(stretch: Stretch, junction: Junction): boolean {
  return leadsFrom(stretch, otherEnd(stretch, junction));
}

function joinRoads(roads: Road[]): Junction[] {
  const junctions = new Map<OsmNode, Junction | null>();
  for (const { nodes } of roads) {
    nodes.forEach((node, index) => {
      const isJunction = junctions.has(node) || index === 0 || index === nodes.length - 1;
      junctions.set(node, isJunction ? { id: 0, stretches: [] } : null);
    });
  }
  for (const road of roads) {
    let behind: { junction: Junction; index: number } | undefined;
    road.nodes.forEach((node, index) => {
      const junction = junctions.get(node);
      if (!junction) return;
      if (behind) {
        const stretch = stretchBetween(behind.junction, junction, road, [behind.index, index]);
        // Unlike `push`, `concat` leaves no spare room in each of these many small arrays.
        for (const end of [stretch.from, stretch.to]) end.stretches = end.stretches.concat(stretch);
      }
      behind = { junction, index };
    });
  }
  return [...junctions.values()].filter((junction) => junction !== null);
}

function reachable(start: Junction, among: Set<Junction>, leads: typeof leadsFrom): Set<Junction> {
  const reached = new Set([start]);
  for (const junction of reached) {
    for (const stretch of junction.stretches) {
      const next = otherEnd(stretch, junction);
      if (leads(stretch, junction) && among.has(next)) reached.add(next);
    }
  }
  return reached;
}

/** Drops the stretches that lead out of a piece, and returns the length of those that are left. */
function cutOff(piece: Set<Junction>): number {
  const isInside = ({ from, to }: Stretch): boolean => piece.has(from) && piece.has(to);
  let km = 0;
  for (const junction of piece) {
    if (!junction.stretches.every(isInside))
      junction.stretches = junction.stretches.filter(isInside);
    for (const stretch of junction.stretches) km += stretch.km / 2;
  }
  return km;
}

/**
 * The largest piece of the roads in which a car can drive from anywhere to anywhere, so that a
 * route always exists. Each junction's id is its index.
 */
export function connectedNetwork(roads: Road[]): Junction[] {
  const unsorted = new Set(joinRoads(roads));
  let [largest, mostKm] = [new Set<Junction>(), 0];
  for (const start of unsorted) {
    const piece = reachable(start, reachable(start, unsorted, leadsFrom), leadsTo);
    for (const junction of piece) unsorted.delete(junction);
    const km = cutOff(piece);
    if (km > mostKm) [largest, mostKm] = [piece, km];
  }
  return [...largest].map((junction, id) => Object.assign(junction, { id }));
}
