import FlatQueue from 'flatqueue';
import type { Network } from './network';
import type { Junction } from './stretches';

const LANDMARKS = 16;

/** One-way rules are ignored, which can only make a cost too low. */
function measureFrom(landmark: Junction, { starts, links }: Network, costs: Float64Array): void {
  const queue = new FlatQueue<Junction>();
  costs.fill(Infinity)[landmark] = 0;
  for (let here: Junction | undefined = landmark; here !== undefined; here = queue.pop()) {
    for (let link = starts[here] ?? 0; link < (starts[here + 1] ?? 0); link++) {
      const next = links.target[link] ?? 0;
      const cost = (costs[here] ?? 0) + (links.cost[link] ?? 0);
      if (cost < (costs[next] ?? 0)) {
        costs[next] = cost;
        queue.push(next, cost);
      }
    }
  }
}

/** A row for each junction, with its cost from each landmark. Each is the remotest from the others. */
function costTable(network: Network): Float32Array {
  const { junctionCount, stretches } = network;
  const table = new Float32Array(junctionCount * LANDMARKS);
  const costs = new Float64Array(junctionCount);
  const fromNearest = new Float64Array(junctionCount).fill(Infinity);
  let remotest = stretches[0]?.from ?? 0;
  for (let landmark = 0; landmark < LANDMARKS; landmark++) {
    measureFrom(remotest, network, costs);
    let furthest = 0;
    for (let junction = 0; junction < junctionCount; junction++) {
      const cost = costs[junction] ?? 0;
      const nearest = Math.min(fromNearest[junction] ?? 0, cost);
      table[junction * LANDMARKS + landmark] = cost;
      fromNearest[junction] = nearest;
      if (nearest > furthest && nearest < Infinity) [remotest, furthest] = [junction, nearest];
    }
  }
  return table;
}

/** A goal lies between junctions, at some cost from each. */
type Goal = { junction: Junction; cost: number }[];

/**
 * Returns a way to tell the least that a drive to a goal can cost. A straight line is a poor guide
 * round a volcano, so this measures every junction from a few far-flung ones: no drive costs less
 * than the difference between its two ends' costs from the same landmark.
 */
export function measureLandmarks(network: Network): (goal: Goal) => (from: Junction) => number {
  const table = costTable(network);
  const costAt = (junction: Junction, landmark: number): number =>
    table[junction * LANDMARKS + landmark] ?? 0;

  return (goal) => {
    const goalCosts = Float64Array.from({ length: LANDMARKS }, (_, landmark) =>
      Math.min(...goal.map(({ junction, cost }) => costAt(junction, landmark) + cost)),
    );
    return (from) => {
      let least = 0;
      for (let landmark = 0; landmark < LANDMARKS; landmark++) {
        const difference = Math.abs((goalCosts[landmark] ?? 0) - costAt(from, landmark));
        if (difference > least) least = difference;
      }
      return least;
    };
  };
}
