import { type Drive, straightLineDrive } from '@island-ride/core/fares';
import { type Island, islandAt, ISLANDS, toPosition } from '@island-ride/core/places';
import type { Router } from '../../ports';
import { connectedNetwork, type Network } from './network';
import type { OsmWay } from './osmFile';
import { drivableRoads, type Road } from './roads';
import { createSearch } from './search';
import { createSnapper } from './snapping';
import { ruler } from './stretches';

/** A drive is approximate when more than this share of it is off the mapped roads. */
const MOST_OFF_ROAD = 0.1;

function routeOn(network: Network): Router['route'] {
  const snap = createSnapper(network.stretches);
  const search = createSearch(network);

  return (from, to): Drive => {
    const [joinAt, leaveAt] = [snap(from), snap(to)];
    const direct = straightLineDrive(from, to);
    const offRoadKm =
      straightLineDrive(from, joinAt.point).distanceKm +
      straightLineDrive(leaveAt.point, to).distanceKm;
    // Neighbours up the same unmapped lane do not drive down to the main road and back.
    if (direct.distanceKm <= offRoadKm) return direct;

    const line = [toPosition(from), toPosition(joinAt.point)];
    let distanceKm = offRoadKm;
    let hours = offRoadKm / direct.speedKmh;
    for (const leg of search(joinAt, leaveAt)) {
      const km = ruler.lineDistance(leg.line);
      distanceKm += km;
      hours += km / leg.speedKmh;
      line.push(...leg.line.slice(1));
    }
    line.push(toPosition(to));
    const approximate = offRoadKm > distanceKm * MOST_OFF_ROAD;
    return { distanceKm, speedKmh: distanceKm / hours, line, approximate };
  };
}

function islandOf({ nodes }: Road): Island | null {
  const onLand = nodes.find(islandAt);
  return onLand ? islandAt(onLand) : null;
}

/** Null when neither island has a road. An island without any keeps the straight-line estimate. */
export function createRoadRouter(ways: OsmWay[]): Router | null {
  const roads = ways.flatMap(drivableRoads);
  const islands = roads.map(islandOf);
  const routers = new Map<Island | null, Router['route']>();
  for (const island of ISLANDS) {
    const network = connectedNetwork(roads.filter((_, index) => islands[index] === island));
    if (network.stretches.length > 0) routers.set(island, routeOn(network));
  }
  if (routers.size === 0) return null;

  return {
    route(from, to) {
      const island = islandAt(from);
      const byRoad = island === islandAt(to) ? routers.get(island) : undefined;
      return (byRoad ?? straightLineDrive)(from, to);
    },
  };
}
