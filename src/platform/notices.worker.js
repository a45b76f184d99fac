// Part of the service worker, which alone hears a tap on a notice. See notices.web.js.
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window' }).then(([app]) => {
      if (!app) return self.clients.openWindow('/low-stock');
      app.postMessage('notice-tapped');
      return app.focus();
    }),
  );
});
