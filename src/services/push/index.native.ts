import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../../i18n';
import type { Push } from './types';

// A breach matters as much while the app is open on another screen.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android asks for permission, and gives a token, only once there is a channel. */
async function openChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync('alerts', {
    name: i18n.t('alerts.channel', { ns: 'settings' }),
    importance: Notifications.AndroidImportance.MAX,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
  });
}

function takeAccountId(response: Notifications.NotificationResponse | null) {
  Notifications.clearLastNotificationResponse();
  const accountId = response?.notification.request.content.data?.accountId;
  return typeof accountId === 'string' ? accountId : undefined;
}

export const push: Push | null = {
  async permission() {
    // Android's own status reads "denied" before the user has ever been asked.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async askPermission() {
    await openChannel();
    await Notifications.requestPermissionsAsync();
  },

  async token() {
    await openChannel();
    return (await Notifications.getExpoPushTokenAsync()).data;
  },

  async leave() {
    await Promise.allSettled([
      Notifications.dismissAllNotificationsAsync(),
      Notifications.unregisterForNotificationsAsync(),
    ]);
  },

  takeLaunchAccountId: () => takeAccountId(Notifications.getLastNotificationResponse()),

  onAlertTapped(open) {
    const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
      const accountId = takeAccountId(response);
      if (accountId) open(accountId);
    });
    return () => subscription.remove();
  },
};
