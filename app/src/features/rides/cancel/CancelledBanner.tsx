import type { Ride } from '@island-ride/core/rides';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { useUser } from '../../../api';
import { useText } from '../../../i18n';
import { Banner } from '../../../ui';
import { partyTo } from '../ride/useRide';
import { cancelText } from './text';

/** Who cancelled a ride, and why. A listed reason is translated; a typed one shows as typed. */
export function CancelledBanner({ ride }: { ride: Ride }): ReactNode {
  const text = useText(cancelText);
  const isOwnDoing = ride.endedBy === partyTo(ride, useUser());
  if (ride.status !== 'cancelled') return null;
  const who = isOwnDoing ? text.byYou : text.by[ride.endedBy ?? 'operator'];
  const [, why = ride.cancelReason] =
    Object.entries(text.reasons).find(([listed]) => listed === ride.cancelReason) ?? [];
  return (
    <Banner
      tone={isOwnDoing ? 'muted' : 'warning'}
      icon={CircleX}
      message={why ? `${who}\n${why}` : who}
    />
  );
}
