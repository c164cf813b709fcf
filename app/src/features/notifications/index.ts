import type { Feature } from '../../navigation';
import { NotificationsScreen } from './NotificationsScreen';
import { PushWatcher } from './PushWatcher';

export { NotificationsButton } from './NotificationsButton';
export { PushBanner } from './PushBanner';
export { usePushes } from './pushes';
export { useNewsSeen } from './useNewsSeen';

declare module '../../navigation/feature' {
  interface Screens {
    Notifications: undefined;
  }
}

export const notifications: Feature = {
  screens: {
    Notifications: { component: NotificationsScreen, path: 'notifications', audience: 'account' },
  },
  Watcher: PushWatcher,
};
