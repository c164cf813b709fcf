import { area } from '@turf/area';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { exceeds, times } from '../money';
import { type Point, toPosition } from '../places';
import { islandTime, type Moment } from '../time';
import { fareTotal } from './formula';
import type { FareLine } from './schemas';
import { amountFrom, outlineOf, pairOf, type Tariff, type Zone } from './tariff';

interface Trip {
  pickup: Point;
  dropoff: Point;
  passengers: number;
  pickupAt: Moment;
}

/** The lines of a trip's fixed fare, or null where the formula applies. */
export type FixedFares = (trip: Trip) => FareLine[] | null;

function isNight({ nightFrom, nightUntil }: Tariff, at: Moment): boolean {
  const time = islandTime(at);
  return nightFrom <= nightUntil
    ? time >= nightFrom && time < nightUntil
    : time >= nightFrom || time < nightUntil;
}

function withSurcharges(tariff: Tariff, trip: Trip, betweenZones: FareLine): FareLine[] {
  const { perExtraPassenger: rate, nightPercent } = tariff;
  const lines = [betweenZones];
  const extra = trip.passengers - tariff.includedPassengers;
  if (extra > 0)
    lines.push({ kind: 'passengers', quantity: extra, rate, amount: times(rate, extra) });
  if (isNight(tariff, trip.pickupAt)) {
    const amount = times(fareTotal(lines), `${nightPercent}e-2`);
    lines.push({ kind: 'night', quantity: nightPercent, amount });
  }
  return lines.filter(({ amount }) => exceeds(amount, '0'));
}

/** Readies a tariff for pricing many trips. */
export function fixedFares(tariff: Tariff): FixedFares {
  if (!tariff.active) return () => null;

  const fares = new Map(tariff.fares.map((fare) => [pairOf(fare), fare]));
  const smallestFirst = tariff.zones
    .map((zone) => ({ zone, outline: outlineOf(zone) }))
    .sort((a, b) => area(a.outline) - area(b.outline));
  const zoneAt = (point: Point): Zone | undefined =>
    smallestFirst.find(({ outline }) => booleanPointInPolygon(toPosition(point), outline))?.zone;

  return (trip) => {
    const [from, to] = [zoneAt(trip.pickup), zoneAt(trip.dropoff)];
    const fare = from && to && fares.get(pairOf({ from: from.id, to: to.id }));
    if (!fare) return null;
    const zones = from === to ? [from.name] : [from.name, to.name];
    return withSurcharges(tariff, trip, {
      kind: 'zones',
      zones,
      amount: amountFrom(fare, from.id),
    });
  };
}
