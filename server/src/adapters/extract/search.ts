import type { Line, Point } from '@island-ride/core/places';
import type { Graph, Link, Node } from 'ngraph.graph';
import { aStar } from 'ngraph.path';
import { measureLandmarks } from './landmarks';
import { linksOf } from './links';
import {
  costOf,
  type Junction,
  leadsFrom,
  lineOf,
  otherEnd,
  ruler,
  type Stretch,
  stretchBetween,
} from './network';
import type { Road } from './roads';
import type { Spot } from './snapping';

/**
 * A grid of streets has countless routes of nearly one length. This has the search follow only a
 * few, and what it finds is at worst 1% longer than the shortest.
 */
const TIE_BREAK = 1.01;

/** Somebody this close to a junction is at it, and not yet in the one-way street that leaves it. */
const AT_JUNCTION_KM = 0.005;

export interface Leg {
  line: Line;
  speedKmh: number;
}

function partOfRoad(road: Road, from: Junction, to: Junction, nodes: Point[]): Stretch {
  const part = stretchBetween(from, to, { ...road, nodes });
  part.road.oneWay &&= ruler.lineDistance(lineOf(part)) > AT_JUNCTION_KM;
  return part;
}

/** The two halves of a stretch, were there a junction at a spot on it. */
function halves({ stretch, point, after }: Spot, middle: Junction): Stretch[] {
  const { road, from, to, first, last } = stretch;
  return [
    partOfRoad(road, from, middle, [...road.nodes.slice(first, after + 1), point]),
    partOfRoad(road, middle, to, [point, ...road.nodes.slice(after + 1, last + 1)]),
  ];
}

/** The road between two spots on the same stretch. */
function shortHop(a: Spot, atA: Junction, b: Spot, atB: Junction): Stretch {
  if (a.after + a.share > b.after + b.share) return shortHop(b, atB, a, atA);
  const { road } = a.stretch;
  const between = road.nodes.slice(a.after + 1, b.after + 1);
  return partOfRoad(road, atA, atB, [a.point, ...between, b.point]);
}

function linksAlong(stretch: Stretch): Link<number>[] {
  return [stretch.from, stretch.to]
    .filter((end) => leadsFrom(stretch, end))
    .map((end) => ({
      id: '',
      fromId: end.id,
      toId: otherEnd(stretch, end).id,
      data: costOf(stretch),
    }));
}

function legBetween(here: Junction, next: Junction): Leg {
  const shortest = [...here.stretches, ...next.stretches]
    .filter((stretch) => leadsFrom(stretch, here) && otherEnd(stretch, here) === next)
    .reduce((best, stretch) => (costOf(stretch) < costOf(best) ? stretch : best));
  const line = lineOf(shortest);
  return { line: shortest.from === here ? line : line.reverse(), speedKmh: shortest.road.speedKmh };
}

/** Finds the shortest way between two spots, not the quickest: riders pay by the kilometre. */
export function createSearch(junctions: Junction[]): (from: Spot, to: Spot) => Leg[] {
  const start: Junction = { id: junctions.length, stretches: [] };
  const goal: Junction = { id: junctions.length + 1, stretches: [] };
  const nodes = [...junctions, start, goal].map((data) => ({ id: data.id, links: null, data }));
  const nodeOf = (id: Node['id']): Node<Junction> => nodes[id as number] as Node<Junction>;
  const { starts, targets, costs } = linksOf([...junctions, start], leadsFrom);
  const leastCostTo = measureLandmarks(junctions);

  // These two belong to the search under way.
  let leastCost: (junctionId: number) => number;
  let endLinks: Link<number>[];

  // The search reads a graph through these two methods, so the network need not be held twice.
  const graph: Pick<Graph<Junction, number>, 'getNode' | 'forEachLinkedNode'> = {
    getNode: nodeOf,
    forEachLinkedNode(fromId, visit) {
      const id = fromId as number;
      for (let link = starts[id] ?? 0; link < (starts[id + 1] ?? 0); link++) {
        const toId = targets[link] ?? 0;
        visit(nodeOf(toId), { id: '', fromId, toId, data: costs[link] ?? 0 });
      }
      for (const link of endLinks) if (link.fromId === id) visit(nodeOf(link.toId), link);
    },
  };
  const finder = aStar(graph as Graph<Junction, number>, {
    oriented: true,
    distance: (_from, _to, link) => link.data,
    heuristic: ({ id }) => (Number(id) < start.id ? leastCost(Number(id)) * TIE_BREAK : 0),
  });

  return (from, to) => {
    start.stretches = halves(from, start);
    goal.stretches = halves(to, goal);
    if (from.stretch === to.stretch) start.stretches.push(shortHop(from, start, to, goal));
    endLinks = [...start.stretches, ...goal.stretches].flatMap(linksAlong);
    leastCost = leastCostTo(goal);
    const path = finder.find(start.id, goal.id).reverse();
    return path.slice(1).map((next, index) => legBetween(path[index]?.data ?? start, next.data));
  };
}
