import * as Notifications from 'expo-notifications';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { createDeviceAccountServices } from './device';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
// The functions that request a push token are absent, so that calling one fails the test.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const HUB_EVENT = { type: 'hub_ready', id: 'hub' } as const;

function buildResponse(data: object) {
  return { notification: { request: { content: { data } } } } as Notifications.NotificationResponse;
}

async function createRegisteredService() {
  const { pushService } = createDeviceAccountServices();
  await pushService.register();
  return pushService;
}

function addTapListener() {
  const listener = jest.fn();
  createDeviceAccountServices().pushService.addTapListener(listener);
  return listener;
}

function tapNotification(data: object) {
  notifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](buildResponse(data));
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ type: 'success', url: 'kastl://auth?code=1' }, 'kastl://auth?code=1'],
  [{ type: 'cancel' }, null],
  [{ type: 'dismiss' }, null],
])('an auth session that ends with %j resolves with %s', async (result, expectedUrl) => {
  (openAuthSessionAsync as jest.Mock).mockResolvedValueOnce(result);
  const request = {
    url: 'https://kastl.test/auth/passkey',
    redirectUri: 'kastl://auth',
    loginHint: '',
  };

  expect(await createDeviceAccountServices().openAuthSession(request)).toBe(expectedUrl);
});

test('a notification holds fixed text, the type and the id', async () => {
  const pushService = await createRegisteredService();

  await pushService.onEvent('hub_ready', 'hub');

  expect(notifications.scheduleNotificationAsync.mock.lastCall?.[0].content).toEqual({
    title: 'Your hub is ready',
    body: 'You can ask about its files now.',
    data: HUB_EVENT,
  });
});

test('registering creates a channel on Android only', async () => {
  await createRegisteredService();

  expect(notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

test('nothing is shown after unregistering', async () => {
  const pushService = await createRegisteredService();

  await pushService.unregister();
  await pushService.onEvent('hub_ready', 'hub');

  expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a denied permission is reported', async () => {
  expect(await createDeviceAccountServices().pushService.requestPermission()).toBe(false);
});

test('a tap reports its event', () => {
  const listener = addTapListener();

  tapNotification(HUB_EVENT);

  expect(listener.mock.calls).toEqual([[HUB_EVENT]]);
});

test('a tap with an unknown payload is ignored', () => {
  const listener = addTapListener();

  tapNotification({ type: 'unknown', id: 'hub' });

  expect(listener).not.toHaveBeenCalled();
});

test('the tap that launched the app is consumed', () => {
  notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse(HUB_EVENT));

  const listener = addTapListener();

  expect(listener.mock.calls).toEqual([[HUB_EVENT]]);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
