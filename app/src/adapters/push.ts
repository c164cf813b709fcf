import { Target, URGENT_CHANNELS } from '@island-ride/core/notifications';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import type { Permission, Push } from '../ports';

/** Android 13 reports "denied" before it has ever asked. */
function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Permission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const push: Push | undefined = {
  async prepare(channelNames) {
    Notifications.setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
    });
    const { HIGH, MAX } = Notifications.AndroidImportance;
    for (const [channel, name] of Object.entries(channelNames)) {
      await Notifications.setNotificationChannelAsync(channel, {
        name,
        importance: URGENT_CHANNELS.includes(channel) ? MAX : HIGH,
        enableVibrate: true,
      });
    }
  },
  permission: async () => toPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () =>
    (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied',
  openSettings: () => Linking.openSettings(),
  // The project's id comes from `extra.eas.projectId`, which `eas init` writes.
  token: async () => (await Notifications.getExpoPushTokenAsync()).data,
  onTap(listener) {
    let lastOpened: string | undefined;
    function open(response: Notifications.NotificationResponse | null): void {
      const request = response?.notification.request;
      // The push that started the app can be reported both ways.
      if (!request || request.identifier === lastOpened) return;
      lastOpened = request.identifier;
      Notifications.clearLastNotificationResponse();
      if (Target.allows(request.content.data)) listener(request.content.data);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    open(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
  async dismissAll(about) {
    if (!about) return Notifications.dismissAllNotificationsAsync();
    for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
      // One that Android showed by itself comes back with no data, but with its tag in its name.
      const { content, identifier } = request;
      if (content.data?.targetId === about.targetId || identifier.includes(about.targetId))
        await Notifications.dismissNotificationAsync(identifier);
    }
  },
};
