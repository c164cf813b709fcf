import FlatQueue from 'flatqueue';
import type { Network } from './network';
import { costOf, type Junction, leadsFrom, leadsTo, otherEnd, type Stretch } from './stretches';

const LANDMARKS = 16;

/** A junction's row has two columns for each landmark: the cost from it, then the cost to it. */
const COLUMNS = 2 * LANDMARKS;

function measure(
  landmark: Junction,
  { starts, links }: Network,
  usable: Uint8Array,
  costs: Float64Array,
): void {
  const queue = new FlatQueue<Junction>();
  costs.fill(Infinity)[landmark] = 0;
  for (let here: Junction | undefined = landmark; here !== undefined; here = queue.pop()) {
    for (let link = starts[here] ?? 0; link < (starts[here + 1] ?? 0); link++) {
      const next = links.target[link] ?? 0;
      const cost = (costs[here] ?? 0) + (links.cost[link] ?? 0);
      if (usable[link] && cost < (costs[next] ?? 0)) {
        costs[next] = cost;
        queue.push(next, cost);
      }
    }
  }
}

/** Each landmark is the junction that is remotest from those before it. */
function costTable(network: Network): Float32Array {
  const { junctionCount, stretches, links } = network;
  const table = new Float32Array(junctionCount * COLUMNS);
  const [out, back] = [new Float64Array(junctionCount), new Float64Array(junctionCount)];
  const fromNearest = new Float64Array(junctionCount).fill(Infinity);
  let remotest = stretches[0]?.from ?? 0;
  for (let column = 0; column < COLUMNS; column += 2) {
    measure(remotest, network, links.leadsOut, out);
    measure(remotest, network, links.leadsIn, back);
    let furthest = 0;
    for (let junction = 0; junction < junctionCount; junction++) {
      const nearest = Math.min(fromNearest[junction] ?? 0, out[junction] ?? 0);
      table[junction * COLUMNS + column] = out[junction] ?? 0;
      table[junction * COLUMNS + column + 1] = back[junction] ?? 0;
      fromNearest[junction] = nearest;
      if (nearest > furthest && nearest < Infinity) [remotest, furthest] = [junction, nearest];
    }
  }
  return table;
}

/**
 * Returns a way to tell the least that a drive can cost to a goal, which `sides` join to the network.
 * A straight line is a poor guide round a volcano, so this measures every junction against a few
 * far-flung ones: no drive costs less than it takes a car further from a landmark, or nearer to one.
 */
export function measureLandmarks(
  network: Network,
): (goal: Junction, sides: Stretch[]) => (from: Junction) => number {
  const table = costTable(network);
  const costAt = (junction: Junction, column: number): number =>
    table[junction * COLUMNS + column] ?? 0;

  return (goal, sides) => {
    const goalRow = Float64Array.from({ length: COLUMNS }, (_, column) => {
      const usable = sides.filter((side) => (column % 2 === 0 ? leadsTo : leadsFrom)(side, goal));
      return Math.min(...usable.map((side) => costAt(otherEnd(side, goal), column) + costOf(side)));
    });
    return (from) => {
      let least = 0;
      for (let column = 0; column < COLUMNS; column += 2) {
        const further = (goalRow[column] ?? 0) - costAt(from, column);
        const nearer = costAt(from, column + 1) - (goalRow[column + 1] ?? 0);
        if (further > least) least = further;
        if (nearer > least) least = nearer;
      }
      return least;
    };
  };
}
