import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useRead, useUser } from '../../api';
import { useText } from '../../i18n';
import { useNavigator } from '../../navigation';
import { IconButton } from '../../ui';
import { notificationsText } from './text';

export function NotificationsButton(): ReactNode {
  const navigator = useNavigator();
  const text = useText(notificationsText);
  const isSignedIn = useUser() !== null;
  const unread = useRead('notifications.unread', undefined, { enabled: isSignedIn, steady: true });
  return (
    isSignedIn && (
      <IconButton
        icon={Bell}
        label={text.title}
        count={unread.data?.count}
        onPress={() => navigator.navigate('Notifications')}
      />
    )
  );
}
