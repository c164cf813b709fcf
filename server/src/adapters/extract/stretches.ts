import { ISLANDS_BOX, type Line, toPosition } from '@island-ride/core/places';
import CheapRuler from 'cheap-ruler';
import type { OsmNode } from './osmFile';
import type { Road } from './roads';

/** Measures in kilometres. */
export const ruler = new CheapRuler((ISLANDS_BOX.south + ISLANDS_BOX.north) / 2);

/** Makes an access-only road too dear to be a short cut. */
const ACCESS_ONLY_PENALTY = 20;

/** Where roads meet or end, counted from 0. The bends between junctions cost the search nothing. */
export type Junction = number;

/** A road from one junction to the next. */
export interface Stretch {
  from: Junction;
  to: Junction;
  road: Road;
  /** Indexes into the road's nodes. */
  first: number;
  last: number;
}

export function lineOf({ road, first, last }: Stretch): Line {
  return road.nodes.slice(first, last + 1).map(toPosition);
}

export function kmOf(stretch: Stretch): number {
  return ruler.lineDistance(lineOf(stretch));
}

export function costOf(stretch: Stretch): number {
  return kmOf(stretch) * (stretch.road.forAccessOnly ? ACCESS_ONLY_PENALTY : 1);
}

export function otherEnd(stretch: Stretch, junction: Junction): Junction {
  return stretch.from === junction ? stretch.to : stretch.from;
}

export function leadsFrom(stretch: Stretch, junction: Junction): boolean {
  return stretch.from === junction || (stretch.to === junction && !stretch.road.oneWay);
}

export function leadsTo(stretch: Stretch, junction: Junction): boolean {
  return leadsFrom(stretch, otherEnd(stretch, junction));
}

export function cutAtJunctions(roads: Road[]): Stretch[] {
  /** Null for a node that has so far been seen only as a bend. */
  const junctions = new Map<OsmNode, Junction | null>();
  let count = 0;
  for (const { nodes } of roads) {
    nodes.forEach((node, index) => {
      const isJunction = junctions.has(node) || index === 0 || index === nodes.length - 1;
      junctions.set(node, isJunction ? (junctions.get(node) ?? count++) : null);
    });
  }

  const stretches: Stretch[] = [];
  for (const road of roads) {
    let [from, first] = [0, 0];
    road.nodes.forEach((node, last) => {
      const to = junctions.get(node) ?? null;
      if (to === null) return;
      if (last > 0) stretches.push({ from, to, road, first, last });
      [from, first] = [to, last];
    });
  }
  return stretches;
}
