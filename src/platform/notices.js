import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'low-stock';

const permissionOf = ({ granted, canAskAgain }) => {
  if (granted) return 'granted';
  return canAskAgain ? 'unasked' : 'denied';
};

// A channel of low importance makes no sound and no banner, so a notice never covers a sale.
const openChannel = (name) =>
  Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.LOW,
  });

// Without a handler, a notice is dropped while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

// Local notices. A permission is granted, denied or unasked. Each notice replaces the last.
export const notices = {
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  // Android 13 shows its question only to an app that has a channel.
  async ask({ channelName }) {
    await openChannel(channelName);
    return permissionOf(await Notifications.requestPermissionsAsync());
  },

  async show({ title, body, channelName }) {
    await openChannel(channelName);
    await Notifications.scheduleNotificationAsync({
      identifier: CHANNEL_ID,
      content: { title, body },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  isShown: async () =>
    (await Notifications.getPresentedNotificationsAsync()).some(
      ({ request }) => request.identifier === CHANNEL_ID,
    ),

  dismiss: () => Notifications.dismissNotificationAsync(CHANNEL_ID),

  // Also reports the tap that started the app.
  onTap(listener) {
    function handleTap() {
      Notifications.clearLastNotificationResponse();
      listener();
    }
    if (Notifications.getLastNotificationResponse()) handleTap();
    const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
    return () => subscription.remove();
  },
};
