import Big from 'big.js';
import { exceeds, minus, type Money } from '../money';
import { fareTotal, meteredFare } from './formula';
import type { FareBasis, FareLine, Quote } from './schemas';

const CAP_FACTOR = '1.25';

export interface FinalFare {
  fareFinal: Money;
  fareBasis: FareBasis;
  fareLines: FareLine[];
}

/** The most that a ride can cost. */
function fareCap(estimate: Money): Money {
  return Big(estimate).times(CAP_FACTOR).toFixed(2, Big.roundDown);
}

/** `trackedKm` is null where the track is too poor to charge by. */
export function finalFare(
  { fareEstimate, fareLines, meter }: Pick<Quote, 'fareEstimate' | 'fareLines' | 'meter'>,
  trackedKm: number | null,
): FinalFare {
  if (!meter) return { fareFinal: fareEstimate, fareBasis: 'fixed', fareLines };
  if (trackedKm === null) return { fareFinal: fareEstimate, fareBasis: 'estimated', fareLines };

  const lines = meteredFare(meter, trackedKm);
  const total = fareTotal(lines);
  const cap = fareCap(fareEstimate);
  if (!exceeds(total, cap)) return { fareFinal: total, fareBasis: 'tracked', fareLines: lines };
  return {
    fareFinal: cap,
    fareBasis: 'capped',
    fareLines: [...lines, { kind: 'cap', amount: minus(cap, total) }],
  };
}
