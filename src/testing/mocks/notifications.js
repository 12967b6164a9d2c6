// Keeps what is scheduled, so that a test can read it back. Permission starts as granted.
const { randomUUID } = require('node:crypto');

const scheduled = new Map();
const granted = async () => ({ status: 'granted', granted: true, canAskAgain: true, expires: 'never' });
const listen = () => jest.fn(() => ({ remove() {} }));

module.exports = {
  __esModule: true,
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/build/NotificationPermissions.types'),
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  getPermissionsAsync: jest.fn(granted),
  requestPermissionsAsync: jest.fn(granted),
  getExpoPushTokenAsync: jest.fn(async () => ({ type: 'expo', data: 'ExponentPushToken[stand-in]' })),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  scheduleNotificationAsync: jest.fn(async ({ identifier = randomUUID(), ...request }) => {
    scheduled.set(identifier, { identifier, ...request });
    return identifier;
  }),
  getAllScheduledNotificationsAsync: jest.fn(async () => [...scheduled.values()]),
  cancelScheduledNotificationAsync: jest.fn(async (identifier) => void scheduled.delete(identifier)),
  cancelAllScheduledNotificationsAsync: jest.fn(async () => scheduled.clear()),
  dismissAllNotificationsAsync: jest.fn(async () => {}),
  addNotificationReceivedListener: listen(),
  addNotificationResponseReceivedListener: listen(),
  addPushTokenListener: listen(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  useLastNotificationResponse: jest.fn(() => null),
};
