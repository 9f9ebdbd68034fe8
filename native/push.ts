import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import type { PushAdapter, PushListeners, PushPermission } from '@/types/adapters/push';

/** The server names this channel in every push. */
const ANDROID_CHANNEL_ID = 'alerts';

function toPushPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'blocked';
}

/** Android shows its permission dialog only after a channel exists. iOS ignores the call. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Card and account alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function reportTap(
  response: Notifications.NotificationResponse,
  onTap: PushListeners['onTap'],
): void {
  // Otherwise the next subscriber would receive the same tap again.
  Notifications.clearLastNotificationResponse();
  const { notificationId, path } = response.notification.request.content.data ?? {};
  if (typeof notificationId === 'string' && typeof path === 'string') {
    onTap({ notificationId, path });
  }
}

export const push: PushAdapter = {
  async getPermission() {
    return toPushPermission(await Notifications.getPermissionsAsync());
  },
  async requestPermission() {
    await createChannel();
    return toPushPermission(await Notifications.requestPermissionsAsync());
  },
  async getToken() {
    await createChannel();
    return (await Notifications.getExpoPushTokenAsync()).data;
  },
  openSettings: () => Linking.openSettings(),
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  subscribe({ onReceive, onTap }) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse, onTap);
    const subscriptions = [
      Notifications.addNotificationReceivedListener(() => onReceive()),
      Notifications.addNotificationResponseReceivedListener((response) =>
        reportTap(response, onTap),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
