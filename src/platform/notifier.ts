import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import type { Notifier, Permission } from './notifier.types';

const channelId = 'reminders';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android shows no permission prompt, and no notification, until the channel exists. */
const openChannel = (): Promise<unknown> =>
  Notifications.setNotificationChannelAsync(channelId, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });

function permissionOf({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): Permission {
  return granted ? 'granted' : canAskAgain ? 'unasked' : 'denied';
}

export const notifier: Notifier = {
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await openChannel();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },

  openSettings: () => Linking.openSettings(),

  async schedule(when, title, body, { id, route }) {
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { route } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: when, channelId },
    });
  },

  scheduledIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async send(userId, { kind, title, body, route }) {
    console.info(`Notification "${kind}" for user ${userId}`);
    if ((await notifier.permission()) !== 'granted') return;
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { route } },
      trigger: { channelId },
    });
  },

  onOpen(open) {
    function follow(response: Notifications.NotificationResponse | null): void {
      const route = response?.notification.request.content.data?.route;
      if (typeof route !== 'string') return;
      Notifications.clearLastNotificationResponse();
      open(route);
    }
    follow(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(follow);
    return () => taps.remove();
  },
};
