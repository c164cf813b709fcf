import { type Point, toPosition } from '@island-ride/core/places';
import Flatbush from 'flatbush';
import { lineOf, ruler, type Stretch } from './stretches';

/** The point on the roads that is nearest to somewhere. */
export interface Spot {
  stretch: Stretch;
  point: Point;
  /** The index of the road's last node before the point. */
  after: number;
  /** How far it lies from that node towards the next, from 0 to 1. */
  share: number;
  awayKm: number;
}

function spotOn(stretch: Stretch, near: Point): Spot {
  const { point, index, t, dist } = ruler.pointOnLine(lineOf(stretch), toPosition(near));
  const [lon, lat] = point;
  return { stretch, point: { lat, lon }, after: stretch.first + index, share: t, awayKm: dist };
}

export function createSnapper(stretches: Stretch[]): (point: Point) => Spot {
  const boxes = new Flatbush(stretches.length);
  for (const stretch of stretches) {
    const line = lineOf(stretch);
    const lons = line.map(([lon]) => lon);
    const lats = line.map(([, lat]) => lat);
    boxes.add(Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats));
  }
  boxes.finish();

  return (point) => {
    const nearestOf = (found: number[]): Spot =>
      found
        .flatMap((index) => stretches[index] ?? [])
        .map((stretch) => spotOn(stretch, point))
        .reduce((best, spot) => (spot.awayKm < best.awayKm ? spot : best));

    // The nearest box need not hold the nearest road, but it tells how far to look.
    const nearby = boxes.neighbors(point.lon, point.lat, 4);
    const reach = ruler.bufferPoint(toPosition(point), nearestOf(nearby).awayKm);
    return nearestOf([...nearby, ...boxes.search(...reach)]);
  };
}
