import type { Line, Point } from '@island-ride/core/places';
import type { Graph, Link, Node } from 'ngraph.graph';
import { aStar } from 'ngraph.path';
import { measureLandmarks } from './landmarks';
import { type Network, stretchesAt } from './network';
import type { Road } from './roads';
import type { Spot } from './snapping';
import {
  costOf,
  type Junction,
  kmOf,
  leadsFrom,
  lineOf,
  otherEnd,
  type Stretch,
} from './stretches';

/**
 * A grid of streets has countless routes of nearly one length. This has the search follow only a
 * few, and what it finds is at worst 1% longer than the shortest.
 */
const TIE_BREAK = 1.01;

/** Somebody this close to a junction is at it, and not yet in the one-way street that leaves it. */
const AT_JUNCTION_KM = 0.005;

interface Leg {
  line: Line;
  speedKmh: number;
}

function partOfRoad(road: Road, from: Junction, to: Junction, nodes: Point[]): Stretch {
  const part = { from, to, road: { ...road, nodes }, first: 0, last: nodes.length - 1 };
  part.road.oneWay &&= kmOf(part) > AT_JUNCTION_KM;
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
    .map((end) => ({ id: '', fromId: end, toId: otherEnd(stretch, end), data: costOf(stretch) }));
}

/** The search reads a graph through two methods, so the network need not be held a second time. */
function asGraph(
  { starts, links }: Network,
  added: Stretch[],
  goal: Junction,
): Graph<null, number> {
  const addedLinks = added.flatMap(linksAlong);
  const goalNode = { id: goal, links: null, data: null };
  const getNode = (id: Node['id']): Node<null> =>
    id === goal ? goalNode : { id, links: null, data: null };

  const view: Pick<Graph<null, number>, 'getNode' | 'forEachLinkedNode'> = {
    getNode,
    forEachLinkedNode(fromId, visit) {
      const here = Number(fromId);
      for (let link = starts[here] ?? 0; link < (starts[here + 1] ?? 0); link++) {
        if (!links.leadsOut[link]) continue;
        const toId = links.target[link] ?? 0;
        visit(getNode(toId), { id: '', fromId, toId, data: links.cost[link] ?? 0 });
      }
      for (const link of addedLinks) if (link.fromId === here) visit(getNode(link.toId), link);
    },
  };
  return view as Graph<null, number>;
}

function legBetween(here: Junction, next: Junction, stretches: Stretch[]): Leg {
  const shortest = stretches
    .filter((stretch) => leadsFrom(stretch, here) && otherEnd(stretch, here) === next)
    .reduce((best, stretch) => (costOf(stretch) < costOf(best) ? stretch : best));
  const line = lineOf(shortest);
  return { line: shortest.from === here ? line : line.reverse(), speedKmh: shortest.road.speedKmh };
}

/** Finds the shortest way between two spots, not the quickest: riders pay by the kilometre. */
export function createSearch(network: Network): (from: Spot, to: Spot) => Leg[] {
  const [start, goal] = [network.junctionCount, network.junctionCount + 1];
  const leastCostTo = measureLandmarks(network);

  return (from, to) => {
    const arrivals = halves(to, goal);
    const added = [...halves(from, start), ...arrivals];
    if (from.stretch === to.stretch) added.push(shortHop(from, start, to, goal));

    const leastCost = leastCostTo(goal, arrivals);
    const finder = aStar(asGraph(network, added, goal), {
      oriented: true,
      distance: (_from, _to, link) => link.data,
      heuristic: ({ id }) => (Number(id) < start ? leastCost(Number(id)) * TIE_BREAK : 0),
    });
    const path = finder
      .find(start, goal)
      .map(({ id }) => Number(id))
      .reverse();
    return path
      .slice(0, -1)
      .map((here, step) =>
        legBetween(here, path[step + 1] ?? goal, stretchesAt(network, here).concat(added)),
      );
  };
}
