import type { accountRefusals } from '../accounts';
import type { closureRefusals } from '../closures';
import type { driverRefusals } from '../drivers';
import type { fareRefusals } from '../fares';
import type { journeyRefusals } from '../journeys';
import type { operatorRefusals } from '../operator';
import type { photoRefusals } from '../photos';
import type { placeRefusals } from '../places';
import type { privacyRefusals } from '../privacy';
import { Refusal, type refusals } from '../protocol';
import type { rideRefusals } from '../rides';
import type { safetyRefusals } from '../safety';
import type { storeRefusals } from '../store';
import type { tourRefusals } from '../tours';

export type RefusalCode = keyof (typeof refusals &
  typeof accountRefusals &
  typeof closureRefusals &
  typeof driverRefusals &
  typeof fareRefusals &
  typeof journeyRefusals &
  typeof operatorRefusals &
  typeof photoRefusals &
  typeof placeRefusals &
  typeof privacyRefusals &
  typeof rideRefusals &
  typeof safetyRefusals &
  typeof storeRefusals &
  typeof tourRefusals);

export function isRefusal<Code extends RefusalCode>(
  error: unknown,
  ...codes: Code[]
): error is Refusal & { code: Code } {
  return error instanceof Refusal && codes.some((code) => code === error.code);
}
