import type { Point } from '@island-ride/core/places';
import { untracked } from 'mobx';
import { useDriver } from '../drivers';
import { useReporter } from './reporting/reporter';

/**
 * For an observer, which each fix redraws while `isLive`. Until the phone has a fix, it is where
 * the server last heard from the driver.
 */
export function useMyPosition({ isLive = true } = {}): Point | null {
  const reporter = useReporter();
  const lastFix = isLive ? reporter.lastFix : untracked(() => reporter.lastFix);
  const { lastLat: lat = null, lastLon: lon = null } = useDriver().data ?? {};
  if (lastFix) return { lat: lastFix.lat, lon: lastFix.lon };
  return lat === null || lon === null ? null : { lat, lon };
}
