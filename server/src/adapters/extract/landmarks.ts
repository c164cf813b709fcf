import FlatQueue from 'flatqueue';
import { type Links, linksOf } from './links';
import { costOf, type Junction, otherEnd } from './network';

const LANDMARKS = 16;

function costsFrom(landmark: number, { starts, targets, costs }: Links): Float64Array {
  const least = new Float64Array(starts.length - 1).fill(Infinity);
  const queue = new FlatQueue<number>();
  least[landmark] = 0;
  for (let here: number | undefined = landmark; here !== undefined; here = queue.pop()) {
    for (let link = starts[here] ?? 0; link < (starts[here + 1] ?? 0); link++) {
      const next = targets[link] ?? 0;
      const cost = (least[here] ?? 0) + (costs[link] ?? 0);
      if (cost < (least[next] ?? 0)) {
        least[next] = cost;
        queue.push(next, cost);
      }
    }
  }
  return least;
}

/** A row for each junction, with its cost from each landmark. Each is the remotest from the others. */
function costTable(junctions: Junction[]): Float32Array {
  // One-way rules are ignored, which can only make a cost too low.
  const links = linksOf(junctions, () => true);
  const table = new Float32Array(junctions.length * LANDMARKS);
  const fromNearest = new Float64Array(junctions.length).fill(Infinity);
  let remotest = 0;
  for (let landmark = 0; landmark < LANDMARKS; landmark++) {
    const costs = costsFrom(remotest, links);
    let furthest = 0;
    for (let id = 0; id < costs.length; id++) {
      const cost = costs[id] ?? 0;
      const nearest = Math.min(fromNearest[id] ?? 0, cost);
      table[id * LANDMARKS + landmark] = cost;
      fromNearest[id] = nearest;
      if (nearest > furthest) [remotest, furthest] = [id, nearest];
    }
  }
  return table;
}

/**
 * Returns a way to tell the least that a drive to a goal can cost. A straight line is a poor guide
 * round a volcano, so this measures every junction from a few far-flung ones: no drive costs less
 * than the difference between its two ends' costs from the same landmark.
 */
export function measureLandmarks(
  junctions: Junction[],
): (goal: Junction) => (junctionId: number) => number {
  const table = costTable(junctions);
  const costAt = (id: number, landmark: number): number => table[id * LANDMARKS + landmark] ?? 0;

  return (goal) => {
    const goalCosts = Array.from({ length: LANDMARKS }, (_, landmark) =>
      Math.min(
        ...goal.stretches.map((way) => costAt(otherEnd(way, goal).id, landmark) + costOf(way)),
      ),
    );
    return (id) => {
      let least = 0;
      for (let landmark = 0; landmark < LANDMARKS; landmark++) {
        least = Math.max(least, Math.abs((goalCosts[landmark] ?? 0) - costAt(id, landmark)));
      }
      return least;
    };
  };
}
