// The parts of expo-notifications that the app calls, with Android 13's rules for asking and showing.
export function createAndroidNotifications() {
  const channels = new Map();
  const tapListeners = new Set();
  let handler = null;
  let lastResponse = null;
  const phone = {
    answer: true,
    questions: 0,
    permission: { granted: false, canAskAgain: true },
    tray: new Map(),
    tap() {
      lastResponse = {};
      tapListeners.forEach((listener) => listener(lastResponse));
    },
    reset() {
      Object.assign(phone, { answer: true, questions: 0, permission: { granted: false, canAskAgain: true } });
      phone.tray.clear();
      channels.clear();
    },
  };

  return {
    phone,
    AndroidImportance: { LOW: 4, DEFAULT: 5, HIGH: 6 },
    setNotificationHandler: (next) => void (handler = next),
    setNotificationChannelAsync: async (id, channel) => void channels.set(id, channel),
    getPermissionsAsync: async () => phone.permission,
    async requestPermissionsAsync() {
      if (channels.size === 0) return phone.permission;
      phone.questions += 1;
      phone.permission = { granted: phone.answer, canAskAgain: phone.answer };
      return phone.permission;
    },
    async scheduleNotificationAsync({ identifier, content, trigger }) {
      const behaviour = await handler?.handleNotification();
      if (!phone.permission.granted || !(behaviour?.shouldShowList || behaviour?.shouldShowBanner)) return;
      phone.tray.set(identifier, { ...content, channel: channels.get(trigger.channelId) });
    },
    getPresentedNotificationsAsync: async () =>
      [...phone.tray.keys()].map((identifier) => ({ request: { identifier } })),
    dismissNotificationAsync: async (identifier) => void phone.tray.delete(identifier),
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => void (lastResponse = null),
    addNotificationResponseReceivedListener(listener) {
      tapListeners.add(listener);
      return { remove: () => tapListeners.delete(listener) };
    },
  };
}
