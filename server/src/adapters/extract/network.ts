import type { Road } from './roads';
import {
  costOf,
  cutAtJunctions,
  type Junction,
  kmOf,
  leadsFrom,
  leadsTo,
  otherEnd,
  type Stretch,
} from './stretches';

/**
 * A link is a stretch as seen from one of its ends. Links are kept in flat arrays, which are smaller
 * and far faster to search than objects: a junction's run from its start up to the next junction's.
 */
export interface Network {
  junctionCount: number;
  stretches: Stretch[];
  starts: Uint32Array;
  links: {
    stretch: Uint32Array;
    target: Uint32Array;
    cost: Float32Array;
    leadsOut: Uint8Array;
    leadsIn: Uint8Array;
  };
}

function networkOf(stretches: Stretch[]): Network {
  const junctionCount = stretches.reduce(
    (count, { from, to }) => Math.max(count, from + 1, to + 1),
    0,
  );
  const starts = new Uint32Array(junctionCount + 1);
  for (const { from, to } of stretches) {
    for (const end of [from, to]) starts[end] = (starts[end] ?? 0) + 1;
  }
  // Each start begins at the end of its run, and steps back as the run is filled.
  let total = 0;
  starts.set(starts.map((count) => (total += count)));

  const links = {
    stretch: new Uint32Array(total),
    target: new Uint32Array(total),
    cost: new Float32Array(total),
    leadsOut: new Uint8Array(total),
    leadsIn: new Uint8Array(total),
  };
  stretches.forEach((stretch, index) => {
    const cost = costOf(stretch);
    for (const end of [stretch.from, stretch.to]) {
      const link = (starts[end] = (starts[end] ?? 0) - 1);
      links.stretch[link] = index;
      links.target[link] = otherEnd(stretch, end);
      links.cost[link] = cost;
      links.leadsOut[link] = Number(leadsFrom(stretch, end));
      links.leadsIn[link] = Number(leadsTo(stretch, end));
    }
  });
  return { junctionCount, stretches, starts, links };
}

export function stretchesAt({ stretches, starts, links }: Network, junction: Junction): Stretch[] {
  const found: Stretch[] = [];
  for (let link = starts[junction] ?? 0; link < (starts[junction + 1] ?? 0); link++) {
    const stretch = stretches[links.stretch[link] ?? 0];
    if (stretch) found.push(stretch);
  }
  return found;
}

/** Names each junction's piece by one of its junctions. Within a piece, a car can get anywhere. */
function findPieces(network: Network): Int32Array {
  const pieces = new Int32Array(network.junctionCount).fill(-1);

  function reach(
    start: Junction,
    leads: typeof leadsFrom,
    admits: (next: Junction) => boolean,
  ): Set<Junction> {
    const reached = new Set([start]);
    for (const junction of reached) {
      for (const stretch of stretchesAt(network, junction)) {
        const next = otherEnd(stretch, junction);
        if (leads(stretch, junction) && admits(next)) reached.add(next);
      }
    }
    return reached;
  }

  for (const start of pieces.keys()) {
    if (pieces[start] !== -1) continue;
    const ahead = reach(start, leadsFrom, (next) => pieces[next] === -1);
    for (const junction of reach(start, leadsTo, (next) => ahead.has(next)))
      pieces[junction] = start;
  }
  return pieces;
}

/** The longest piece of the roads, so that a route between any two of its points always exists. */
export function connectedNetwork(roads: Road[]): Network {
  const whole = networkOf(cutAtJunctions(roads));
  const pieces = findPieces(whole);
  const inPieces = whole.stretches.filter(({ from, to }) => pieces[from] === pieces[to]);

  const lengths = new Float64Array(whole.junctionCount);
  for (const stretch of inPieces) {
    const piece = pieces[stretch.from] ?? 0;
    lengths[piece] = (lengths[piece] ?? 0) + kmOf(stretch);
  }
  const longest = lengths.indexOf(lengths.reduce((a, b) => Math.max(a, b), 0));
  return networkOf(inPieces.filter(({ from }) => pieces[from] === longest));
}
