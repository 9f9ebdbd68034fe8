import * as Notifications from 'expo-notifications';

import { push } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getExpoPushTokenAsync: jest.fn(async () => ({ data: 'ExponentPushToken[phone]' })),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const TAP = { notificationId: 'notification-1', path: 'cards/1' };

function buildResponse(data: object) {
  return { notification: { request: { content: { data } } } } as Notifications.NotificationResponse;
}

function subscribe() {
  const listeners = { onReceive: jest.fn(), onTap: jest.fn() };
  const unsubscribe = push.subscribe(listeners);
  const emitResponse = notifications.addNotificationResponseReceivedListener.mock.lastCall![0];
  return { ...listeners, unsubscribe, emitResponse };
}

beforeEach(() => jest.clearAllMocks());

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('reads the status %j as %s', async (status, expected) => {
  notifications.getPermissionsAsync.mockResolvedValue(
    status as Notifications.NotificationPermissionsStatus,
  );

  expect(await push.getPermission()).toBe(expected);
});

it('creates the Android channel before it requests permission', async () => {
  await push.requestPermission();

  expect(notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    notifications.requestPermissionsAsync.mock.invocationCallOrder[0]!,
  );
});

it('returns the Expo push token', async () => {
  expect(await push.getToken()).toBe('ExponentPushToken[phone]');
});

it('reports a tap', () => {
  const { onTap, emitResponse } = subscribe();

  emitResponse(buildResponse(TAP));

  expect(onTap).toHaveBeenCalledWith(TAP);
});

it('reports the tap that launched the app, and clears it', () => {
  notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse(TAP));

  const { onTap } = subscribe();

  expect(onTap).toHaveBeenCalledWith(TAP);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('ignores a tap on a notification with no path', () => {
  const { onTap, emitResponse } = subscribe();

  emitResponse(buildResponse({}));

  expect(onTap).not.toHaveBeenCalled();
});

it('removes its listeners when unsubscribed', () => {
  subscribe().unsubscribe();

  const subscription = notifications.addNotificationReceivedListener.mock.results[0]!.value;
  expect(subscription.remove).toHaveBeenCalled();
});
