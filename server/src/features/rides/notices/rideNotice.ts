import type { Notice } from '../../notifications';
import type { RideRow } from '../tables';

export interface NamedDriver {
  id: string;
  fullName: string;
  vehicleMake: string;
  vehiclePlate: string;
}

export function rideNotice(
  ride: RideRow,
  userId: string | null,
  wording: Notice['wording'],
): Notice {
  return { userId, wording, targetType: 'ride', targetId: ride.id };
}
