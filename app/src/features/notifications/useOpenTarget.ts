import type { Target } from '@island-ride/core/notifications';
import { useClient } from '../../api';
import { useNavigator } from '../../navigation';

const SCREEN_OF = { ride: 'Ride', tour: 'TourBooking', order: 'Order' } as const;

/** Opens the booking that a notification is about, and marks all of its news as read. */
export function useOpenTarget(): (target: Target) => void {
  const { api } = useClient();
  const navigator = useNavigator();
  return ({ targetType, targetId, prospective }) => {
    if (prospective) navigator.navigate('Tabs', { screen: 'Drive' }, { pop: true });
    else navigator.navigate(SCREEN_OF[targetType], { id: targetId });
    // Offline they simply stay unread.
    api.notifications.readAll({ targetId }).catch(() => undefined);
  };
}
