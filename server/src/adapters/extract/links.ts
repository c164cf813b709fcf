import { costOf, type Junction, otherEnd, type Stretch } from './network';

/**
 * Which junction leads to which, in flat arrays that a search reads far faster than it follows
 * objects. Junction `id` has the links from `starts[id]` up to `starts[id + 1]`.
 */
export interface Links {
  starts: Uint32Array;
  targets: Uint32Array;
  costs: Float32Array;
}

export function linksOf(
  junctions: Junction[],
  isUsable: (stretch: Stretch, from: Junction) => boolean,
): Links {
  const most = junctions.reduce((count, { stretches }) => count + stretches.length, 0);
  const starts = new Uint32Array(junctions.length + 1);
  const targets = new Uint32Array(most);
  const costs = new Float32Array(most);
  let link = 0;
  for (const junction of junctions) {
    for (const stretch of junction.stretches) {
      if (!isUsable(stretch, junction)) continue;
      targets[link] = otherEnd(stretch, junction).id;
      costs[link++] = costOf(stretch);
    }
    starts[junction.id + 1] = link;
  }
  return { starts, targets, costs };
}
