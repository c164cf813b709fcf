import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useClient } from '../../api';

/** What someone watched happen to a booking is not news, so it does not add to the bell's count. */
export function useNewsSeen(booking: {
  id: string;
  status: string;
  paymentState: string;
  version?: number;
}): void {
  const { api } = useClient();
  const isFocused = useIsFocused();
  const { id, status, paymentState, version } = booking;
  useEffect(() => {
    // Offline, it simply stays unread.
    if (isFocused) api.notifications.readAll({ targetId: id }).catch(() => undefined);
  }, [api, isFocused, id, status, paymentState, version]);
}
