import { LIVE, type NewRide, type Ride } from '@island-ride/core/rides';
import { millis, MINUTE } from '@island-ride/core/time';
import { useSeen } from '../../../api';
import { useDates, useText } from '../../../i18n';
import type { ActionButtonProps } from '../../../ui';
import { useOpenRides } from '../ride/useMyRides';
import { quoteText } from './text';

/** A pickup that is worked back from a tour or a ship moves a little with where it starts. */
const ABOUT_THE_SAME_TIME = 15 * MINUTE;

function clashes(ride: Ride, pickupAt: NewRide['pickupAt']): boolean {
  if (!pickupAt) return LIVE.includes(ride.status);
  if (!ride.pickupAt) return false;
  return Math.abs(millis(ride.pickupAt) - millis(pickupAt)) <= ABOUT_THE_SAME_TIME;
}

/** What to ask before a ride, when the rider already has one for that time. */
export function useSecondTaxiQuestion({
  pickupAt,
  replaces,
}: Pick<NewRide, 'pickupAt' | 'replaces'>): ActionButtonProps['confirm'] {
  const { anotherTaxi, alreadyBooked } = useText(quoteText);
  const dates = useDates();
  const { rides = [] } = useOpenRides();
  const [other] = rides
    .filter((ride) => ride.id !== replaces && clashes(ride, pickupAt))
    .sort((a, b) => millis(b.requestedAt) - millis(a.requestedAt));
  useSeen('/rides', other?.requestedAt);
  if (!other) return undefined;
  const message =
    pickupAt && other.pickupAt
      ? alreadyBooked(dates.dayAndTime(other.pickupAt))
      : anotherTaxi.message;
  return { ...anotherTaxi, message, kind: 'primary' };
}
