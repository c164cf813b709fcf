import FlatQueue from 'flatqueue';
import { type Junction, otherEnd } from './network';

const LANDMARKS = 16;

/** One-way rules are ignored, which can only make a cost too low. */
function costsFrom(landmark: Junction, junctionCount: number): Float64Array {
  const costs = new Float64Array(junctionCount).fill(Infinity);
  const queue = new FlatQueue<Junction>();
  costs[landmark.id] = 0;
  for (let here: Junction | undefined = landmark; here; here = queue.pop()) {
    for (const stretch of here.stretches) {
      const next = otherEnd(stretch, here);
      const cost = (costs[here.id] ?? 0) + stretch.cost;
      if (cost < (costs[next.id] ?? 0)) {
        costs[next.id] = cost;
        queue.push(next, cost);
      }
    }
  }
  return costs;
}

/**
 * Returns a way to tell the least that a drive to a goal can cost. A straight line is a poor guide
 * round a volcano, so this measures every junction from a few far-flung ones: no drive costs less
 * than the difference between its two ends' costs from the same landmark.
 */
export function measureLandmarks(
  junctions: Junction[],
): (goal: Junction) => (junctionId: number) => number {
  const table = new Float32Array(junctions.length * LANDMARKS);
  const costOf = (id: number, landmark: number): number => table[id * LANDMARKS + landmark] ?? 0;

  const fromNearest = new Float64Array(junctions.length).fill(Infinity);
  let remotest = junctions[0];
  for (let landmark = 0; remotest && landmark < LANDMARKS; landmark++) {
    costsFrom(remotest, junctions.length).forEach((cost, id) => {
      table[id * LANDMARKS + landmark] = cost;
      fromNearest[id] = Math.min(fromNearest[id] ?? 0, cost);
    });
    remotest = junctions[fromNearest.indexOf(fromNearest.reduce((a, b) => Math.max(a, b)))];
  }

  return (goal) => {
    const goalCosts = Array.from({ length: LANDMARKS }, (_, landmark) =>
      Math.min(...goal.stretches.map((way) => costOf(otherEnd(way, goal).id, landmark) + way.cost)),
    );
    return (id) => {
      let least = 0;
      for (let landmark = 0; landmark < LANDMARKS; landmark++) {
        least = Math.max(least, Math.abs((goalCosts[landmark] ?? 0) - costOf(id, landmark)));
      }
      return least;
    };
  };
}
