import type { PushService } from '@anouta/mobile';
import * as Notifications from 'expo-notifications';

/** Shows each message as a local notification. */
export const localPush: PushService = {
  async register() {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    await Notifications.requestPermissionsAsync();
  },

  async onMessage({ title, body }) {
    await Notifications.scheduleNotificationAsync({ content: { title, body }, trigger: null });
  },
};
