import { pushSchema } from '@potato/core';
import type { NotificationResponse } from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import type { Notifier } from './pushGateway.ts';
import { loadNotifications } from './systemNotifications.ts';

const CHANNEL = 'weather-alerts';

let asked = false;

export const notifier: Notifier = {
  asksPermission: true,

  async allow() {
    const system = await loadNotifications();
    if (!system) return false;
    system.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    // Android asks for permission only once a channel exists.
    if (Platform.OS === 'android') {
      await system.setNotificationChannelAsync(CHANNEL, {
        name: t('alerts.channel'),
        importance: system.AndroidImportance.HIGH,
      });
    }
    const { granted, canAskAgain } = await system.getPermissionsAsync();
    if (granted || asked || !canAskAgain) return granted;
    asked = true;
    return (await system.requestPermissionsAsync()).granted;
  },

  async show(push) {
    const system = await loadNotifications();
    await system?.scheduleNotificationAsync({
      identifier: push.alertId,
      content: { title: push.title, body: push.body, data: push },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
    });
  },

  onOpen(handler) {
    const subscription = loadNotifications().then((system) => {
      function open(response: NotificationResponse | null) {
        const push = pushSchema.safeParse(response?.notification.request.content.data).data;
        if (!push) return;
        system?.clearLastNotificationResponse();
        handler(push);
      }
      // The tap that started the app came before any listener.
      open(system?.getLastNotificationResponse() ?? null);
      return system?.addNotificationResponseReceivedListener(open);
    });
    return () => void subscription.then((listener) => listener?.remove());
  },

  dismissAll: async () => (await loadNotifications())?.dismissAllNotificationsAsync(),
};
