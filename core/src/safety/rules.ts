import type { Point } from '../places';
import type { Ride } from '../rides';
import { millis, MINUTE, type Moment } from '../time';
import type { Side, Whereabouts } from './schemas';

/** Police, fire and ambulance, on both islands. */
export const EMERGENCY_NUMBER = '911';

export const MAX_REPORTS_PER_RIDE = 5;

/** The two are still together while the fare is paid, and a driver can end a trip anywhere. */
const TOGETHER_AFTER_A_RIDE = 30 * MINUTE;

export function offersEmergency({ acceptedAt, endedAt }: Ride, now: Moment): boolean {
  return acceptedAt !== null && millis(now) - millis(endedAt ?? now) <= TOGETHER_AFTER_A_RIDE;
}

/** It takes two people, neither of whose data has been deleted. */
export function canReport({ acceptedAt, rider, driver }: Ride): boolean {
  return acceptedAt !== null && rider !== null && driver !== null;
}

/** The best that is known of where one side is. The taxi speaks only for someone who is in it. */
export function locateSide(ride: Ride, side: Side, phone?: Point | null): Whereabouts | null {
  const isInTaxi = side === 'driver' || ride.status === 'in_progress';
  const end = ride.status === 'completed' ? 'dropoff' : 'pickup';
  const from = (source: Whereabouts['source'], point?: Point | null): Whereabouts | null =>
    point ? { lat: point.lat, lon: point.lon, source } : null;
  return (
    from('phone', phone) ??
    from('taxi', isInTaxi ? ride.driverPosition : null) ??
    from(end, ride[end])
  );
}

/** To about 10 m, which is as many digits as are worth reading out. */
export function formatCoordinates({ lat, lon }: Point): string {
  return `${lat.toFixed(4)}, ${lon.toFixed(4)}`;
}
