import type { PushService } from '@anouta/mobile';
import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'memory-talk';

/** Shows each message as a local notification. */
export const localPush: PushService = {
  async register({ canPrompt }) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    // Android 13 shows the permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Memory Talk',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    if (canPrompt) await Notifications.requestPermissionsAsync();
  },

  async onMessage({ title, body }) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body },
      trigger: { channelId: CHANNEL_ID },
    });
  },
};
