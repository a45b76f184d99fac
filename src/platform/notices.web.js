// notices.worker.js knows these too.
const TAG = 'low-stock';
const TAPPED = 'notice-tapped';

const PERMISSIONS = { granted: 'granted', denied: 'denied', default: 'unasked' };

// Both are missing from a page that is not served securely.
const isAvailable = () => 'Notification' in window && 'serviceWorker' in navigator;

const shown = async () => (await navigator.serviceWorker.ready).getNotifications({ tag: TAG });

export const notices = {
  permission: async () => (isAvailable() ? PERMISSIONS[Notification.permission] : 'denied'),

  ask: async () => PERMISSIONS[await Notification.requestPermission()],

  // Through the service worker, because Chrome on Android refuses `new Notification`.
  async show({ title, body }) {
    const registration = await navigator.serviceWorker.ready;
    await registration.showNotification(title, { body, tag: TAG, icon: '/icons/192.png', silent: true });
  },

  isShown: async () => (await shown()).length > 0,

  dismiss: async () => (await shown()).forEach((notice) => notice.close()),

  onTap(listener) {
    const handleMessage = ({ data }) => data === TAPPED && listener();
    navigator.serviceWorker?.addEventListener('message', handleMessage);
    return () => navigator.serviceWorker?.removeEventListener('message', handleMessage);
  },
};
