import type { Point } from '@island-ride/core/places';
import { useDriver } from '../drivers';
import { useReporter } from './reporting/reporter';

/** For an observer. Until the phone has a fix, it is where the server last heard from the driver. */
export function useMyPosition(): Point | null {
  const { lastFix } = useReporter();
  const { lastLat: lat = null, lastLon: lon = null } = useDriver().data ?? {};
  if (lastFix) return { lat: lastFix.lat, lon: lastFix.lon };
  return lat === null || lon === null ? null : { lat, lon };
}
