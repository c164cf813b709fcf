import type { Line, Point } from '@island-ride/core/places';
import type { Graph, Node } from 'ngraph.graph';
import { aStar } from 'ngraph.path';
import { measureLandmarks } from './landmarks';
import {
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

/** A grid of streets has countless equally short routes. This has the search follow only one. */
const TIE_BREAK = 1.001;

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

/** Finds the shortest way between two spots, not the quickest: riders pay by the kilometre. */
export function createSearch(junctions: Junction[]): (from: Spot, to: Spot) => Leg[] {
  const start: Junction = { id: junctions.length, stretches: [] };
  const goal: Junction = { id: junctions.length + 1, stretches: [] };
  const nodes = [...junctions, start, goal].map((data) => ({ id: data.id, links: null, data }));
  const nodeOf = (id: Node['id']): Node<Junction> => nodes[id as number] as Node<Junction>;
  const leastCostTo = measureLandmarks(junctions);
  let leastCost: (junctionId: number) => number;

  function forEachExit(junction: Junction, visit: (stretch: Stretch) => void): void {
    for (const stretch of junction.stretches) if (leadsFrom(stretch, junction)) visit(stretch);
    for (const stretch of goal.stretches) if (leadsFrom(stretch, junction)) visit(stretch);
  }

  function legBetween(here: Junction, next: Junction): Leg {
    const ways: Stretch[] = [];
    forEachExit(here, (stretch) => otherEnd(stretch, here) === next && ways.push(stretch));
    const shortest = ways.reduce((best, way) => (way.cost < best.cost ? way : best));
    const line = lineOf(shortest);
    return {
      line: shortest.from === here ? line : line.reverse(),
      speedKmh: shortest.road.speedKmh,
    };
  }

  // The search reads a graph through these two methods, so the network need not be held twice.
  const graph: Pick<Graph<Junction, number>, 'getNode' | 'forEachLinkedNode'> = {
    getNode: nodeOf,
    forEachLinkedNode(fromId, visit) {
      const here = nodeOf(fromId).data;
      forEachExit(here, (stretch) => {
        const toId = otherEnd(stretch, here).id;
        visit(nodeOf(toId), { id: '', fromId, toId, data: stretch.cost });
      });
    },
  };
  const finder = aStar(graph as Graph<Junction, number>, {
    oriented: true,
    distance: (_from, _to, link) => link.data,
    heuristic: ({ data }) => (data === goal ? 0 : leastCost(data.id) * TIE_BREAK),
  });

  return (from, to) => {
    start.stretches = halves(from, start);
    goal.stretches = halves(to, goal);
    if (from.stretch === to.stretch) start.stretches.push(shortHop(from, start, to, goal));
    leastCost = leastCostTo(goal);
    const path = finder.find(start.id, goal.id).reverse();
    return path.flatMap(({ data: here }, index) => {
      const next = path[index + 1];
      return next ? legBetween(here, next.data) : [];
    });
  };
}
