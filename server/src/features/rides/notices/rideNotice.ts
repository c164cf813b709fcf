import type { Notice, Wording } from '../../notifications';
import type { RideRow } from '../tables';

export interface NamedDriver {
  id: string;
  fullName: string;
  vehicleMake: string;
  vehiclePlate: string;
}

export function rideNotice(ride: RideRow, userId: string | null, wording: Wording): Notice {
  return { userId, wording, targetType: 'ride', targetId: ride.id };
}
