import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/lib/i18n';
import { isPushEvent, type PushEvent } from '@/lib/pushEvents';

import type { PushService } from './types';

const CHANNEL_ID = 'results';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('account.push.details'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function addTapListener(listener: (event: PushEvent) => void): () => void {
  const handleResponse = (response: Notifications.NotificationResponse | null): void => {
    const payload = response?.notification.request.content.data;
    if (!payload || !isPushEvent(payload)) return;
    // Otherwise the next session would receive the same tap again.
    Notifications.clearLastNotificationResponse();
    listener(payload);
  };
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

/** Shows local notifications. It requests no push token, so no vendor learns of the device. */
export function createLocalPushService(): PushService {
  let isRegistered = false;
  return {
    register: async () => {
      isRegistered = true;
      Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
      await createChannel();
    },
    unregister: async () => {
      isRegistered = false;
      await Notifications.dismissAllNotificationsAsync();
    },
    onEvent: async (type, id) => {
      if (!isRegistered) return;
      await Notifications.scheduleNotificationAsync({
        // Replaces the previous notification of the type, so that 50 scans leave one entry.
        identifier: type,
        content: {
          title: i18n.t(`account.push.${type}.title`),
          body: i18n.t(`account.push.${type}.body`),
          data: { type, id },
        },
        trigger: { channelId: CHANNEL_ID },
      });
    },
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
    requestPermission: async () => {
      // Android shows its permission dialog only once a channel exists.
      await createChannel();
      return (await Notifications.requestPermissionsAsync()).granted;
    },
    addTapListener,
  };
}
