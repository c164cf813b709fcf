import { useUser } from '../../api';
import { useDriver } from '../drivers';

/** An approved operator may drive too, and a driver who is suspended can finish the trip in hand. */
export function useMayDrive(): boolean {
  const driver = useDriver().data;
  return useUser()?.role === 'driver' || driver?.approved === true || Boolean(driver?.rideId);
}
