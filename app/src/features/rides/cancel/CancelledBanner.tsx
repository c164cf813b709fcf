import type { Ride } from '@island-ride/core/rides';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { useUser } from '../../../api';
import { useText } from '../../../i18n';
import { Banner } from '../../../ui';
import { partyTo } from '../ride/useRide';
import { cancelText } from './text';

/** A listed reason is translated; a typed one shows as typed. */
export function useCancelReason({ cancelReason }: Ride): string | null {
  const reasons = Object.entries(useText(cancelText).reasons);
  return reasons.find(([listed]) => listed === cancelReason)?.[1] ?? cancelReason;
}

/** Who cancelled a ride, or that the office completed it, and why. */
export function CancelledBanner({ ride }: { ride: Ride }): ReactNode {
  const text = useText(cancelText);
  const why = useCancelReason(ride);
  const isOwnDoing = ride.endedBy === partyTo(ride, useUser());
  if (ride.status === 'completed' && ride.endedBy === 'operator')
    return <Banner tone="muted" message={[text.settled, why].filter(Boolean).join('\n')} />;
  if (ride.status !== 'cancelled') return null;
  const who = isOwnDoing ? text.byYou : text.by[ride.endedBy ?? 'operator'];
  return (
    <Banner
      tone={isOwnDoing ? 'muted' : 'warning'}
      icon={CircleX}
      message={why ? `${who}\n${why}` : who}
    />
  );
}
