import { LIVE, type NewRide } from '@island-ride/core/rides';
import { useText } from '../../../i18n';
import type { ActionButtonProps } from '../../../ui';
import { useOpenRides } from '../ride/useMyRides';
import { quoteText } from './text';

/** What to ask before a ride for now, when another is already live. */
export function useSecondTaxiQuestion({
  pickupAt,
  replaces,
}: Pick<NewRide, 'pickupAt' | 'replaces'>): ActionButtonProps['confirm'] {
  const { anotherTaxi } = useText(quoteText);
  const { rides = [] } = useOpenRides();
  const hasAnother = rides.some(({ id, status }) => id !== replaces && LIVE.includes(status));
  return hasAnother && !pickupAt ? { ...anotherTaxi, kind: 'primary' } : undefined;
}
