import type { OsmNode, OsmWay, Tags } from './osmFile';

/** A length of road that a taxi may drive. */
export interface Road {
  /** In the direction of travel, if it is one-way. */
  nodes: OsmNode[];
  oneWay: boolean;
  speedKmh: number;
  /** Meant for those who start or end their trip on it, as a car park is. */
  forAccessOnly: boolean;
}

/** What traffic makes on the islands' roads where no limit is mapped. Other classes are not driven. */
const CLASS_SPEEDS_KMH = new Map([
  ['motorway', 65],
  ['trunk', 50],
  ['primary', 45],
  ['secondary', 40],
  ['tertiary', 35],
  ['unclassified', 30],
  ['road', 30],
  ['residential', 25],
  ['service', 15],
  ['living_street', 10],
]);

const KM_IN_A_MILE = 1.609344;

/** The most particular tag that is present decides. */
const ACCESS_KEYS = ['taxi', 'psv', 'motorcar', 'motor_vehicle', 'vehicle', 'access'];
const OPEN = /\b(yes|permissive|designated|public|unknown)\b/;
const FOR_ACCESS_ONLY = /\b(destination|customers)\b/;
const STOPS_CARS =
  /^(block|bollard|chain|cycle_barrier|debris|jersey_barrier|kissing_gate|stile|turnstile)$/;

function accessOf(tags: Tags): string | undefined {
  return ACCESS_KEYS.map((key) => tags[key]).find(Boolean);
}

function admitsTaxis(access: string): boolean {
  return OPEN.test(access) || FOR_ACCESS_ONLY.test(access);
}

function isPassable({ tags }: OsmNode): boolean {
  if (!tags?.barrier) return true;
  const isShut = STOPS_CARS.test(tags.barrier) || tags.locked === 'yes';
  return admitsTaxis(accessOf(tags) ?? (isShut ? 'no' : 'yes'));
}

function speedLimitKmh({ maxspeed = '' }: Tags): number | undefined {
  const [, figure, unit] = /^([1-9]\d*(?:\.\d+)?) ?(mph)?/.exec(maxspeed) ?? [];
  return figure ? Number(figure) * (unit ? KM_IN_A_MILE : 1) : undefined;
}

function directionOf({ oneway, junction, highway }: Tags): 'both' | 'forward' | 'backward' {
  if (oneway === '-1' || oneway === 'reverse') return 'backward';
  if (oneway) return ['yes', 'true', '1'].includes(oneway) ? 'forward' : 'both';
  const isImplied = junction === 'roundabout' || junction === 'circular' || highway === 'motorway';
  return isImplied ? 'forward' : 'both';
}

/** None for a way that is closed to taxis, and several where barriers or the extract's edge cut it. */
export function drivableRoads({ tags, nodes }: OsmWay): Road[] {
  const classSpeed = CLASS_SPEEDS_KMH.get(tags.highway?.replace(/_link$/, '') ?? '');
  const access = accessOf(tags) ?? 'yes';
  if (!classSpeed || tags.area === 'yes' || !admitsTaxis(access)) return [];

  const direction = directionOf(tags);
  const runs: OsmNode[][] = [[]];
  for (const node of direction === 'backward' ? nodes.toReversed() : nodes) {
    if (node && isPassable(node)) runs.at(-1)?.push(node);
    else runs.push([]);
  }
  return runs
    .filter((run) => run.length > 1)
    .map((run) => ({
      // A copy sheds the spare room that `push` leaves.
      nodes: run.slice(),
      oneWay: direction !== 'both',
      speedKmh: speedLimitKmh(tags) ?? classSpeed,
      forAccessOnly: tags.highway === 'service' || !OPEN.test(access),
    }));
}
