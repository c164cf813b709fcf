import { shownFigures } from '@island-ride/core/fares';
import { refusals } from '@island-ride/core/protocol';
import type { Leg, Ride } from '@island-ride/core/rides';
import type { Router } from '../../ports';

export function currentLeg(router: Router, { status, pickup, dropoff, driverPosition }: Ride): Leg {
  if (!pickup || !dropoff) throw refusals.NOT_FOUND();
  const drive = router.route(driverPosition ?? pickup, status === 'accepted' ? pickup : dropoff);
  return { line: drive.line, ...shownFigures(drive) };
}
