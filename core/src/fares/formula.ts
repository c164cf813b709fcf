import { exceeds, minus, type Money, sum, times } from '../money';
import { shownFigures } from './routing';
import type { FareLine, Meter } from './schemas';

export function fareTotal(lines: readonly FareLine[]): Money {
  return sum(lines.map((line) => line.amount));
}

/** Only the distance line can hold part of a cent, so rounding it rounds the fare exactly once. */
export function meteredFare(meter: Meter, drivenKm: number): FareLine[] {
  const { distanceKm, durationMin } = shownFigures({
    distanceKm: drivenKm,
    speedKmh: meter.speedKmh,
  });
  const lines: FareLine[] = [
    { kind: 'base', amount: meter.base },
    {
      kind: 'distance',
      quantity: distanceKm,
      rate: meter.perKm,
      amount: times(meter.perKm, distanceKm),
    },
    {
      kind: 'time',
      quantity: durationMin,
      rate: meter.perMin,
      amount: times(meter.perMin, durationMin),
    },
  ];
  const metered = fareTotal(lines);
  if (exceeds(meter.minimum, metered)) {
    lines.push({ kind: 'minimum', rate: meter.minimum, amount: minus(meter.minimum, metered) });
  }
  if (meter.atAirport) lines.push({ kind: 'airport', amount: meter.airportSurcharge });
  return lines;
}
